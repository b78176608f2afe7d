import { FlatList, StyleSheet } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectPrayerDays } from "../../Redux/selectors/usage";
import { SPACE } from "../../Theme";
import { monthOf } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Legend from "../Components/Ui/Legend";
import ListHeading from "../Components/Ui/ListHeading";
import { sheetList, sheetStack } from "../Components/Ui/Sheet";
import NoUsage from "./NoUsage";
import PrayerDay from "./PrayerDay";
import PrayerNames from "./PrayerNames";
import PrayerSign from "./PrayerSign";

const PrayerGrid = () => {
  const { t, date } = useWording();
  const days = useAppSelector(selectPrayerDays);

  if (days.every(({ blocks }) => !blocks.length)) {
    return <NoUsage icon="mosque" title={t("usage.noPrayersTitle")} text={t("usage.noPrayersText")} />;
  }
  const entries = (["prayed", "notConfirmed", "skipped", "noRecord"] as const).map((standing) => ({
    sign: <PrayerSign standing={standing} size={20} />,
    name: t(`usage.${standing}`),
  }));
  return (
    <>
      <PrayerNames />
      <FlatList
        tabIndex={0}
        data={days}
        keyExtractor={(day) => day.date}
        windowSize={5}
        contentContainerStyle={[sheetList, styles.list]}
        ListHeaderComponentStyle={sheetStack}
        ListHeaderComponent={
          <>
            <Legend entries={entries} />
            <Hint centered>{t("usage.gridHint")}</Hint>
          </>
        }
        renderItem={({ item, index }) => (
          <>
            {monthOf(item.date) !== monthOf(days[index - 1]?.date ?? "") && (
              <ListHeading title={date(item.date, "monthYear")} />
            )}
            <PrayerDay {...item} />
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
