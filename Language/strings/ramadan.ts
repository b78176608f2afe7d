import { bilingual } from "../bilingual";

export const ramadan = bilingual(
  {
    suhoor: "Suhoor",
    iftar: "Iftar",
    suhoorLead: "ends in {{duration}}",
    iftarLead: "in {{duration}}",
    suhoorIn: "Suhoor ends in {{duration}}",
    iftarIn: "Iftar in {{duration}}",
    lastTen: "The last ten nights",
    night: "tonight is night {{number}}",
    title: "Ramadan",
    text: "Choose what helps you this month. Each ends at Eid by itself.",
    offer: "Get ready for Ramadan",
    offerText: "A khatma, time to eat, and tarawih",
    setUp: "Set it up",
    room: "Free rules left: {{room}} of {{limit}}",
    roomText:
      "The khatma and tarawih are one rule each, and time to eat needs none. A rule past the limit is saved turned off, until you subscribe or turn another off.",
    khatma: "Finish the Quran by Eid",
    khatmaText: "Your apps wait for a few pages after each prayer: about four, for a whole khatma.",
    eat: "Time to eat",
    eatText: "Maghrib’s block starts after you have broken your fast.",
    tarawihText:
      "A quiet time each night, from {{from}} to {{until}} minutes after Isha. You can change it under Rules.",
    timetable: "Ramadan’s timetable",
    eidAlFitr: "Eid Mubarak",
    eidAlAdha: "Eid Mubarak",
    eidText: "May Allah accept from us and from you.",
  },
  {
    suhoor: "السحور",
    iftar: "الإفطار",
    suhoorLead: "ينتهي بعد {{duration}}",
    iftarLead: "بعد {{duration}}",
    suhoorIn: "ينتهي السحور بعد {{duration}}",
    iftarIn: "الإفطار بعد {{duration}}",
    lastTen: "العشر الأواخر",
    night: "هذه ليلة {{number}}",
    title: "رمضان",
    text: "اختر ما يعينك في هذا الشهر، وكلّه ينتهي وحده يوم العيد.",
    offer: "استعدّ لرمضان",
    offerText: "ختمة، ووقت للإفطار، والتراويح",
    setUp: "جهّز رمضان",
    room: "المتبقي من القواعد المجانية: {{room}} من {{limit}}",
    roomText:
      "الختمة قاعدة والتراويح قاعدة، ووقت الإفطار لا يحتاج إلى قاعدة. ما زاد على الحد يُحفظ متوقفًا حتى تشترك أو توقف قاعدة أخرى.",
    khatma: "ختم القرآن قبل العيد",
    khatmaText: "تنتظرك تطبيقاتك حتى تقرأ صفحات بعد كل صلاة، نحو أربع لختمة كاملة.",
    eat: "وقت للإفطار",
    eatText: "يبدأ حجب المغرب بعد أن تفطر.",
    tarawihText: "وقت هدوء كل ليلة، من {{from}} إلى {{until}} دقيقة بعد العشاء، ولك تغييره من القواعد.",
    timetable: "إمساكية رمضان",
    eidAlFitr: "عيد فطر مبارك",
    eidAlAdha: "عيد أضحى مبارك",
    eidText: "تقبّل الله منا ومنكم.",
  },
);

/*
Ramadan and the Eids.
*/
