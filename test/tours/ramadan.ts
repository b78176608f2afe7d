import { sampleRule } from "../../dev/sample/sampleData";
import { back, button, restart, toggle } from "../support/tourSteps";

const at = (moment) => (phone) => phone.setClock(moment);

export default [
  { rules: [sampleRule("r"), sampleRule("s", { type: "quiet" })], at: "2027-02-03T09:00" },
  {
    offer: [],
    setUp: [button("ramadan.setUp"), toggle("ramadan.eat"), toggle("worship.tarawih")],
    iftar: [button("common.save"), at("2027-02-17T17:00"), button("completion.prayed")],
    lastTen: [at("2027-03-02T23:30"), button("completion.prayed")],
    quiet: [(phone) => phone.row(phone.t("home.blockedFor", { worship: phone.t("worship.sleep") })).click()],
    eidInDoubt: [back, at("2027-03-09T09:00")],
    eid: [button("moon.today")],
    ranOut: [(phone) => phone.quit(), at("2027-08-01T09:00"), restart],
  },
];
