import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { parseWhole, tidyTyped } from "../../Language/numbers";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectLocalTimes } from "../../Redux/selectors/timetable";
import { mosqueSaved } from "../../Redux/slices/mosque";
import { MINUTE } from "../../Timekeeping/days";
import { PRAYERS, type Prayer } from "../../Timekeeping/methods";
import { isJumuahTime, latestIqama } from "../../Worship/mosque";
import DiscardConfirm from "../Components/Forms/DiscardConfirm";
import Input from "../Components/Forms/Input";
import TimeField from "../Components/Forms/TimeField";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Problem from "../Components/Ui/Problem";
import Row from "../Components/Ui/Row";
import Section from "../Components/Ui/Section";

const FIRST_JUMUAH = "13:00";

const MosquePage = ({ navigation }: PageProps<"Mosque">) => {
  const dispatch = useAppDispatch();
  const { t, n, time } = useWording();
  const today = useToday();
  const { zone, timetable } = useAppSelector(selectLocalTimes);
  const saved = useAppSelector(({ mosque }) => mosque);
  const [typed, setTyped] = useState<Partial<Record<Prayer, string>>>({});
  const [jumuahTime, setJumuahTime] = useState(saved.jumuahTime);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const leave = () => navigation.isFocused() && navigation.goBack();
  const isChanged = Object.keys(typed).length > 0 || jumuahTime !== saved.jumuahTime;
  const frame = {
    title: t("iqama.title"),
    subtitle: t("iqama.text"),
    onBack: isChanged ? () => setIsDiscarding(true) : leave,
  };
  if (!timetable)
    return (
      <Page {...frame}>
        <PlaceNotice />
      </Page>
    );

  const rows = PRAYERS.map((prayer) => {
    const [text, max] = [typed[prayer] ?? n(saved.iqama[prayer] ?? ""), latestIqama(timetable, today, prayer)];
    return { prayer, text, max, minutes: tidyTyped(text) ? parseWhole(text, 0, max) : undefined };
  });
  const isJumuahRefused = !!jumuahTime && !isJumuahTime(jumuahTime, timetable, today, zone);
  const isRefused = isJumuahRefused || rows.some(({ minutes }) => minutes === null);
  const save = () => {
    const iqama = Object.fromEntries(
      rows.flatMap(({ prayer, minutes }) => (minutes === undefined ? [] : [[prayer, minutes]])),
    );
    leave();
    dispatch(mosqueSaved({ iqama, jumuahTime }));
  };

  return (
    <Page {...frame} footer={<Button label={t("common.save")} disabled={isRefused} onPress={save} />}>
      <Section title={t("iqama.iqama")}>
        {rows.map(({ prayer, text, max, minutes }) => {
          const [name, adhan] = [t(`worship.${prayer}`), timetable(today)[prayer]];
          return (
            <View key={prayer}>
              <Row
                title={name}
                detail={t(minutes ? "iqama.both" : "iqama.adhan", {
                  adhan: time(adhan),
                  iqama: time(adhan + (minutes ?? 0) * MINUTE),
                })}
                control={
                  <Input
                    label={t("iqama.minutes", { prayer: name })}
                    value={text}
                    isRefused={minutes === null}
                    keyboardType="number-pad"
                    selectTextOnFocus
                    style={styles.input}
                    onChangeText={(value) => setTyped({ ...typed, [prayer]: value })}
                  />
                }
              />
              <Problem text={minutes === null && t("iqama.tooLate", { prayer: name, min: 0, max })} />
            </View>
          );
        })}
      </Section>
      <Section title={t("worship.jumuah")}>
        <ToggleRow
          label={t("iqama.hasJumuah")}
          value={!!jumuahTime}
          onChange={(isFixed) => setJumuahTime(isFixed ? FIRST_JUMUAH : null)}
        />
        {!!jumuahTime && <TimeField label={t("iqama.jumuahTime")} value={jumuahTime} onChange={setJumuahTime} />}
        <Problem
          text={
            isJumuahRefused &&
            t("iqama.notJumuah", { dhuhr: time(timetable(today).dhuhr), asr: time(timetable(today).asr) })
          }
        />
      </Section>
      {isDiscarding && <DiscardConfirm onConfirm={leave} onCancel={() => setIsDiscarding(false)} />}
    </Page>
  );
};

const styles = StyleSheet.create({ input: { width: 72, paddingHorizontal: 0, textAlign: "center" } });

export default MosquePage;

/*
The iqama of each prayer at the user's mosque, and its Jumu'ah time.
*/
