import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import type { IconName } from "./Icon";
import Label from "./Label";
import StarBadge from "./StarBadge";

interface HeroProps {
  icon: IconName;
  filled?: boolean;
  size?: number;
  title: string;
  text?: string;
  children?: ReactNode;
}

const Hero = ({ icon, filled, size = 120, title, text, children }: HeroProps) => (
  <View style={styles.hero}>
    <View style={styles.star}>
      <StarBadge holds={icon} filled={filled} size={size} />
    </View>
    <Label role="heading" kind="title" centered style={styles.title}>
      {title}
    </Label>
    {!!text && (
      <Label tone="soft" centered>
        {text}
      </Label>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", gap: SPACE.s, paddingVertical: SPACE.s },
  star: { alignSelf: "center", marginBottom: SPACE.xs },
  title: { fontSize: 27, lineHeight: 48 },
});

export default Hero;

/*
A large star over one message: an empty list, a step of onboarding, a prayer that is due.
*/
