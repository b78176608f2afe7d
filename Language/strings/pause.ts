import { bilingual } from "../bilingual";

export const pause = bilingual(
  {
    title: "Pause rules",
    text: "Nothing is blocked or counted as missed while paused, and reminders stay silent. A running block is skipped.",
    scope: "What to pause",
    prayer: "Prayer rules",
    all: "All rules",
    length: "For how long",
    forDays: "For some days",
    untilResumed: "Until I resume",
    days: "Days",
    start: "Pause",
    prayerPaused: "Prayer rules are paused",
    allPaused: "All rules are paused",
    until: "Until {{moment}}",
    open: "Until you resume",
    resume: "Resume",
  },
  {
    title: "إيقاف مؤقت",
    text: "لا يُحجب شيء ولا يُحسب فائتًا أثناء الإيقاف، وتتوقف التنبيهات، ويُتخطّى الحجب الجاري.",
    scope: "ما الذي يتوقف",
    prayer: "قواعد الصلاة",
    all: "كل القواعد",
    length: "المدة",
    forDays: "لعدة أيام",
    untilResumed: "حتى أستأنف",
    days: "الأيام",
    start: "أوقف مؤقتًا",
    prayerPaused: "قواعد الصلاة موقوفة مؤقتًا",
    allPaused: "كل القواعد موقوفة مؤقتًا",
    until: "حتى {{moment}}",
    open: "حتى الاستئناف",
    resume: "استئناف",
  },
);

/*
Pausing the rules.
*/
