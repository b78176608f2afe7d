import type { Rule } from "./kinds/kinds";
import { READY_QURAN_RULES } from "./kinds/quran";
import { newRule } from "./rule";

export const READY_MADE: Partial<Rule>[] = [
  { type: "prayer" },
  { type: "morningAdhkar" },
  { type: "eveningAdhkar" },
  ...READY_QURAN_RULES.map((rule) => ({ ...rule, type: "quran" as const })),
  { type: "quiet" },
];

/** With no type, a prayer rule. */
export const ruleFrom = (preset: Partial<Rule>, id: string, createdAt: number) =>
  ({ ...newRule(id, preset.type ?? "prayer", createdAt), ...preset }) as Rule;

/*
The rules that "Add rule" offers.
*/
