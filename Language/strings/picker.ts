import { bilingual } from "../bilingual";

export const picker = bilingual(
  {
    selected: "Apps to block",
    allExcept: "Apps to keep open",
    count: "Selected: {{number}}",
    tooMany: "iOS takes at most {{limit}} selections in a rule. Remove some to go on.",
    reload: "Reload the list",
    caution: "Leave Mawqut itself out, and any category that holds it: you need it to end a block.",
  },
  {
    selected: "التطبيقات المحجوبة",
    allExcept: "التطبيقات المستثناة",
    count: "المحدَّد: {{number}}",
    tooMany: "لا يقبل النظام أكثر من {{limit}} اختيارًا في القاعدة الواحدة. أزل بعضها للمتابعة.",
    reload: "أعد تحميل القائمة",
    caution: "لا تختر موقوت نفسه ولا الفئة التي تضمّه، فبه تُنهي الحجب.",
  },
);

/*
The system's app picker.
*/
