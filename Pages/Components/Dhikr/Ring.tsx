import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ProgressCircle } from "react-native-progress/Circle";

import { SPACE, TARGET } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import IconButton from "../Ui/IconButton";
import Label from "../Ui/Label";
import RapidTap from "../Ui/RapidTap";

interface RingProps {
  /** What is being counted. */
  subject: string;
  count: number;
  /** How full it is, from 0 to 1. */
  share: number;
  above?: string | false;
  below: string;
  onCount: () => void;
  /** Without it, there is nothing to take back. */
  onUndo?: () => void;
  /** An icon button opposite Undo. */
  action?: ReactNode;
}

const LARGEST = 250;
const BLANK_LINE = "\u00A0";

const Ring = ({ subject, count, share, above, below, onCount, onUndo, action }: RingProps) => {
  const { t, n, joined } = useWording();
  const { accent, base, line } = usePalette();
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST, Math.round(height * 0.3), width - 2 * (SPACE.xl + TARGET));
  const small = { centered: true, maxFontSizeMultiplier: 1.3, style: { lineHeight: size / 10 } };

  return (
    <View style={styles.line}>
      <IconButton filled icon="undo" label={t("common.undo")} disabled={!onUndo} onPress={onUndo} />
      <RapidTap
        subject={subject}
        aria-label={joined(t("dhikr.count"), n(count), above, below)}
        onPress={onCount}
        style={styles.area}
      >
        <View
          aria-hidden
          style={[styles.disc, { width: size, height: size, padding: size / 8, backgroundColor: base }]}
        >
          <ProgressCircle
            animated={false}
            progress={share}
            size={size}
            thickness={12}
            borderWidth={0}
            color={accent}
            unfilledColor={line}
            style={StyleSheet.absoluteFill}
          />
          <Hint {...small}>{above || BLANK_LINE}</Hint>
          <Label
            kind="display"
            tone={share === 1 ? "accent" : "text"}
            centered
            allowFontScaling={false}
            style={{
              fontSize: size * (count < 1000 ? 0.3 : 0.2),
              lineHeight: size * 0.54,
              marginVertical: size * -0.07,
            }}
          >
            {n(count)}
          </Label>
          <Hint {...small}>{below}</Hint>
        </View>
      </RapidTap>
      <View style={styles.action}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-end" },
  area: { flex: 1, alignItems: "center", userSelect: "none" },
  disc: { justifyContent: "center", borderRadius: LARGEST },
  action: { width: TARGET },
});

export default Ring;

/*
The ring that takes a count, with its undo. It goes in a page's footer, so that no phrase pushes it from under the thumb.
*/
