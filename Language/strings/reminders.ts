import { bilingual } from "../bilingual";

export const reminders = bilingual(
  {
    task: "It is time for this task.",
    coverageTitle: "Open Mawqut to keep blocking",
    prayer: "It begins at {{time}}. Your apps wait for your prayer.",
    quran: "It is time to read. Your apps open when you finish.",
    adhkar: "It is time for your adhkar. Your apps open when you finish.",
    quiet: "Your apps rest until {{end}}.",
    coverage: "The blocks that iOS holds are about to run out. Opening the app renews them.",
    pauseTitle: "Your pause ends tonight",
    pause: "Your rules resume by themselves. Open Mawqut to pause for longer.",
  },
  {
    task: "حان وقت هذه المهمة.",
    coverageTitle: "افتح موقوت ليستمر الحجب",
    prayer: "يدخل وقتها {{time}}، وتطبيقاتك محجوبة من أجل صلاتك.",
    quran: "حان وقت القراءة، وتُفتح تطبيقاتك حين تفرغ.",
    adhkar: "حان وقت أذكارك، وتُفتح تطبيقاتك حين تفرغ.",
    quiet: "تطبيقاتك محجوبة حتى {{end}}.",
    coverage: "يوشك ما لدى النظام من حجب أن ينفد، وفتح التطبيق يجدّده.",
    pauseTitle: "ينتهي الإيقاف المؤقت الليلة",
    pause: "تعود قواعدك وحدها. افتح موقوت إن أردت تمديد الإيقاف.",
  },
);

/*
Notifications.
*/
