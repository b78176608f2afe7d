import { StyleSheet } from "react-native";

import { SPACE } from "../../Theme";
import Card from "../Components/Card";
import Icon, { type IconName } from "../Components/Icon";
import Label from "../Components/Label";

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

const Tile = ({ icon, label, onPress }: TileProps) => (
  <Card onPress={onPress} style={styles.tile}>
    <Icon name={icon} size={26} />
    <Label kind="small" centered>
      {label}
    </Label>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 64,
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
