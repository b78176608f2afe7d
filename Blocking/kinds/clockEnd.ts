import { addDays, type ClockTime, type Day } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";

interface ClockTimes {
  startTime: ClockTime | null;
  endTime: ClockTime | null;
}

export const endsNextDay = ({ startTime, endTime }: ClockTimes): boolean =>
  !!startTime && !!endTime && endTime < startTime;

export const clockEndOn = (rule: ClockTimes, date: Day, zone: string): number | null =>
  rule.endTime ? instantOf(zone, addDays(date, Number(endsNextDay(rule))), rule.endTime) : null;

/*
When a rule's end, given as a time of day, falls.
*/
