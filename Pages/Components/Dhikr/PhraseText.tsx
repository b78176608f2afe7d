import { memo } from "react";
import { View } from "react-native";

import type { DhikrPhrase } from "../../../Content/Adhkar/phrases";
import { countCharacters } from "../../../Language/characters";
import { useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";

interface PhraseTextProps {
  phrase: DhikrPhrase;
}

const sizeFor = (length: number) => (length <= 16 ? 44 : length <= 60 ? 34 : 26);
/** Room for the vowel marks between two lines. */
const LINE_HEIGHT = 1.9;

const PhraseText = ({ phrase: { textAr, textEn, translationEn, builtIn } }: PhraseTextProps) => {
  const { language } = useWording();
  const isExplained = language === "en" && builtIn;
  const fontSize = sizeFor(countCharacters(textAr));
  return (
    <View>
      <Label
        aria-hidden={isExplained}
        kind="title"
        centered
        typed
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
      >
        {textAr}
      </Label>
      {isExplained && (
        <>
          <Label kind="strong" centered>
            {textEn}
          </Label>
          <Hint centered>{translationEn}</Hint>
        </>
      )}
    </View>
  );
};

export default memo(PhraseText);

/*
A phrase, as large as its length allows. The English app adds how a built-in one is said, and what it means.
*/
