import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Block } from "../../../Blocking/blocks";
import { pagesOfSurah } from "../../../Content/Quran/divisions";
import { useAppDispatch } from "../../../Redux/hooks";
import { runTimers } from "../../../Redux/thunks/quran";
import { SPACE } from "../../../Theme";
import EdgeSwipe from "../Gestures/EdgeSwipe";
import { usePalette, useWording } from "../hooks/appContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import Button from "../Ui/Button";
import Icon from "../Ui/Icon";
import Line from "../Ui/Line";
import Tap from "../Ui/Tap";
import AyahDialog from "./AyahDialog";
import Leaves from "./Leaves";
import LogRangeDialog from "./LogRangeDialog";
import PositionStrip from "./PositionStrip";
import ReaderControls from "./ReaderControls";
import ReaderHeader from "./ReaderHeader";
import type { Leafing } from "./useLeafing";
import ViewDialog from "./ViewDialog";

export interface ReaderProps {
  leafing: Leafing;
  onBack: () => void;
  onGoTo: () => void;
  /** Under the title. */
  header?: ReactNode;
  /** One that is running, or has just ended. When it starts or ends, hidden controls come back to say so. */
  block?: Block;
  /** Under the controls. */
  notice?: ReactNode;
  /** With one, pages read on paper can be logged beside it. */
  blockActions?: ReactNode;
}

const Reader = ({ leafing, onBack, onGoTo, header, block, notice, blockActions }: ReaderProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { base, paper } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { page, at, sought, picked, surah, pick, turnTo, reach, log } = leafing;
  const [hiddenAt, setHiddenAt] = useState<string | null>(null);
  const [dialog, setDialog] = useState<"view" | "range" | null>(null);
  const statusKey = `${block?.key} ${block?.state}`;
  const isHidden = hiddenAt === statusKey;
  useAnnouncement(t("quran.page", { page }));
  useFocusEffect(useCallback(() => dispatch(runTimers()), [dispatch]));

  const toggleControls = useCallback(() => setHiddenAt((key) => (key === statusKey ? null : statusKey)), [statusKey]);
  const close = () => setDialog(null);
  const hideControls = () => {
    close();
    toggleControls();
  };

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onBack}
      style={[styles.fill, { backgroundColor: base, paddingTop: top }]}
    >
      <View style={isHidden && styles.hidden}>
        <ReaderHeader
          surah={at.surah}
          isOwnSurah={surah === at.surah}
          block={block?.type === "quran" && block.state !== "expired" ? block : undefined}
          onBack={onBack}
          onChooseView={() => setDialog("view")}
          onGoTo={onGoTo}
        />
        {!!header && <View style={styles.header}>{header}</View>}
      </View>
      <Leaves
        page={page}
        at={at}
        picked={picked ?? sought}
        onTap={toggleControls}
        onPick={pick}
        onTurn={turnTo}
        onReach={reach}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.foot, isHidden && styles.hidden]}
        contentContainerStyle={[styles.controls, { paddingBottom: bottom }]}
      >
        <ReaderControls {...leafing} />
        {notice}
        <PositionStrip {...leafing} isBrief={!!block} />
        {!!blockActions && (
          <Line style={styles.actions}>
            <Button kind="quiet" label={t("quran.fromPaper")} onPress={() => setDialog("range")} style={styles.log} />
            {blockActions}
          </Line>
        )}
      </ScrollView>
      {isHidden && (
        <View style={{ backgroundColor: paper, paddingBottom: bottom }}>
          <Tap aria-label={t("quran.showControls")} onPress={toggleControls} style={styles.reveal}>
            <Icon name="chevron-up" tone="softInk" />
          </Tap>
        </View>
      )}
      <EdgeSwipe onBack={onBack} />

      {dialog === "view" && <ViewDialog onHideControls={hideControls} onClose={close} />}
      {dialog === "range" && (
        <LogRangeDialog
          title={t("quran.fromPaper")}
          suggested={surah ? pagesOfSurah(surah) : []}
          onLog={log}
          onClose={close}
        />
      )}
      {picked && <AyahDialog ayah={picked} onClose={() => pick(undefined)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: "none" },
  header: { gap: SPACE.s, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xs },
  // Large text scrolls here and leaves the page its room.
  foot: { flexGrow: 0, maxHeight: "40%" },
  controls: { paddingTop: SPACE.s, paddingHorizontal: SPACE.s },
  actions: { justifyContent: "space-evenly", gap: 0, marginEnd: -SPACE.l },
  log: { paddingHorizontal: SPACE.xs },
  reveal: { alignItems: "center", justifyContent: "center" },
});

export default Reader;

/*
The open page between controls that a tap hides. The Quran's timers run for as long as it shows.
*/
