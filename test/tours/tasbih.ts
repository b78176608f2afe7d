import { sampleRule } from "../../dev/sample/sampleData";
import { button } from "../support/tourSteps";

const finish = (phone) => phone.button(new RegExp(`^${phone.t("dhikr.count")}`)).click({ clickCount: 100 });

export default [
  { at: "2027-01-07T12:10", rules: [sampleRule("prayer")] },
  { tasbih: [button("completion.prayed"), button("dhikr.tasbih")], tasbihDone: [finish] },
];
