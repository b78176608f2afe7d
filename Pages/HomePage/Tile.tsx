import { StyleSheet } from "react-native";

import { SPACE } from "../../Theme";
import Card from "../Components/Ui/Card";
import Icon, { type IconName } from "../Components/Ui/Icon";
import StarBadge from "../Components/Ui/StarBadge";
import TightLabel from "../Components/Ui/TightLabel";

interface TileProps {
  icon: IconName;
  label: string;
  /** Marks it as done, and is what VoiceOver then says. */
  doneLabel?: string;
  onPress: () => void;
}

const Tile = ({ icon, label, doneLabel, onPress }: TileProps) => (
  <Card aria-label={doneLabel} onPress={onPress} style={styles.tile}>
    {doneLabel ? <StarBadge holds="check" filled size={26} /> : <Icon name={icon} size={26} />}
    <TightLabel kind="small" centered>
      {label}
    </TightLabel>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "22%",
    alignSelf: "stretch",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACE.m,
  },
});

export default Tile;

/*
An icon over a word or two.
*/
