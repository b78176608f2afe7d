import { bilingual } from "../bilingual";

export const status = bilingual(
  {
    title: "Blocking status",
    access: "Screen Time access",
    approved: "Granted",
    denied: "Denied",
    notDetermined: "Not granted",
    shielding: "Blocking now",
    registered: "Registered with iOS",
    none: "Nothing",
    unknown: "A block that is no longer in your rules",
    span: "{{start}} to {{end}}",
    noAnswer: "iOS did not answer. Try Repair.",
    repair: "Repair",
    repairHint: "Repair clears what iOS holds and hands it your rules again.",
    copy: "Copy report",
    copied: "Report copied",
    copiedText: "It holds no location, prayer times or names.",
    covered: "How far ahead",
    coveredHint: "{{days}} days are planned. iOS holds them until {{moment}}, and is handed more as they pass.",
    coveredWhole: "iOS holds every block of the next {{days}} days.",
  },
  {
    title: "حالة الحجب",
    access: "إذن «مدة استخدام الجهاز»",
    approved: "ممنوح",
    denied: "مرفوض",
    notDetermined: "غير ممنوح",
    shielding: "المحجوب الآن",
    registered: "المسجَّل لدى النظام",
    none: "لا شيء",
    unknown: "حجب لم يعد في قواعدك",
    span: "من {{start}} إلى {{end}}",
    noAnswer: "لم يستجب النظام. جرّب الإصلاح.",
    repair: "إصلاح",
    repairHint: "يمسح الإصلاح ما لدى النظام ويسلّمه قواعدك من جديد.",
    copy: "انسخ التقرير",
    copied: "نُسخ التقرير",
    copiedText: "ليس فيه موقع ولا مواقيت ولا أسماء.",
    covered: "مدى الجدولة",
    coveredHint: "الحجب مخطَّط لمدة {{days}} يومًا. لدى النظام منه ما يكفي حتى {{moment}}، ويُسلَّم الباقي تباعًا.",
    coveredWhole: "الحجب كله مجدول في النظام لمدة {{days}} يومًا.",
  },
);

/*
The Blocking status screen.
*/
