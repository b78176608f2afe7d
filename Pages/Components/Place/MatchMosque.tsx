import { useState } from "react";
import { Keyboard } from "react-native";
import MosqueResult from "./MosqueResult";
import MosqueTimeField from "./MosqueTimeField";

import { readingsOfTime } from "../../../Language/clockTimes";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { adoptMatch, matchTypedTimes } from "../../../Redux/thunks/matchMosque";
import type { MosqueMatch } from "../../../Timekeeping/matchMosque";
import { TIME_NAMES, type TimeName } from "../../../Timekeeping/methods";
import DiscardConfirm from "../Forms/DiscardConfirm";
import { useWording } from "../hooks/appContext";
import { useToday } from "../hooks/useToday";
import { toastOnceStored } from "../Notices/toastOnceStored";
import Page from "../Shell/Page";
import Button from "../Ui/Button";
import Hint from "../Ui/Hint";

interface MatchMosqueProps {
  onClose: () => void;
}

const MatchMosque = ({ onClose }: MatchMosqueProps) => {
  const dispatch = useAppDispatch();
  const { t, date, joined } = useWording();
  const today = useToday();
  const city = useAppSelector(({ settings }) => settings.place?.cityName);
  const [texts, setTexts] = useState<Partial<Record<TimeName, string>>>({});
  const [unreadable, setUnreadable] = useState<TimeName[]>([]);
  const [match, setMatch] = useState<MosqueMatch | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const frame = { title: t("mosque.title"), subtitle: joined(date(today, "weekdayDayMonth"), city) };

  const type = (name: TimeName, text: string) => {
    setTexts({ ...texts, [name]: text });
    setUnreadable(unreadable.filter((other) => other !== name));
    // The other fields keep their messages, but the match is no longer one to accept.
    setMatch(match && { ...match, isExact: false, doubts: { ...match.doubts, [name]: undefined } });
  };
  const find = () => {
    Keyboard.dismiss();
    const typed = Object.fromEntries(TIME_NAMES.map((name) => [name, readingsOfTime(texts[name] ?? "")]));
    const missing = TIME_NAMES.filter((name) => !typed[name]?.length && (name !== "sunrise" || texts.sunrise?.trim()));
    setUnreadable(missing);
    setMatch(missing.length ? null : dispatch(matchTypedTimes(typed)));
  };

  if (match?.isExact && !Object.values(match.doubts).some(Boolean)) {
    const apply = () => {
      dispatch(adoptMatch(match));
      void dispatch(toastOnceStored({ title: t("mosque.applied"), text: t(`methods.${match.calculation.method}`) }));
      onClose();
    };
    return (
      <Page
        key="result"
        {...frame}
        onBack={() => setMatch(null)}
        footer={<Button label={t("mosque.use")} onPress={apply} />}
      >
        <MosqueResult {...match} />
      </Page>
    );
  }

  const footer = (
    <>
      <Button label={t("mosque.find")} onPress={find} />
      {match?.isExact && (
        <Button kind="quiet" label={t("mosque.anyway")} onPress={() => setMatch({ ...match, doubts: {} })} />
      )}
    </>
  );
  return (
    <Page
      {...frame}
      onBack={Object.values(texts).some(Boolean) ? () => setIsDiscarding(true) : onClose}
      footer={footer}
    >
      <Hint centered>{t("mosque.hint")}</Hint>
      {TIME_NAMES.map((name, index) => (
        <MosqueTimeField
          key={name}
          name={name}
          previous={TIME_NAMES.slice(0, index).findLast((other) => texts[other]?.trim()) ?? name}
          text={texts[name] ?? ""}
          problem={unreadable.includes(name) ? "unreadable" : match?.doubts[name]}
          onType={(text) => type(name, text)}
        />
      ))}
      {isDiscarding && <DiscardConfirm onConfirm={onClose} onCancel={() => setIsDiscarding(false)} />}
    </Page>
  );
};

export default MatchMosque;

/*
Takes today's times from a mosque's timetable, shows the settings that give them, and applies those.
*/
