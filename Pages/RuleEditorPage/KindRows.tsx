import type { ComponentType } from "react";
import type { DraftProps } from "./useDraft";
import PrayerRows from "./PrayerRows";
import QuranRows from "./QuranRows";
import AdhkarRows from "./AdhkarRows";
import QuietRows from "./QuietRows";

import type { OfType, Rule, RuleType } from "../../Blocking/kinds/kinds";

const ROWS: { [Type in RuleType]: ComponentType<DraftProps<OfType<Rule, Type>>> } = {
  prayer: PrayerRows,
  quran: QuranRows,
  morningAdhkar: AdhkarRows,
  eveningAdhkar: AdhkarRows,
  quiet: QuietRows,
};

const KindRows = <Type extends RuleType>(props: DraftProps<OfType<Rule, Type>> & { type: Type }) => {
  const Own: ComponentType<DraftProps<OfType<Rule, Type>>> = ROWS[props.type];
  return <Own {...props} />;
};

export default KindRows;

/*
The rows that each kind of rule has of its own.
*/
