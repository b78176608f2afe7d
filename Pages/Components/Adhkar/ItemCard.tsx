import { StyleSheet, View } from "react-native";
import Transliteration from "./Transliteration";

import type { AdhkarItem } from "../../../Content/Adhkar/adhkar";
import { passageAt } from "../../../Content/Adhkar/passage";
import { RADIUS, SPACE } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import Ayat from "../Mushaf/Ayat";
import Scripture from "../Mushaf/Scripture";
import { useEnglishEdition } from "../Mushaf/useEdition";
import Card from "../Ui/Card";
import Label from "../Ui/Label";

interface ItemCardProps {
  item: AdhkarItem;
  title: string;
  isForBeginner: boolean;
}

const Passage = ({ reference }: { reference: string }) => {
  const { ornament } = usePalette();
  const { heading, ayat } = passageAt(reference);
  return (
    <View>
      {!!heading && <Scripture style={{ color: ornament }}>{heading}</Scripture>}
      <Ayat ayat={ayat} />
    </View>
  );
};

const ItemCard = ({ item, title, isForBeginner }: ItemCardProps) => {
  const { t, n, language } = useWording();
  const { paper, ornament } = usePalette();
  const edition = useEnglishEdition();
  const { collection, number } = item.source;
  return (
    <Card style={[styles.paper, { backgroundColor: paper }]}>
      <View style={[styles.frame, { borderColor: ornament }]}>
        <Label role="heading" aria-level={2} kind="strong" centered tone="ornament">
          {title}
        </Label>
        {"quran" in item ? <Passage reference={item.quran} /> : <Scripture>{item.textAr}</Scripture>}
        {language === "en" && (
          <>
            <Transliteration text={item.transliteration} isOffered={isForBeginner} />
            <Label centered tone="softInk">
              {"quran" in item ? passageAt(item.quran)[edition] : item.translationEn}
            </Label>
          </>
        )}
        <Label kind="caption" centered tone="softInk">
          {t(`adhkar.${collection}`, { number: n(number) })}
        </Label>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  paper: { padding: RADIUS.card - RADIUS.field },
  frame: { gap: SPACE.s, padding: SPACE.m, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.field },
});

export default ItemCard;

/*
The open item on paper: its Arabic, its sound and meaning in the English app, and its source.
*/
