import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { back, button, cancel, radio, tab, toggle } from "../support/tourSteps";

export default [
  { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
  {
    tasks: [back, button("home.tasks", { count: 6 })],
    reorder: [button("tasks.reorder")],
    newTask: [button("tasks.add"), toggle("tasks.timed"), button("common.save")],
    afterPrayer: [radio("tasks.afterPrayer")],
    calendar: [cancel, button("common.discard"), back, button("calendar.title")],
    hijri: [tab("calendar.hijri")],
    ramadan: [button("calendar.next"), button("calendar.next")],
    timetable: [button("calendar.monthsTimetable")],
    usage: [back, back, button("usage.title")],
    prayers: [tab("usage.prayers")],
  },
];
