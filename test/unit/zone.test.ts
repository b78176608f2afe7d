import { clockTimeAt } from "../../Timekeeping/zone";

test("a zone's time is right when the runtime ignores hourCycle, as Hermes can", () => {
  const { DateTimeFormat } = Intl;
  const format = jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: "h12" }));
  const noonUtc = Date.UTC(2027, 0, 7, 12);
  expect(["America/Chicago", "Europe/London", "Pacific/Fiji"].map((zone) => clockTimeAt(zone, noonUtc))).toEqual([
    "06:00",
    "12:00",
    "00:00",
  ]);
  expect(format).toHaveBeenCalledTimes(3);
});
