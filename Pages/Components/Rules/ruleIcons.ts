import type { RuleType } from "../../../Blocking/kinds/kinds";
import type { IconName } from "../Ui/Icon";

export const RULE_ICONS: Record<RuleType, IconName> = {
  prayer: "mosque",
  quran: "book-open-page-variant",
  morningAdhkar: "weather-sunset-up",
  eveningAdhkar: "weather-night",
  quiet: "moon-waning-crescent",
};

/*
The icon of each kind of worship.
*/
