import { useMemo, useState } from "react";

import { LIMITS } from "../../Blocking/kinds/kind";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectLoggingWait } from "../../Redux/selectors/quran";
import { selectPaceFor, selectPlanRule, selectRuleForPlan } from "../../Redux/selectors/quranPortion";
import { chooseFinishDate, planGoal, planKhatma, planWithRule } from "../../Redux/thunks/khatmaPlan";
import { addDays } from "../../Timekeeping/days";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { PRAYERS } from "../../Timekeeping/methods";
import { endOfHijriMonth, endOfRamadan } from "../../Timekeeping/months";
import { daysToRead } from "../../Worship/khatmaPace";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import { useWait } from "../Components/hooks/useWait";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Hint from "../Components/Ui/Hint";
import Notice from "../Components/Ui/Notice";

interface FinishDateDialogProps {
  onClose: () => void;
}

/** A month in which a whole khatma still fits one rule. */
const USUAL_DAYS = Math.ceil(PAGE_COUNT / LIMITS.pageTarget);

const FinishDateDialog = ({ onClose }: FinishDateDialogProps) => {
  const dispatch = useAppDispatch();
  const { navigate } = useRoutes();
  const { t, date, hijri, joined } = useWording();
  const today = useToday();
  const plan = useAppSelector(selectPlanRule);
  const rule = useAppSelector(selectRuleForPlan);
  const seconds = useWait(useAppSelector(selectLoggingWait));
  const saved = useAppSelector(({ khatma }) => khatma.finishBy);
  const offset = useAppSelector(({ settings }) => settings.hijriOffset);
  const hasPlace = useAppSelector(({ settings }) => !!settings.place);
  const [days, setDays] = useState(saved && saved >= today ? daysToRead(today, saved) : USUAL_DAYS);
  // The field keeps what was typed in it, so choosing an occasion starts it afresh.
  const [picks, setPicks] = useState(0);

  const occasions = useMemo(() => {
    const month = { value: daysToRead(today, endOfHijriMonth(today, offset)), label: t("khatma.endOfMonth") };
    const ramadan = { value: daysToRead(today, endOfRamadan(today, offset)), label: t("khatma.endOfRamadan") };
    return month.value === ramadan.value ? [ramadan] : [month, ramadan];
  }, [offset, t, today]);

  const finishBy = Number.isNaN(days) ? null : addDays(today, days - 1);
  const daily = useAppSelector((state) => (finishBy ? selectPaceFor(state, finishBy) : 0));
  // A later date, or none, would lighten a Firm block that is running.
  const isHeld = (day: typeof saved) => seconds > 0 && !!plan?.enabled && day !== saved;
  const isRuleHeld = plan ? isHeld(finishBy) : seconds > 0 && !!rule;
  const afterPrayers = rule?.afterPrayers ?? (daily > LIMITS.pageTarget / 2 && hasPlace ? [...PRAYERS] : []);

  const pick = (value: number) => {
    setDays(value);
    setPicks(picks + 1);
  };
  const choose = (day: typeof saved) => {
    if (day && plan?.enabled) dispatch(planKhatma(day));
    else dispatch(chooseFinishDate(day));
    onClose();
  };
  const takeRule = () => {
    choose(finishBy);
    if (rule && finishBy) {
      if (dispatch(planWithRule(finishBy, rule))) navigate("RuleEditor", { ruleId: rule.id });
    } else navigate("RuleEditor", { preset: { type: "quran", afterPrayers, ...planGoal(daily, afterPrayers.length) } });
  };

  return (
    <Dialog holdsInput title={t("khatma.finishDate")} onClose={onClose}>
      <Chips label={t("khatma.finishDate")} options={occasions} chosen={days} onPress={pick} />
      <NumberField key={picks} label={t("khatma.days")} value={days} min={1} max={PAGE_COUNT} onChange={setDays} />
      {finishBy && (
        <Notice
          icon="flag-outline"
          title={t("khatma.daily", { count: daily })}
          text={joined(date(finishBy, "full"), hijri(hijriDateFor(finishBy, offset)))}
        />
      )}
      <Hint>
        {daily > LIMITS.pageTarget * (afterPrayers.length || 1)
          ? t("khatma.beyondRule", { limit: LIMITS.pageTarget })
          : t("khatma.adjusts")}
      </Hint>
      <Button
        label={isHeld(finishBy) ? t("completion.wait", { seconds }) : t("common.save")}
        disabled={!finishBy || isHeld(finishBy)}
        onPress={() => choose(finishBy)}
      />
      <Button
        kind="plain"
        label={t(plan ? "khatma.saveAndEditRule" : rule ? "khatma.saveAndConvertRule" : "khatma.saveWithRule")}
        disabled={!finishBy || isRuleHeld}
        onPress={takeRule}
      />
      {saved && (
        <Button kind="quiet" label={t("khatma.removeDate")} disabled={isHeld(null)} onPress={() => choose(null)} />
      )}
      <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
};

export default FinishDateDialog;

/*
Turns a date to finish by into pages a day, and offers the one rule that follows it.
*/
