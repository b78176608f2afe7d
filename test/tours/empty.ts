import { back, button, close, control, row, tab } from "../support/tourSteps";

export default [
  { settings: { place: null }, phone: { notifications: "denied" } },
  {
    home: [control("Access", "denied")],
    tasks: [button("home.tasksEmpty")],
    calendar: [back, button("calendar.title")],
    usage: [back, button("usage.title")],
    prayers: [tab("usage.prayers")],
    rules: [back, tab("tabs.Rules")],
    editor: [button("rules.add"), row("worship.allPrayers"), button("common.save")],
    khatma: [back, tab("tabs.Quran")],
    pastKhatmas: [button("khatma.past")],
    dhikr: [close, tab("tabs.Dhikr")],
    dhikrHistory: [tab("dhikr.history")],
  },
];
