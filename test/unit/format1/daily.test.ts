import { loadMonths } from "../../../Redux/thunks/history";
import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

test("tasks, dhikr and adhkar stored in format 1 open whole", async () => {
  const [phone, stored] = [phoneStoredIn(1), fixtureOf(1)];
  await phone.launch();
  expect(phone.state().tasks).toEqual(stored.tasks);
  expect(phone.state().dhikr).toEqual(stored.dhikr);
  expect(phone.state().phrases).toEqual(stored.phrases);
  expect(phone.state().adhkar).toEqual(stored.adhkar);
  expect(await phone.act(loadMonths("tasks", ["2026-12"]))).toEqual(stored["tasks:2026-12"]);
});
