import { span } from "../../Content/Quran/divisions";
import { sampleKhatma } from "../../dev/sample/quran";
import { sampleRule } from "../../dev/sample/sampleData";

// Unless told otherwise, these start at 20:30.
const quranRule = (id, goal) => sampleRule(id, { type: "quran", durationMinutes: null, ...goal });
export const byPages = (id, pageTarget, rest) => quranRule(id, { pageTarget, ...rest });
export const byTime = (id, durationMinutes, rest) => quranRule(id, { durationMinutes, ...rest });
export const bySurah = (id, surah, rest) => quranRule(id, { surah, ...rest });

/** A khatma whose first pages were read long ago. */
export const readUpTo = (last) => ({
  khatma: sampleKhatma(Object.fromEntries(span(1, last).map((page) => [page, 0]))),
});
