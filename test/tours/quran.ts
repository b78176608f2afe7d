import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { openPage } from "../support/mushaf";
import { back, button, cancel, close, radio, tab, type } from "../support/tourSteps";

const done = button("common.done");
const ayahNumber = (phone) => openPage(phone).getByText("\u06DD").first().click({ force: true });

export default [
  { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
  {
    today: [back, tab("tabs.Quran")],
    finishDate: [button("khatma.setFinishDate")],
    pastKhatmas: [cancel, button("khatma.past")],
    logRange: [close, button("khatma.logRange")],
    surahs: [cancel, tab("quran.bySurah")],
    juz: [tab("quran.byJuz")],
    grid: [tab("quran.byPage")],
    unmarkRange: [button("khatma.unmarkRange")],
    search: [cancel, type("quran.search", "الكهف")],
    noSuchAyah: [type("quran.search", "٢:٣٠٠")],
    printed: [button("quran.clearSearch"), tab("quran.today"), button("khatma.read", { page: 129 })],
    ayah: [ayahNumber],
    meaning: [close, button("quran.showMeaning")],
    view: [button("quran.view")],
    flowing: [radio("quran.flowing"), done],
    bare: [button("quran.view"), radio("quran.printed"), button("quran.hideControls")],
    goTo: [button("quran.showControls"), button("quran.index"), tab("quran.places")],
  },
];
