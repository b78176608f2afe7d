import { DAY, HOUR, MINUTE, utcDayAt, utcMidnightOf, type ClockTime, type Day } from "./days";

const offsetReader = (timeZone: string) => {
  const formatter = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });
  // Hermes mislabels the output of formatToParts, so the numbers are read from the text.
  const read = (at: number) => {
    const text = formatter.format(at);
    const [day, month = 1, year = 0, written = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
    // It can also ignore hourCycle.
    const [period] = /[ap](?=\.?m)/.exec(text.toLowerCase()) ?? [];
    const hour = period ? (written % 12) + (period === "p" ? 12 : 0) : written % 24;
    return Date.UTC(year, month - 1, day, hour, minute) / MINUTE - Math.floor(at / MINUTE);
  };
  const atMidnight: Record<number, number> = {};
  return (at: number) => {
    const day = Math.floor(at / DAY);
    const before = (atMidnight[day] ??= read(day * DAY));
    const after = (atMidnight[day + 1] ??= read((day + 1) * DAY));
    return before === after ? before : read(at);
  };
};

const readers: Record<string, (at: number) => number> = {};

/** Minutes east of UTC. */
export const offsetMinutesAt = (zone: string, at: number): number => (readers[zone] ??= offsetReader(zone))(at);

const wallClockAt = (zone: string, at: number) => at + offsetMinutesAt(zone, at) * MINUTE;

export const dayAt = (zone: string, at: number): Day => utcDayAt(wallClockAt(zone, at));

export const clockTimeAt = (zone: string, at: number): ClockTime =>
  new Date(wallClockAt(zone, at)).toISOString().slice(11, 16);

/** A time that daylight saving skips moves forward; one that it repeats is taken the first time. */
export const instantOf = (zone: string, day: Day, time: ClockTime): number => {
  const wall = utcMidnightOf(day) + +time.slice(0, 2) * HOUR + +time.slice(3) * MINUTE;
  const onOldClock = wall - offsetMinutesAt(zone, wall - DAY) * MINUTE;
  const onNewClock = wall - offsetMinutesAt(zone, wall + DAY) * MINUTE;
  return [onOldClock, onNewClock].find((at) => wallClockAt(zone, at) === wall) ?? onOldClock;
};

export const startOfDay = (zone: string, day: Day): number => instantOf(zone, day, "00:00");

/*
Local days and times in a named zone. Date's own local methods are never used: on an iPhone they keep the old zone
after the phone has changed it.
*/
