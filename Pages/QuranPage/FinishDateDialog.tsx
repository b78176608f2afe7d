import { useMemo, useState } from "react";

import { LIMITS } from "../../Blocking/kinds/kind";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectPagesLeft } from "../../Redux/selectors/quran";
import { finishDateChosen } from "../../Redux/slices/khatma";
import { addDays } from "../../Timekeeping/days";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { endOfHijriMonth, endOfRamadan } from "../../Timekeeping/months";
import { daysToRead, pagesADay } from "../../Worship/khatmaPace";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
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
  const left = useAppSelector(selectPagesLeft);
  const saved = useAppSelector(({ khatma }) => khatma.finishBy);
  const offset = useAppSelector(({ settings }) => settings.hijriOffset);
  const [days, setDays] = useState(saved && saved >= today ? daysToRead(today, saved) : USUAL_DAYS);
  // The field keeps what was typed in it, so choosing an occasion starts it afresh.
  const [picks, setPicks] = useState(0);

  const occasions = useMemo(() => {
    const month = { value: daysToRead(today, endOfHijriMonth(today, offset)), label: t("khatma.endOfMonth") };
    const ramadan = { value: daysToRead(today, endOfRamadan(today, offset)), label: t("khatma.endOfRamadan") };
    return month.value === ramadan.value ? [ramadan] : [month, ramadan];
  }, [offset, t, today]);

  const finishBy = Number.isNaN(days) ? null : addDays(today, days - 1);
  const daily = pagesADay(left, days);

  const pick = (value: number) => {
    setDays(value);
    setPicks(picks + 1);
  };
  const choose = (day: typeof saved) => {
    dispatch(finishDateChosen(day));
    onClose();
  };
  const addRule = () => {
    choose(finishBy);
    const pageTarget = Math.min(daily, LIMITS.pageTarget);
    navigate("RuleEditor", { preset: { type: "quran", pageTarget, durationMinutes: null } });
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
      {daily > LIMITS.pageTarget && <Hint>{t("khatma.beyondRule", { limit: LIMITS.pageTarget })}</Hint>}
      <Button label={t("common.save")} disabled={!finishBy} onPress={() => choose(finishBy)} />
      <Button kind="plain" label={t("khatma.saveWithRule")} disabled={!finishBy} onPress={addRule} />
      {saved && <Button kind="quiet" label={t("khatma.removeDate")} onPress={() => choose(null)} />}
      <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
};

export default FinishDateDialog;

/*
Turns a date to finish by into pages a day, and offers the rule that matches.
*/
