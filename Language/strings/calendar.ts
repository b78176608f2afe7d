import { bilingual } from "../bilingual";

export const calendar = bilingual(
  {
    title: "Calendar",
  },
  {
    title: "التقويم",
  },
);

/*
The calendar.
*/
