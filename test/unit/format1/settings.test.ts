import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

test("settings stored in format 1 open whole", async () => {
  const [phone, stored] = [phoneStoredIn(1), fixtureOf(1)];
  await phone.launch();
  expect(phone.state().settings).toEqual({ ...stored.settings, appearance: "phone" });
});
