import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE, TARGET } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import IconButton from "../Ui/IconButton";
import Label from "../Ui/Label";
import TightLabel from "../Ui/TightLabel";

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** An icon button opposite Back. */
  action?: ReactNode;
  /** Under the subtitle. */
  header?: ReactNode;
}

const PageHeader = ({ title, subtitle, onBack, action, header }: PageHeaderProps) => {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACE.m }]}>
      <View style={styles.line}>
        <View style={styles.side}>
          {onBack && <IconButton icon="chevron-left" steps={false} label={t("common.back")} onPress={() => onBack()} />}
        </View>
        <Label role="heading" kind="title" centered style={styles.title}>
          {title}
        </Label>
        <View style={styles.side}>{action}</View>
      </View>
      {!!subtitle && (
        <TightLabel tone="soft" centered style={styles.subtitle}>
          {subtitle}
        </TightLabel>
      )}
      {!!header && <View style={styles.extra}>{header}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.s, paddingBottom: SPACE.m },
  line: { flexDirection: "row", alignItems: "center" },
  side: { width: TARGET },
  title: { flex: 1 },
  subtitle: { paddingHorizontal: SPACE.l },
  extra: { gap: SPACE.s, marginTop: SPACE.s, paddingHorizontal: SPACE.m },
});

export default PageHeader;

/*
The top of a page: Back, a centred title, and a line about it.
*/
