import { bilingual } from "../bilingual";

export const khatma = bilingual(
  {
    title: "Khatma",
  },
  {
    title: "الختمة",
  },
);

/*
The khatma.
*/
