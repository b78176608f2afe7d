import { bilingual } from "../bilingual";

export const adhkar = bilingual(
  {
    unread: "{{total}} to read",
    progress: "{{read}} of {{total}} done",
    count: "Tap to count",
    counted: "{{counted}} of {{repeat}}",
    read: "Read",
    setRead: "read today",
    next: "Next",
    undo: "Take back the last count",
    renewal: "Counts begin afresh at {{time}}.",
    bukhari: "Al-Bukhari {{number}}",
    muslim: "Muslim {{number}}",
    abuDawud: "Abu Dawud {{number}}",
    tirmidhi: "At-Tirmidhi {{number}}",
    nasai: "An-Nasa’i, Amal al-Yawm wal-Layla {{number}}",
    ibnMajah: "Ibn Majah {{number}}",
    ahmad: "Ahmad {{number}}",
    hakim: "Al-Hakim {{number}}",
    tabarani: "At-Tabarani, in Majma az-Zawa’id {{number}}",
  },
  {
    unread: "عدد الأذكار {{total}}",
    progress: "أتممت {{read}} من {{total}}",
    count: "اضغط للعدّ",
    counted: "{{counted}} من {{repeat}}",
    read: "تمت قراءته",
    setRead: "قرأتها اليوم",
    next: "التالي",
    undo: "تراجع عن آخر ضغطة",
    renewal: "يبدأ العدّ من جديد الساعة {{time}}",
    bukhari: "رواه البخاري ({{number}})",
    muslim: "رواه مسلم ({{number}})",
    abuDawud: "رواه أبو داود ({{number}})",
    tirmidhi: "رواه الترمذي ({{number}})",
    nasai: "رواه النسائي في عمل اليوم والليلة ({{number}})",
    ibnMajah: "رواه ابن ماجه ({{number}})",
    ahmad: "رواه أحمد ({{number}})",
    hakim: "رواه الحاكم ({{number}})",
    tabarani: "رواه الطبراني، كما في مجمع الزوائد ({{number}})",
  },
);

/*
The morning and evening adhkar, and the collections that they come from.
*/
