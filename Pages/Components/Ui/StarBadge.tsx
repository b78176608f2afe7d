import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { usePalette, useWording } from "../hooks/appContext";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";

interface StarBadgeProps {
  /** An icon or a number. */
  holds: IconName | number;
  filled?: boolean;
  /** Outlined in the accent: it is the one to do now. */
  lit?: boolean;
  size?: number;
}

// Two squares, one turned by 45°: their corners are the tips, and their sides cross at 0.765 of that radius.
const POINTS = Array.from({ length: 16 }, (_, index) => {
  const [radius, angle] = [index % 2 ? 48 * 0.765 : 48, (index * Math.PI) / 8];
  return `${(50 + radius * Math.sin(angle)).toFixed(2)},${(50 - radius * Math.cos(angle)).toFixed(2)}`;
}).join(" ");

const StarBadge = ({ holds, filled, lit, size = 44 }: StarBadgeProps) => {
  const { accent, outline } = usePalette();
  const { n } = useWording();
  const tone = filled ? "deep" : lit ? "accent" : "text";
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Polygon
          points={POINTS}
          fill={filled ? accent : "none"}
          stroke={filled || lit ? accent : outline}
          strokeWidth={(lit ? 200 : 120) / size}
        />
      </Svg>
      {typeof holds === "number" ? (
        <Label
          kind="strong"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * (holds < 1000 ? 0.3 : 0.22) }}
        >
          {n(holds)}
        </Label>
      ) : (
        <Icon name={holds} size={Math.round(size * 0.42)} tone={tone} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } });

export default memo(StarBadge);

/*
The eight-pointed star that leads a row. VoiceOver skips it, so a row says its number in its own label if that matters.
*/
