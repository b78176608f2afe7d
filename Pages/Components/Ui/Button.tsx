import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";
import Tap, { type TapProps } from "./Tap";

interface ButtonProps extends TapProps {
  label: string;
  /** "main" is the screen's one main action. */
  kind?: "main" | "outline" | "plain" | "dark" | "quiet";
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

const Button = ({ label, kind = "main", icon, compact, busy, style, ...rest }: ButtonProps) => {
  const palette = usePalette();
  const look = {
    main: { backgroundColor: palette.accent },
    outline: { borderWidth: 1, borderColor: palette.outline },
    plain: { backgroundColor: palette.base },
    dark: { backgroundColor: palette.deep, borderWidth: 1, borderColor: palette.edge },
    quiet: null,
  }[kind];
  const tone = kind === "main" ? "deep" : "text";
  return (
    <Tap aria-busy={busy} style={[styles.pill, !compact && kind !== "quiet" && styles.full, look, style]} {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Label kind={kind === "quiet" ? "body" : "strong"} tone={tone} centered style={styles.label}>
        {label}
      </Label>
    </Tap>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    maxWidth: "100%",
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.pill,
  },
  full: { minHeight: 54 },
  label: { flexShrink: 1 },
});

export default Button;

/*
A pill button.
*/
