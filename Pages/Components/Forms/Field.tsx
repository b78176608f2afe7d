import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import Label from "../Ui/Label";
import Problem from "../Ui/Problem";
import Input, { type InputProps } from "./Input";

interface FieldProps extends InputProps {
  problem?: string | false | null;
}

const Field = ({ problem, ...rest }: FieldProps) => {
  const [refusal, setRefusal] = useState<string | null>(null);
  return (
    <View style={styles.field}>
      <Label aria-hidden kind="small" tone="soft">
        {rest.label}
      </Label>
      <Input isRefused={!!(refusal ?? problem)} onRefusal={setRefusal} {...rest} />
      <Problem text={refusal ?? problem} />
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });

export default Field;

/*
A text field with its label above it and its problem below.
*/
