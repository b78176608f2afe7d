import { FlatList, StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectGridDays } from "../../Redux/selectors/usage";
import { SPACE } from "../../Theme";
import { monthOf } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import ListHeading from "../Components/Ui/ListHeading";
import { sheetList } from "../Components/Ui/Sheet";
import PrayerDay from "./PrayerDay";
import PrayerNames from "./PrayerNames";

const PrayerGrid = () => {
  const { t, date } = useWording();
  const days = [...useAppSelector(selectGridDays)].reverse();
  return (
    <>
      <PrayerNames />
      <FlatList
        data={days}
        keyExtractor={(day) => day}
        initialNumToRender={13}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={[sheetList, styles.list]}
        ListHeaderComponent={<Hint centered>{t("usage.gridHint")}</Hint>}
        renderItem={({ item, index }) => (
          <>
            {monthOf(item) !== monthOf(days[index - 1] ?? "") && <ListHeading title={date(item, "monthYear")} />}
            <PrayerDay date={item} />
          </>
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({ list: { paddingTop: SPACE.m } });

export default PrayerGrid;

/*
The five prayers over the last thirty days, today first.
*/
