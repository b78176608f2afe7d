import DateTimePicker from "@react-native-community/datetimepicker";

import { clockTimeAt, dayAt, instantOf } from "../../Timekeeping/zone";
import type { TimePickerProps } from "../services";
import { device } from "./device";

// The picker deals in instants. On one day in UTC, each time of day is exactly one of them, wherever the phone is.
const ZONE = "UTC";
// Not 1970: the picker takes the instant 0 for no value.
const DAY = "2001-01-15";

// A picker that is given a locale takes its hours from there, and no longer from the phone's setting.
const LOCALES = {
  en: { h12: "en_US", h24: "en_GB" },
  ar: { h12: "ar_EG", h24: "ar_EG@hours=h23" },
};

const TimePicker = ({ mode = "time", value, label, language, accent, onChange }: TimePickerProps) => (
  <DateTimePicker
    mode={mode}
    display="compact"
    themeVariant="dark"
    accentColor={accent}
    accessibilityLabel={label}
    locale={LOCALES[language][device.regional().uses24Hour ? "h24" : "h12"]}
    timeZoneName={ZONE}
    value={new Date(mode === "time" ? instantOf(ZONE, DAY, value) : instantOf(ZONE, value, "12:00"))}
    onValueChange={(_, picked) => onChange((mode === "time" ? clockTimeAt : dayAt)(ZONE, picked.getTime()))}
  />
);

export default TimePicker;

/*
The system's picker of a time or a date, always in its dark look, as every sheet of ours is dark.
*/
