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
    eat: "Time to eat",
    eatText: "Maghrib’s block starts after you have broken your fast.",
    tarawihText:
      "A quiet time each night, from {{from}} to {{until}} minutes after Isha. You can change it under Rules.",
    timetable: "Ramadan’s timetable",
    eidAlFitr: "Eid Mubarak",
    eidAlAdha: "Eid Mubarak",
    eidText: "May Allah accept from us and from you.",
    khatmaText: "Your apps wait after each prayer until you have read its share. Pages a day: {{number}}.",
    saved: "Ramadan is set up",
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
    room: "المتبقي من القواعد المجانية: {{room}} من {{limit}}",
    roomText:
      "الختمة قاعدة والتراويح قاعدة، ووقت الإفطار لا يحتاج إلى قاعدة. ما زاد على الحد يُحفظ متوقفًا حتى تشترك أو توقف قاعدة أخرى.",
    khatma: "ختم القرآن قبل العيد",
    eat: "وقت للإفطار",
    eatText: "يبدأ حجب المغرب بعد أن تفطر.",
    timetable: "إمساكية رمضان",
    eidAlFitr: "عيد فطر مبارك",
    eidAlAdha: "عيد أضحى مبارك",
    eidText: "تقبّل الله منا ومنكم.",
    tarawihText:
      "تُحجب تطبيقاتك كل ليلة من الدقيقة {{from}} إلى الدقيقة {{until}} بعد أذان العشاء، ولك تغيير ذلك من القواعد.",
    setUp: "ابدأ الإعداد",
    khatmaText: "تُحجب تطبيقاتك بعد كل صلاة حتى تقرأ نصيبها من وردك. عدد الصفحات يوميًا: {{number}}.",
    saved: "تم إعداد رمضان",
  },
);

/*
Ramadan and the Eids.
*/
