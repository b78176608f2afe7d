import { useState } from "react";

import { useAppSelector } from "../../../Redux/hooks";
import { selectLocalTimes, selectNextPrayer } from "../../../Redux/selectors/timetable";
import { HOUR } from "../../../Timekeeping/days";
import { MINUTES_AFTER_PRAYER, prayerOf } from "../../../Timekeeping/dueTime";
import { PRAYERS } from "../../../Timekeeping/methods";
import { clockTimeAt } from "../../../Timekeeping/zone";
import Chips from "../Forms/Chips";
import TimeField from "../Forms/TimeField";
import ToggleRow from "../Forms/ToggleRow";
import { useServices, useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import type { TaskDraft } from "./useTaskDraft";

const TaskTimeFields = ({ fields: { dueTime }, hasPassed, change }: TaskDraft) => {
  const { t, duration } = useWording();
  const { clock } = useServices();
  const nextPrayer = useAppSelector(selectNextPrayer)?.prayer ?? "fajr";
  const { zone, timetable } = useAppSelector(selectLocalTimes);
  const reminds = useAppSelector(({ alerts, sync }) => alerts.tasks && sync.reminderPermission === "granted");
  const prayer = prayerOf(dueTime);
  // The time on the clock that was last set, or else the next full hour.
  const [clockTime, setClockTime] = useState(
    () => (!prayer && dueTime) || `${clockTimeAt(zone, clock.now() + HOUR).slice(0, 2)}:00`,
  );
  const setTime = (time: string) => {
    setClockTime(time);
    change({ dueTime: time });
  };

  const kinds = [
    { value: clockTime, label: t("tasks.byClock") },
    { value: prayer ?? nextPrayer, label: t("tasks.afterPrayer") },
  ];
  const prayers = PRAYERS.map((value) => ({ value, label: t(`worship.${value}`) }));
  const choose = (value: string) => change({ dueTime: value });
  const note = [
    hasPassed && t("tasks.passed"),
    prayer && !timetable && t("tasks.noPlace"),
    !reminds && t("tasks.noReminder"),
    prayer && t("tasks.afterAdhan", { duration: duration(MINUTES_AFTER_PRAYER) }),
  ].find(Boolean);

  return (
    <>
      <ToggleRow
        label={t("tasks.timed")}
        value={!!dueTime}
        onChange={(isOn) => change({ dueTime: isOn ? clockTime : null })}
      />
      {!!dueTime && (
        <>
          {(timetable || prayer) && <Chips label={t("tasks.when")} options={kinds} chosen={dueTime} onPress={choose} />}
          {prayer ? (
            <Chips columns={3} label={t("tasks.afterPrayer")} options={prayers} chosen={prayer} onPress={choose} />
          ) : (
            <TimeField label={t("tasks.time")} value={dueTime} onChange={setTime} />
          )}
          {!!note && <Hint>{note}</Hint>}
        </>
      )}
    </>
  );
};

export default TaskTimeFields;

/*
A task's time, if it has one: on the clock or after a prayer, with a word on its reminder.
*/
