import { bilingual } from "../bilingual";

export const usage = bilingual(
  {
    title: "Usage",
  },
  {
    title: "السجل",
  },
);

/*
The Usage screen.
*/
