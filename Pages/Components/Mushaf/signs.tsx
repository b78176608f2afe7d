import { Text } from "react-native";

const SIGN = /([\u06DE\u06E9]|\u200A[\u06D6-\u06DB])/;
const PAUSE_SCALE = 0.8;

/** The font sets pause signs so high that they touch the line above. This gives each half of its space to stand on, smaller. */
export const withLowPauses = (text: string): string =>
  text.replace(/([\u06D6-\u06DB])( ?)/g, (_, sign, space) => `\u200A${sign}${space && "\u200A"}`);

export const withSigns = (text: string, color: string, fontSize = 0) =>
  text.split(SIGN).map((part, index) =>
    index % 2 ? (
      <Text key={index} style={part.length > 1 ? { fontSize: fontSize * PAUSE_SCALE } : { color }}>
        {part}
      </Text>
    ) : (
      part
    ),
  );

/*
The signs within the text: a hizb's quarter and a sajda take the ornaments' colour.
*/
