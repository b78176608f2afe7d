import { addDays, daysFrom } from "../../Timekeeping/days";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { monthAround } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";

afterEach(() => jest.restoreAllMocks());

describe.each([false, true])("with Hijri primary %s", (isHijri) => {
  test.each([-2, 0, 1])("five years of months leave out no day and date each rightly (offset %d)", (offset) => {
    let next = monthAround("2026-01-15", isHijri, offset).first.date;
    for (let turn = 0; turn < 60; turn++) {
      const month = monthAround(next, isHijri, offset);
      const expected = daysFrom(next, month.days.length).map((date) => ({ date, hijri: hijriDateFor(date, offset) }));
      expect(month.days).toEqual(expected);
      expect(isHijri ? month.first.hijri.day : Number(next.slice(8))).toBe(1);
      expect(monthAround(month.last.date, isHijri, offset)).toEqual(month);
      next = addDays(month.last.date, 1);
    }
  });

  test("a month asks Intl for at most four dates", () => {
    hijriDateFor("2027-01-07", 0);
    const format = jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get");
    const asked = daysFrom("2027-01-01", 1000).map((day) => {
      format.mockClear();
      monthAround(day, isHijri, 0);
      return format.mock.calls.length;
    });
    expect(Math.min(...asked)).toBeGreaterThan(0);
    expect(Math.max(...asked)).toBeLessThanOrEqual(4);
  });
});

test("the marked days of the year", () => {
  const marksIn = (month) => {
    const marks = {};
    for (let day = 1; day <= 30; day++) {
      const observance = observanceOn({ year: 1448, month, day });
      if (observance) (marks[observance] ??= []).push(day);
    }
    return marks;
  };
  const whiteDays = [13, 14, 15];
  expect(marksIn(1)).toEqual({ ashura: [10], whiteDays });
  expect(marksIn(7)).toEqual({ whiteDays });
  expect(marksIn(9).ramadan).toHaveLength(30);
  expect(marksIn(10)).toEqual({ eidAlFitr: [1], whiteDays });
  expect(marksIn(12)).toEqual({ arafah: [9], eidAlAdha: [10], tashriq: [11, 12, 13], whiteDays: [14, 15] });
});
