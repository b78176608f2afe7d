import { allow, control, row, tab, toggle } from "../support/tourSteps";

export default [
  {},
  {
    alarm: [tab("tabs.Settings"), row("settings.alerts"), toggle("alarm.isOn"), allow],
    muted: [control("Alarm access", "denied")],
    cannotRing: [control("Notification access", "denied")],
  },
];
