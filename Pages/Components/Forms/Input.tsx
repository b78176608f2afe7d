import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONTS } from "../../../Fonts";
import { RADIUS, SPACE } from "../../../Theme";
import { usePalette, useServices, useWording } from "../hooks/appContext";

export interface InputProps extends TextInputProps {
  label: string;
  isRefused?: boolean;
}

const Input = ({ label, isRefused, style, ...rest }: InputProps) => {
  const { t } = useWording();
  const { deep, text, soft, accent, warning, line } = usePalette();
  // Unlike Text, a text field takes its alignment literally in a right-to-left layout.
  const textAlign = useServices().layout.isRtl ? "right" : "left";
  return (
    <TextInput
      aria-label={label}
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t("common.done")}
      keyboardAppearance="dark"
      selectionColor={accent}
      placeholderTextColor={soft}
      style={[
        styles.input,
        { color: text, backgroundColor: deep, borderColor: isRefused ? warning : line, textAlign },
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    fontFamily: FONTS.body,
    fontSize: 16,
  },
});

export default Input;

/*
The box that the user types in.
*/
