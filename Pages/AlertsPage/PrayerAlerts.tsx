import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { ALERT_MODES, alertsChanged, MINUTES_BEFORE_END } from "../../Redux/slices/alerts";
import { PRAYERS } from "../../Timekeeping/methods";
import Chips from "../Components/Forms/Chips";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import Section from "../Components/Ui/Section";

const PrayerAlerts = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { prayers, beforeEnd } = useAppSelector(({ alerts }) => alerts);
  const options = ALERT_MODES.map((value) => ({ value, label: t(`reminders.${value}`) }));
  return (
    <Section icon="bell-ring-outline" title={t("reminders.prayers")}>
      {PRAYERS.map((prayer) => (
        <Line key={prayer} spread>
          <Label style={styles.name}>{t(`worship.${prayer}`)}</Label>
          <View style={styles.modes}>
            <Chips
              label={t(`worship.${prayer}`)}
              options={options}
              chosen={prayers[prayer]}
              onPress={(mode) => dispatch(alertsChanged({ prayers: { ...prayers, [prayer]: mode } }))}
            />
          </View>
        </Line>
      ))}
      <View>
        <ToggleRow
          label={t("reminders.beforeEnd")}
          value={beforeEnd}
          onChange={(isOn) => dispatch(alertsChanged({ beforeEnd: isOn }))}
        />
        <Hint>{t("reminders.beforeEndHint", { minutes: MINUTES_BEFORE_END })}</Hint>
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({ name: { minWidth: 64 }, modes: { flexGrow: 1, maxWidth: "100%" } });

export default PrayerAlerts;

/*
Sound, silent or off for each prayer, and the word before its time ends.
*/
