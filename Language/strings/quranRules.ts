import { bilingual } from "../bilingual";

export const quranRules = bilingual(
  {
    planTitle: "Khatma plan",
    planGoal: "To your finish date",
    daysPages: "the day’s pages of your khatma",
    sittingsPages: "that sitting’s share of the day’s pages",
    after: "after {{prayers}}",
    startsAfter: "After {{prayers}}",
    afterPrayer: "After a prayer",
    sittingsHint: "Each prayer that you choose starts a sitting of its own.",
    eachSitting: "This is for each sitting.",
    bySurah: "A surah",
    byPlan: "By finish date",
    surah: "Surah",
    surahHint: "It keeps its own place, and leaves your khatma where it is.",
    noDate: "That is for each sitting, until you set a finish date on the Quran tab.",
  },
  {
    planTitle: "خطة الختمة",
    planGoal: "بحسب موعد الختم",
    daysPages: "ورد اليوم من ختمتك",
    sittingsPages: "نصيب تلك الجلسة من ورد اليوم",
    after: "بعد {{prayers}}",
    startsAfter: "بعد {{prayers}}",
    afterPrayer: "بعد صلاة",
    sittingsHint: "لكل صلاة تختارها جلسة قراءة بعدها.",
    eachSitting: "هذا المقدار لكل جلسة.",
    bySurah: "سورة",
    byPlan: "بموعد الختم",
    surah: "السورة",
    surahHint: "للسورة موضعها الخاص، وتبقى ختمتك حيث هي.",
    noDate: "هذا مقدار كل جلسة إلى أن تحدّد موعد الختم في صفحة القرآن.",
  },
);

/*
Quran rules: surahs, sittings after prayers, and the khatma's plan.
*/
