import { kindOf, type Rule, type RuleType } from "./kinds/kinds";

export const FREE_RULES = 3;

export type Scope = Rule["scope"];

export const newRule = <Type extends RuleType>(id: string, type: Type, createdAt: number) =>
  kindOf({ type }).create({
    id,
    name: "",
    enabled: true,
    days: [0, 1, 2, 3, 4, 5, 6],
    ramadanOf: null,
    firmness: "standard",
    locksPhone: false,
    scope: "selected",
    blocksWebsites: false,
    appSelectionToken: "",
    appCount: 0,
    revocationsAtPick: 0,
    returnApp: null,
    createdAt,
  });

export type PickedApps = Pick<Rule, "appSelectionToken" | "appCount" | "revocationsAtPick">;

export const appsOf = ({
  appSelectionToken = "",
  appCount = 0,
  revocationsAtPick = 0,
}: Partial<Rule> = {}): PickedApps => ({ appSelectionToken, appCount, revocationsAtPick });

/** What a new rule is offered: the apps of the latest rule that has its scope. */
export const latestApps = (rules: Rule[], scope: Scope, revocations: number): PickedApps =>
  appsOf(rules.findLast((each) => each.scope === scope && !hasVoidApps(each, revocations)));

export const hasVoidApps = (rule: Rule, revocations: number): boolean =>
  rule.appCount > 0 && rule.revocationsAtPick !== revocations;

/*
A new rule, the free limit, and whether a rule still has its apps.
*/
