// A flag, or any one sign with what clings to it: vowel marks, a skin tone, a region's tags, and emoji joined on.
const CHARACTER =
  /\p{Regional_Indicator}{2}|\P{Cf}(?:\u200D\p{Extended_Pictographic}|[\p{M}\p{Cf}\p{Emoji_Modifier}])*/gu;

export const countCharacters = (text: string): number => text.match(CHARACTER)?.length ?? 0;

/*
The length of a text as a person counts it. Hermes has no Intl.Segmenter.
*/
