import { back, button, cancel, close, control, fourRules, radio, row, tab, toggle } from "../support/tourSteps";

export default [
  { rules: fourRules },
  {
    list: [tab("tabs.Rules")],
    purchase: [toggle("worship.morningAdhkar"), (phone) => phone.button(phone.t("subscription.buy")).waitFor()],
    prayer: [close, row("worship.allPrayers")],
    more: [button("editor.more"), toggle("editor.jumuah")],
    returnApps: [row("editor.returnApp")],
    delete: [radio("apps.instagram"), button("rules.delete")],
    quran: [cancel, radio("worship.quran"), radio("editor.allExcept")],
    adhkar: [radio("worship.eveningAdhkar"), radio("editor.fixedTime")],
    discard: [back],
    pause: [button("common.discard"), button("pause.title")],
    pausedAndAway: [button("pause.start"), control("Phone is in", "London"), tab("tabs.Home")],
  },
];
