import { StyleSheet, useWindowDimensions } from "react-native";

import { SPACE } from "../../Theme";
import type { TimeName } from "../../Timekeeping/methods";

/** What two of the times mean to someone fasting. */
export const FAST: Partial<Record<TimeName, "suhoor" | "iftar">> = { fajr: "suhoor", maghrib: "iftar" };

const ROOM_FOR_DATE = 360;

/** On a narrow screen or with large text, a day's date goes above its times. */
export const useIsDateAbove = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_DATE;
};

export const columns = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", padding: SPACE.xs },
  date: { width: 58, paddingStart: SPACE.xs },
  dateAbove: { width: "100%", flexDirection: "row", alignItems: "center", gap: SPACE.s, paddingStart: SPACE.s },
  time: { flex: 1 },
});

/*
The columns that the timetable's head and its days share.
*/
