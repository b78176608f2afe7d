import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { togglePage } from "../../Redux/thunks/khatma";
import { RADIUS } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";
import Tap from "../Components/Ui/Tap";

interface PageCellProps {
  page: number;
  /** A Firm block holds the page back. */
  onHeld: (page: number) => void;
}

export const COLUMNS = 7;
export const CELL_HEIGHT = 48;

const PageCell = ({ page, onHeld }: PageCellProps) => {
  const dispatch = useAppDispatch();
  const { t, n } = useWording();
  const { accent, base, sheet } = usePalette();
  const isRead = useAppSelector(({ khatma }) => page in khatma.pages);
  return (
    <Tap
      role="checkbox"
      aria-checked={isRead}
      aria-label={t("quran.page", { page })}
      onPress={() => dispatch(togglePage(page)) || onHeld(page)}
      style={[styles.cell, { backgroundColor: isRead ? accent : base, borderColor: sheet }]}
    >
      <Label
        maxFontSizeMultiplier={1.3}
        style={styles.number}
        kind={isRead ? "strong" : "body"}
        tone={isRead ? "deep" : "text"}
      >
        {n(page)}
      </Label>
    </Tap>
  );
};

const styles = StyleSheet.create({
  number: { fontSize: 14 },
  // The gap between cells is their border, so no tap falls between two.
  cell: {
    alignItems: "center",
    justifyContent: "center",
    width: `${99.9 / COLUMNS}%`,
    height: CELL_HEIGHT,
    borderWidth: 3,
    borderRadius: RADIUS.field,
  },
});

export default PageCell;

/*
One page of the grid. A tap marks it read or unread.
*/
