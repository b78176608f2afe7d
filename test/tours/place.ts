import { PRAYERS } from "../../Timekeeping/methods";
import { allow, back, button, control, row, tab, type } from "../support/tourSteps";

const typeTimes = (texts) => texts.split(" ").map((text, index) => type(`worship.${PRAYERS[index]}`, text));

export default [
  {
    place: "London",
    at: "2027-02-07T20:00",
    settings: { hasFirstDefaults: true, place: { latitude: 51.5072, longitude: -0.1167, cityName: "لندن" } },
    phone: { heading: 119 },
  },
  {
    timesChanged: [(phone) => phone.button(phone.t("moon.tomorrow")).scrollIntoViewIfNeeded()],
    compare: [button("common.ok")],
    mosque: [button("prayerTimes.compareNow")],
    mosqueDoubted: [...typeTimes("5:50 12:40 2:35 5:03 6:35"), button("mosque.find")],
    mosqueFound: [button("mosque.anyway")],
    qiblaWithoutAccess: [button("mosque.use"), button("qibla.title")],
    qibla: [button("qibla.useCompass"), allow, (phone) => phone.text(phone.t("qibla.aligned")).waitFor()],
    qiblaPoor: [control("Compass reading", "poor")],
    cities: [back, tab("tabs.Settings"), row("place.title"), type("place.search", "طرابلس")],
  },
];
