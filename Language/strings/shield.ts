import { bilingual } from "../bilingual";

export const shield = bilingual(
  {
    generalTitle: "Time for worship",
    body: "This app can wait. Open Mawqut to complete your worship.",
    open: "Open the app to complete",
    notification: "Tap to open Mawqut and complete it.",
  },
  {
    generalTitle: "حان وقت العبادة",
    body: "عبادتك أولًا. افتح موقوت لإتمامها.",
    open: "افتح موقوت لإتمام العبادة",
    notification: "اضغط لفتح موقوت وإتمام العبادة.",
  },
);

/*
The shield that iOS shows over a blocked app.
*/
