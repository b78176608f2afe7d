import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { back, button, cancel, clock, control, radio, row, tab, toggle } from "../support/tourSteps";

export default [
  { sample: SAMPLE_SIZES.usual, at: "2027-01-07T11:51" },
  {
    adhkar: [],
    prayerNear: [radio("worship.dhuhr")],
    skip: [button("completion.cannot")],
    home: [cancel, back],
    turnOff: [tab("tabs.Rules"), toggle("worship.allPrayers")],
    cannotDelete: [cancel, row("worship.allPrayers"), button("rules.delete")],
    owed: [button("common.ok"), back, tab("tabs.Home"), clock("12:05")],
    prayerDue: [row("home.appsWait")],
    later: [button("completion.later")],
    combine: [
      cancel,
      (phone) => phone.button(phone.t("completion.combine", { second: phone.t("worship.asr") })).click(),
    ],
    stillBlocked: [cancel, control("Calls", "fails"), button("completion.prayed")],
    released: [control("Calls", "works"), button("common.tryAgain")],
    quran: [clock("20:40"), radio("worship.quran")],
    paper: [button("quran.fromPaper"), button("khatma.log")],
  },
];
