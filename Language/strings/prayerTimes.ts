import { bilingual } from "../bilingual";

export const prayerTimes = bilingual(
  {
    title: "Prayer times",
    method: "Calculation method",
    asrSchool: "Asr school",
    standard: "Standard",
    hanafi: "Hanafi (later)",
    fajrAngle: "Fajr angle, in degrees",
    ishaAngle: "Isha angle, in degrees",
    angleRange: "Enter an angle from {{min}} to {{max}}. Until then it stays {{kept}}.",
    estimated: "Estimated: {{prayers}}.",
    ramadanIsha: "In Ramadan, Isha is two hours after Maghrib.",
    adjust: "Match your mosque",
    adjustHint: "Move any time by up to {{limit}} minutes. The prayers always stay in order.",
    clearAdjustments: "Clear adjustments",
    night: "Short nights",
    nightHint:
      "Far from the equator, twilight can last all night. Fajr and Isha are then kept within this share of it.",
    nightRule: "Limit for Fajr and Isha",
    angle: "By the method’s angle",
    seventh: "A seventh of the night",
    half: "Half of the night",
  },
  {
    title: "مواقيت الصلاة",
    method: "طريقة الحساب",
    asrSchool: "مذهب وقت العصر",
    standard: "الجمهور",
    hanafi: "الحنفي (متأخر)",
    fajrAngle: "زاوية الفجر بالدرجات",
    ishaAngle: "زاوية العشاء بالدرجات",
    angleRange: "أدخل زاوية من {{min}} إلى {{max}}، وإلا بقيت {{kept}}.",
    estimated: "وقت تقديري: {{prayers}}.",
    ramadanIsha: "العشاء في رمضان بعد المغرب بساعتين.",
    adjust: "طابِق توقيت مسجدك",
    adjustHint: "قدّم أي وقت أو أخّره حتى {{limit}} دقيقة، وتبقى الصلوات على ترتيبها.",
    clearAdjustments: "امسح التعديلات",
    night: "الليالي القصيرة",
    nightHint: "قد يمتد الشفق طوال الليل في البلاد البعيدة عن خط الاستواء، فيُقدَّر الفجر والعشاء بهذا الجزء من الليل.",
    nightRule: "حدّ الفجر والعشاء",
    angle: "بحسب زاوية الطريقة",
    seventh: "سُبع الليل",
    half: "نصف الليل",
  },
);

/*
How prayer times are calculated and adjusted.
*/
