import { bilingual } from "../bilingual";

export const pause = bilingual(
  {
    title: "Pause rules",
    scope: "What to pause",
    length: "For how long",
    forDays: "For some days",
    untilResumed: "Until I resume",
    days: "Days",
    start: "Pause",
    until: "Until {{moment}}",
    open: "Until you resume",
    resume: "Resume",
    text: "This holds: {{what}}. Everything else goes on. Nothing paused counts as missed, and its running block is skipped.",
    nothing: "Choose what to pause.",
    prayer: "Prayer rules",
    quran: "Quran rules",
    adhkar: "Adhkar rules",
    quiet: "Quiet times",
    alerts: "Prayer alerts and alarm",
    paused: "Paused: {{what}}",
    endsAtFajr: "It ends at Fajr on {{day}}.",
    endsAtMidnight: "It ends as {{day}} begins.",
  },
  {
    title: "إيقاف مؤقت",
    scope: "ما الذي يتوقف",
    length: "المدة",
    forDays: "لعدة أيام",
    untilResumed: "حتى أستأنف",
    days: "الأيام",
    start: "أوقف مؤقتًا",
    until: "حتى {{moment}}",
    open: "حتى الاستئناف",
    resume: "استئناف",
    nothing: "اختر ما تريد إيقافه.",
    prayer: "قواعد الصلاة",
    quran: "قواعد القرآن",
    adhkar: "قواعد الأذكار",
    quiet: "أوقات الهدوء",
    alerts: "تنبيهات الصلاة والمنبّه",
    paused: "موقوف مؤقتًا: {{what}}",
    endsAtFajr: "ينتهي فجر {{day}}.",
    endsAtMidnight: "ينتهي مع بداية {{day}}.",
    text: "يشمل الإيقاف: {{what}}، ويستمر ما سواه. لا يُحسب الموقوف فائتًا، ويُتخطّى حجبه الجاري.",
  },
);

/*
Pausing the rules.
*/
