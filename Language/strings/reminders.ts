import { bilingual } from "../bilingual";

export const reminders = bilingual(
  {
    beforePrayer: "It begins at {{time}}. Your apps are blocked until you have prayed.",
    block: "It is time to read. Your apps open when you finish.",
    task: "It is time for this task.",
    coverageTitle: "Open Mawqut to keep blocking",
    coverage: "iOS holds only the next two days of blocks. Opening the app renews them.",
    pauseTitle: "Your pause has ended",
    pause: "Open Mawqut to carry on, or to pause for longer.",
  },
  {
    beforePrayer: "يدخل وقتها {{time}}. تطبيقاتك محجوبة حتى تصلّي.",
    block: "حان وقت القراءة، وتُفتح تطبيقاتك حين تفرغ.",
    task: "حان وقت هذه المهمة.",
    coverageTitle: "افتح موقوت ليستمر الحجب",
    coverage: "لا يحتفظ النظام إلا بحجب اليومين القادمين، وفتح التطبيق يجدّده.",
    pauseTitle: "انتهى الإيقاف المؤقت",
    pause: "افتح موقوت للمتابعة أو لتمديد الإيقاف.",
  },
);

/*
Notifications.
*/
