import { LIMITS } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import type { PrayerRule } from "../../Blocking/kinds/prayer";
import { FIRST_MINUTES } from "../../Blocking/kinds/quran";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Section from "../Components/Ui/Section";
import type { DraftProps } from "./useDraft";

const FIRST_GOALS = {
  durationMinutes: { durationMinutes: FIRST_MINUTES, pageTarget: null },
  pageTarget: { durationMinutes: null, pageTarget: 2 },
};

const GoalFields = ({ rule, change }: DraftProps<Exclude<Rule, PrayerRule>>) => {
  const { t } = useWording();
  if (rule.type !== "quran") {
    return (
      <Section title={t("editor.goal")}>
        <Chips
          columns={2}
          label={t("editor.goal")}
          options={(["short", "full"] as const).map((value) => ({ value, label: t(`summary.${value}`) }))}
          chosen={rule.adhkarSet}
          onPress={(adhkarSet) => change({ adhkarSet })}
        />
        <Hint>{t(`editor.${rule.adhkarSet}Hint`)}</Hint>
      </Section>
    );
  }

  const measure = rule.pageTarget === null ? "durationMinutes" : "pageTarget";
  return (
    <Section title={t("editor.goal")}>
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
    </Section>
  );
};

export default GoalFields;

/*
How much must be read: minutes or pages of Quran, or a set of adhkar.
*/
