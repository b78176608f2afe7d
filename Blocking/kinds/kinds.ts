import { z } from "zod";
import { prayerKind, prayerRule, prayerSubject } from "./prayer";
import { quranKind, quranRule, quranSubject } from "./quran";
import { adhkarKind, adhkarRule, adhkarSubject } from "./adhkar";
import type { Kind } from "./kind";
import { quietKind, quietRule, quietSubject } from "./quiet";

export const ruleSchema = z.discriminatedUnion("type", [
  prayerRule,
  quranRule,
  adhkarRule("morningAdhkar"),
  adhkarRule("eveningAdhkar"),
  quietRule,
]);

/** A record about one worship: its kind's subject, and these fields. */
export const subjectWith = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.discriminatedUnion("type", [
    z.object({ ...shape, ...prayerSubject.shape }),
    z.object({ ...shape, ...quranSubject.shape }),
    z.object({ ...shape, ...adhkarSubject("morningAdhkar").shape }),
    z.object({ ...shape, ...adhkarSubject("eveningAdhkar").shape }),
    z.object({ ...shape, ...quietSubject.shape }),
  ]);

export type Rule = z.infer<typeof ruleSchema>;
export type RuleType = Rule["type"];
export type Subject = z.infer<ReturnType<typeof subjectWith<Record<never, never>>>>;
export type OfType<Union, Type extends RuleType> = Extract<Union, { type: Type }>;

type KindOf<Type extends RuleType> = Kind<OfType<Rule, Type>, OfType<Subject, Type>>;

// In the order in which screens list them.
const KINDS: { [Type in RuleType]: KindOf<Type> } = {
  prayer: prayerKind,
  quran: quranKind,
  morningAdhkar: adhkarKind("morningAdhkar"),
  eveningAdhkar: adhkarKind("eveningAdhkar"),
  quiet: quietKind,
};

export const RULE_TYPES = Object.keys(KINDS) as RuleType[];

export const kindOf = <Type extends RuleType>({ type }: { type: Type }): KindOf<Type> => KINDS[type];

/*
Every kind of rule. One added to `ruleSchema` fails the type check until each table keyed by RuleType has it.
*/
