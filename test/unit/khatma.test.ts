import { span, startOfPage } from "../../Content/Quran/divisions";
import { sampleQuran } from "../../dev/sample/quran";
import {
  selectFinishEstimate,
  selectKhatmaPage,
  selectLastLogged,
  selectPagesRead,
  selectPastKhatmas,
  selectTurnedPages,
} from "../../Redux/selectors/khatma";
import { keyOf } from "../../Redux/storage/keys";
import { retryWrite } from "../../Redux/thunks/data";
import { logPages, startNewKhatma, togglePage, undoLogging, unmarkPages } from "../../Redux/thunks/khatma";
import { movePosition } from "../../Redux/thunks/quran";
import { HOUR, MINUTE } from "../../Timekeeping/days";
import { endOfHijriMonth, endOfRamadan } from "../../Timekeeping/months";
import { daysToRead, pagesADay } from "../../Worship/khatmaPace";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const KEY = keyOf("khatma");

let phone;
const later = async (action, wait = MINUTE) => {
  await phone.setClock(phone.now + wait);
  return phone.act(action);
};
const pastNumbers = () => selectPastKhatmas(phone.state()).map(({ number }) => number);

beforeEach(() => (phone = testPhone()).launch());

test("a toggle writes one key, and a failed write changes nothing until it is retried", async () => {
  phone.writes.length = 0;
  await phone.act(togglePage(5));
  expect(phone.writes).toEqual([KEY]);
  phone.beforeWrite = () => Promise.reject(new Error("Full"));
  await phone.act(togglePage(6));
  expect(selectPagesRead(phone.state())).toBe(1);
  phone.beforeWrite = () => {};
  await phone.act(retryWrite());
  expect(Object.keys(phone.stored("khatma").pages)).toEqual(["5", "6"]);
});

test("a page toggled off by a slip gets its date back, and one read again later gets a new date", async () => {
  const readAt = phone.now;
  await phone.act(togglePage(5));
  await later(togglePage(5), HOUR);
  expect(phone.stored("khatma").pages).toEqual({});
  await later(togglePage(5));
  expect(phone.stored("khatma")).toMatchObject({ pages: { 5: readAt }, removed: [] });
  await later(togglePage(5));
  await later(togglePage(5), HOUR);
  expect(phone.stored("khatma").pages).toEqual({ 5: phone.now });
});

test("undoing a range keeps what was read before it, and never reaches into the next khatma", async () => {
  await phone.act(logPages([5]));
  const before = phone.stored("khatma");
  (await later(logPages(span(9, 1))))();
  await phone.settle();
  expect(phone.stored("khatma")).toEqual({ ...before, position: expect.objectContaining({ surah: 1, ayah: 1 }) });

  const undo = await later(logPages(span(1, 604)));
  await later(startNewKhatma());
  undo();
  expect(selectPagesRead(phone.state())).toBe(0);
});

describe("the khatma's position", () => {
  const page = () => selectKhatmaPage(phone.state());

  test("stays at 41 when Al-Kahf and Al-Mulk are marked, and later passes over them", async () => {
    await later(logPages(span(1, 40)));
    await later(logPages(span(293, 304)));
    await later(togglePage(562));
    await later(logPages([7]));
    expect([page(), selectPagesRead(phone.state())]).toEqual([41, 53]);
    await later(logPages(span(35, 292)));
    expect(page()).toBe(305);
  });

  test("keeps the unmarked pages that it was turned past, but none that it jumped over", async () => {
    const turnedAfter = async (...pages) => {
      for (const each of pages) await later(movePosition("khatma", startOfPage(each)));
      await phone.launch();
      return selectTurnedPages(phone.state());
    };
    await later(logPages([2]));
    expect([await turnedAfter(2, 3, 4, 5), await turnedAfter(4), await turnedAfter(582, 583)]).toEqual([
      [1, 3, 4],
      [1, 3],
      [582],
    ]);
  });

  test("can be set anywhere, and goes round to the first unread page", async () => {
    await later(logPages(span(1, 9)));
    await later(movePosition("khatma", { surah: 78, ayah: 1 }));
    expect(page()).toBe(582);
    await later(logPages(span(582, 604)));
    expect(page()).toBe(10);
  });

  test("comes back with an Undo, also after a restart, and when the pages before it are unmarked", async () => {
    await later(logPages(span(1, 9)));
    await later(logPages(span(10, 111)));
    await phone.launch();
    await later(undoLogging(selectLastLogged(phone.state()).at));
    expect([page(), selectPagesRead(phone.state())]).toEqual([10, 9]);

    const { pages } = phone.state().khatma;
    const undo = await later(unmarkPages(span(20, 6)));
    expect([page(), selectPagesRead(phone.state())]).toEqual([6, 5]);
    undo();
    expect([page(), phone.state().khatma.pages]).toEqual([10, pages]);
    await later(unmarkPages([2, 3]));
    expect(page()).toBe(10);
  });
});

describe("the estimate", () => {
  const estimateAt = (at) => phone.setClock(at).then(() => selectFinishEstimate(phone.state()));

  test("averages the days since the khatma began, and leaves out a day not yet read", async () => {
    // Ten a day take 61 days, from 7 January to 8 March.
    await phone.act(logPages(span(1, 10)));
    expect(await estimateAt("2027-01-08T08:00")).toBe("2027-03-08");
    await phone.act(logPages(span(11, 20)));
    expect(await estimateAt("2027-01-08T09:00")).toBe("2027-03-08");
  });

  test("is 302 days for two pages on the first day", async () => {
    await phone.act(logPages([1, 2]));
    expect(selectFinishEstimate(phone.state())).toBe("2027-11-04");
  });

  test.each([
    ["on joining", [span(1, 300)]],
    ["in parts", [span(1, 100), span(101, 200), span(201, 300)]],
  ])("leaves out 300 pages logged %s", async (_, ranges) => {
    for (const range of ranges) await later(logPages(range));
    expect(await estimateAt("2027-01-08T08:00")).toBeNull();
    await phone.act(logPages([301, 302]));
    await phone.setClock("2027-01-09T08:00");
    await phone.act(logPages([303, 304]));
    // 300 pages at two a day are 150 days.
    expect(selectFinishEstimate(phone.state())).toBe("2027-06-08");
  });

  test("averages seven days after the first week, and there is none after seven without reading", async () => {
    await phone.act(logPages(span(1, 464)));
    expect(await estimateAt("2027-01-14T00:00")).toBeNull();
    await phone.act(logPages(span(465, 534)));
    expect(selectFinishEstimate(phone.state())).toBe("2027-01-21");
  });
});

describe("a new khatma", () => {
  test("needs all 604 pages, starts once, and keeps the dates of the last", async () => {
    const startedAt = phone.now;
    await phone.act(logPages(span(2, 604)));
    await later(startNewKhatma());
    expect(pastNumbers()).toEqual([]);
    await later(logPages([1]));
    const finishedAt = phone.now;
    await later(startNewKhatma());
    await later(startNewKhatma());
    const readAt = [finishedAt, ...Array(603).fill(startedAt)];
    expect(phone.stored("pastKhatmas").list).toEqual([{ number: 1, startedAt, finishedAt, readAt }]);
    expect([phone.stored("khatma").number, selectKhatmaPage(phone.state())]).toEqual([2, 1]);
  });

  test("loses and doubles nothing when the app stops between its two writes", async () => {
    await phone.act(logPages(span(1, 604)));
    phone.beforeWrite = (key) => key === KEY && phone.stop();
    await later(startNewKhatma());
    expect(phone.stored("pastKhatmas").list).toHaveLength(1);

    phone.beforeWrite = () => {};
    await phone.launch();
    expect([selectPagesRead(phone.state()), pastNumbers()]).toEqual([604, []]);
    await later(startNewKhatma());
    expect([phone.stored("khatma").number, pastNumbers()]).toEqual([2, [1]]);
  });

  test("does not write over a past one when the current khatma was lost", async () => {
    for (let round = 0; round < 2; round++) {
      phone.entries.delete(KEY);
      await phone.launch();
      await later(logPages(span(1, 604)));
      await later(startNewKhatma());
    }
    expect(pastNumbers()).toHaveLength(2);
  });
});

test("the sample loads", async () => {
  phone = testPhone({ documents: sampleQuran({ khatmas: 3, now: phone.now }) });
  await phone.launch();
  expect([phone.state().storage.status, selectPagesRead(phone.state()), pastNumbers()]).toEqual([
    "ready",
    128,
    [3, 2, 1],
  ]);
  expect(selectFinishEstimate(phone.state())).not.toBeNull();
});

test("a finish date follows the Hijri calendar and its adjustment", () => {
  // Umm al-Qura: 1 Shawwal 1448 is 9 March 2027.
  expect(["2027-01-07", "2027-03-08"].map((day) => endOfRamadan(day, 0))).toEqual(["2027-03-08", "2027-03-08"]);
  expect(endOfRamadan("2027-01-07", -1)).toBe("2027-03-09");
  expect(endOfRamadan("2027-03-09", 0)).toMatch(/^2028-02/);
  expect(endOfHijriMonth("2026-02-01", 0)).toBe("2026-02-17");
  expect(pagesADay(604, daysToRead("2027-01-07", "2027-03-08"))).toBe(10);
  expect(pagesADay(7, daysToRead("2027-01-07", "2027-01-07"))).toBe(7);
});
