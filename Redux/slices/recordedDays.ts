import type { Day } from "../../Timekeeping/days";

export const makeRoomFor = (day: Day, days: Record<Day, unknown>, kept: number) => {
  if (day in days) return;
  for (const old of [...Object.keys(days), day].sort().slice(0, -kept)) delete days[old];
};

/*
Keeps the newest days of a record. They are counted in records, and only a newer one pushes one out, so a wrong clock
empties nothing.
*/
