import { bilingual } from "../bilingual";

export const methods = bilingual(
  {
    MWL: "Muslim World League",
    ISNA: "North America (ISNA)",
    Egypt: "Egyptian Survey Authority",
    UmmAlQura: "Umm al-Qura, Makkah",
    Karachi: "University of Islamic Sciences, Karachi",
    Turkey: "Türkiye (Diyanet)",
    Dubai: "Dubai",
    Singapore: "Singapore (MUIS)",
    JAKIM: "Malaysia (JAKIM)",
    Kemenag: "Indonesia (Kemenag)",
    Kuwait: "Kuwait",
    Qatar: "Qatar",
    Jordan: "Jordan",
    Tunisia: "Tunisia",
    Algeria: "Algeria",
    Morocco: "Morocco",
    France: "France",
    Russia: "Russia",
    Custom: "My own angles",
  },
  {
    MWL: "رابطة العالم الإسلامي",
    ISNA: "الجمعية الإسلامية لأمريكا الشمالية",
    Egypt: "الهيئة المصرية العامة للمساحة",
    UmmAlQura: "أم القرى، مكة المكرمة",
    Karachi: "جامعة العلوم الإسلامية، كراتشي",
    Turkey: "تركيا (رئاسة الشؤون الدينية)",
    Dubai: "دبي",
    Singapore: "سنغافورة",
    JAKIM: "ماليزيا",
    Kemenag: "إندونيسيا",
    Kuwait: "الكويت",
    Qatar: "قطر",
    Jordan: "الأردن",
    Tunisia: "تونس",
    Algeria: "الجزائر",
    Morocco: "المغرب",
    France: "فرنسا",
    Russia: "روسيا",
    Custom: "زوايا أحدّدها بنفسي",
  },
);

/*
The calculation methods.
*/
