import { StyleSheet, View } from "react-native";

import { TIME_NAMES } from "../../Timekeeping/methods";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";
import { columns, FAST, useIsDateAbove } from "./timetableColumns";

interface TimetableHeadProps {
  hasRamadan: boolean;
}

// Six names fit across a phone only at one size.
const NAME = {
  "aria-hidden": true,
  centered: true,
  allowFontScaling: false,
  style: { fontSize: 11.5, lineHeight: 18 },
};

const TimetableHead = ({ hasRamadan }: TimetableHeadProps) => {
  const { t } = useWording();
  const { line } = usePalette();
  const isDateAbove = useIsDateAbove();
  return (
    <View style={[columns.row, styles.head, { borderBottomColor: line }]}>
      {!isDateAbove && <View style={columns.date} />}
      {TIME_NAMES.map((name) => (
        <View key={name} style={columns.time}>
          {hasRamadan && FAST[name] && (
            <Label kind="strong" tone="accent" {...NAME}>
              {t(`calendar.${FAST[name]}`)}
            </Label>
          )}
          <Label tone="soft" {...NAME}>
            {t(`worship.${name}`)}
          </Label>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ head: { alignItems: "flex-end", borderBottomWidth: 1 } });

export default TimetableHead;

/*
The names of the timetable's columns. VoiceOver skips them, since each day names its own times.
*/
