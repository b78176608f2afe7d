import { StyleSheet, View } from "react-native";

import { ENDINGS, type DayUsage } from "../../Blocking/usage";
import { RADIUS, SPACE, TARGET } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";
import Legend from "../Components/Ui/Legend";
import Tap from "../Components/Ui/Tap";
import { figuresOf } from "./figures";
import Patch from "./Patch";

interface WeekChartProps {
  week: DayUsage[];
  chosen: Day;
  onChoose: (date: Day) => void;
}

const BAR = { width: 24, height: 110, leastPatch: 7 };
/** A quiet week is not stretched to look like a full one. */
const LEAST_SCALE = 5;

const WeekChart = ({ week, chosen, onChoose }: WeekChartProps) => {
  const { deep, track } = usePalette();
  const wording = useWording();
  const { t, n, date, joined } = wording;
  const unit =
    BAR.height / Math.max(LEAST_SCALE, ...week.map((day) => ENDINGS.reduce((sum, ending) => sum + day[ending], 0)));

  return (
    <>
      <View role="radiogroup" aria-label={t("usage.chart")} style={styles.chart}>
        {week.map((day) => (
          <Tap
            key={day.date}
            role="radio"
            aria-checked={day.date === chosen}
            aria-label={joined(date(day.date, "weekdayDayMonth"), figuresOf(day, wording))}
            onPress={() => onChoose(day.date)}
            style={[styles.day, day.date === chosen && { backgroundColor: deep }]}
          >
            <Label kind="caption" tone="soft">
              {day.triggered ? n(day.triggered) : ""}
            </Label>
            <View style={[styles.bar, { borderBottomColor: track }]}>
              {ENDINGS.filter((ending) => day[ending]).map((ending) => (
                <Patch
                  key={ending}
                  ending={ending}
                  width={BAR.width}
                  height={Math.max(BAR.leastPatch, day[ending] * unit - GAP)}
                />
              ))}
            </View>
            <Label kind="strong" tone={day.date === chosen ? "accent" : "text"}>
              {date(day.date, "weekdayLetter")}
            </Label>
            <Label kind="caption" tone="soft">
              {n(Number(day.date.slice(8)))}
            </Label>
          </Tap>
        ))}
      </View>
      <Legend
        entries={ENDINGS.filter((ending) => ending !== "kept" || week.some(({ kept }) => kept)).map((ending) => ({
          sign: <Patch ending={ending} width={14} height={14} />,
          name: t(`usage.${ending}`),
        }))}
      />
    </>
  );
};

const GAP = 2;

const styles = StyleSheet.create({
  // Seven targets of 44 points fit a 320-point phone only by reaching into the sheet's padding.
  chart: {
    flexDirection: "row",
    justifyContent: "space-around",
    alignSelf: "center",
    width: "100%",
    minWidth: 7 * TARGET,
  },
  day: {
    alignItems: "center",
    justifyContent: "flex-end",
    width: TARGET,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  bar: { flexDirection: "column-reverse", gap: GAP, width: BAR.width, paddingBottom: GAP, borderBottomWidth: 1 },
});

export default WeekChart;

/*
A stacked bar for each of the last seven days. Each bar chooses its day, and reads out its figures to VoiceOver.
*/
