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
    covered: "Covered until",
    coveredHint: "Opening Mawqut extends this.",
    span: "{{start}} to {{end}}",
    noAnswer: "iOS did not answer. Try Repair.",
    repair: "Repair",
    repairHint: "Repair clears what iOS holds and hands it your rules again.",
    copy: "Copy report",
    copied: "Report copied",
    copiedText: "It holds no location, prayer times or names.",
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
    covered: "الحجب مُجدوَل حتى",
    coveredHint: "فتح موقوت يمدّد هذه المدة.",
    span: "من {{start}} إلى {{end}}",
    noAnswer: "لم يستجب النظام. جرّب الإصلاح.",
    repair: "إصلاح",
    repairHint: "يمسح الإصلاح ما لدى النظام ويسلّمه قواعدك من جديد.",
    copy: "انسخ التقرير",
    copied: "نُسخ التقرير",
    copiedText: "ليس فيه موقع ولا مواقيت ولا أسماء.",
  },
);

/*
The Blocking status screen.
*/
