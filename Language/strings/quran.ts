import { bilingual } from "../bilingual";

export const quran = bilingual(
  {
    title: "Quran",
  },
  {
    title: "القرآن",
  },
);

/*
The reader and Quran blocks.
*/
