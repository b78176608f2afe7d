import { StyleSheet, View } from "react-native";

import { ADHKAR, type AdhkarSet, type Period } from "../../../Content/Adhkar/adhkar";
import { useAppSelector } from "../../../Redux/hooks";
import { selectItemsRead } from "../../../Redux/selectors/adhkar";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import ProgressBar from "../Ui/ProgressBar";

interface SetProgressProps {
  period: Period;
  set: AdhkarSet;
}

const SetProgress = ({ period, set }: SetProgressProps) => {
  const { t } = useWording();
  const read = useAppSelector((state) => selectItemsRead(state, period, set));
  const total = ADHKAR[period][set].length;
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar share={read / total} />
      </View>
      <Hint style={styles.words}>{read ? t("adhkar.progress", { read, total }) : t("adhkar.unread", { total })}</Hint>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: SPACE.m, paddingHorizontal: SPACE.m },
  bar: { flex: 1 },
  words: { flexShrink: 1 },
});

export default SetProgress;

/*
How many of a set's items have been read, on one line so that the text keeps the room.
*/
