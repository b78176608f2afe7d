import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { pagesOfJuz } from "../../Content/Quran/divisions";
import { SPACE, TARGET } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import { useJuzProgress } from "../Components/Mushaf/useJuzProgress";
import TightLabel from "../Components/Ui/TightLabel";
import PageCell, { CELL_HEIGHT, COLUMNS } from "./PageCell";

interface JuzPagesProps {
  juz: number;
  onHeld: (page: number) => void;
}

const HEADING_HEIGHT = 56;

export const heightOfJuz = (juz: number) => HEADING_HEIGHT + Math.ceil(pagesOfJuz(juz).length / COLUMNS) * CELL_HEIGHT;

const JuzCount = ({ juz }: { juz: number }) => <TightLabel tone="soft">{useJuzProgress(juz).words}</TightLabel>;

const JuzPages = ({ juz, onHeld }: JuzPagesProps) => {
  const { t } = useWording();
  return (
    <View style={{ height: heightOfJuz(juz) }}>
      <View style={styles.heading}>
        <TightLabel role="heading" aria-level={2} kind="heading">
          {t("quran.juz", { juz })}
        </TightLabel>
        <JuzCount juz={juz} />
      </View>
      <View style={styles.cells}>
        {pagesOfJuz(juz).map((page) => (
          <PageCell key={page} page={page} onHeld={onHeld} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: HEADING_HEIGHT,
    paddingTop: SPACE.s,
    paddingHorizontal: SPACE.xl,
  },
  // On the narrowest phones the margins give way, so that a cell stays wide enough for a thumb.
  cells: { flexDirection: "row", flexWrap: "wrap", alignSelf: "center", width: "91%", minWidth: COLUMNS * TARGET },
});

export default memo(JuzPages);

/*
One juz of the grid. Its height is fixed, so the list can open at any juz without measuring the others.
*/
