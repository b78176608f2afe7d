import { useAppSelector } from "../../../Redux/hooks";
import { selectLatestDay } from "../../../Redux/selectors/clock";
import { addDays } from "../../../Timekeeping/days";
import Chips from "../Forms/Chips";
import TimeField from "../Forms/TimeField";
import { useWording } from "../hooks/appContext";
import type { TaskDraft } from "./useTaskDraft";

const TaskDayFields = ({ fields, change }: TaskDraft) => {
  const { t } = useWording();
  const today = useAppSelector(selectLatestDay);
  const nearDays = [
    { value: today, label: t("tasks.today") },
    { value: addDays(today, 1), label: t("tasks.tomorrow") },
  ];
  return (
    <>
      <TimeField
        mode="date"
        label={t(fields.repeatDaily ? "tasks.firstDay" : "tasks.day")}
        value={fields.date}
        onChange={(date) => change({ date })}
      />
      <Chips label={t("tasks.nearDays")} options={nearDays} chosen={fields.date} onPress={(date) => change({ date })} />
    </>
  );
};

export default TaskDayFields;

/*
A task's day: today or tomorrow in one tap, or any other from the phone's picker.
*/
