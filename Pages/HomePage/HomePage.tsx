import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useContext } from "react";

import { usePalette } from "../Components/hooks/appContext";
import { InFrontContext } from "../Components/hooks/inFrontContext";
import AccessNotice from "../Components/Notices/AccessNotice";
import CompareNotice from "../Components/Notices/CompareNotice";
import DamageNotice from "../Components/Notices/DamageNotice";
import LapseNotice from "../Components/Notices/LapseNotice";
import MoonNotice from "../Components/Notices/MoonNotice";
import PauseNotice from "../Components/Notices/PauseNotice";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import SyncNotice from "../Components/Notices/SyncNotice";
import TimesChangedNotice from "../Components/Notices/TimesChangedNotice";
import Sheet, { sheetContent } from "../Components/Ui/Sheet";
import Toasts from "../Components/Ui/Toasts";
import GapNotice from "./GapNotice";
import Headline from "./Headline";
import KhatmaCard from "./KhatmaCard";
import MainAction from "./MainAction";
import SeasonNotice from "./SeasonNotice";
import Tiles from "./Tiles";
import TodaysRules, { EarlierRules } from "./TodaysRules";
import VoidAppsNotice from "./VoidAppsNotice";

/** At the top they would cover the headline. */
const LowToasts = () => useContext(InFrontContext) && <Toasts takesOver position="bottom" />;

const HomePage = () => {
  const { base } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: base, paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Headline />
        <Sheet style={sheetContent}>
          <MainAction />
          <SyncNotice />
          <DamageNotice />
          <AccessNotice />
          <VoidAppsNotice />
          <GapNotice />
          <PlaceNotice />
          <TimesChangedNotice />
          <MoonNotice />
          <CompareNotice />
          <PauseNotice />
          <LapseNotice />
          <SeasonNotice />
          <TodaysRules />
          <KhatmaCard />
          <Tiles />
          <EarlierRules />
        </Sheet>
      </ScrollView>
      <LowToasts />
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 }, content: { flexGrow: 1 } });

export default HomePage;

/*
Today at a glance. Each part reads its own state, so a change redraws that part alone.
*/
