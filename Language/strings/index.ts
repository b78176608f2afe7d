export { about } from "./about";
export { access } from "./access";
export { adhkar } from "./adhkar";
export { alarm } from "./alarm";
export { apps } from "./apps";
export { backup } from "./backup";
export { calendar } from "./calendar";
export { common } from "./common";
export { completion } from "./completion";
export { dhikr } from "./dhikr";
export { editor } from "./editor";
export { home } from "./home";
export { iqama } from "./iqama";
export { khatma } from "./khatma";
export { methods } from "./methods";
export { moon } from "./moon";
export { mosque } from "./mosque";
export { onboarding } from "./onboarding";
export { pause } from "./pause";
export { picker } from "./picker";
export { place } from "./place";
export { prayerTimes } from "./prayerTimes";
export { qibla } from "./qibla";
export { quran } from "./quran";
export { quranRules } from "./quranRules";
export { ramadan } from "./ramadan";
export { recovery } from "./recovery";
export { reminders } from "./reminders";
export { rules } from "./rules";
export { settings } from "./settings";
export { shield } from "./shield";
export { status } from "./status";
export { subscription } from "./subscription";
export { summary } from "./summary";
export { tabs } from "./tabs";
export { tasks } from "./tasks";
export { time } from "./time";
export { usage } from "./usage";
export { widget } from "./widget";
export { worship } from "./worship";

/*
Every string in the app, by subject.
*/
