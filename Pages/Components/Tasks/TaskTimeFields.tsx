import { useState } from "react";

import { useAppSelector } from "../../../Redux/hooks";
import { selectLocalTimes } from "../../../Redux/selectors/timetable";
import { HOUR } from "../../../Timekeeping/days";
import { MINUTES_AFTER_PRAYER, prayerOf } from "../../../Timekeeping/dueTime";
import { PRAYERS } from "../../../Timekeeping/methods";
import { clockTimeAt } from "../../../Timekeeping/zone";
import Chips from "../Forms/Chips";
import TimeField from "../Forms/TimeField";
import ToggleRow from "../Forms/ToggleRow";
import { useServices, useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import { useDueName } from "./useDueName";
import type { TaskDraft } from "./useTaskDraft";

const TaskTimeFields = ({ fields: { dueTime }, hasPassed, change }: TaskDraft) => {
  const { t, duration } = useWording();
  const { clock } = useServices();
  const nameOf = useDueName();
  const { zone, timetable } = useAppSelector(selectLocalTimes);
  const reminds = useAppSelector(
    ({ settings, sync }) => settings.reminders.tasks && sync.reminderPermission === "granted",
  );
  const prayer = prayerOf(dueTime);
  // The time on the clock that was last set, or else the next full hour.
  const [clockTime, setClockTime] = useState(
    () => (!prayer && dueTime) || `${clockTimeAt(zone, clock.now() + HOUR).slice(0, 2)}:00`,
  );
  const setTime = (time: string) => {
    setClockTime(time);
    change({ dueTime: time });
  };

  const options = [
    { value: clockTime, label: t("tasks.byClock") },
    ...PRAYERS.map((value) => ({ value, label: nameOf(value) })),
  ];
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
          {(timetable || prayer) && (
            <Chips
              columns={3}
              label={t("tasks.when")}
              options={options}
              chosen={dueTime}
              onPress={(value) => change({ dueTime: value })}
            />
          )}
          {!prayer && <TimeField label={t("tasks.time")} value={dueTime} onChange={setTime} />}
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
