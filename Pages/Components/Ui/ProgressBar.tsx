import { StyleSheet, View } from "react-native";
import Bar from "react-native-progress/Bar";

import { usePalette } from "../hooks/appContext";
import { useOwnMirroring } from "../hooks/useOwnMirroring";

interface ProgressBarProps {
  /** 0 to 1. */
  share: number;
}

const ProgressBar = ({ share }: ProgressBarProps) => {
  const { accent, track } = usePalette();
  return (
    <View aria-hidden style={useOwnMirroring() && styles.mirrored}>
      <Bar
        progress={share}
        width={null}
        height={8}
        borderWidth={0}
        color={accent}
        unfilledColor={track}
        animated={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default ProgressBar;

/*
A bar that fills from the start. The figure that it draws always stands beside it in words.
*/
