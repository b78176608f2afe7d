import { bilingual } from "../bilingual";

export const dhikr = bilingual(
  {
    title: "Dhikr",
  },
  {
    title: "الذكر",
  },
);

/*
The dhikr counter.
*/
