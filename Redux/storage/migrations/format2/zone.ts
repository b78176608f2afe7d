import { z } from "zod";

import { offsetMinutesAt } from "../../../../Timekeeping/zone";

const settingsWithZone = z.object({ lastSeen: z.object({ zone: z.string() }) });

export const zoneInFormat1 = (settings: unknown): string => {
  const { zone = "UTC" } = settingsWithZone.safeParse(settings).data?.lastSeen ?? {};
  try {
    offsetMinutesAt(zone, 0);
    return zone;
  } catch {
    return "UTC";
  }
};

/*
Format 1 kept one time zone: the phone's when its place was last chosen. A damaged name must not stop the migration.
*/
