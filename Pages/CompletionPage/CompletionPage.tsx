import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { blockTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectActiveBlocks, selectBlockByKey, selectLift } from "../../Redux/selectors/blocks";
import Chips from "../Components/Forms/Chips";
import { useTapGuard } from "../Components/Gestures/doubleTap";
import { useWording } from "../Components/hooks/appContext";
import SyncNotice from "../Components/Notices/SyncNotice";
import type { PageProps } from "../Components/Shell/routes";
import AllClear from "./AllClear";
import WorshipView from "./WorshipView";

const CompletionPage = ({ navigation, route }: PageProps<"Completion">) => {
  const wording = useWording();
  const active = useAppSelector(selectActiveBlocks);
  const hasLiftFailed = useAppSelector((state) => selectLift(state) === "failed");
  const [shownKey, setShownKey] = useState(route.params.blockKey);
  const [arrivedAt, setArrivedAt] = useState(route.params.arrivedAt);
  const [guarded, guard] = useTapGuard();
  const last = useAppSelector((state) => selectBlockByKey(state, shownKey));

  const isStillReading = last?.type === "quran" && last.state === "completed";
  const block = last?.state === "active" || isStillReading ? last : active[0];
  if (route.params.arrivedAt !== arrivedAt) {
    // Someone who comes back into the app has left a finished block behind.
    setArrivedAt(route.params.arrivedAt);
    if (last?.state !== "active") setShownKey(undefined);
  } else if (block && block.key !== shownKey) {
    // The next block's button appears under a finger that may still be tapping.
    if (shownKey) guard();
    setShownKey(block.key);
  }

  const onBack = () => navigation.goBack();
  if (!block) return <AllClear isCompleted={last?.state === "completed"} onBack={onBack} />;

  const hasOthers = active.some(({ key }) => key !== block.key);
  const header = (hasOthers || hasLiftFailed) && (
    <>
      {hasOthers && (
        <Chips
          scrolls
          label={wording.t("completion.blocks")}
          options={active.map((each) => ({ value: each.key, label: blockTitle(each, each.rule, wording) }))}
          chosen={block.key}
          onPress={setShownKey}
        />
      )}
      {hasLiftFailed && <SyncNotice />}
    </>
  );
  return (
    <View style={[styles.fill, guarded]}>
      <WorshipView key={block.key} type={block.type} block={block} header={header} onBack={onBack} />
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default CompletionPage;

/*
Shows one running block at a time, and moves to the next when it ends.
*/
