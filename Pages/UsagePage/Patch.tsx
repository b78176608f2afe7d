import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Ending } from "../../Blocking/usage";
import { usePalette } from "../Components/hooks/appContext";

interface PatchProps {
  ending: Ending;
  width: number;
  height: number;
}

const HATCH_STEP = 6;

const hatching = (width: number, height: number) =>
  Array.from(
    { length: Math.ceil((width + height) / HATCH_STEP) },
    (_, line) => `M0 ${line * HATCH_STEP}l${width} ${-width}`,
  ).join("");

const Patch = ({ ending, width, height }: PatchProps) => {
  const { accent, soft } = usePalette();
  const fill = { completed: accent, kept: soft, missed: undefined, skipped: undefined }[ending];
  const look = { backgroundColor: fill, borderColor: fill ?? soft };
  return (
    <View style={[styles.patch, { width, height }, look]}>
      {ending === "skipped" && (
        <Svg width={width} height={height} style={styles.hatch}>
          <Path d={hatching(width, height)} stroke={soft} strokeWidth={1.5} />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  patch: { borderWidth: 1.5, borderRadius: 4, overflow: "hidden" },
  hatch: { position: "absolute" },
});

export default Patch;

/*
A piece of a bar: solid for completed or kept, hollow for missed and hatched for skipped, so that colour is not needed.
*/
