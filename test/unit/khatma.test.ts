import { span } from "../../Content/Quran/divisions";
import { sampleQuran } from "../../dev/sample/quran";
import {
  selectFinishEstimate,
  selectNextUnread,
  selectPagesRead,
  selectPastKhatmas,
  selectReadingPosition,
} from "../../Redux/selectors/quran";
import { keyOf } from "../../Redux/storage/keys";
import { retryWrite } from "../../Redux/thunks/data";
import { logPages, moveBookmark, startNewKhatma, togglePage } from "../../Redux/thunks/quran";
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
  expect(phone.stored("khatma")).toMatchObject({ pages: { 5: readAt }, logged: { 5: readAt }, removed: [] });
  await later(togglePage(5));
  await later(togglePage(5), HOUR);
  expect(phone.stored("khatma").pages).toEqual({ 5: phone.now });
});

test("undoing a range keeps what was read before it, and never reaches into the next khatma", async () => {
  await phone.act(logPages([5]));
  const before = phone.stored("khatma");
  (await later(logPages(span(9, 1))))();
  await phone.settle();
  expect(phone.stored("khatma")).toEqual(before);

  const undo = await later(logPages(span(1, 604)));
  await later(startNewKhatma());
  undo();
  expect(selectPagesRead(phone.state())).toBe(0);
});

test("the user's place follows the last page turned to, logged or reread", async () => {
  const place = () => [selectReadingPosition(phone.state()).page, selectNextUnread(phone.state())];
  expect(place()).toEqual([1, 1]);
  await later(logPages(span(300, 310)));
  expect(place()).toEqual([311, 311]);
  await later(moveBookmark(50));
  expect(place()).toEqual([50, 311]);
  await later(logPages([302]));
  expect(place()).toEqual([303, 311]);
  await later(logPages([1, 604]));
  expect(place()).toEqual([2, 2]);

  await later(moveBookmark(50), 5 * HOUR);
  await phone.setClock("2027-01-07T10:00");
  await later(logPages([2]));
  expect(place()).toEqual([3, 3]);
});

test("the estimate is at the seven-day average, and there is none after seven days without reading", async () => {
  expect(selectFinishEstimate(phone.state())).toBeNull();
  await phone.act(logPages(span(1, 140)));
  // 464 pages at 20 a day take 24 days.
  expect(selectFinishEstimate(phone.state())).toBe("2027-01-31");
  await phone.setClock("2027-01-13T23:59");
  expect(selectFinishEstimate(phone.state())).toBe("2027-02-06");
  await phone.setClock("2027-01-14T00:00");
  expect(selectFinishEstimate(phone.state())).toBeNull();
});

describe("a new khatma", () => {
  test("needs all 604 pages, starts once, and keeps the dates and the pace of the last", async () => {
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
    expect([phone.stored("khatma").number, selectReadingPosition(phone.state()).page]).toEqual([2, 1]);
    expect(selectFinishEstimate(phone.state())).toBe("2027-01-14");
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

test("a stored page that does not exist marks the khatma as damaged", async () => {
  phone = testPhone({ documents: { khatma: { ...phone.state().khatma, pages: { 605: 0 } } } });
  await phone.launch();
  expect(phone.state().storage.damaged).toEqual(["khatma"]);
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
