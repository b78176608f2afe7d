import { useState } from "react";

import { commonRule, type CommonRule } from "../../Blocking/kinds/kind";
import { kindOf, type Rule, type RuleType } from "../../Blocking/kinds/kinds";
import { problemsWith, type RuleProblem } from "../../Blocking/problems";
import { ruleFrom } from "../../Blocking/readyMade";
import { appsOf, hasVoidApps, latestApps, type Scope } from "../../Blocking/rule";
import { useAppSelector } from "../../Redux/hooks";
import { selectRuleContext, selectRules } from "../../Redux/selectors/rules";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import type { Routes } from "../Components/Shell/routes";

export type ShownProblem = Exclude<RuleProblem, "outOfRange"> | "voidApps";

export interface DraftProps<Own = CommonRule> {
  rule: Own & Rule;
  change: (changes: Partial<Own>) => void;
  /** The message for the first of these problems that applies. */
  problem: (...names: ShownProblem[]) => string | undefined;
}

export const useDraft = ({ ruleId, preset = {} }: Routes["RuleEditor"]) => {
  const { t } = useWording();
  const { device, clock } = useServices();
  const today = useToday();
  const rules = useAppSelector(selectRules);
  const revocations = useAppSelector(({ access }) => access.revocations);
  const context = useAppSelector(selectRuleContext);

  const [saved] = useState(() => rules.find(({ id }) => id === ruleId));
  // Only a new rule is offered another rule's apps.
  const lenders = saved ? [] : rules;
  const [initial] = useState(() => {
    const start = saved ?? ruleFrom(preset, device.newId(), clock.now());
    return saved ?? { ...start, ...latestApps(lenders, start.scope, revocations) };
  });
  const [rule, setRule] = useState(initial);
  // Each type and scope as it was when left, so that going back to one loses nothing.
  const [left, setLeft] = useState<Rule[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const problemsOf = (draft: Rule) => ({
    ...problemsWith(draft, context, today),
    voidApps: hasVoidApps(draft, revocations),
  });
  const problems = problemsOf(rule);
  const change = (changes: Partial<Rule>) => setRule((latest) => ({ ...latest, ...changes }) as Rule);
  const switchTo = (next: Rule) => {
    setLeft([...left, rule]);
    setRule(next);
  };
  const problem: DraftProps["problem"] = (...names) => {
    const name = names.find((each) => problems[each] && (wasSubmitted || each !== "noApp"));
    return name && t(`editor.${name}`);
  };

  return {
    fields: { rule, change, problem },
    saved,
    isChanged: JSON.stringify(rule) !== JSON.stringify(initial),
    isRefused: wasSubmitted && Object.values(problems).includes(true),
    /** Gives what stops this draft from being saved, and starts saying that it was not. */
    submit: (draft: Rule) => {
      setWasSubmitted(true);
      return Object.entries(problemsOf(draft)).flatMap(([name, applies]) => (applies ? name : []));
    },
    changeType: (type: RuleType) => {
      const known = [...left, rule].findLast((each) => each.type === type);
      const common = Object.fromEntries(commonRule.keyof().options.map((name) => [name, rule[name]])) as CommonRule;
      switchTo(known ? { ...known, ...common } : kindOf({ type }).create(common));
    },
    changeScope: (scope: Scope) => {
      const known = [...left, rule].findLast((each) => each.scope === scope);
      switchTo({ ...rule, scope, ...(known ? appsOf(known) : latestApps(lenders, scope, revocations)) });
    },
  };
};

/*
The rule being edited.
*/
