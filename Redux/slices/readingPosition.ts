import { z } from "zod";

import { ayahCount } from "../../Content/Quran/divisions";
import type { Reference } from "../../Content/Quran/pages";

const exists = ({ surah, ayah }: Reference) => ayah >= 1 && ayah <= ayahCount(surah);

export const positionSchema = z.object({ surah: z.int(), ayah: z.int(), at: z.number() }).refine(exists);

export type Position = z.infer<typeof positionSchema>;

export const positionAt = ({ surah, ayah }: Reference, at: number): Position => ({ surah, ayah, at });

/*
An ayah that the user stopped at or marked, and when.
*/
