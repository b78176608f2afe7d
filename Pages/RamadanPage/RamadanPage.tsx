import { shallowEqual } from "react-redux";
import { useState } from "react";

import { ruleFrom } from "../../Blocking/readyMade";
import { FREE_RULES, latestApps, type PickedApps } from "../../Blocking/rule";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectPagesLeft } from "../../Redux/selectors/khatma";
import { selectEndOfRamadan, selectRamadanRules, selectRamadanYear } from "../../Redux/selectors/ramadan";
import { selectRoom } from "../../Redux/selectors/rules";
import { MAX_IFTAR } from "../../Redux/slices/ramadan";
import type { RootState } from "../../Redux/state";
import { setUpRamadan, TARAWIH, type RamadanChoices } from "../../Redux/thunks/ramadan";
import { monthAround } from "../../Timekeeping/months";
import NumberField from "../Components/Forms/NumberField";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import { toastOnceStored } from "../Components/Notices/toastOnceStored";
import PatientButton from "../Components/Rules/PatientButton";
import { useAppPicker } from "../Components/Rules/useAppPicker";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Card from "../Components/Ui/Card";
import Hint from "../Components/Ui/Hint";
import Notice from "../Components/Ui/Notice";
import Problem from "../Components/Ui/Problem";

const FIRST_IFTAR = 20;

const selectChoices = (state: RootState): RamadanChoices => {
  const [{ khatma, tarawih }, { iftar }] = [selectRamadanRules(state), state.ramadan];
  return {
    khatma: !!khatma,
    tarawih: !!tarawih,
    iftarMinutes: iftar?.year === selectRamadanYear(state) ? iftar.minutes : null,
  };
};

const RamadanPage = ({ navigation }: PageProps<"Ramadan">) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const picker = useAppPicker();
  const saved = useAppSelector(selectChoices, shallowEqual);
  const [choices, setChoices] = useState(saved);
  const room = useAppSelector((state) => (state.subscription.isSubscriber ? null : Math.max(0, selectRoom(state))));
  const lastDay = useAppSelector(selectEndOfRamadan);
  const pace = useAppSelector((state) => {
    const days = monthAround(lastDay, true, state.settings.hijriOffset).days.filter(
      ({ date }) => date >= state.clock.today,
    );
    return Math.ceil((selectPagesLeft(state) || PAGE_COUNT) / days.length);
  });
  const apps = useAppSelector(
    ({ rules, access }) => latestApps(rules.list, "selected", access.revocations),
    shallowEqual,
  );
  const { khatma, iftarMinutes, tarawih } = choices;
  const change = (changes: Partial<RamadanChoices>) => setChoices({ ...choices, ...changes });

  const finish = (chosen: PickedApps) => {
    navigation.goBack();
    dispatch(setUpRamadan(choices, chosen));
    dispatch(toastOnceStored({ title: t("ramadan.saved") }));
  };
  const save = () =>
    apps.appCount || !(khatma || tarawih)
      ? finish(apps)
      : picker.pick(ruleFrom({}, "", 0), (picked) => picked.appCount && finish(picked));

  const footer = (
    <>
      <Problem text={picker.problem} />
      <PatientButton
        label={t("common.save")}
        busy={picker.isBusy}
        disabled={Number.isNaN(iftarMinutes)}
        onPress={save}
      />
    </>
  );

  return (
    <Page title={t("ramadan.title")} subtitle={t("ramadan.text")} onBack={navigation.goBack} footer={footer}>
      <PlaceNotice />
      {room !== null && (
        <Notice
          icon="information-outline"
          title={t("ramadan.room", { room, limit: FREE_RULES })}
          text={t("ramadan.roomText")}
        />
      )}
      <Card>
        <ToggleRow label={t("ramadan.khatma")} value={khatma} onChange={(isOn) => change({ khatma: isOn })} />
        <Hint>{t("ramadan.khatmaText", { number: pace })}</Hint>
      </Card>
      <Card>
        <ToggleRow
          label={t("ramadan.eat")}
          value={iftarMinutes !== null}
          onChange={(isOn) => change({ iftarMinutes: isOn ? FIRST_IFTAR : null })}
        />
        <Hint>{t("ramadan.eatText")}</Hint>
      </Card>
      {iftarMinutes !== null && (
        <NumberField
          label={t("editor.minutes")}
          value={iftarMinutes}
          min={1}
          max={MAX_IFTAR}
          onChange={(minutes) => change({ iftarMinutes: minutes })}
        />
      )}
      <Card>
        <ToggleRow label={t("worship.tarawih")} value={tarawih} onChange={(isOn) => change({ tarawih: isOn })} />
        <Hint>{t("ramadan.tarawihText", { from: TARAWIH.from.minutes, until: TARAWIH.until.minutes })}</Hint>
      </Card>
      <Button
        kind="quiet"
        icon="calendar-month-outline"
        label={t("ramadan.timetable")}
        onPress={() => navigation.navigate("Calendar", { timetableOf: lastDay })}
      />
    </Page>
  );
};

export default RamadanPage;

/*
The one set-up for Ramadan: a khatma, time to eat, and tarawih.
*/
