import { bilingual } from "../bilingual";

export const onboarding = bilingual(
  {
    promise: "Distracting apps wait while you pray, read Quran or say your adhkar, then open again.",
    picture: "A phone at prayer time. A shield covers the app that was opened, and says that it can wait.",
    canWait: "This app can wait",
    step: "Step {{step}} of {{steps}}",
    place: "Where do you pray?",
    placeText: "Prayer times are worked out on your phone. Your location never leaves it.",
    method: "Today’s times",
    access: "Screen Time",
    accessTitle: "Let Mawqut block apps",
    accessText:
      "iOS does the blocking. Mawqut never sees which apps you choose or how you use them, and you can always end a block.",
    accessFailed: "iOS did not answer. Try again, or go on and grant access later from Home.",
    reminders: "Reminders",
    remindersTitle: "A quiet word at the right time",
    remindersText:
      "Notifications tell you when a prayer begins, lead you here from a blocked app, and warn you before blocking runs out.",
    remindersAllow: "Allow notifications",
    remindersFailed: "iOS did not answer. Try again, or go on and turn notifications on later in Settings.",
    rule: "Your first rule",
    ruleText:
      "Choose the apps that distract you. They are blocked when each prayer begins, and open again once you have prayed.",
    turnOn: "Choose apps and turn on",
    blocksAtOnce: "A prayer’s time is running, so they will be blocked straight away.",
    placeLater: "Choose a place later",
  },
  {
    promise: "تُحجب التطبيقات التي تشغلك وقت الصلاة والقرآن والأذكار، وتُفتح متى أتممت.",
    picture: "هاتف في وقت الصلاة، وشاشة الحجب تغطي التطبيق الذي فُتح.",
    canWait: "عبادتك أولًا",
    step: "الخطوة {{step}} من {{steps}}",
    place: "أين تصلّي؟",
    placeText: "تُحسب المواقيت على هاتفك، ولا يغادره موقعك أبدًا.",
    method: "مواقيت اليوم",
    access: "مدة استخدام الجهاز",
    accessTitle: "اسمح لموقوت بحجب التطبيقات",
    accessText: "يتولى النظام الحجب، فلا يرى موقوت التطبيقات التي تختارها ولا كيف تستخدمها، ويمكنك دائمًا إنهاء الحجب.",
    accessFailed: "لم يستجب النظام. حاول مرة أخرى، أو تابع وامنح الإذن لاحقًا من الرئيسية.",
    reminders: "التنبيهات",
    remindersTitle: "تذكير هادئ في وقته",
    remindersText: "تخبرك الإشعارات بدخول وقت الصلاة، وتنقلك إلى هنا من التطبيق المحجوب، وتنبّهك قبل أن يتوقف الحجب.",
    remindersAllow: "اسمح بالإشعارات",
    remindersFailed: "لم يستجب النظام. حاول مرة أخرى، أو تابع وفعّل الإشعارات لاحقًا من الإعدادات.",
    rule: "قاعدتك الأولى",
    ruleText: "اختر التطبيقات التي تشغلك، فتُحجب عند دخول وقت كل صلاة وتُفتح بعد أن تصلّي.",
    turnOn: "اختر التطبيقات وفعّل",
    blocksAtOnce: "نحن في وقت صلاة، فستُحجب فورًا.",
    placeLater: "اختر المكان لاحقًا",
  },
);

/*
The first launch.
*/
