import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectBlocksOn, selectChartSourceDays } from "../../Redux/selectors/usage";
import { SPACE } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import { useMonths } from "../Components/hooks/useMonths";
import { useToday } from "../Components/hooks/useToday";
import MonthsNotice from "../Components/Notices/MonthsNotice";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import ListHeading from "../Components/Ui/ListHeading";
import { sheetList, sheetStack } from "../Components/Ui/Sheet";
import BlockRow from "./BlockRow";
import { figuresOf, isBlank } from "./figures";
import PrayersKept from "./PrayersKept";
import { useWeek } from "./useWeek";
import WeekChart from "./WeekChart";
import WeekTotals from "./WeekTotals";

const prayersKept = <PrayersKept />;

const Week = () => {
  const wording = useWording();
  const { t, date } = wording;
  const today = useToday();
  const history = useMonths("occurrences", useAppSelector(selectChartSourceDays));
  const week = useWeek();
  const [tapped, choose] = useState<Day | null>(null);
  const hasFigures = history.status === "ready" && !week.every(isBlank);
  const day = hasFigures ? (week.find((each) => each.date === tapped) ?? week.at(-1)) : undefined;
  const blocks = useAppSelector((state) => selectBlocksOn(state, day?.date ?? today));

  return (
    <FlatList
      data={day ? blocks : []}
      tabIndex={0}
      initialNumToRender={1}
      windowSize={3}
      contentContainerStyle={sheetList}
      ListHeaderComponentStyle={sheetStack}
      ListHeaderComponent={
        <>
          {prayersKept}
          {history.status !== "ready" ? (
            <MonthsNotice {...history} failure={t("usage.unread")} />
          ) : !day ? (
            <Hero icon="chart-bar" size={88} title={t("usage.emptyTitle")} text={t("usage.emptyText")} />
          ) : (
            <>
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
          )}
        </>
      }
      ListFooterComponent={day?.missed ? <Hint style={styles.note}>{t("usage.missedNote")}</Hint> : null}
      renderItem={({ item }) => <BlockRow block={item} />}
    />
  );
};

const styles = StyleSheet.create({ note: { paddingTop: SPACE.m } });

export default Week;

/*
The week's prayers at once, and its blocks when their history has been read, over the detail of the chosen day.
*/
