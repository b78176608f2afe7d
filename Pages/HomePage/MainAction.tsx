import { shallowEqual } from "react-redux";
import { StyleSheet, View } from "react-native";

import { isBlocking } from "../../Blocking/occurrence";
import { worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectBlockFor } from "../../Redux/selectors/blocks";
import { selectOwedPrayer } from "../../Redux/selectors/prayers";
import { selectLeadingBlock } from "../../Redux/selectors/today";
import { SPACE } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import PrayedButton from "../Components/Prayers/PrayedButton";
import BlockCard from "../Components/Rules/BlockCard";
import LaterButton from "../Components/Rules/LaterButton";
import { useRoutes } from "../Components/Shell/routes";
import Hint from "../Components/Ui/Hint";
import Icon from "../Components/Ui/Icon";
import Line from "../Components/Ui/Line";
import Tap from "../Components/Ui/Tap";

const BlockLine = () => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, time } = wording;
  const block = useAppSelector(selectLeadingBlock);
  if (!block) return null;
  const openUntil = !isBlocking(block) && block.later?.until;
  const held =
    block.type === "prayer" ? t("home.appsWait") : t("home.blockedFor", { worship: worshipTitle(block, wording) });
  return (
    <Tap onPress={() => navigate("Completion", { blockKey: block.key })} style={styles.standing}>
      <Icon name={openUntil ? "lock-open-variant-outline" : "lock-outline"} size={16} tone="soft" />
      <Hint style={styles.words}>{openUntil ? t("completion.openUntil", { time: time(openUntil) }) : held}</Hint>
      <Icon name="chevron-right" size={16} tone="soft" />
    </Tap>
  );
};

const MainAction = () => {
  const owed = useAppSelector(selectOwedPrayer, shallowEqual);
  const block = useAppSelector((state) => owed && selectBlockFor(state, owed));
  if (!owed) return <BlockCard />;

  return (
    <View>
      <Line>
        <PrayedButton due={owed} style={styles.prayed} />
        {block && <LaterButton kind="outline" block={block} />}
      </Line>
      <BlockLine />
    </View>
  );
};

const styles = StyleSheet.create({
  prayed: { flexGrow: 1 },
  standing: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    marginBottom: -SPACE.m,
  },
  words: { flexShrink: 1 },
});

export default MainAction;

/*
"I prayed" for the prayer that is owed, with or without a rule. Otherwise the way to any block that is running.
*/
