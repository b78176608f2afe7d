/** The chosen values with one added or taken away, in the order of `all`. */
export const toggled = <Value>(all: readonly Value[], chosen: Value[], value: Value): Value[] =>
  all.filter((each) => chosen.includes(each) !== (each === value));

/*
What a tap does to a set of prayers or days.
*/
