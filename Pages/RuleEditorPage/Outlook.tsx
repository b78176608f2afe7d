import { useDeferredValue, useMemo } from "react";
import { shallowEqual } from "react-redux";

import type { Rule } from "../../Blocking/kinds/kinds";
import { emptyShare } from "../../Blocking/problems";
import { worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectRuleContext } from "../../Redux/selectors/rules";
import { selectEffectOnRunning, selectNextWindow, selectWouldBlockNow } from "../../Redux/selectors/ruleStatus";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import Hint from "../Components/Ui/Hint";

const Outlook = ({ rule }: { rule: Rule }) => {
  const wording = useWording();
  const { t, moment } = wording;
  const { clock } = useServices();
  const today = useToday();
  const context = useAppSelector(selectRuleContext);
  const settled = useDeferredValue(rule, null);
  const hasEmptyDays = useMemo(() => !!settled && emptyShare(settled, context, today) > 0, [settled, context, today]);

  const warning = useAppSelector((state) =>
    selectEffectOnRunning(state, rule, clock.now()) === "ends"
      ? "endsRunning"
      : selectWouldBlockNow(state, rule, clock.now()) && "blocksAtOnce",
  );
  const next = useAppSelector((state) => selectNextWindow(state, rule, clock.now()), shallowEqual);
  return (
    <>
      {hasEmptyDays && (
        <Hint tone="accent" centered>
          {t("editor.emptyDays")}
        </Hint>
      )}
      {warning ? (
        <Hint tone="accent" centered>
          {t(`editor.${warning}`)}
        </Hint>
      ) : (
        rule.enabled &&
        next && (
          <Hint centered>
            {t("editor.next", { worship: worshipTitle(next, wording), moment: moment(next.startsAt) })}
          </Hint>
        )
      )}
    </>
  );
};

export default Outlook;

/*
What saving would do: block at once, end the running block, or block next at such a time.
*/
