import { StyleSheet, View } from "react-native";

import { kindOf } from "../../../Blocking/kinds/kinds";
import type { Worship } from "../../../Blocking/pause";
import { worshipTitle } from "../../../Blocking/titles";
import { useAppSelector } from "../../../Redux/hooks";
import { selectBlockingBlock } from "../../../Redux/selectors/blocks";
import { SPACE } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import { useRoutes } from "../Shell/routes";
import Card from "../Ui/Card";
import Icon from "../Ui/Icon";
import Label from "../Ui/Label";

const UNTIL = {
  prayer: "home.untilPrayed",
  quran: "home.untilRead",
  adhkar: "home.untilRead",
  quiet: "home.untilTime",
} as const satisfies Record<Worship, string>;

const BlockCard = () => {
  const { navigate } = useRoutes();
  const { accent } = usePalette();
  const wording = useWording();
  const block = useAppSelector(selectBlockingBlock);
  const isEarly = useAppSelector(({ clock }) => !!block && block.dueAt > clock.now);
  if (!block) return null;

  return (
    <Card
      onPress={() => navigate("Completion", { blockKey: block.key })}
      style={[styles.card, { backgroundColor: accent }]}
    >
      <Icon name="lock-outline" size={28} tone="deep" />
      <View style={styles.words}>
        <Label kind="strong" tone="deep">
          {wording.t("home.blockedFor", { worship: worshipTitle(block, wording) })}
        </Label>
        <Label kind="small" tone="deep">
          {wording.t(isEarly ? "home.wudu" : UNTIL[kindOf(block).worship], {
            time: wording.time(block.expiresAt),
          })}
        </Label>
      </View>
      <Icon name="chevron-right" size={28} tone="deep" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  words: { flex: 1 },
});

export default BlockCard;

/*
Leads to the block that is running, once Screen Time has confirmed it.
*/
