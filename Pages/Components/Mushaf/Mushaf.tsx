import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { juzOfPage, surahName, surahOfPage } from "../../../Content/Quran/divisions";
import { useAppSelector } from "../../../Redux/hooks";
import { SPACE } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useKeepAwake } from "../hooks/useKeepAwake";
import PageHeader from "../Shell/PageHeader";
import IconButton from "../Ui/IconButton";
import Contents from "./Contents";
import Paper from "./Paper";
import ReaderControls from "./ReaderControls";
import { useLeafing } from "./useLeafing";

interface MushafProps {
  /** Only its first value counts. */
  opensAt: number;
  onBack: () => void;
  /** Under the title. */
  header?: ReactNode;
  /** Above the controls. */
  status?: ReactNode;
  /** Below the controls. */
  footer?: ReactNode;
}

const Mushaf = ({ opensAt, onBack, header, status, footer }: MushafProps) => {
  useKeepAwake();
  const { t, joined, language } = useWording();
  const { base } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const leafing = useLeafing(opensAt);
  const { page, surah, turnTo } = leafing;
  const isRead = useAppSelector(({ khatma }) => page in khatma.pages);
  const [isChoosing, setIsChoosing] = useState(false);
  const pageName = t("quran.page", { page });
  useAnnouncement(pageName);

  if (isChoosing) {
    const open: typeof turnTo = (...place) => {
      turnTo(...place);
      leafing.guard();
      setIsChoosing(false);
    };
    return <Contents onOpen={open} onBack={() => setIsChoosing(false)} />;
  }

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onBack}
      style={[styles.fill, { backgroundColor: base, paddingBottom: bottom }]}
    >
      <PageHeader
        title={t("quran.surah", { name: surahName(surah ?? surahOfPage(page), language) })}
        subtitle={joined(t("quran.juz", { juz: juzOfPage(page) }), pageName, isRead && t("quran.isRead"))}
        onBack={onBack}
        action={<IconButton icon="book-search-outline" label={t("quran.index")} onPress={() => setIsChoosing(true)} />}
        header={header}
      />
      <Paper page={page} surah={surah} onTurn={turnTo} />
      <ScrollView alwaysBounceVertical={false} style={styles.foot} contentContainerStyle={styles.controls}>
        {status}
        <ReaderControls {...leafing} />
        {footer}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Large text scrolls here and leaves the page its room.
  foot: { flexGrow: 0, maxHeight: "50%" },
  controls: { gap: SPACE.xs, padding: SPACE.s },
});

export default Mushaf;

/*
The reader: one page of the mushaf between its title and its controls.
*/
