/** As in Sahih Muslim 596. */
export const TASBIH = [
  { phraseId: "tasbih", target: 33 },
  { phraseId: "tahmid", target: 33 },
  { phraseId: "takbir", target: 34 },
] as const;

/** Each phrase with its share of this many taps. */
export const tasbihAfter = (taps: number) => {
  let left = taps;
  return TASBIH.map(({ phraseId, target }) => {
    const counted = Math.min(left, target);
    left -= counted;
    return { phraseId, target, counted };
  });
};

/** The phrase that the next tap counts. Undefined once all are said. */
export const tasbihStepAfter = (taps: number) => tasbihAfter(taps).find(({ counted, target }) => counted < target);

/*
The tasbih after a prayer: three phrases, each following the last by itself.
*/
