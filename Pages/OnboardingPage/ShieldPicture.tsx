import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TARGET } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Icon, { type IconName } from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import StarBadge from "../Components/Ui/StarBadge";

// A picture's words keep their size.
const inSize = (fontSize: number) =>
  ({
    "aria-hidden": true,
    centered: true,
    allowFontScaling: false,
    style: { fontSize, lineHeight: fontSize * 1.76 },
  }) as const;

const WaitingApps = ({ icons }: { icons: IconName[] }) => {
  const { raised, deep } = usePalette();
  return (
    <View style={styles.apps}>
      {icons.map((icon) => (
        <View key={icon} style={[styles.centered, styles.app, { backgroundColor: raised }]}>
          <Icon name={icon} tone="outline" />
          <View style={[styles.centered, styles.lock, { backgroundColor: deep }]}>
            <Icon name="lock" size={11} tone="soft" />
          </View>
        </View>
      ))}
    </View>
  );
};

const ShieldPicture = () => {
  const { t } = useWording();
  const { sheet, deep, outline, line } = usePalette();
  return (
    <View accessible role="img" aria-label={t("onboarding.picture")} style={[styles.centered, styles.picture]}>
      <WaitingApps icons={["play", "chat", "gamepad-variant"]} />
      <View style={[styles.phone, { backgroundColor: deep, borderColor: outline }]}>
        <View style={[styles.screen, { backgroundColor: sheet }]}>
          <View style={[styles.island, { backgroundColor: deep }]} />
          <View style={styles.centered}>
            <StarBadge holds="mosque" filled size={64} />
            <Label kind="heading" {...inSize(24)}>
              {t("worship.maghrib")}
            </Label>
            <Label tone="soft" {...inSize(12)}>
              {t("onboarding.canWait")}
            </Label>
          </View>
          <View style={[styles.button, { backgroundColor: line }]}>
            <Label {...inSize(9)}>{t("shield.open")}</Label>
          </View>
        </View>
      </View>
      <WaitingApps icons={["camera", "music-note", "shopping"]} />
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  picture: { flexDirection: "row", gap: SPACE.l },
  apps: { gap: SPACE.l },
  app: { width: TARGET, height: TARGET, borderRadius: 12 },
  lock: { position: "absolute", end: -5, bottom: -5, width: 20, height: 20, borderRadius: 10 },
  phone: { width: 152, height: 264, padding: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.pill },
  screen: { flex: 1, justifyContent: "space-between", padding: SPACE.s, borderRadius: RADIUS.pill - SPACE.xs },
  island: { alignSelf: "center", width: 42, height: 12, borderRadius: 6 },
  button: { marginBottom: SPACE.s, paddingVertical: 6, borderRadius: RADIUS.field },
});

export default ShieldPicture;

/*
A drawing of the shield on a phone, between the apps that wait.
*/
