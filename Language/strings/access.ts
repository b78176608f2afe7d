import { bilingual } from "../bilingual";

export const access = bilingual(
  {
    needed: "Screen Time access is needed",
    why: "Without it, no app can be blocked. Everything else still works.",
    grant: "Grant access",
    failed:
      "iOS did not give access. Check that this iPhone has a passcode, is online and is signed in to iCloud, then try again.",
    planFailed: "Blocking could not be updated",
    liftFailed: "Still blocked",
    liftFailedText: "iOS has not lifted the block yet. What you did is recorded.",
    ranOut: "Blocking ran out while Mawqut was closed",
    ranOutText: "From {{moment}}, some blocks did not start. Opening Mawqut has renewed them.",
    planFailedText:
      "Your rules are saved, and Mawqut will keep trying. Meanwhile iOS may go on with what it held before.",
  },
  {
    needed: "يلزم إذن «مدة استخدام الجهاز»",
    why: "لا يمكن حجب أي تطبيق من دونه، وكل ما سوى ذلك يعمل.",
    grant: "امنح الإذن",
    failed:
      "لم يمنح النظام الإذن. تأكّد من وجود رمز دخول واتصال بالإنترنت ومن تسجيل الدخول إلى حساب أبل، ثم حاول مرة أخرى.",
    planFailed: "تعذّر تحديث الحجب",
    liftFailed: "ما زالت التطبيقات محجوبة",
    liftFailedText: "لم يرفع النظام الحجب بعد، وما فعلته مسجَّل.",
    ranOut: "توقّف الحجب وموقوت مغلق",
    ranOutText: "لم يبدأ بعض الحجب منذ {{moment}}، وقد تجدّد بفتح موقوت.",
    planFailedText: "قواعدك محفوظة، وسيواصل موقوت المحاولة. وقد يستمر النظام حتى ذلك الحين على ما كان لديه.",
  },
);

/*
Screen Time access, and calls to it that fail.
*/
