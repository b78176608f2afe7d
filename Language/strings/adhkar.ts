import { bilingual } from "../bilingual";

export const adhkar = bilingual(
  {
    title: "Adhkar",
  },
  {
    title: "الأذكار",
  },
);

/*
The morning and evening adhkar.
*/
