import { StyleSheet, View } from "react-native";
import { useIsReciting } from "./useIsReciting";

import { ADHKAR, type AdhkarItem, type AdhkarSet, type Period } from "../../../Content/Adhkar/adhkar";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectAdhkarCounts, selectItemCount } from "../../../Redux/selectors/adhkar";
import { countItem, takeBackCount } from "../../../Redux/thunks/adhkar";
import { RADIUS, SPACE } from "../../../Theme";
import { lastCounted } from "../../../Worship/adhkar";
import { usePalette, useWording } from "../hooks/appContext";
import IconButton from "../Ui/IconButton";
import Label from "../Ui/Label";
import RapidTap from "../Ui/RapidTap";

interface CountBarProps {
  period: Period;
  set: AdhkarSet;
  /** The open item. Undefined once all are read. */
  item: AdhkarItem | undefined;
  /** Without an item, the next one to read opens. */
  onOpen: (item?: AdhkarItem) => void;
  onDone: () => void;
}

// The target's words grow only as far as scripture does, so that large text leaves room to read.
const inSize = (fontSize: number, isQuiet = false) =>
  ({
    tone: isQuiet ? "text" : "deep",
    centered: true,
    maxFontSizeMultiplier: 1.3,
    style: { fontSize, lineHeight: fontSize * 1.5 },
  }) as const;

const CountBar = ({ period, set, item, onOpen, onDone }: CountBarProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { accent, base } = usePalette();
  const items = ADHKAR[period][set];
  const counted = useAppSelector((state) => (item ? selectItemCount(state, item) : 0));
  const canUndo = useAppSelector((state) => !!lastCounted(items, selectAdhkarCounts(state, period)));
  const isCounting = !!item && counted < item.repeat;
  const isReciting = useIsReciting(item, counted);

  const press = () => {
    if (!item) return onDone();
    if (!isCounting) return onOpen(items[items.indexOf(item) + 1]);
    if (isReciting) return;
    dispatch(countItem(item));
    onOpen();
  };

  return (
    <View style={styles.bar}>
      <IconButton
        filled
        icon="undo"
        label={t("adhkar.undo")}
        disabled={!canUndo}
        onPress={() => onOpen(dispatch(takeBackCount(period, set)))}
      />
      <RapidTap
        subject={isCounting ? item.id : `after ${item?.id}`}
        aria-busy={isReciting}
        onPress={press}
        style={[styles.target, { backgroundColor: isReciting ? base : accent }]}
      >
        {isCounting ? (
          <>
            <Label {...inSize(14, isReciting)}>{t(isReciting ? "adhkar.reciting" : "adhkar.count")}</Label>
            <Label kind="strong" {...inSize(22, isReciting)}>
              {counted
                ? t("adhkar.counted", { counted, repeat: item.repeat })
                : t("dhikr.times", { count: item.repeat })}
            </Label>
          </>
        ) : (
          <Label kind="strong" {...inSize(22)}>
            {t(item ? "adhkar.next" : "common.done")}
          </Label>
        )}
      </RapidTap>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  target: {
    flex: 1,
    minHeight: 2 * RADIUS.sheet,
    justifyContent: "center",
    borderRadius: RADIUS.sheet,
    userSelect: "none",
  },
});

export default CountBar;

/*
The count target and its undo. They sit below the scrolling text, so the target stays under the thumb.
*/
