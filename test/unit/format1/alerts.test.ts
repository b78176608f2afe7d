import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

test.each([
  [{ prayers: true, blocks: false, tasks: true, coverage: false }, "sound"],
  [{ prayers: false, blocks: true, tasks: false, coverage: true }, "off"],
])("format 1's switches %j are kept, with each prayer on %s and no alarm", async (reminders, mode) => {
  const stored = fixtureOf(1);
  const phone = phoneStoredIn(1, { ...stored, settings: { ...stored.settings, reminders } });
  await phone.launch();
  await phone.launch();
  expect(phone.state().alerts).toMatchObject({
    ...reminders,
    prayers: { fajr: mode, dhuhr: mode, asr: mode, maghrib: mode, isha: mode },
    beforeEnd: false,
    alarm: { isOn: false },
  });
});
