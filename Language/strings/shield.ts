import { bilingual } from "../bilingual";

export const shield = bilingual(
  {
    generalTitle: "Time for worship",
    body: "This app can wait. Open Mawqut to complete your worship.",
    open: "Open the app to complete",
    notification: "Tap to open Mawqut and complete it.",
    quietBody: "This app can wait. It opens by itself when your quiet time ends.",
    quietOpen: "Open Mawqut",
    ownApp:
      "A rule is blocking Mawqut itself. Wait until the block ends, or turn off Mawqut’s Screen Time access in your iPhone’s Settings.",
  },
  {
    generalTitle: "حان وقت العبادة",
    body: "عبادتك أولًا. افتح موقوت لإتمامها.",
    open: "افتح موقوت لإتمام العبادة",
    notification: "اضغط لفتح موقوت وإتمام العبادة.",
    quietOpen: "افتح موقوت",
    ownApp:
      "إحدى القواعد تحجب موقوت نفسه. انتظر حتى ينتهي الحجب، أو اسحب إذن «مدة استخدام الجهاز» من موقوت في إعدادات الآيفون.",
    quietBody: "هذا التطبيق محجوب الآن، وسيُفتح تلقائيًا عند انتهاء الوقت.",
  },
);

/*
The shield that iOS shows over a blocked app.
*/
