import { StyleSheet, View } from "react-native";

import type { Block } from "../../Blocking/blocks";
import { TARGET } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import Tap from "../Components/Ui/Tap";
import PrayerSign from "./PrayerSign";
import { prayerStanding } from "./standing";
import { useMark } from "./useMark";

interface PrayerCellProps {
  /** The prayer and its day. */
  name: string;
  block: Block | undefined;
}

const PrayerCell = ({ name, block }: PrayerCellProps) => {
  const { t, joined } = useWording();
  const mark = useMark(block);
  const standing = prayerStanding(block);
  const label = joined(name, t(`usage.${standing}`));
  const sign = <PrayerSign standing={standing} size={36} />;
  return mark ? (
    <Tap role="checkbox" aria-label={label} aria-checked={mark.isSet} onPress={mark.toggle} style={styles.cell}>
      {sign}
    </Tap>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {sign}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: TARGET },
});

export default PrayerCell;

/*
One prayer of one day. If it was not confirmed in its time, a tap marks it as prayed and another takes that back.
*/
