import type { ClockTime } from "../../Timekeeping/days";
import Chips from "../Components/Forms/Chips";
import TimeField from "../Components/Forms/TimeField";
import { useWording } from "../Components/hooks/appContext";
import EditorRow from "./EditorRow";

interface TimeRowProps {
  edge: "start" | "end";
  /** What it is without a set time: "After Fajr". */
  natural: string;
  value: ClockTime | null;
  /** The time that is offered first. */
  first: ClockTime;
  isNextDay?: boolean;
  problem: string | undefined;
  onChange: (value: ClockTime | null) => void;
}

const TimeRow = ({ edge, natural, value, first, isNextDay, problem, onChange }: TimeRowProps) => {
  const { t, clock, joined } = useWording();
  const label = t(edge === "start" ? "editor.starts" : "editor.latestEnd");
  return (
    <EditorRow
      label={label}
      value={value ? joined(clock(value), isNextDay && t("editor.nextDay")) : natural}
      problem={problem}
    >
      <Chips
        columns={2}
        label={label}
        options={[
          { value: false, label: natural },
          { value: true, label: t("editor.fixedTime") },
        ]}
        chosen={!!value}
        onPress={(isFixed) => onChange(isFixed ? (value ?? first) : null)}
      />
      {!!value && <TimeField label={t(`editor.${edge}Time`)} value={value} onChange={onChange} />}
    </EditorRow>
  );
};

export default TimeRow;

/*
A choice between the worship's own time and one set by the clock.
*/
