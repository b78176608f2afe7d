import { bilingual } from "../bilingual";

export const tasks = bilingual(
  {
    title: "Tasks",
  },
  {
    title: "المهام",
  },
);

/*
Tasks.
*/
