import { useState } from "react";

import { useAppSelector } from "../../../Redux/hooks";
import type { TaskFields } from "../../../Redux/slices/tasks";
import { HOUR } from "../../../Timekeeping/days";
import { clockTimeAt } from "../../../Timekeeping/zone";
import Field from "../Forms/Field";
import TimeField from "../Forms/TimeField";
import ToggleRow from "../Forms/ToggleRow";
import { useServices, useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";

interface TaskFormProps {
  fields: TaskFields;
  /** What is wrong with the title. */
  problem: string | false;
  onChange: (changes: Partial<TaskFields>) => void;
}

const TaskForm = ({ fields: { title, dueTime, repeatDaily }, problem, onChange }: TaskFormProps) => {
  const { t } = useWording();
  const { clock } = useServices();
  const zone = useAppSelector((state) => state.clock.zone);
  const reminds = useAppSelector(
    ({ settings, sync }) => settings.reminders.tasks && sync.reminderPermission === "granted",
  );
  // What the switch turns on: the time that it last turned off, or else the next full hour.
  const [offered, setOffered] = useState(() => `${clockTimeAt(zone, clock.now() + HOUR).slice(0, 2)}:00`);

  const switchTime = () => {
    if (dueTime) setOffered(dueTime);
    onChange({ dueTime: dueTime ? null : offered });
  };

  return (
    <>
      <Field
        autoFocus={!title}
        label={t("tasks.titleField")}
        value={title}
        problem={problem}
        onChangeText={(typed) => onChange({ title: typed })}
      />
      <ToggleRow label={t("tasks.timed")} value={!!dueTime} onChange={switchTime} />
      {!!dueTime && (
        <>
          <TimeField label={t("tasks.time")} value={dueTime} onChange={(time) => onChange({ dueTime: time })} />
          {!reminds && <Hint>{t("tasks.noReminder")}</Hint>}
        </>
      )}
      <ToggleRow label={t("tasks.repeat")} value={repeatDaily} onChange={(isOn) => onChange({ repeatDaily: isOn })} />
    </>
  );
};

export default TaskForm;

/*
A task's title, its time if it has one, and whether it repeats.
*/
