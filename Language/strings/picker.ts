import { bilingual } from "../bilingual";

export const picker = bilingual(
  {
    selected: "Apps to block",
    allExcept: "Apps to keep open",
    count: "Selected: {{number}}",
    tooMany: "iOS takes at most {{limit}} selections in a rule. Remove some to go on.",
  },
  {
    selected: "التطبيقات المحجوبة",
    allExcept: "التطبيقات المستثناة",
    count: "المحدَّد: {{number}}",
    tooMany: "لا يقبل النظام أكثر من {{limit}} اختيارًا في القاعدة الواحدة. أزل بعضها للمتابعة.",
  },
);

/*
The system's app picker.
*/
