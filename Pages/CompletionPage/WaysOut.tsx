import { StyleSheet } from "react-native";

import type { Block } from "../../Blocking/blocks";
import { isActive } from "../../Blocking/occurrence";
import { useWording } from "../Components/hooks/appContext";
import LaterButton from "../Components/Rules/LaterButton";
import Button from "../Components/Ui/Button";
import Line from "../Components/Ui/Line";
import SkipButton from "./SkipButton";

interface WaysOutProps {
  block: Block;
  onDone: () => void;
}

const WaysOut = ({ block, onDone }: WaysOutProps) => {
  const { t } = useWording();
  return isActive(block) ? (
    <Line style={styles.line}>
      <LaterButton block={block} />
      <SkipButton block={block} />
    </Line>
  ) : (
    <Button kind="quiet" icon="check" label={t("common.done")} onPress={onDone} />
  );
};

const styles = StyleSheet.create({ line: { justifyContent: "space-evenly", gap: 0, maxWidth: "100%" } });

export default WaysOut;

/*
"Later" and "I can't right now", or Done once the block is over.
*/
