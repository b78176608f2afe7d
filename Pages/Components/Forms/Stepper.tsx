import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import IconButton from "../Ui/IconButton";
import Label from "../Ui/Label";
import Line from "../Ui/Line";

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Shows the value. */
  children: ReactNode;
}

const Stepper = ({ label, detail, value, min, max, onChange, children }: StepperProps) => {
  const { t } = useWording();
  return (
    <Line spread>
      <View accessible style={styles.words}>
        <Label>{label}</Label>
        {!!detail && (
          <Label kind="small" tone="soft">
            {detail}
          </Label>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          filled
          icon="minus"
          label={t("common.less", { what: label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        {children}
        <IconButton
          filled
          icon="plus"
          label={t("common.more", { what: label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Line>
  );
};

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});

export default Stepper;

/*
A named value between a minus and a plus.
*/
