import NativeSlider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { TARGET } from "../../../Theme";
import { usePalette, useServices } from "../hooks/appContext";

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

const Slider = ({ label, value, min, max, onChange }: SliderProps) => {
  const { text, track } = usePalette();
  const { layout } = useServices();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      onValueChange={(slid) => slid !== value && onChange(slid)}
      tapToSeek
      inverted={layout.isRtl !== layout.slidersRunRtl()}
      minimumTrackTintColor={text}
      maximumTrackTintColor={track}
      thumbTintColor={text}
      style={styles.slider}
    />
  );
};

const styles = StyleSheet.create({ slider: { height: TARGET, flexGrow: 0, flexShrink: 0, flexBasis: "auto" } });

export default Slider;

/*
A slider over whole numbers, in our colours and the layout's direction.
*/
