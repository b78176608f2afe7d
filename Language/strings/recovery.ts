import { bilingual } from "../bilingual";

export const recovery = bilingual(
  {
    unreadable: "Your data could not be read",
    unreadableText: "Nothing has been changed or deleted. Make sure the phone is unlocked, and retry.",
    newer: "Mawqut needs an update",
    newerText: "Your data was saved by a newer version, and is left untouched. Update the app to open it.",
    damaged: "Some data is damaged",
    damagedText: "This could not be opened: {{subjects}}. A copy stays on this phone, and everything else has loaded.",
    crashed: "Something went wrong",
    crashedText: "This screen could not be shown. Your data is safe.",
    endBlocks: "End current blocks",
    endFailed: "iOS did not answer. Try again, or turn Mawqut off under Screen Time in your iPhone’s Settings.",
    unsaved: "That could not be saved",
    unsavedText: "Your earlier data is safe. Check that the phone has free space.",
    changeLost: "A change that you made while saving failed was undone. Please check it and make it again.",
    rules: "rules",
    settings: "settings",
    quran: "Quran reading",
    adhkar: "adhkar",
    dhikr: "dhikr",
    tasks: "tasks",
    prayers: "marked prayers",
    blocks: "the history of blocks",
  },
  {
    unreadable: "تعذّرت قراءة بياناتك",
    unreadableText: "لم يتغيّر شيء ولم يُحذف. تأكّد من أن الهاتف غير مقفل ثم أعد المحاولة.",
    newer: "يحتاج موقوت إلى تحديث",
    newerText: "حُفظت بياناتك بإصدار أحدث ولم تُمَسّ. حدّث التطبيق لفتحها.",
    damaged: "بعض البيانات تالف",
    damagedText: "تعذّر فتح: {{subjects}}. تبقى نسخة من ذلك على هاتفك، وقد فُتح كل ما سواه.",
    crashed: "حدث خطأ",
    crashedText: "تعذّر عرض هذه الشاشة، وبياناتك سليمة.",
    endBlocks: "أنهِ الحجب الجاري",
    endFailed: "لم يستجب النظام. حاول مرة أخرى، أو أوقف موقوت من «مدة استخدام الجهاز» في إعدادات هاتفك.",
    unsaved: "تعذّر الحفظ",
    unsavedText: "بياناتك السابقة سليمة. تأكّد من وجود مساحة فارغة في الهاتف.",
    changeLost: "أُلغي تغيير أجريته حين تعذّر الحفظ. راجعه وأعده من فضلك.",
    rules: "القواعد",
    settings: "الإعدادات",
    quran: "سجل التلاوة",
    adhkar: "الأذكار",
    dhikr: "عدّاد الذكر",
    tasks: "المهام",
    prayers: "سجل الصلوات",
    blocks: "سجل الحجب",
  },
);

/*
Storage that fails, and a screen that breaks.
*/
