import { View } from "react-native";

import { endsNextDay } from "../../Blocking/kinds/bounds";
import { LIMITS } from "../../Blocking/kinds/kind";
import { FIRST_MINUTES, type QuranRule } from "../../Blocking/kinds/quran";
import { goalOf } from "../../Blocking/summary";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import TimeField from "../Components/Forms/TimeField";
import { useWording } from "../Components/hooks/appContext";
import DayChips from "./DayChips";
import EditorRow from "./EditorRow";
import { groupChips } from "./Group";
import TimeRow from "./TimeRow";
import type { DraftProps } from "./useDraft";

const FIRST_GOALS = {
  durationMinutes: { durationMinutes: FIRST_MINUTES, pageTarget: null },
  pageTarget: { durationMinutes: null, pageTarget: 2 },
};

const QuranRows = (props: DraftProps<QuranRule>) => {
  const { rule, change, problem } = props;
  const wording = useWording();
  const { t, clock } = wording;
  const measure = rule.pageTarget === null ? "durationMinutes" : "pageTarget";
  return (
    <>
      <View style={groupChips}>
        <DayChips {...props} />
      </View>
      <EditorRow
        label={t("editor.goal")}
        value={rule[measure] ? goalOf(rule, wording) : ""}
        problem={Number.isNaN(rule[measure]) && t("editor.outOfRange")}
      >
        <Chips<typeof measure>
          columns={2}
          label={t("editor.goal")}
          options={[
            { value: "durationMinutes", label: t("editor.byTime") },
            { value: "pageTarget", label: t("editor.byPages") },
          ]}
          chosen={measure}
          onPress={(chosen) => chosen !== measure && change(FIRST_GOALS[chosen])}
        />
        <NumberField
          key={measure}
          label={t(measure === "pageTarget" ? "editor.pages" : "editor.minutes")}
          value={rule[measure] ?? NaN}
          min={1}
          max={LIMITS[measure]}
          onChange={(amount) => change({ [measure]: amount })}
        />
      </EditorRow>
      <EditorRow label={t("editor.starts")} value={clock(rule.startTime)}>
        <TimeField
          label={t("editor.startTime")}
          value={rule.startTime}
          onChange={(startTime) => change({ startTime })}
        />
      </EditorRow>
      <TimeRow
        edge="end"
        natural={t(rule.startTime > "21:00" ? "editor.lateQuranEnd" : "editor.quranEnd")}
        value={rule.endTime}
        first="23:00"
        isNextDay={!!rule.endTime && endsNextDay(rule.startTime, rule.endTime)}
        problem={problem("endEqualsStart", "startPassesEnd")}
        onChange={(endTime) => change({ endTime })}
      />
    </>
  );
};

export default QuranRows;

/*
How much Quran a rule asks for, and when.
*/
