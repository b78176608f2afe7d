import { StyleSheet } from "react-native";

import type { Block } from "../../Blocking/blocks";
import { isActive } from "../../Blocking/occurrence";
import LaterButton from "../Components/Rules/LaterButton";
import Line from "../Components/Ui/Line";
import OnwardButton from "./OnwardButton";
import SkipButton from "./SkipButton";

interface WaysOutProps {
  block: Block;
  onDone: () => void;
}

const WaysOut = ({ block, onDone }: WaysOutProps) => {
  return isActive(block) ? (
    <Line style={styles.line}>
      <LaterButton block={block} />
      <SkipButton block={block} />
    </Line>
  ) : (
    <OnwardButton kind="quiet" onDone={onDone} />
  );
};

const styles = StyleSheet.create({ line: { justifyContent: "space-evenly", gap: 0, maxWidth: "100%" } });

export default WaysOut;

/*
"Later" and "I can't right now", or Done once the block is over.
*/
