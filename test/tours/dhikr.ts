import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { back, button, cancel, close, row, tab } from "../support/tourSteps";

export default [
  { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
  {
    dhikr: [back, tab("tabs.Dhikr")],
    totals: [row("dhikr.total", { total: 66 })],
    target: [close, button("dhikr.target")],
    reset: [cancel, button("dhikr.reset")],
    phrase: [cancel, button("dhikr.add"), button("common.save")],
    dhikrHistory: [cancel, tab("dhikr.history")],
    adhkar: [tab("tabs.Home"), button("worship.morningAdhkar")],
    starter: [tab("summary.starter")],
  },
];
