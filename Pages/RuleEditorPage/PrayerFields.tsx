import { LIMITS } from "../../Blocking/kinds/kind";
import type { PrayerRule } from "../../Blocking/kinds/prayer";
import { PRAYERS } from "../../Timekeeping/methods";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Problem from "../Components/Ui/Problem";
import Section from "../Components/Ui/Section";
import { toggled } from "./toggled";
import type { DraftProps } from "./useDraft";

const PrayerFields = ({ rule, change, problem }: DraftProps<PrayerRule>) => {
  const { navigate } = useRoutes();
  const { t } = useWording();
  return (
    <Section title={t("editor.prayers")}>
      <Chips
        label={t("editor.prayers")}
        options={PRAYERS.map((value) => ({ value, label: t(`worship.${value}`) }))}
        chosen={rule.prayers}
        onPress={(prayer) => change({ prayers: toggled(PRAYERS, rule.prayers, prayer) })}
      />
      <Problem text={problem("noPlace", "noPrayer")} />
      {!!problem("noPlace") && (
        <Button kind="plain" compact label={t("place.choose")} onPress={() => navigate("Location")} />
      )}
      <NumberField
        label={t("editor.lead")}
        value={rule.leadMinutes}
        min={0}
        max={LIMITS.leadMinutes}
        onChange={(leadMinutes) => change({ leadMinutes })}
      />
    </Section>
  );
};

export default PrayerFields;

/*
Which prayers a rule is for, and how long before each it starts.
*/
