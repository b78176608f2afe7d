import { View } from "react-native";

import { LIMITS } from "../../Blocking/kinds/kind";
import { hasJumuah, KHUTBA_MINUTES, leadInWords, type PrayerRule } from "../../Blocking/kinds/prayer";
import { PRAYERS } from "../../Timekeeping/methods";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { toggled } from "../Components/Forms/toggled";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import Problem from "../Components/Ui/Problem";
import DayChips from "./DayChips";
import EditorRow from "./EditorRow";
import { groupChips } from "./Group";
import type { DraftProps } from "./useDraft";

const FIRST_JUMUAH_LEAD = 45;
const FIRST_CONGREGATION = 15;

const PrayerRows = (props: DraftProps<PrayerRule>) => {
  const { rule, change, problem } = props;
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, duration } = wording;
  const { leadMinutes, jumuahLeadMinutes, congregationMinutes } = rule;
  const unread = (value: number | null) => Number.isNaN(value) && t("editor.outOfRange");
  const lead = { min: 0, max: LIMITS.leadMinutes };
  const toMosque = (
    <Button kind="outline" compact icon="mosque" label={t("iqama.set")} onPress={() => navigate("Mosque")} />
  );

  return (
    <>
      <View style={groupChips}>
        <Chips
          tight
          label={t("editor.prayers")}
          options={PRAYERS.map((value) => ({ value, label: t(`worship.${value}`) }))}
          chosen={rule.prayers}
          onPress={(prayer) => change({ prayers: toggled(PRAYERS, rule.prayers, prayer) })}
        />
        <Problem text={problem("noPlace", "noPrayer")} />
        {!!problem("noPlace") && (
          <Button kind="outline" compact label={t("place.choose")} onPress={() => navigate("Location")} />
        )}
        <DayChips {...props} />
      </View>

      <EditorRow
        label={t("editor.starts")}
        value={leadInWords(rule, leadMinutes, wording)}
        problem={unread(leadMinutes) || (rule.startsFrom === "iqama" && problem("noIqama"))}
      >
        <Chips
          columns={2}
          label={t("editor.starts")}
          options={(["adhan", "iqama"] as const).map((value) => ({ value, label: t(`editor.${value}`) }))}
          chosen={rule.startsFrom}
          onPress={(startsFrom) => change({ startsFrom })}
        />
        <NumberField
          {...lead}
          label={t("editor.lead")}
          value={leadMinutes}
          onChange={(value) => change({ leadMinutes: value })}
        />
        {rule.startsFrom === "iqama" && toMosque}
      </EditorRow>

      <EditorRow
        label={t("editor.ends")}
        value={t(congregationMinutes === null ? "editor.whenPrayed" : "editor.afterCongregation")}
        problem={unread(congregationMinutes) || (congregationMinutes !== null && problem("noIqama"))}
      >
        <Chips
          label={t("editor.ends")}
          options={[
            { value: false, label: t("editor.whenPrayed") },
            { value: true, label: t("editor.afterCongregation") },
          ]}
          chosen={congregationMinutes !== null}
          onPress={(endsByItself) =>
            change({ congregationMinutes: endsByItself ? (congregationMinutes ?? FIRST_CONGREGATION) : null })
          }
        />
        {congregationMinutes !== null && (
          <>
            <NumberField
              label={t("editor.congregation")}
              value={congregationMinutes}
              min={1}
              max={LIMITS.congregationMinutes}
              onChange={(value) => change({ congregationMinutes: value })}
            />
            <Hint>{t("editor.congregationHint", { khutba: duration(KHUTBA_MINUTES) })}</Hint>
            {toMosque}
          </>
        )}
      </EditorRow>

      {(hasJumuah(rule) || jumuahLeadMinutes !== null) && (
        <EditorRow
          label={t("worship.jumuah")}
          value={jumuahLeadMinutes === null ? t("editor.asDhuhr") : leadInWords(rule, jumuahLeadMinutes, wording)}
          problem={unread(jumuahLeadMinutes)}
        >
          <ToggleRow
            label={t("editor.jumuah")}
            value={jumuahLeadMinutes !== null}
            onChange={(hasOwn) => change({ jumuahLeadMinutes: hasOwn ? FIRST_JUMUAH_LEAD : null })}
          />
          {jumuahLeadMinutes !== null && (
            <NumberField
              {...lead}
              label={t("editor.jumuahLead")}
              value={jumuahLeadMinutes}
              onChange={(value) => change({ jumuahLeadMinutes: value })}
            />
          )}
        </EditorRow>
      )}
    </>
  );
};

export default PrayerRows;

/*
Which prayers a rule is for, and when its blocks start and end.
*/
