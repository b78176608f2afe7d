import { View } from "react-native";

import { endsNextDay } from "../../Blocking/kinds/bounds";
import { prayersInWords, type QuranRule } from "../../Blocking/kinds/quran";
import { PRAYERS } from "../../Timekeeping/methods";
import Chips from "../Components/Forms/Chips";
import TimeField from "../Components/Forms/TimeField";
import { toggled } from "../Components/Forms/toggled";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import DayChips from "./DayChips";
import EditorRow from "./EditorRow";
import { groupChips } from "./Group";
import QuranGoalRow from "./QuranGoalRow";
import TimeRow from "./TimeRow";
import type { DraftProps } from "./useDraft";

const QuranRows = (props: DraftProps<QuranRule>) => {
  const { rule, change, problem } = props;
  const { afterPrayers, startTime, endTime } = rule;
  const wording = useWording();
  const { t, clock } = wording;
  const followsPrayer = afterPrayers.length > 0;
  return (
    <>
      <View style={groupChips}>
        <DayChips {...props} />
      </View>
      <QuranGoalRow {...props} />
      <EditorRow
        label={t("editor.starts")}
        value={
          followsPrayer ? t("quranRules.startsAfter", { prayers: prayersInWords(rule, wording) }) : clock(startTime)
        }
        problem={problem("startNeedsPlace")}
      >
        <Chips
          columns={2}
          label={t("editor.starts")}
          options={[
            { value: true, label: t("quranRules.afterPrayer") },
            { value: false, label: t("editor.fixedTime") },
          ]}
          chosen={followsPrayer}
          onPress={(follows) => follows !== followsPrayer && change({ afterPrayers: follows ? ["isha"] : [] })}
        />
        {followsPrayer ? (
          <>
            <Hint>{t("quranRules.sittingsHint")}</Hint>
            <Chips
              columns={3}
              label={t("editor.prayers")}
              options={PRAYERS.map((value) => ({ value, label: t(`worship.${value}`) }))}
              chosen={afterPrayers}
              onPress={(prayer) => {
                const chosen = toggled(PRAYERS, afterPrayers, prayer);
                if (chosen.length) change({ afterPrayers: chosen });
              }}
            />
          </>
        ) : (
          <TimeField label={t("editor.startTime")} value={startTime} onChange={(time) => change({ startTime: time })} />
        )}
      </EditorRow>
      <TimeRow
        edge="end"
        natural={t(!followsPrayer && startTime > "21:00" ? "editor.lateQuranEnd" : "editor.quranEnd")}
        value={endTime}
        first="23:00"
        isNextDay={!!endTime && endsNextDay(afterPrayers.at(-1) ?? startTime, endTime)}
        problem={problem("endEqualsStart", "startPassesEnd")}
        onChange={(time) => change({ endTime: time })}
      />
    </>
  );
};

export default QuranRows;

/*
How much Quran a rule asks for, and when.
*/
