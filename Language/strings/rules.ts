import { bilingual } from "../bilingual";

export const rules = bilingual(
  {
    freeCount: "{{on}} of {{limit}} free rules on",
    count: "Rules on: {{on}}",
    add: "Add rule",
    off: "Off",
    next: "starts {{moment}}",
    blocking: "blocking now",
    paused: "paused",
    unscheduled: "Not scheduled yet",
    access: "Inactive – access needed",
    apps: "Inactive – choose its apps again",
    place: "Inactive – location needed",
    voidApps: "Choose your apps again",
    voidAppsText: "iOS forgets the chosen apps when Screen Time access is removed. Your rules are kept.",
    deleteTitle: "Delete rule?",
    deleteText: "“{{rule}}” will be deleted. Its history stays in Usage.",
    delete: "Delete rule",
    cannotDelete: "This rule is running now",
    cannotDeleteText: "Complete it or turn it off, and then delete it.",
    disableTitle: "Turn off now?",
    disableText: "“{{rule}}” is running. Turning it off opens its apps, and this block is recorded as skipped.",
    disable: "Turn off",
  },
  {
    freeCount: "المفعَّل {{on}} من {{limit}} قواعد مجانية",
    count: "القواعد المفعَّلة: {{on}}",
    add: "أضف قاعدة",
    off: "متوقفة",
    next: "موعدها القادم {{moment}}",
    blocking: "تحجب الآن",
    paused: "موقوفة مؤقتًا",
    unscheduled: "لم تُجدوَل بعد",
    access: "غير نشطة – يلزم الإذن",
    apps: "غير نشطة – أعد اختيار تطبيقاتها",
    place: "غير نشطة – يلزم تحديد الموقع",
    voidApps: "أعد اختيار تطبيقاتك",
    voidAppsText: "ينسى النظام التطبيقات المختارة عند سحب الإذن، أما قواعدك فمحفوظة.",
    deleteTitle: "حذف القاعدة؟",
    deleteText: "ستُحذف «{{rule}}»، ويبقى سجلّها محفوظًا.",
    delete: "احذف القاعدة",
    cannotDelete: "هذه القاعدة جارية الآن",
    cannotDeleteText: "أتمّها أو أوقفها، ثم احذفها.",
    disableTitle: "إيقافها الآن؟",
    disableText: "«{{rule}}» جارية الآن. إيقافها يفتح تطبيقاتها، ويُسجَّل أنك تخطّيت هذا الحجب.",
    disable: "أوقفها",
  },
);

/*
The list of rules.
*/
