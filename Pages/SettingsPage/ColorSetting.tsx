import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { settingsChanged } from "../../Redux/slices/settings";
import { APP_COLORS, PALETTES, RADIUS } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Icon from "../Components/Ui/Icon";
import Line from "../Components/Ui/Line";
import Section from "../Components/Ui/Section";
import Tap from "../Components/Ui/Tap";

const ColorSetting = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { text, outline } = usePalette();
  const chosen = useAppSelector(({ settings }) => settings.color);
  return (
    <Section icon="palette-outline" title={t("settings.color")}>
      <Line spread role="radiogroup" aria-label={t("settings.color")} style={styles.swatches}>
        {APP_COLORS.map((color) => (
          <Tap
            key={color}
            role="radio"
            aria-label={t(`settings.${color}`)}
            aria-checked={color === chosen}
            onPress={() => dispatch(settingsChanged({ color }))}
            style={[
              styles.swatch,
              { backgroundColor: PALETTES[color].base, borderColor: color === chosen ? text : outline },
            ]}
          >
            {color === chosen && <Icon name="check" />}
          </Tap>
        ))}
      </Line>
    </Section>
  );
};

const styles = StyleSheet.create({
  swatches: { gap: 0 },
  swatch: { alignItems: "center", justifyContent: "center", borderWidth: 2, borderRadius: RADIUS.pill },
});

export default ColorSetting;

/*
The six swatches of the app colour.
*/
