import { LIMITS } from "../../Blocking/kinds/kind";
import { amountInWords, FIRST_GOALS, measureOf, type Measure, type QuranRule } from "../../Blocking/kinds/quran";
import { surahName, SURAHS } from "../../Content/Quran/divisions";
import { useAppSelector } from "../../Redux/hooks";
import { selectPaceFor, selectPlanRule } from "../../Redux/selectors/quranPortion";
import Chips from "../Components/Forms/Chips";
import Dropdown from "../Components/Forms/Dropdown";
import NumberField from "../Components/Forms/NumberField";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Notice from "../Components/Ui/Notice";
import EditorRow from "./EditorRow";
import type { DraftProps } from "./useDraft";

const AMOUNTS = { time: "durationMinutes", pages: "pageTarget", surah: null, plan: null } as const;
const LABELS = {
  time: "editor.byTime",
  pages: "editor.byPages",
  surah: "quranRules.bySurah",
  plan: "quranRules.byPlan",
} as const;

const QuranGoalRow = ({ rule, change }: DraftProps<QuranRule>) => {
  const wording = useWording();
  const { t, n, language } = wording;
  const measure = measureOf(rule);
  const amount = AMOUNTS[measure];
  const isRefused = !!amount && Number.isNaN(rule[amount]);
  const daily = useAppSelector((state) => {
    const { finishBy } = state.khatma;
    return finishBy && finishBy >= state.clock.today ? selectPaceFor(state, finishBy, rule) : 0;
  });
  // A khatma has one plan, and it needs a date.
  const canPlan = useAppSelector((state) => (selectPlanRule(state)?.id ?? (daily && rule.id)) === rule.id);
  const measures = (Object.keys(LABELS) as Measure[]).filter((each) => each !== "plan" || canPlan);

  return (
    <EditorRow
      label={t("editor.goal")}
      value={
        isRefused ? "" : wording.joined(!!rule.surah && surahName(rule.surah, language), amountInWords(rule, wording))
      }
      problem={isRefused && t("editor.outOfRange")}
    >
      <Chips
        columns={canPlan ? 2 : 3}
        label={t("editor.goal")}
        options={measures.map((value) => ({ value, label: t(LABELS[value]) }))}
        chosen={measure}
        onPress={(chosen) => chosen !== measure && change(FIRST_GOALS[chosen])}
      />
      {amount && (
        <NumberField
          key={amount}
          label={t(amount === "pageTarget" ? "editor.pages" : "editor.minutes")}
          value={rule[amount] ?? NaN}
          min={1}
          max={LIMITS[amount]}
          onChange={(value) => change({ [amount]: value })}
        />
      )}
      {amount && rule.afterPrayers.length > 1 && <Hint>{t("quranRules.eachSitting")}</Hint>}
      {measure === "surah" && (
        <>
          <Dropdown
            label={t("quranRules.surah")}
            options={SURAHS.map((surah) => ({
              value: String(surah),
              label: `${n(surah)}. ${surahName(surah, language)}`,
            }))}
            value={String(rule.surah)}
            onChange={(surah) => change({ surah: Number(surah) })}
          />
          <Hint>{t("quranRules.surahHint")}</Hint>
        </>
      )}
      {measure === "plan" && (
        <Notice
          icon="flag-outline"
          title={daily ? t("khatma.daily", { count: daily }) : t("summary.pageGoal", { count: rule.pageTarget ?? 1 })}
          text={t(daily ? "khatma.adjusts" : "quranRules.noDate")}
        />
      )}
    </EditorRow>
  );
};

export default QuranGoalRow;

/*
How much Quran a rule asks for.
*/
