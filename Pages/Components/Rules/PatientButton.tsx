import type { ComponentProps } from "react";

import { FIRMNESS } from "../../../Blocking/firmness";
import { useAppSelector } from "../../../Redux/hooks";
import { selectRunningFirmness } from "../../../Redux/selectors/blocks";
import { useWording } from "../hooks/appContext";
import { useWait } from "../hooks/useWait";
import Button from "../Ui/Button";

const PatientButton = ({ label, ...rest }: ComponentProps<typeof Button>) => {
  const { t } = useWording();
  const seconds = useWait(FIRMNESS[useAppSelector((state) => selectRunningFirmness(state))].changeWait);
  return (
    <Button
      {...rest}
      label={seconds ? t("completion.wait", { seconds }) : label}
      disabled={rest.disabled || seconds > 0}
    />
  );
};

export default PatientButton;

/*
A button for something that could end every block. While a Firm one runs, it takes the same wait as any other way out.
*/
