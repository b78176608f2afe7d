import { StyleSheet, View } from "react-native";

import { usePalette } from "../hooks/appContext";
import Tap from "../Ui/Tap";

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const Toggle = ({ label, value, onChange }: ToggleProps) => {
  const { accent, track, deep, text } = usePalette();
  return (
    <Tap role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.target}>
      <View style={[styles.track, value && styles.on, { backgroundColor: value ? accent : track }]}>
        <View style={[styles.thumb, { backgroundColor: value ? deep : text }]} />
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  track: { flexDirection: "row", width: 52, padding: 3, borderRadius: 16 },
  on: { justifyContent: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});

export default Toggle;

/*
An on/off switch that shows only its true value: a change that is refused or needs confirming does not move it.
*/
