import { selectIsNight } from "../../Redux/selectors/night";
import { settingsChanged } from "../../Redux/slices/settings";
import { switchNight } from "../../Redux/thunks/night";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const phoneWith = async (settings) => {
  const phone = testPhone();
  await phone.launch();
  await phone.act(settingsChanged(settings));
  return phone;
};

test("the reader's switch outlasts a restart, and switching back returns to following the sun", async () => {
  const phone = await phoneWith({ appearance: "sunset" });
  const isNight = () => selectIsNight(phone.state(), false);
  await phone.act(switchNight(false));
  await phone.launch();
  expect(isNight()).toBe(true);
  await phone.act(switchNight(false));
  expect(isNight()).toBe(false);
  await phone.setClock("2027-01-07T17:12");
  expect(isNight()).toBe(true);
});

test("the reader's switch does not outlast the night", async () => {
  const phone = await phoneWith({ appearance: "sunset" });
  await phone.setClock("2027-01-07T20:00");
  await phone.act(switchNight(false));
  expect(selectIsNight(phone.state(), false)).toBe(false);
  await phone.setClock("2027-01-08T20:00");
  expect(selectIsNight(phone.state(), false)).toBe(true);
});

test("with no place, Maghrib to sunrise follows the phone", async () => {
  const phone = await phoneWith({ appearance: "sunset", place: null });
  expect([true, false].map((isDark) => selectIsNight(phone.state(), isDark))).toEqual([true, false]);
});

test("in Reykjavik at midsummer, where the sun sets at 0:04 and rises at 2:55, night begins after midnight", async () => {
  const phone = await phoneWith({
    appearance: "sunset",
    place: { cityName: "Reykjavik", latitude: 64.15, longitude: -21.94 },
  });
  phone.zone = "Atlantic/Reykjavik";
  const seen = [];
  for (const time of ["00:01", "00:10", "02:50", "03:00"]) {
    await phone.setClock(`2027-06-22T${time}`);
    seen.push(selectIsNight(phone.state(), false));
  }
  expect(seen).toEqual([false, true, true, false]);
});
