import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { usePalette, useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";

interface DialProps {
  qibla: number;
  /** Where the top of the phone points. */
  heading: number;
  isAligned?: boolean;
  isPoor?: boolean;
}

const SIZE = 280;
const POINTS = ["north", "east", "south", "west"] as const;

const TICKS = Array.from({ length: 72 }, (_, index) => {
  const at = (radius: number) => [Math.sin, Math.cos].map((part) => (radius * part((index * Math.PI) / 36)).toFixed(1));
  return `M${at(120)}L${at(index % 6 ? 115 : 109)}`;
}).join("");
const ARROW = "M0,-62L24,30L0,17L-24,30Z";
const KAABA = "M-10,-128h20v4h-20zM-10,-121.5h20v13.5h-3v-8h-5v8h-12z";

const turned = (degrees: number) => ({ transform: [{ rotate: `${degrees}deg` }] });
const canvas = { width: SIZE, height: SIZE, viewBox: `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}` };

const Dial = ({ qibla, heading, isAligned, isPoor }: DialProps) => {
  const { t } = useWording();
  const { accent, base, deep, outline, text } = usePalette();
  const ink = isAligned ? accent : text;
  return (
    <View aria-hidden style={styles.whole}>
      <View style={[styles.mark, { backgroundColor: ink }]} />
      <View style={styles.dial}>
        <View style={[styles.layer, turned(-heading)]}>
          <Svg {...canvas}>
            <Circle r={126} fill={deep} stroke={isAligned ? accent : outline} strokeWidth={isAligned ? 3 : 1} />
            <Path d={TICKS} stroke={outline} strokeWidth={1.2} />
          </Svg>
        </View>
        {POINTS.map((point, index) => (
          <View key={point} style={[styles.layer, turned(index * 90 - heading)]}>
            <Label
              kind={index ? "small" : "strong"}
              tone={index ? "soft" : "text"}
              allowFontScaling={false}
              style={[styles.point, turned(heading - index * 90)]}
            >
              {t(`qibla.${point}`)}
            </Label>
          </View>
        ))}
        <View style={[styles.layer, turned(qibla - heading)]}>
          <Svg {...canvas}>
            <Path
              d={ARROW}
              fill={isPoor ? "none" : ink}
              stroke={ink}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeDasharray={isPoor ? "4 6" : undefined}
            />
            <Circle cy={-118} r={20} fill={isAligned ? accent : base} stroke={ink} strokeWidth={1.5} />
            <Path d={KAABA} fill={isAligned ? deep : text} />
          </Svg>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  whole: { alignItems: "center", gap: 4 },
  mark: { width: 4, height: 18, borderRadius: 2 },
  dial: { width: SIZE, height: SIZE, overflow: "hidden" },
  layer: { position: "absolute", width: SIZE, height: SIZE, alignItems: "center" },
  point: { marginTop: 42 },
});

export default memo(Dial);

/*
A compass card with the Kaaba on its rim, under a mark for the top of the phone. It is never mirrored.
*/
