import { StyleSheet, View } from "react-native";

import type { AdhkarItem } from "../../../Content/Adhkar/adhkar";
import { passageAt } from "../../../Content/Adhkar/passage";
import { RADIUS, SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import { usePaper } from "../hooks/usePaper";
import Ayat from "../Mushaf/Ayat";
import Scripture from "../Mushaf/Scripture";
import Card from "../Ui/Card";
import Label from "../Ui/Label";

interface ItemCardProps {
  item: AdhkarItem;
  title: string;
}

const Passage = ({ reference }: { reference: string }) => {
  const { ornament } = usePaper();
  const { heading, ayat } = passageAt(reference);
  return (
    <View>
      {!!heading && <Scripture style={{ color: ornament }}>{heading}</Scripture>}
      <Ayat ayat={ayat} />
    </View>
  );
};

const ItemCard = ({ item, title }: ItemCardProps) => {
  const { t, n, language } = useWording();
  const { paper, softInk, ornament } = usePaper();
  const { collection, number } = item.source;
  return (
    <Card style={[styles.paper, { backgroundColor: paper }]}>
      <View style={[styles.frame, { borderColor: ornament }]}>
        <Label role="heading" aria-level={2} kind="strong" centered style={{ color: ornament }}>
          {title}
        </Label>
        {"quran" in item ? <Passage reference={item.quran} /> : <Scripture>{item.textAr}</Scripture>}
        {language === "en" && (
          <Label centered style={{ color: softInk }}>
            {item.translationEn}
          </Label>
        )}
        <Label kind="caption" centered style={{ color: softInk }}>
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
The open item on paper: its Arabic, its meaning in the English app, and its source.
*/
