import { allow, button, radio, row, type } from "../support/tourSteps";

export default [
  { fresh: true, at: "2027-01-07T12:10" },
  {
    place: [(phone) => phone.button(phone.t(`settings.${phone.wording.language}`)).click()],
    cities: [(phone) => phone.field(phone.t("place.search")).fill(phone.wording.isRtl ? "طرابلس" : "Tripoli")],
    coordinates: [type("place.search", ""), button("place.manual"), button("place.use")],
    method: [button("place.useMine"), allow],
    methods: [row("methods.Egypt")],
    angles: [radio("methods.Custom")],
    access: [button("common.continue")],
    reminders: [button("common.continue"), allow],
    firstRule: [button("common.continue"), allow],
  },
];
