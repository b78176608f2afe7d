import type { BottomTabNavigationProp, BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";

import type { Rule } from "../../../Blocking/kinds/kinds";
import type { Opening } from "../../../Redux/selectors/quranPositions";

export const TABS = ["Home", "Rules", "Quran", "Dhikr", "Settings"] as const;
export type Tab = (typeof TABS)[number];

export type Routes = Record<Tab, undefined> & {
  /** With neither, a new prayer rule. */
  RuleEditor: { ruleId?: string; preset?: Partial<Rule> };
  /** The block to show first, or when the user came into the app. */
  Completion: { blockKey?: string; arrivedAt?: number };
  Reader: Opening;
  Adhkar: { period: "morning" | "evening" };
  Tasbih: undefined;
  Tasks: undefined;
  /** With a day, it opens on the timetable of that day's Hijri month. */
  Calendar: { timetableOf: string } | undefined;
  Usage: undefined;
  Mosque: undefined;
  Ramadan: undefined;
  Location: undefined;
  PrayerSettings: undefined;
  MatchMosque: undefined;
  Qibla: undefined;
  Alerts: undefined;
  Appearance: undefined;
  Language: undefined;
  Subscription: undefined;
  BlockingStatus: undefined;
  About: undefined;
};

export type PageProps<Name extends keyof Routes> = BottomTabScreenProps<Routes, Name>;

export const isTab = (name: string | undefined): name is Tab => TABS.some((tab) => tab === name);

export const useRoutes = () => useNavigation<BottomTabNavigationProp<Routes>>();

/*
The names of the screens and what each takes, so that pages lead to each other without importing each other.
*/
