import { keyOf } from "../../Redux/storage/keys";
import { back, button, cancel, control, fourRules, radio, restart, row, tab } from "../support/tourSteps";

export default [
  { rules: fourRules, entries: { [keyOf("dhikr")]: "{" } },
  {
    damaged: [],
    top: [button("common.ok"), tab("tabs.Settings")],
    languageAndDate: [row("settings.languageAndDate")],
    language: [(phone) => phone.radio(phone.t(phone.wording.isRtl ? "settings.en" : "settings.ar")).click()],
    location: [cancel, back, row("place.title")],
    prayerTimes: [back, row("prayerTimes.title")],
    alerts: [back, row("settings.alerts")],
    colors: [back, row("settings.appearance"), radio("settings.indigo")],
    night: [radio("settings.night")],
    subscription: [back, row("settings.notSubscribed")],
    status: [back, row("status.title")],
    about: [back, row("about.title")],
    reset: [back, row("settings.reset")],
    resetAgain: [button("common.continue")],
    unsaved: [
      button("settings.keepData"),
      row("settings.appearance"),
      control("Storage", "writesFail"),
      radio("settings.plum"),
    ],
    unreadable: [control("Storage", "readsFail"), restart],
  },
];
