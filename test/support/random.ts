/** Repeatable chance: a Lehmer generator. */
export const randomFrom = (seed) => {
  let state = (Math.imul(seed, 2654435761) >>> 1) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  return { next, between, chance: (odds) => next() < odds, pick: (list) => list[between(0, list.length - 1)] };
};
