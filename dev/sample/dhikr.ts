import { ADHKAR } from "../../Content/Adhkar/adhkar";
import type { Language } from "../../Language/wording";
import { adhkar } from "../../Redux/slices/adhkar";
import type { RootState } from "../../Redux/state";
import type { Documents } from "../../Redux/storage/format";
import { addDays, daysFrom, type Day } from "../../Timekeeping/days";
import { DHIKR_LIMITS } from "../../Worship/dhikr";

const OWN_ID = "sample-phrase";
const OWN_TEXT = { ar: "حسبي الله ونعم الوكيل", en: "Hasbiyallahu wa ni’mal wakil" };

const countsOn = (index: number) => ({
  tasbih: 33 * (1 + (index % 3)),
  tahmid: 33 * (1 + (index % 2)),
  takbir: 33,
  ...(index % 3 === 0 && { istighfar: 70 + index }),
  ...(index % 4 === 0 && { [OWN_ID]: 7 }),
});

export const sampleDhikr = ({ today, language }: { today: Day; language: Language }): Documents => {
  const earlier = daysFrom(addDays(today, 1 - DHIKR_LIMITS.days), DHIKR_LIMITS.days - 1);
  const read = ADHKAR.morning.short.slice(0, 3).map(({ id, repeat }, index) => [id, index < 2 ? repeat : 1] as const);
  return {
    adhkar: {
      ...adhkar.getInitialState(),
      morning: { days: { [today]: { counts: Object.fromEntries(read), countedAt: 0 } }, preferredSet: "short" },
    },
    phrases: {
      own: [{ id: OWN_ID, text: OWN_TEXT[language], isDeleted: false }],
      targets: { [OWN_ID]: 7, istighfar: 70 },
      chosenId: "tasbih",
    },
    dhikr: {
      days: {
        ...Object.fromEntries(earlier.map((day, index) => [day, countsOn(index)])),
        [today]: { tahmid: 33, takbir: 12, tasbih: 21 },
      },
    },
  } satisfies Partial<RootState>;
};

/*
A made-up month of dhikr, and a morning's adhkar part-read.
*/
