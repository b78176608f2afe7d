import { ENDINGS, type DayUsage } from "../../Blocking/usage";
import type { Wording } from "../../Language/wording";

export const isBlank = (day: DayUsage): boolean =>
  !day.triggered && !day.minutes && ENDINGS.every((each) => !day[each]);

export const figuresOf = (day: DayUsage, { t, joined }: Wording): string => {
  if (isBlank(day)) return t("usage.noBlocks");
  const names = ["triggered", ...ENDINGS.filter((ending) => day[ending]), "minutes"] as const;
  return joined(...names.map((name) => t("usage.figure", { name: t(`usage.${name}`), value: day[name] })));
};

/*
A day's bar in words.
*/
