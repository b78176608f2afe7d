import { bilingual } from "../bilingual";

export const tabs = bilingual(
  {
    Home: "Home",
    Rules: "Rules",
    Quran: "Quran",
    Dhikr: "Dhikr",
    Settings: "Settings",
  },
  {
    Home: "الرئيسية",
    Rules: "القواعد",
    Quran: "القرآن",
    Dhikr: "الذكر",
    Settings: "الإعدادات",
  },
);

/*
The tab bar.
*/
