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
  const { n } = useWording();
  const { value } = rest;
  return (
    <Stepper {...rest} min={-limit} max={limit}>
      <Label kind="strong" tone={value ? "accent" : "text"} centered style={styles.value}>
        {`${value > 0 ? "+" : value < 0 ? "−" : ""}${n(Math.abs(value))}`}
      </Label>
    </Stepper>
  );
};

const styles = StyleSheet.create({ value: { minWidth: TARGET } });

export default SignedStepper;

/*
An adjustment either side of zero.
*/
