import { useState } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectBlocksOn } from "../../Redux/selectors/usage";
import { SPACE } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import ListHeading from "../Components/Ui/ListHeading";
import { sheetContent, sheetList, sheetStack } from "../Components/Ui/Sheet";
import BlockRow from "./BlockRow";
import { figuresOf, isBlank } from "./figures";
import PrayersKept from "./PrayersKept";
import { useWeek } from "./useWeek";
import WeekChart from "./WeekChart";
import WeekTotals from "./WeekTotals";

const Week = () => {
  const wording = useWording();
  const { t, date } = wording;
  const today = useToday();
  const week = useWeek();
  const [tapped, choose] = useState<Day | null>(null);
  const day = week.find((each) => each.date === tapped) ?? week.at(-1);
  const blocks = useAppSelector((state) => selectBlocksOn(state, day?.date ?? today));

  if (!day || week.every(isBlank))
    return (
      <ScrollView tabIndex={0} contentContainerStyle={sheetContent}>
        <PrayersKept />
        <Hero icon="chart-bar" size={88} title={t("usage.emptyTitle")} text={t("usage.emptyText")} />
      </ScrollView>
    );
  return (
    <FlatList
      data={blocks}
      initialNumToRender={1}
      windowSize={3}
      contentContainerStyle={sheetList}
      ListHeaderComponentStyle={sheetStack}
      ListHeaderComponent={
        <>
          <PrayersKept />
          <ListHeading title={t("usage.blocks")} />
          <WeekTotals week={week} />
          <WeekChart week={week} chosen={day.date} onChoose={choose} />
          <View>
            <ListHeading
              title={date(day.date, "weekdayDayMonth")}
              note={day.date === today ? t("tasks.today") : undefined}
            />
            <Hint>{figuresOf(day, wording)}</Hint>
          </View>
        </>
      }
      ListFooterComponent={day.missed ? <Hint style={styles.note}>{t("usage.missedNote")}</Hint> : null}
      renderItem={({ item }) => <BlockRow block={item} />}
    />
  );
};

const styles = StyleSheet.create({ note: { paddingTop: SPACE.m } });

export default Week;

/*
The last seven days of blocks, over the detail of the chosen one.
*/
