import { z } from "zod";

import { PRAYERS } from "../Timekeeping/methods";
import { RETURN_APPS } from "./returnApps";

export const RULE_TYPES = ["prayer", "quran", "morningAdhkar", "eveningAdhkar"] as const;
export const FREE_RULES = 3;
export const LIMITS = { leadMinutes: 60, durationMinutes: 120, pageTarget: 20, name: 40, selections: 50 };

const leadMinutes = z.int().min(0).max(LIMITS.leadMinutes);
const clockTime = z.iso.time({ precision: -1 });

export const ruleSchema = z.object({
  id: z.string(),
  type: z.enum(RULE_TYPES),
  /** Empty unless the user named it. */
  name: z.string(),
  enabled: z.boolean(),
  prayers: z.array(z.enum(PRAYERS)),
  leadMinutes,
  jumuahLeadMinutes: leadMinutes.nullable(),
  /** Null for adhkar that follow Fajr or Asr. */
  startTime: clockTime.nullable(),
  endTime: clockTime.nullable(),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)),
  durationMinutes: z.int().min(1).max(LIMITS.durationMinutes).nullable(),
  pageTarget: z.int().min(1).max(LIMITS.pageTarget).nullable(),
  adhkarSet: z.enum(["short", "full"]),
  scope: z.enum(["selected", "allExcept"]),
  /** Opaque. Empty when nothing is selected. */
  appSelectionToken: z.string(),
  appCount: z.int().min(0),
  /** The grant of Screen Time access under which the apps were picked: revoking a grant voids its tokens. */
  pickedUnderGrant: z.int().min(0),
  returnApp: z.enum(RETURN_APPS).nullable(),
  createdAt: z.number(),
});

export const pauseSchema = z.object({ scope: z.enum(["prayer", "all"]), until: z.number().nullable() });

export type Rule = z.infer<typeof ruleSchema>;
export type RuleType = Rule["type"];
export type Scope = Rule["scope"];
export type Pause = z.infer<typeof pauseSchema>;

export const newRule = (id: string, type: RuleType, createdAt: number): Rule => ({
  id,
  type,
  name: "",
  enabled: true,
  prayers: type === "prayer" ? [...PRAYERS] : [],
  leadMinutes: 0,
  jumuahLeadMinutes: null,
  startTime: type === "quran" ? "20:30" : null,
  endTime: null,
  days: [0, 1, 2, 3, 4, 5, 6],
  durationMinutes: type === "quran" ? 10 : null,
  pageTarget: null,
  adhkarSet: "short",
  scope: "selected",
  appSelectionToken: "",
  appCount: 0,
  pickedUnderGrant: 0,
  returnApp: null,
  createdAt,
});

export const hasVoidApps = (rule: Rule, grant: number): boolean => rule.appCount > 0 && rule.pickedUnderGrant !== grant;

/** When a pause lets rules of this type block again: -Infinity if it does not hold them, Infinity until resumed. */
export const pausedUntil = (pause: Pause | null, type: RuleType): number =>
  pause && (pause.scope === "all" || type === "prayer") ? (pause.until ?? Infinity) : -Infinity;

/*
What a blocking rule is, its limits and defaults, and the pause that can hold it.
*/
