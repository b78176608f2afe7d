import type { Rule } from "../../Blocking/kinds/kinds";
import { ruleFrom } from "../../Blocking/readyMade";
import type { Language } from "../../Language/wording";
import { settings, type Settings } from "../../Redux/slices/settings";
import type { Documents } from "../../Redux/storage/format";
import { keyOf } from "../../Redux/storage/keys";
import { entriesFor, wholeLayout } from "../../Redux/storage/layout";
import { tokenFor } from "../../test/inMemoryScreenTime";
import { timetableFor } from "../../Timekeeping/timetable";
import { dayAt } from "../../Timekeeping/zone";
import { PLACES, type PlaceId } from "../phone/places";
import { mostlyCompleted, sampleBlocks } from "./blocks";
import { sampleDhikr } from "./dhikr";
import { sampleQuran } from "./quran";
import { sampleTasks } from "./tasks";

export const SAMPLE_SIZES = {
  usual: { rules: 4, days: 35, tasksToday: 5, pastTasks: 40, khatmas: 1 },
  /** Ten times a heavy user's. */
  huge: { rules: 50, days: 400, tasksToday: 200, pastTasks: 1800, khatmas: 30 },
};

export type SampleSize = typeof SAMPLE_SIZES.usual;

export const entriesOf = (documents: Documents): Record<string, string> =>
  Object.fromEntries(
    Object.entries(documents).flatMap(([name, value]) =>
      Object.values(entriesFor(keyOf(name), wholeLayout(value))).flat(),
    ),
  );

/** Someone who has been through onboarding. */
export const settingsIn = (placeId: PlaceId, language: Language): Settings => {
  const { latitude, longitude, zone } = PLACES[placeId];
  const cityName = placeId === "Cairo" && language === "ar" ? "القاهرة" : placeId;
  return {
    ...settings.getInitialState(),
    isOnboarded: true,
    language,
    place: { latitude, longitude, cityName },
    lastSeen: { zone, fix: null },
    method: placeId === "Cairo" ? "Egypt" : "MWL",
  };
};

/** A rule that blocks Instagram, unless told otherwise. */
export const sampleRule = (id: string, changes: Partial<Rule> = {}): Rule =>
  ruleFrom({ appSelectionToken: tokenFor(["instagram"]), appCount: 1, ...changes }, id, 0);

const SAMPLE_TYPES = ["prayer", "quran", "morningAdhkar", "eveningAdhkar"] as const;

export const sampleDocuments = (size: SampleSize, language: Language, now: number): Documents => {
  const chosen = settingsIn("Cairo", language);
  const { zone } = PLACES.Cairo;
  const today = dayAt(zone, now);
  const rules = Array.from({ length: size.rules }, (_, index) => {
    const type = SAMPLE_TYPES[index % SAMPLE_TYPES.length];
    return sampleRule(`sample-${index}`, {
      type,
      ...(type === "prayer" && { leadMinutes: 15 - index / SAMPLE_TYPES.length, returnApp: "instagram" }),
      ...(type === "quran" && { startTime: `20:${((19 + index) % 50) + 10}`, durationMinutes: null, pageTarget: 2 }),
    });
  });
  return {
    settings: chosen,
    access: { authStatus: "approved", revocations: 0 },
    subscription: { isSubscriber: true, waitingRuleId: null },
    rules: { list: rules, pause: null, lapsedIds: [] },
    ...sampleBlocks(
      rules,
      { zone, timetable: timetableFor(PLACES.Cairo, zone, chosen) },
      size.days,
      now,
      mostlyCompleted,
    ),
    ...sampleQuran({ khatmas: size.khatmas, now }),
    ...sampleDhikr({ today, language }),
    ...sampleTasks({ today, language, todayCount: size.tasksToday, pastCount: size.pastTasks }),
  };
};

/*
Made-up data for the preview, tests and timings.
*/
