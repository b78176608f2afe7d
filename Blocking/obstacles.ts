import { hasVoidApps, type Rule } from "./rule";

interface Means {
  hasAccess: boolean;
  grant: number;
  hasPlace: boolean;
}

const needsPlace = ({ type, startTime, endTime }: Rule): boolean =>
  type === "prayer" || (type !== "quran" && !(startTime && endTime));

/** What a rule lacks before it can block, if anything. */
export const obstacleTo = (rule: Rule, { hasAccess, grant, hasPlace }: Means) => {
  if (!hasAccess) return "access";
  if (hasVoidApps(rule, grant)) return "apps";
  return !hasPlace && needsPlace(rule) ? "place" : null;
};

/*
Why a rule that is on may still be inactive.
*/
