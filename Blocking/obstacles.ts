import { kindOf, type Rule } from "./kinds/kinds";
import { hasVoidApps } from "./rule";

interface Means {
  hasAccess: boolean;
  revocations: number;
  hasPlace: boolean;
}

/** What a rule lacks before it can block, if anything. */
export const obstacleTo = (rule: Rule, { hasAccess, revocations, hasPlace }: Means) => {
  if (!hasAccess) return "access";
  if (hasVoidApps(rule, revocations)) return "apps";
  return !hasPlace && kindOf(rule).needsPlace(rule) ? "place" : null;
};

/*
Why a rule that is on may still be inactive.
*/
