import { loadMonths } from "../../../Redux/thunks/history";
import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

test("tasks, dhikr and adhkar stored in format 1 open whole", async () => {
  const [phone, stored] = [phoneStoredIn(1), fixtureOf(1)];
  await phone.launch();
  const since = { from: "2027-01-02", begunOn: "2027-01-02", until: null };
  expect(phone.state().tasks).toEqual({
    live: stored.tasks.live,
    routines: [
      { id: "daily-0", title: "المشي عشرين دقيقة", dueTime: null, sortIndex: 0, ...since },
      { id: "daily-1", title: "مراجعة سورة الملك", dueTime: "21:30", sortIndex: 1, ...since },
    ],
  });
  expect(phone.state().dhikr).toEqual(stored.dhikr);
  expect(phone.state().phrases).toEqual(stored.phrases);
  const counts = { "morning-kursi": 1, "morning-ikhlas": 3, "morning-falaq": 1 };
  expect(phone.state().adhkar).toEqual({
    morning: { days: { "2027-01-02": { counts, countedAt: 0 } }, preferredSet: "short" },
    evening: { days: { "1970-01-01": { counts: {}, countedAt: 0 } }, preferredSet: "short" },
  });
  expect(await phone.act(loadMonths("tasks", ["2026-12"]))).toEqual(stored["tasks:2026-12"]);
});
