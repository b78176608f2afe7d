import { useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import type { CommonRule } from "../../Blocking/kinds/kind";
import type { Rule, RuleType } from "../../Blocking/kinds/kinds";
import { problemsWith, type RuleProblem } from "../../Blocking/problems";
import { hasVoidApps, newRule, type Scope } from "../../Blocking/rule";
import { useAppSelector } from "../../Redux/hooks";
import { selectRules } from "../../Redux/selectors/rules";
import { selectLocalTimes } from "../../Redux/selectors/timetable";
import type { PickedApps } from "../../Redux/thunks/permissions";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import type { Routes } from "../Components/Shell/routes";

export interface DraftProps<Own = CommonRule> {
  rule: Own & Rule;
  change: (changes: Partial<Own>) => void;
  /** The message for the first of these problems that applies, once Save has been tried. */
  problem: (...names: Exclude<RuleProblem, "outOfRange">[]) => string | undefined;
}

const appsOf = ({ appSelectionToken = "", appCount = 0, revocationsAtPick = 0 }: Partial<Rule> = {}): PickedApps => ({
  appSelectionToken,
  appCount,
  revocationsAtPick,
});

export const useDraft = ({ ruleId, preset }: Routes["RuleEditor"]) => {
  const { t } = useWording();
  const { device, clock } = useServices();
  const today = useToday();
  const rules = useAppSelector(selectRules);
  const revocations = useAppSelector(({ access }) => access.revocations);
  const localTimes = useAppSelector(selectLocalTimes);

  const latestApps = (among: Rule[], scope: Scope) =>
    appsOf(among.findLast((each) => each.scope === scope && !hasVoidApps(each, revocations)));

  const [saved] = useState(() => rules.find(({ id }) => id === ruleId));
  const [initial] = useState(() => {
    if (saved && !hasVoidApps(saved, revocations)) return saved;
    const start = saved ?? ({ ...newRule(device.newId(), preset?.type ?? "prayer", clock.now()), ...preset } as Rule);
    return { ...start, ...latestApps(rules, start.scope) };
  });
  const [rule, setRule] = useState(initial);
  // Each type and scope as it was when left, so that going back to one loses nothing.
  const [left, setLeft] = useState<Rule[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problems = useMemo(() => problemsWith(rule, localTimes, today), [rule, localTimes, today]);

  const change = (changes: Partial<Rule>) => setRule((latest) => ({ ...latest, ...changes }) as Rule);
  const switchTo = (changes: Partial<Rule>) => {
    setLeft([...left, rule]);
    change(changes);
  };
  const problem: DraftProps["problem"] = (...names) => {
    const name = wasSubmitted ? names.find((each) => problems[each]) : undefined;
    return name && t(`editor.${name}`);
  };

  return {
    fields: { rule, change, problem },
    saved,
    isChanged: !shallowEqual(rule, initial),
    isRefused: wasSubmitted && Object.values(problems).includes(true),
    /** Answers whether the rule can be saved, and starts showing its problems. */
    submit: () => {
      setWasSubmitted(true);
      return !Object.values(problems).includes(true);
    },
    changeType: (type: RuleType) => {
      const { id, createdAt, name, enabled, scope, returnApp } = rule;
      const timing = [...left, rule].findLast((each) => each.type === type) ?? newRule(id, type, createdAt);
      switchTo({ ...timing, name, enabled, scope, returnApp, ...appsOf(rule) });
    },
    changeScope: (scope: Scope) => switchTo({ scope, ...latestApps([...rules, ...left, rule], scope) }),
  };
};

/*
The rule being edited. A new one starts with the apps of the latest rule that has its scope.
*/
