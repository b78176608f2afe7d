import { pageOf, span } from "../../../Content/Quran/divisions";
import { migrateQuran } from "../../../Redux/storage/migrations/format2/quran";
import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

test("the khatmas and the reading stored in format 1 open whole", async () => {
  const [phone, stored] = [phoneStoredIn(1), fixtureOf(1)];
  await phone.launch();
  expect(phone.state().khatma).toMatchObject({
    number: 2,
    startedAt: 1796033400000,
    finishBy: "2027-03-08",
    // Page 128.
    position: { surah: 6, ayah: 1 },
    removed: [{ page: 128, readAt: 1798711980000, at: 1798884600000 }],
  });
  expect(phone.state().khatma.pages).toEqual(stored.khatma.pages);
  expect(phone.state().khatma.log.at(-1)).toEqual({ at: 1798711920000, added: [127], reread: [] });
  expect(phone.state().pastKhatmas).toEqual(stored.pastKhatmas);
  expect(phone.state().reading).toMatchObject({
    lastRead: { surah: 18, ayah: 1, at: 1798884600000 },
    timers: { "sample-5_2027-01-02": 84000 },
  });
});

test("a khatma that format 1 had sent to page 565 by Al-Mulk is back at page 41", () => {
  const pages = Object.fromEntries([
    ...span(1, 40).map((page) => [page, 1]),
    ...span(562, 564).map((page) => [page, 2]),
  ]);
  const { khatma } = migrateQuran({ khatma: { pages, logged: { ...pages, 7: 2 } } });
  expect(pageOf(khatma.position)).toBe(41);
  expect(khatma.log.at(-1)).toEqual({ at: 2, added: [562, 563, 564], reread: [7] });
});
