import { bilingual } from "../bilingual";

export const worship = bilingual(
  {
    fajr: "Fajr",
    sunrise: "Sunrise",
    dhuhr: "Dhuhr",
    asr: "Asr",
    maghrib: "Maghrib",
    isha: "Isha",
    jumuah: "Jumu’ah",
    prayer: "Prayer",
    quran: "Quran reading",
    quranMode: "Quran Mode",
    morningAdhkar: "Morning adhkar",
    eveningAdhkar: "Evening adhkar",
    allPrayers: "All five prayers",
    quiet: "Quiet time",
    sleep: "Sleep",
    tarawih: "Tarawih",
  },
  {
    fajr: "الفجر",
    sunrise: "الشروق",
    dhuhr: "الظهر",
    asr: "العصر",
    maghrib: "المغرب",
    isha: "العشاء",
    jumuah: "الجمعة",
    prayer: "الصلاة",
    quran: "ورد القرآن",
    quranMode: "وضع القرآن",
    morningAdhkar: "أذكار الصباح",
    eveningAdhkar: "أذكار المساء",
    allPrayers: "الصلوات الخمس",
    quiet: "وقت هدوء",
    sleep: "النوم",
    tarawih: "التراويح",
  },
);

/*
The names of the prayers and of each kind of rule.
*/
