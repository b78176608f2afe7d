import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";

interface SectionProps {
  title: string;
  /** With one, the heading is a pill, as in Settings. */
  icon?: IconName;
  children?: ReactNode;
}

const Section = ({ title, icon, children }: SectionProps) => {
  const { deep } = usePalette();
  return (
    <View style={styles.section}>
      <View style={icon && [styles.pill, { backgroundColor: deep }]}>
        {icon && <Icon name={icon} size={20} />}
        <Label role="heading" aria-level={2} kind="heading" style={styles.title}>
          {title}
        </Label>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACE.s,
    maxWidth: "100%",
    marginTop: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.pill,
  },
  title: { flexShrink: 1 },
});

export default Section;

/*
A heading and what belongs under it.
*/
