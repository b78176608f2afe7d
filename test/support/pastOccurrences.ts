import { finish } from "../../Blocking/occurrence";
import { replan } from "../../Blocking/plan";
import { windowsBetween } from "../../Blocking/windows";
import { PLACES } from "../../dev/phone/places";
import { settingsIn } from "../../dev/sample/sampleData";
import { addDays, MINUTE, monthOf } from "../../Timekeeping/days";
import { timetableFor } from "../../Timekeeping/timetable";
import { instantOf, startOfDay } from "../../Timekeeping/zone";

/**
 * What is stored in Cairo at `at` after these rules have run for this many days, that one included. `endingOf` says how
 * each block ended: "completed" or "skipped" after ten minutes, "expired", or nothing for one that never ran.
 */
export const pastOccurrences = ({ rules, days, at = "2027-01-07T09:00", endingOf = () => "completed" }) => {
  const { zone } = PLACES.Cairo;
  const [today, time] = at.split("T");
  const [from, now] = [startOfDay(zone, addDays(today, 1 - days)), instantOf(zone, today, time)];
  const timetable = timetableFor(PLACES.Cairo, zone, settingsIn("Cairo", "en"));
  const windows = windowsBetween(rules, null, { zone, timetable }, from, now).filter(
    ({ startsAt, expiresAt }) => startsAt >= from && expiresAt <= now,
  );

  const documents = { occurrences: { live: [], archivedThrough: addDays(today, -2) } };
  replan([], windows, from).forEach((planned, index) => {
    const [handed, ending] = [{ ...planned, handedAt: from }, endingOf(planned, index)];
    if (!ending) return;
    const ended = ending === "expired" ? handed : finish(handed, ending, handed.dueAt + 10 * MINUTE);
    const isLive = planned.date > documents.occurrences.archivedThrough;
    const list = isLive ? documents.occurrences.live : (documents[`occurrences:${monthOf(planned.date)}`] ??= []);
    list.push(...replan([ended], [], now));
  });
  return documents;
};
