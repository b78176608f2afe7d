import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

test("the khatmas and the reading stored in format 1 open whole", async () => {
  const [phone, stored] = [phoneStoredIn(1), fixtureOf(1)];
  await phone.launch();
  expect(phone.state().khatma).toEqual(stored.khatma);
  expect(phone.state().pastKhatmas).toEqual(stored.pastKhatmas);
  expect(phone.state().reading).toMatchObject(stored.reading);
});
