import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAyahName } from "./useAyahName";
import { useHighlight } from "./useHighlight";

import { isSameAyah, type Ayah } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { MAX_BOOKMARKS } from "../../../Redux/slices/reading";
import { toggleBookmark } from "../../../Redux/thunks/quran";
import { RADIUS, SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAttempt } from "../hooks/useAttempt";
import Icon from "../Ui/Icon";
import Label from "../Ui/Label";
import Tap from "../Ui/Tap";

interface AyahBarProps {
  ayah: Ayah;
  isIdle?: boolean;
}

const AyahBar = ({ ayah, isIdle }: AyahBarProps) => {
  const dispatch = useAppDispatch();
  const { t, joined } = useWording();
  const name = useAyahName()(ayah);
  const isBookmarked = useAppSelector(({ reading }) => reading.bookmarks.some((each) => isSameAyah(each, ayah)));
  const [isFull, setIsFull] = useState(false);
  const [copying, attempt] = useAttempt();
  const copy = async () => {
    if (!(await setStringAsync(`${ayah.text}\n[${name}]`))) throw new Error("The clipboard refused");
  };

  const note = isFull
    ? t("quran.bookmarksFull", { limit: MAX_BOOKMARKS })
    : (copying === "done" && t("quran.copied")) || (copying === "failed" && t("quran.copyFailed"));
  useAnnouncement(note);

  return (
    <View style={[styles.bar, useHighlight()]}>
      <Label kind="small" tone="ink" style={styles.name}>
        {joined(name, note)}
      </Label>
      <Tap
        tabIndex={isIdle ? -1 : 0}
        aria-label={t(isBookmarked ? "quran.unbookmark" : "quran.bookmark")}
        onPress={() => setIsFull(!dispatch(toggleBookmark(ayah)))}
        style={styles.button}
      >
        <Icon name={isBookmarked ? "bookmark" : "bookmark-outline"} tone="ornament" />
      </Tap>
      <Tap tabIndex={isIdle ? -1 : 0} aria-label={t("quran.copy")} onPress={() => attempt(copy)} style={styles.button}>
        <Icon name="content-copy" size={20} tone="ornament" />
      </Tap>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingStart: SPACE.m, borderRadius: RADIUS.field },
  name: { flex: 1 },
  button: { alignItems: "center", justifyContent: "center" },
});

export default AyahBar;

/*
An ayah's name, with its bookmark and Copy.
*/
