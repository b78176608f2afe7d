import WeekdayChips from "../Components/Forms/WeekdayChips";
import Problem from "../Components/Ui/Problem";
import type { DraftProps } from "./useDraft";

const DayChips = ({ rule, change, problem }: DraftProps) => (
  <>
    <WeekdayChips days={rule.days} onChange={(days) => change({ days })} />
    <Problem text={problem("noDay")} />
  </>
);

export default DayChips;

/*
The days of the week on which a rule blocks.
*/
