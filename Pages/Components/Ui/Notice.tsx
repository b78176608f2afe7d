import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Card from "./Card";
import Icon, { type IconName } from "./Icon";
import Label from "./Label";
import Line from "./Line";

interface NoticeProps {
  icon: IconName;
  title?: string;
  text?: string;
  /** Compact buttons. */
  children?: ReactNode;
}

const Notice = ({ icon, title, text, children }: NoticeProps) => {
  const { deep, edge } = usePalette();
  return (
    <Card style={[styles.notice, { backgroundColor: deep, borderColor: edge }]}>
      <View style={styles.message}>
        <Icon name={icon} tone="accent" size={24} />
        <View accessible role="status" style={styles.words}>
          {!!title && <Label kind="strong">{title}</Label>}
          {!!text && (
            <Label kind="small" tone="soft">
              {text}
            </Label>
          )}
        </View>
      </View>
      {!!children && <Line style={styles.actions}>{children}</Line>}
    </Card>
  );
};

const styles = StyleSheet.create({
  // A short message has its buttons beside it.
  notice: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", borderWidth: 1 },
  message: { flexGrow: 1, maxWidth: "100%", flexDirection: "row", gap: SPACE.m },
  words: { flexShrink: 1 },
  actions: { flexGrow: 1, maxWidth: "100%", justifyContent: "flex-end" },
});

export default Notice;

/*
Something the user should know, with what they can do about it.
*/
