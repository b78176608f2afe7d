import { View } from "react-native";

import { ADHKAR_BOUNDS, type AdhkarRule, type AdhkarType } from "../../Blocking/kinds/adhkar";
import { endsNextDay } from "../../Blocking/kinds/bounds";
import { ADHKAR_SETS } from "../../Content/Adhkar/adhkar";
import type { ClockTime } from "../../Timekeeping/days";
import Chips from "../Components/Forms/Chips";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import DayChips from "./DayChips";
import EditorRow from "./EditorRow";
import { groupChips } from "./Group";
import TimeRow from "./TimeRow";
import type { DraftProps } from "./useDraft";

const FIRST_TIMES: Record<AdhkarType, { start: ClockTime; end: ClockTime }> = {
  morningAdhkar: { start: "07:00", end: "11:00" },
  eveningAdhkar: { start: "17:00", end: "21:00" },
};

const AdhkarRows = (props: DraftProps<Omit<AdhkarRule, "type">> & { rule: AdhkarRule }) => {
  const { rule, change, problem } = props;
  const { t } = useWording();
  const { type, adhkarSet, startTime, endTime } = rule;
  return (
    <>
      <View style={groupChips}>
        <DayChips {...props} />
      </View>
      <EditorRow label={t("editor.goal")} value={t(`summary.${adhkarSet}`)}>
        <Chips
          label={t("editor.goal")}
          options={ADHKAR_SETS.map((value) => ({ value, label: t(`summary.${value}`) }))}
          chosen={adhkarSet}
          onPress={(set) => change({ adhkarSet: set })}
        />
        <Hint>{t(`editor.${adhkarSet}Hint`)}</Hint>
      </EditorRow>
      <TimeRow
        edge="start"
        natural={t(`editor.${type}Start`)}
        value={startTime}
        first={FIRST_TIMES[type].start}
        problem={problem("startNeedsPlace")}
        onChange={(time) => change({ startTime: time })}
      />
      <TimeRow
        edge="end"
        natural={t(`editor.${type}End`)}
        value={endTime}
        first={FIRST_TIMES[type].end}
        isNextDay={!!endTime && endsNextDay(startTime ?? ADHKAR_BOUNDS[type].from, endTime)}
        problem={problem("endNeedsPlace", "endEqualsStart", "startPassesEnd")}
        onChange={(time) => change({ endTime: time })}
      />
    </>
  );
};

export default AdhkarRows;

/*
Which set an adhkar rule asks for, and when.
*/
