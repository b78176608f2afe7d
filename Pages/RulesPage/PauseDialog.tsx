import { useState } from "react";

import { FIRMNESS } from "../../Blocking/firmness";
import { kindOf } from "../../Blocking/kinds/kinds";
import { PAUSABLE, type Pausable } from "../../Blocking/pause";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectRunningFirmness } from "../../Redux/selectors/blocks";
import { pauseRules } from "../../Redux/thunks/rules";
import { addDays } from "../../Timekeeping/days";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { toggled } from "../Components/Forms/toggled";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import PatientConfirm from "../Components/Rules/PatientConfirm";
import Hint from "../Components/Ui/Hint";

interface PauseDialogProps {
  onClose: () => void;
}

const MAX_DAYS = 60;

const PauseDialog = ({ onClose }: PauseDialogProps) => {
  const dispatch = useAppDispatch();
  const { t, list, date } = useWording();
  const [holds, setHolds] = useState<Pausable[]>(["prayer"]);
  const today = useToday();
  const hasPlace = useAppSelector(({ settings }) => !!settings.place);
  const firmness = useAppSelector((state) =>
    selectRunningFirmness(state, (rule) => holds.includes(kindOf(rule).worship)),
  );
  const [hasEnd, setHasEnd] = useState(true);
  const [days, setDays] = useState(7);

  const start = () => {
    dispatch(pauseRules(holds, hasEnd ? days : null));
    onClose();
  };

  return (
    <PatientConfirm
      wait={FIRMNESS[firmness].changeWait}
      title={t("pause.title")}
      text={
        holds.length ? t("pause.text", { what: list(holds.map((each) => t(`pause.${each}`))) }) : t("pause.nothing")
      }
      action={t("pause.start")}
      disabled={!holds.length || (hasEnd && !days)}
      onConfirm={start}
      onCancel={onClose}
    >
      <Chips
        label={t("pause.scope")}
        options={PAUSABLE.map((value) => ({ value, label: t(`pause.${value}`) }))}
        chosen={holds}
        onPress={(each) => setHolds(toggled(PAUSABLE, holds, each))}
      />
      <Chips
        label={t("pause.length")}
        options={[
          { value: true, label: t("pause.forDays") },
          { value: false, label: t("pause.untilResumed") },
        ]}
        chosen={hasEnd}
        onPress={setHasEnd}
      />
      {hasEnd && <NumberField label={t("pause.days")} value={days} min={1} max={MAX_DAYS} onChange={setDays} />}
      {hasEnd && !!days && (
        <Hint centered>
          {t(hasPlace ? "pause.endsAtFajr" : "pause.endsAtMidnight", {
            day: date(addDays(today, days), "weekdayDayMonth"),
          })}
        </Hint>
      )}
    </PatientConfirm>
  );
};

export default PauseDialog;

/*
Pauses the kinds of worship that the user ticks. It asks for no reason.
*/
