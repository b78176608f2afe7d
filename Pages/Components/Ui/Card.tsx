import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Tap from "./Tap";

interface CardProps extends ViewProps {
  onPress?: () => void;
}

const Card = ({ style, onPress, ...rest }: CardProps) => {
  const look = [styles.card, { backgroundColor: usePalette().base }, style];
  return onPress ? <Tap style={look} onPress={onPress} {...rest} /> : <View style={look} {...rest} />;
};

const styles = StyleSheet.create({ card: { gap: SPACE.s, padding: SPACE.l, borderRadius: RADIUS.card } });

export default Card;

/*
A rounded patch of the app colour on the sheet.
*/
