// Navigation
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";

// Pages
import AboutPage from "./Pages/AboutPage/AboutPage";
import AdhkarPage from "./Pages/AdhkarPage/AdhkarPage";
import AlertsPage from "./Pages/AlertsPage/AlertsPage";
import BlockingStatusPage from "./Pages/BlockingStatusPage/BlockingStatusPage";
import CalendarPage from "./Pages/CalendarPage/CalendarPage";
import CompletionPage from "./Pages/CompletionPage/CompletionPage";
import DhikrPage from "./Pages/DhikrPage/DhikrPage";
import HomePage from "./Pages/HomePage/HomePage";
import LocationPage from "./Pages/LocationPage/LocationPage";
import MatchMosquePage from "./Pages/MatchMosquePage/MatchMosquePage";
import PrayerSettingsPage from "./Pages/PrayerSettingsPage/PrayerSettingsPage";
import QiblaPage from "./Pages/QiblaPage/QiblaPage";
import QuranPage from "./Pages/QuranPage/QuranPage";
import ReaderPage from "./Pages/ReaderPage/ReaderPage";
import RuleEditorPage from "./Pages/RuleEditorPage/RuleEditorPage";
import RulesPage from "./Pages/RulesPage/RulesPage";
import AppearancePage from "./Pages/SettingsPage/AppearancePage";
import LanguagePage from "./Pages/SettingsPage/LanguagePage";
import SettingsPage from "./Pages/SettingsPage/SettingsPage";
import SubscriptionPage from "./Pages/SettingsPage/SubscriptionPage";
import TasbihPage from "./Pages/TasbihPage/TasbihPage";
import TasksPage from "./Pages/TasksPage/TasksPage";
import UsagePage from "./Pages/UsagePage/UsagePage";

// Shared
import { usePalette, useServices } from "./Pages/Components/hooks/appContext";
import type { Routes } from "./Pages/Components/Shell/routes";
import Scene from "./Pages/Components/Shell/Scene";
import TabBar from "./Pages/Components/Shell/TabBar";
import { useArrivals } from "./Pages/Components/Shell/useArrivals";
import { usePreloading } from "./Pages/Components/Shell/usePreloading";
import MosquePage from "./Pages/MosquePage/MosquePage";
import RamadanPage from "./Pages/RamadanPage/RamadanPage";

interface NavigationProps {
  /** False straight after onboarding, which leads to Home even if a block has begun. */
  isLaunch: boolean;
}

const { Navigator, Screen } = createBottomTabNavigator<Routes>();

const Navigation = ({ isLaunch }: NavigationProps) => {
  const { layout } = useServices();
  const { base } = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const isUndecided = useArrivals(navigation, isLaunch);
  usePreloading();

  return (
    <NavigationContainer
      ref={navigation}
      theme={DarkTheme}
      direction={layout.isRtl ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
    >
      <Navigator
        backBehavior="fullHistory"
        tabBar={(props) => !isUndecided && <TabBar {...props} />}
        screenLayout={({ route, children }) => (
          <Scene name={route.name} isProvisional={isUndecided && route.name === "Home"}>
            {children}
          </Scene>
        )}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: base } }}
      >
        <Screen name="Home" component={HomePage} />
        <Screen name="Rules" getComponent={() => RulesPage} />
        <Screen name="Quran" getComponent={() => QuranPage} />
        <Screen name="Dhikr" getComponent={() => DhikrPage} />
        <Screen name="Settings" getComponent={() => SettingsPage} />

        <Screen name="RuleEditor" getComponent={() => RuleEditorPage} />
        <Screen name="Completion" getComponent={() => CompletionPage} />
        <Screen name="Reader" getComponent={() => ReaderPage} />
        <Screen name="Adhkar" getComponent={() => AdhkarPage} />
        <Screen name="Tasbih" getComponent={() => TasbihPage} />
        <Screen name="Tasks" getComponent={() => TasksPage} />
        <Screen name="Calendar" getComponent={() => CalendarPage} />
        <Screen name="Usage" getComponent={() => UsagePage} />
        <Screen name="Ramadan" getComponent={() => RamadanPage} />
        <Screen name="Mosque" getComponent={() => MosquePage} />
        <Screen name="Location" getComponent={() => LocationPage} />
        <Screen name="PrayerSettings" getComponent={() => PrayerSettingsPage} />
        <Screen name="MatchMosque" getComponent={() => MatchMosquePage} />
        <Screen name="Qibla" getComponent={() => QiblaPage} />
        <Screen name="Alerts" getComponent={() => AlertsPage} />
        <Screen name="Appearance" getComponent={() => AppearancePage} />
        <Screen name="Language" getComponent={() => LanguagePage} />
        <Screen name="Subscription" getComponent={() => SubscriptionPage} />
        <Screen name="BlockingStatus" getComponent={() => BlockingStatusPage} />
        <Screen name="About" getComponent={() => AboutPage} />
      </Navigator>
    </NavigationContainer>
  );
};

export default Navigation;

/*
One bottom-tab navigator. Detail screens are its hidden routes.
*/
