import { View } from "react-native";

import { isTimeName } from "../../Blocking/kinds/bounds";
import { LIMITS } from "../../Blocking/kinds/kind";
import { momentInWords, type QuietMoment, type QuietRule } from "../../Blocking/kinds/quiet";
import { TIME_NAMES } from "../../Timekeeping/methods";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import TimeField from "../Components/Forms/TimeField";
import { useWording } from "../Components/hooks/appContext";
import DayChips from "./DayChips";
import EditorRow from "./EditorRow";
import { groupChips } from "./Group";
import type { DraftProps } from "./useDraft";

interface MomentRowProps {
  edge: "start" | "end";
  moment: QuietMoment;
  problem: string | undefined;
  onChange: (moment: QuietMoment) => void;
}

const FIRST_TIMES = { start: "23:00", end: "06:00" };

const MomentRow = ({ edge, moment, problem, onChange }: MomentRowProps) => {
  const wording = useWording();
  const { t } = wording;
  const { anchor, minutes } = moment;
  const time = isTimeName(anchor) ? FIRST_TIMES[edge] : anchor;
  const label = t(`editor.${edge}s`);
  return (
    <EditorRow
      label={label}
      value={momentInWords(moment, wording)}
      problem={Number.isNaN(minutes) ? t("editor.outOfRange") : problem}
    >
      <Chips
        label={label}
        options={[
          { value: time, label: t("editor.fixedTime") },
          ...TIME_NAMES.map((value) => ({ value, label: t(`worship.${value}`) })),
        ]}
        chosen={anchor}
        onPress={(chosen) => onChange({ anchor: chosen, minutes: isTimeName(chosen) ? minutes : 0 })}
      />
      {isTimeName(anchor) ? (
        <NumberField
          label={t("editor.minutesAfter")}
          value={minutes}
          min={0}
          max={LIMITS.quietMinutes}
          onChange={(value) => onChange({ anchor, minutes: value })}
        />
      ) : (
        <TimeField
          label={t(`editor.${edge}Time`)}
          value={anchor}
          onChange={(value) => onChange({ anchor: value, minutes: 0 })}
        />
      )}
    </EditorRow>
  );
};

const QuietRows = (props: DraftProps<QuietRule>) => {
  const { rule, change, problem } = props;
  return (
    <>
      <View style={groupChips}>
        <DayChips {...props} />
      </View>
      <MomentRow
        edge="start"
        moment={rule.from}
        problem={problem("startNeedsPlace")}
        onChange={(from) => change({ from })}
      />
      <MomentRow
        edge="end"
        moment={rule.until}
        problem={problem("endNeedsPlace", "endEqualsStart", "startPassesEnd")}
        onChange={(until) => change({ until })}
      />
    </>
  );
};

export default QuietRows;

/*
The two times between which a quiet rule blocks.
*/
