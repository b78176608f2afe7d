import { StyleSheet, View } from "react-native";

import { usePalette } from "../hooks/appContext";
import { useChosenLook } from "../hooks/useChosenLook";
import Icon from "../Ui/Icon";
import Tap from "../Ui/Tap";

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const Toggle = ({ label, value, onChange }: ToggleProps) => {
  const { track, text, soft } = usePalette();
  const look = useChosenLook();
  return (
    <Tap role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.target}>
      <View style={[styles.track, value && styles.on, look(value, track)]}>
        <View style={[styles.thumb, !value && styles.small, { backgroundColor: value ? text : soft }]}>
          {value && <Icon name="check-bold" size={14} tone="deep" />}
        </View>
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  track: { flexDirection: "row", width: 52, padding: 3, borderRadius: 16 },
  on: { justifyContent: "flex-end" },
  thumb: { alignItems: "center", justifyContent: "center", width: 24, height: 24, borderRadius: 12 },
  small: { transform: [{ scale: 0.75 }] },
});

export default Toggle;

/*
An on/off switch that shows only its true value: a change that is refused or needs confirming does not move it.
*/
