/** In code units. No field takes more, and no parser reads more. */
export const MAX_TYPED = 1000;

// A flag, or any one sign with what clings to it: vowel marks, a skin tone, a region's tags, and emoji joined on.
const CHARACTER =
  /\p{Regional_Indicator}{2}|\P{Cf}(?:\u200D\p{Extended_Pictographic}|[\p{M}\p{Cf}\p{Emoji_Modifier}])*/gu;

/** Past MAX_TYPED every code unit counts, so no limit can be dodged with signs that take no room. */
export const countCharacters = (text: string): number =>
  text.length > MAX_TYPED ? text.length : (text.match(CHARACTER)?.length ?? 0);

/** Without surrounding space, and empty if nothing in it can be seen. */
export const trimTyped = (text: string): string => (/[^\s\p{Cf}]/u.test(text) ? text.trim() : "");

/*
The length of a text as a person counts it. Hermes has no Intl.Segmenter.
*/
