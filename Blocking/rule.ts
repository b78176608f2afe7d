import { z } from "zod";

import { kindOf, type Rule, type RuleType } from "./kinds/kinds";

export const FREE_RULES = 3;

export const pauseSchema = z.object({ scope: z.enum(["prayer", "all"]), until: z.number().nullable() });

export type Scope = Rule["scope"];
export type Pause = z.infer<typeof pauseSchema>;

export const newRule = <Type extends RuleType>(id: string, type: Type, createdAt: number) =>
  kindOf({ type }).create({
    id,
    name: "",
    enabled: true,
    days: [0, 1, 2, 3, 4, 5, 6],
    scope: "selected",
    appSelectionToken: "",
    appCount: 0,
    revocationsAtPick: 0,
    returnApp: null,
    createdAt,
  });

export const hasVoidApps = (rule: Rule, revocations: number): boolean =>
  rule.appCount > 0 && rule.revocationsAtPick !== revocations;

/** When a pause lets rules of this type block again: -Infinity if it does not hold them, Infinity until resumed. */
export const pausedUntil = (pause: Pause | null, type: RuleType): number =>
  pause && (pause.scope === "all" || type === "prayer") ? (pause.until ?? Infinity) : -Infinity;

/*
A new rule, and the pause that can hold it.
*/
