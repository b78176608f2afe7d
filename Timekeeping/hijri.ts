import { DAY, utcMidnightOf, type Day } from "./days";
import table from "./hijriTable.json";

export interface HijriDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

type Converter = (utcMidnight: number) => HijriDate;

export const RAMADAN = 9;
export const MAX_HIJRI_OFFSET = 2;
const MEAN_MONTH = 29.530589;

// Month starts on which Umm al-Qura differs from the arithmetic Hijri calendars, which a runtime may use in its place.
const TELLING_DAYS = ["2022-04-02", "2024-07-07", "2025-06-26", "2026-02-18", "2027-03-09", "2030-01-05", "2035-11-01"];

const monthStarts = [0];
let daysCovered = 0;
for (const longMonths of table.longMonths) {
  for (let month = 0; month < 12; month++) monthStarts.push((daysCovered += 29 + ((longMonths >> month) & 1)));
}

// Beyond the table, which only a wrong clock reaches, months have their mean length.
const startOfMonth = (index: number) => monthStarts[index] ?? Math.round(index * MEAN_MONTH);

const byTable: Converter = (utcMidnight) => {
  const days = (utcMidnight - utcMidnightOf(table.firstDay)) / DAY;
  let index = Math.floor(days / MEAN_MONTH) + 1;
  while (startOfMonth(index) > days) index--;
  const years = Math.floor(index / 12);
  return { year: table.firstYear + years, month: index - years * 12 + 1, day: days - startOfMonth(index) + 1 };
};

const trustedConverter = (): Converter => {
  try {
    const formatter = new Intl.DateTimeFormat("en-US-u-ca-islamic-umalqura", {
      timeZone: "UTC",
      year: "numeric",
      month: "numeric",
      day: "numeric",
    });
    const byIntl: Converter = (utcMidnight) => {
      const [month = 0, day = 0, year = 0] = (formatter.format(utcMidnight).match(/\d+/g) ?? []).map(Number);
      return { year, month, day };
    };
    const agrees = (at: number) => JSON.stringify(byIntl(at)) === JSON.stringify(byTable(at));
    return TELLING_DAYS.map(utcMidnightOf).every(agrees) ? byIntl : byTable;
  } catch {
    return byTable;
  }
};

let convert: Converter | undefined;

export const hijriDateFor = (date: Day, offsetDays: number): HijriDate =>
  (convert ??= trustedConverter())(utcMidnightOf(date) + offsetDays * DAY);

/*
The Umm al-Qura date: from Intl once it has answered known dates rightly, and from the bundled table otherwise.
*/
