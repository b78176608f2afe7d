import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { back, button, cancel, close, tab } from "../support/tourSteps";

export default [
  { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
  {
    khatma: [back, tab("tabs.Quran")],
    finishDate: [button("khatma.setFinishDate")],
    pastKhatmas: [cancel, button("khatma.past")],
    logRange: [close, button("khatma.logRange")],
    surahs: [cancel, tab("quran.bySurah")],
    juz: [tab("quran.byJuz")],
    reader: [button("khatma.read", { page: 129 })],
    size: [button("quran.size")],
    goTo: [button("common.done"), button("quran.index"), tab("quran.byPage")],
  },
];
