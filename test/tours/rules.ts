import { back, button, cancel, close, control, fourRules, radio, row, tab, toggle } from "../support/tourSteps";

const done = button("common.done");

export default [
  { rules: fourRules },
  {
    list: [tab("tabs.Rules")],
    purchase: [toggle("worship.morningAdhkar"), (phone) => phone.button(phone.t("subscription.buy")).waitFor()],
    readyMade: [close, button("rules.add")],
    prayer: [cancel, row("worship.allPrayers")],
    apps: [row("editor.apps"), radio("editor.allExcept")],
    starts: [done, row("editor.starts"), radio("editor.iqama")],
    mosque: [button("iqama.set"), toggle("iqama.hasJumuah")],
    ends: [button("common.save"), done, row("editor.whenPrayed"), radio("editor.afterCongregation")],
    jumuah: [done, row("editor.asDhuhr"), toggle("editor.jumuah")],
    firmness: [done, row("editor.firmness"), radio("editor.firm")],
    returnApp: [done, row("editor.returnApp")],
    name: [done, row("editor.name")],
    delete: [done, button("rules.delete")],
    kind: [cancel, row("editor.type"), radio("worship.eveningAdhkar")],
    adhkar: [done],
    set: [row("editor.goal")],
    quiet: [done, row("editor.type"), radio("worship.quiet"), done],
    quietEnd: [row("editor.ends")],
    discard: [done, back],
    pause: [button("common.discard"), button("pause.title")],
    pausedAndAway: [button("pause.start"), control("Phone is in", "London"), tab("tabs.Home")],
  },
];
