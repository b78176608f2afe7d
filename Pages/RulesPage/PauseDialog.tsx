import { useState } from "react";

import type { Pause } from "../../Blocking/rule";
import { useAppDispatch } from "../../Redux/hooks";
import { pauseRules } from "../../Redux/thunks/rules";
import Chips from "../Components/Forms/Chips";
import NumberField from "../Components/Forms/NumberField";
import { useWording } from "../Components/hooks/appContext";
import Confirm from "../Components/Ui/Confirm";

interface PauseDialogProps {
  onClose: () => void;
}

const MAX_DAYS = 60;

const PauseDialog = ({ onClose }: PauseDialogProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [scope, setScope] = useState<Pause["scope"]>("prayer");
  const [hasEnd, setHasEnd] = useState(true);
  const [days, setDays] = useState(7);

  const start = () => {
    dispatch(pauseRules(scope, hasEnd ? days : null));
    onClose();
  };

  return (
    <Confirm
      title={t("pause.title")}
      text={t("pause.text")}
      action={t("pause.start")}
      disabled={hasEnd && !days}
      onConfirm={start}
      onCancel={onClose}
    >
      <Chips
        label={t("pause.scope")}
        options={(["prayer", "all"] as const).map((value) => ({ value, label: t(`pause.${value}`) }))}
        chosen={scope}
        onPress={setScope}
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
    </Confirm>
  );
};

export default PauseDialog;

/*
Pauses the prayer rules, or all of them. It asks for no reason.
*/
