import { bilingual } from "../bilingual";

export const moon = bilingual(
  {
    question: "Does {{month}} begin tomorrow where you live?",
    text: "Answer once it has been announced, and your Hijri dates will follow.",
    begunText: "By the calendar it began today, but some places begin a day later.",
    tomorrow: "Yes, tomorrow",
    later: "No, not yet",
    begins: "The first of {{month}} is {{date}}",
    waits: "{{month}} does not begin tomorrow",
    moved: "To match, all Hijri dates have moved by a day, today’s too. You can change this in Settings.",
    begunQuestion: "Is today the first of {{month}} where you live?",
    today: "Yes, today",
    notToday: "No, tomorrow",
  },
  {
    question: "هل غدًا أول {{month}} في بلدك؟",
    text: "أجب بعد إعلان الرؤية ليوافقها تاريخك الهجري.",
    begunText: "بدأ الشهر اليوم بحسب التقويم، وقد يتأخر يومًا في بعض البلدان.",
    tomorrow: "نعم، غدًا",
    later: "لا، ليس غدًا",
    begins: "غرّة {{month}} يوم {{date}}",
    waits: "غدًا ليس أول {{month}}",
    moved: "عدّلنا التواريخ الهجرية كلها يومًا واحدًا، ومنها تاريخ اليوم. يمكنك تغيير ذلك من الإعدادات.",
    begunQuestion: "هل اليوم أول {{month}} في بلدك؟",
    today: "نعم، اليوم",
    notToday: "لا، بل غدًا",
  },
);

/*
Asking when Ramadan and Shawwal begin.
*/
