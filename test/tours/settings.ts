import { keyOf } from "../../Redux/storage/keys";
import { back, button, cancel, control, fourRules, radio, restart, row, tab } from "../support/tourSteps";

export default [
  { rules: fourRules, entries: { [keyOf("dhikr")]: "{" } },
  {
    damaged: [],
    top: [button("common.ok"), tab("tabs.Settings")],
    language: [(phone) => phone.radio(phone.t(phone.wording.isRtl ? "settings.en" : "settings.ar")).click()],
    location: [cancel, row("place.title")],
    prayerTimes: [back, row("prayerTimes.title")],
    colors: [back, radio("settings.indigo")],
    status: [row("status.title")],
    about: [back, row("settings.aboutDetail")],
    reset: [back, row("settings.reset")],
    resetAgain: [button("common.continue")],
    unsaved: [button("settings.keepData"), control("Storage", "writesFail"), radio("settings.plum")],
    unreadable: [control("Storage", "readsFail"), restart],
  },
];
