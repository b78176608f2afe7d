import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ProgressCircle } from "react-native-progress/Circle";

import type { DhikrPhrase } from "../../Content/Adhkar/phrases";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectPhraseCount } from "../../Redux/selectors/dhikr";
import { countDhikr } from "../../Redux/thunks/dhikr";
import { roundOf } from "../../Worship/dhikr";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Tap from "../Components/Ui/Tap";

interface RingProps {
  phrase: DhikrPhrase;
}

const LARGEST = 270;
const BLANK_LINE = "\u00A0";

const Ring = ({ phrase: { id, target } }: RingProps) => {
  const dispatch = useAppDispatch();
  const { t, n, joined } = useWording();
  const { accent, base, line } = usePalette();
  const size = Math.min(LARGEST, Math.round(useWindowDimensions().height / 3));
  const count = useAppSelector((state) => selectPhraseCount(state, id));
  const { round, counted } = roundOf(count, target);
  const above = round > 1 && t("dhikr.round", { round });
  const below = round > 1 ? t("dhikr.inRound", { counted, target }) : t("dhikr.of", { target });
  const small = { centered: true, maxFontSizeMultiplier: 1.3, style: { lineHeight: size / 10 } };

  return (
    <Tap
      aria-label={joined(t("dhikr.count"), n(count), above, below)}
      onPress={() => dispatch(countDhikr())}
      style={styles.area}
    >
      <View aria-hidden style={[styles.disc, { width: size, height: size, padding: size / 8, backgroundColor: base }]}>
        <ProgressCircle
          animated={false}
          progress={counted / target}
          size={size}
          thickness={12}
          borderWidth={0}
          color={accent}
          unfilledColor={line}
          style={StyleSheet.absoluteFill}
        />
        <Hint {...small}>{above || BLANK_LINE}</Hint>
        <Label
          kind="display"
          tone={counted === target ? "accent" : "text"}
          centered
          allowFontScaling={false}
          style={{ fontSize: size * (count < 1000 ? 0.3 : 0.2), lineHeight: size * 0.54, marginVertical: size * -0.07 }}
        >
          {n(count)}
        </Label>
        <Hint {...small}>{below}</Hint>
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  area: { alignItems: "center", userSelect: "none" },
  disc: { justifyContent: "center", borderRadius: LARGEST },
});

export default Ring;

/*
Today's count of a phrase, in a ring that fills towards its target. The whole width of the sheet takes the tap.
*/
