import { newRule, RULE_TYPES, type Rule } from "../../Blocking/rule";
import type { Language } from "../../Language/wording";
import { settings, type Settings } from "../../Redux/slices/settings";
import type { Documents } from "../../Redux/storage/format";
import { tokenFor } from "../../test/inMemoryScreenTime";
import { PLACES, type PlaceId } from "../phone/places";

export type SampleSize = "usual" | "huge";

export const entriesOf = (documents: Documents): Record<string, string> =>
  Object.fromEntries(Object.entries(documents).map(([name, value]) => [`mawqut:v1:${name}`, JSON.stringify(value)]));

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
export const sampleRule = (id: string, changes: Partial<Rule> = {}): Rule => ({
  ...newRule(id, changes.type ?? "prayer", 0),
  appSelectionToken: tokenFor(["instagram"]),
  appCount: 1,
  ...changes,
});

export const sampleEntries = (size: SampleSize, language: Language, now: number) =>
  entriesOf({
    settings: settingsIn("Cairo", language),
    access: { authStatus: "approved", grant: 0 },
    rules: {
      list: RULE_TYPES.map((type) => sampleRule(`${size}-${type}`, { type, createdAt: now })),
      pause: null,
      lapsedIds: [],
    },
  });

/*
Made-up data for the preview, tests and timings.
*/
