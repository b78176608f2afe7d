import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { Month } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Icon from "../Components/Ui/Icon";
import Legend from "../Components/Ui/Legend";
import { SIGNS } from "./signs";

interface MonthKeyProps {
  month: Month;
  hasTasks: boolean;
}

const MonthKey = ({ month, hasTasks }: MonthKeyProps) => {
  const { t } = useWording();
  const band = <View style={[styles.band, { backgroundColor: usePalette().raised }]} />;
  const observances = [...new Set(month.days.flatMap(({ hijri }) => observanceOn(hijri) ?? []))];
  const signs = hasTasks ? [...observances, "hasTasks" as const] : observances;
  return (
    <Legend
      entries={signs.map((sign) => ({
        sign: sign === "ramadan" ? band : <Icon name={SIGNS[sign]} size={14} />,
        name: t(`calendar.${sign}`),
      }))}
    />
  );
};

const styles = StyleSheet.create({ band: { width: 26, height: 14, borderRadius: 5 } });

export default memo(MonthKey);

/*
Names the signs that this month shows.
*/
