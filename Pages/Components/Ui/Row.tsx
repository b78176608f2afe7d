import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import type { IconName } from "./Icon";
import Label from "./Label";
import StarBadge from "./StarBadge";
import Tap from "./Tap";

export interface RowProps {
  star?: IconName | number;
  filled?: boolean;
  title: string;
  detail?: string;
  /** The detail says what is wrong. */
  warns?: boolean;
  onPress?: () => void;
  /** Read with the row: a time, a chevron. */
  end?: ReactNode;
  /** A control of its own beside the row. */
  control?: ReactNode;
}

const Row = ({ star, filled, title, detail, warns, onPress, end, control }: RowProps) => {
  const { line } = usePalette();
  const content = (
    <>
      {star !== undefined && <StarBadge holds={star} filled={filled} />}
      <View style={styles.words}>
        <Label kind="strong" typed>
          {title}
        </Label>
        {!!detail && (
          <Label kind="small" tone={warns ? "warning" : "soft"}>
            {detail}
          </Label>
        )}
      </View>
      {end}
    </>
  );
  return (
    <View style={[styles.row, { borderBottomColor: line }]}>
      {onPress ? (
        <Tap style={styles.content} onPress={onPress}>
          {content}
        </Tap>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s, borderBottomWidth: 1 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.m, paddingVertical: 10 },
  words: { flex: 1 },
});

export default Row;

/*
One line of a list: a star, a title with its detail, and whatever ends it.
*/
