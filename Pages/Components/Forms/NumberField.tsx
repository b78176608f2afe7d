import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { parseWhole } from "../../../Language/numbers";
import { useWording } from "../hooks/appContext";
import Problem from "../Ui/Problem";
import Input from "./Input";
import Slider, { type SliderProps } from "./Slider";
import Stepper from "./Stepper";

/** The value is NaN while what is typed is not a whole number in range. */
const NumberField = ({ label, value, min, max, onChange }: SliderProps) => {
  const { t, n } = useWording();
  const [typed, setTyped] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const isRefused = Number.isNaN(value);

  const type = (text: string) => {
    setTyped(text);
    onChange(parseWhole(text, min, max) ?? NaN);
  };
  const choose = (chosen: number) => {
    setTyped(null);
    setRefusal(null);
    onChange(chosen);
  };
  const range = { label, min, max, value: isRefused ? min : value, onChange: choose };

  return (
    <View>
      <Stepper {...range}>
        <Input
          label={label}
          value={typed ?? (isRefused ? "" : n(value))}
          onChangeText={type}
          isRefused={isRefused || !!refusal}
          onRefusal={setRefusal}
          keyboardType="number-pad"
          selectTextOnFocus
          style={styles.input}
        />
      </Stepper>
      <Problem text={refusal ?? (isRefused && t("common.wholeNumber", { min, max }))} />
      <Slider {...range} />
    </View>
  );
};

const styles = StyleSheet.create({ input: { width: 72, paddingHorizontal: 0, textAlign: "center" } });

export default NumberField;

/*
A whole number that can be slid, stepped or typed in any digits.
*/
