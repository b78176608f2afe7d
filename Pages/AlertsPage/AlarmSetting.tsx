import { useState } from "react";
import { View } from "react-native";
import AlarmWarning from "./AlarmWarning";
import NextRing from "./NextRing";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { ALARM_ANCHORS, alarmChanged, MAX_ALARM_MINUTES } from "../../Redux/slices/alerts";
import { requestAlarms } from "../../Redux/thunks/alarm";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import ToggleRow from "../Components/Forms/ToggleRow";
import WeekdayChips from "../Components/Forms/WeekdayChips";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Hint from "../Components/Ui/Hint";
import Problem from "../Components/Ui/Problem";
import Section from "../Components/Ui/Section";

const AlarmSetting = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const alarm = useAppSelector(({ alerts }) => alerts.alarm);
  const mayStillRing = useAppSelector(
    ({ alarmStatus }) => alarmStatus.permission === "granted" && alarmStatus.failedAfter !== null,
  );
  // What is typed but refused is not stored, and the alarm keeps its last good time.
  const [isRefused, setIsRefused] = useState(false);
  const [asking, attempt] = useAttempt();

  const turn = (isOn: boolean) => {
    setIsRefused(false);
    dispatch(alarmChanged({ isOn }));
    if (isOn) void attempt(() => dispatch(requestAlarms()));
  };
  const setMinutes = (minutes: number) => {
    setIsRefused(Number.isNaN(minutes));
    if (!Number.isNaN(minutes)) dispatch(alarmChanged({ minutes }));
  };

  return (
    <Section icon="alarm" title={t("alarm.title")}>
      <View>
        <ToggleRow label={t("alarm.isOn")} value={alarm.isOn} onChange={turn} />
        <Hint>{t("alarm.about")}</Hint>
      </View>
      {alarm.isOn ? (
        <>
          {asking !== "busy" && <AlarmWarning />}
          <NextRing />
          <Chips
            label={t("alarm.before")}
            options={ALARM_ANCHORS.map((value) => ({ value, label: t(`alarm.${value}`) }))}
            chosen={alarm.before}
            onPress={(before) => dispatch(alarmChanged({ before }))}
          />
          <NumberField
            label={t("alarm.minutes")}
            value={isRefused ? NaN : alarm.minutes}
            min={0}
            max={MAX_ALARM_MINUTES}
            onChange={setMinutes}
          />
          <WeekdayChips days={alarm.days} onChange={(days) => dispatch(alarmChanged({ days }))} />
          <Problem text={!alarm.days.length && t("alarm.noDay")} />
          <ToggleRow
            label={t("alarm.ramadanOnly")}
            value={alarm.isRamadanOnly}
            onChange={(isRamadanOnly) => dispatch(alarmChanged({ isRamadanOnly }))}
          />
        </>
      ) : (
        <Problem text={mayStillRing && t("alarm.stillSet")} />
      )}
    </Section>
  );
};

export default AlarmSetting;

/*
The alarm for Fajr or suhoor. A change applies at once.
*/
