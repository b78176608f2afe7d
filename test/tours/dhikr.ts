import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { back, button, cancel, tab } from "../support/tourSteps";

export default [
  { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
  {
    dhikr: [back, tab("tabs.Dhikr")],
    target: [button("dhikr.target")],
    reset: [cancel, button("dhikr.reset")],
    phrase: [cancel, button("dhikr.add"), button("common.save")],
    dhikrHistory: [cancel, tab("dhikr.history")],
    adhkar: [tab("tabs.Home"), button("worship.morningAdhkar")],
  },
];
