import { memo } from "react";
import { StyleSheet } from "react-native";

import type { AdhkarItem } from "../../../Content/Adhkar/adhkar";
import { useAppSelector } from "../../../Redux/hooks";
import { selectItemCount } from "../../../Redux/selectors/adhkar";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import Card from "../Ui/Card";
import Label from "../Ui/Label";
import StarBadge from "../Ui/StarBadge";

interface ItemRowProps {
  item: AdhkarItem;
  title: string;
  onOpen: (item: AdhkarItem) => void;
}

const ItemRow = ({ item, title, onOpen }: ItemRowProps) => {
  const { t, joined } = useWording();
  const counted = useAppSelector((state) => selectItemCount(state, item));
  const { repeat } = item;
  const isRead = counted >= repeat;
  return (
    <Card
      aria-label={joined(title, isRead ? t("adhkar.read") : t("adhkar.counted", { counted, repeat }))}
      onPress={() => onOpen(item)}
      style={styles.row}
    >
      <Label kind="strong" style={styles.title}>
        {title}
      </Label>
      <StarBadge holds={isRead ? "check" : repeat - counted} filled={isRead} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.s },
  title: { flex: 1 },
});

export default memo(ItemRow);

/*
A closed item. Its star holds the times still to say it.
*/
