import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONTS } from "../../../Fonts";
import { MAX_TYPED } from "../../../Language/characters";
import { RADIUS, SPACE } from "../../../Theme";
import { usePalette, useServices, useWording } from "../hooks/appContext";
import { showToast } from "../Ui/Toasts";

export interface InputProps extends TextInputProps {
  label: string;
  isRefused?: boolean;
  /** Takes, at each change, why it was turned away, if it was. Without this, a toast says so. */
  onRefusal?: (reason: string | null) => void;
}

const Input = ({ label, isRefused, onRefusal, onChangeText, style, ...rest }: InputProps) => {
  const { t } = useWording();
  const { deep, text, soft, accent, warning, line } = usePalette();
  // Unlike Text, a text field takes its alignment literally in a right-to-left layout.
  const textAlign = useServices().layout.isRtl ? "right" : "left";

  const type = (typed: string) => {
    // Stored text that is already past the limit can still be shortened.
    const reason = typed.length > Math.max(MAX_TYPED, rest.value?.length ?? 0) ? t("common.tooLong") : null;
    onRefusal?.(reason);
    if (!reason) onChangeText?.(typed);
    else if (!onRefusal) showToast({ icon: "alert-circle-outline", title: reason });
  };

  return (
    <TextInput
      onChangeText={type}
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
The box that the user types in. It turns away a paste that is far too long, and keeps what it held.
*/
