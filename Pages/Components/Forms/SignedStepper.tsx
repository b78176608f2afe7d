import { StyleSheet } from "react-native";

import { TARGET } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import Label from "../Ui/Label";
import Stepper from "./Stepper";

interface SignedStepperProps {
  label: string;
  /** What the adjustment results in. */
  detail: string;
  value: number;
  limit: number;
  onChange: (value: number) => void;
}

const SignedStepper = ({ limit, ...rest }: SignedStepperProps) => {
  const { t, n } = useWording();
  const { value } = rest;
  // By itself, the Arabic-Indic zero is a dot.
  const zero = n(0) === "0" ? "0" : t("common.zero");
  return (
    <Stepper {...rest} min={-limit} max={limit}>
      <Label kind="strong" tone={value ? "text" : "soft"} centered style={styles.value}>
        {value ? `${value > 0 ? "+" : "−"}${n(Math.abs(value))}` : zero}
      </Label>
    </Stepper>
  );
};

const styles = StyleSheet.create({ value: { minWidth: TARGET } });

export default SignedStepper;

/*
An adjustment either side of zero.
*/
