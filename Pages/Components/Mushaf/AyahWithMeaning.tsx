import { StyleSheet, View } from "react-native";

import { languageOf, LOAD_EDITION } from "../../../Content/Quran/meanings";
import { indexOf, type Ayah } from "../../../Content/Quran/pages";
import { SPACE, TARGET } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import { useLoaded } from "../hooks/useLoaded";
import Label from "../Ui/Label";
import AyahBar from "./AyahBar";
import Ayat from "./Ayat";
import { useEdition } from "./useEdition";

interface AyahWithMeaningProps {
  ayah: Ayah;
  /** Its page is off the screen. */
  isIdle?: boolean;
}

const AyahWithMeaning = ({ ayah, isIdle }: AyahWithMeaningProps) => {
  const { t } = useWording();
  const edition = useEdition();
  const { value: meaningAt, hasFailed, retry } = useLoaded(LOAD_EDITION[edition]);
  const language = languageOf(edition);
  return (
    <View style={styles.ayah}>
      <AyahBar ayah={ayah} isIdle={isIdle} />
      <Ayat ayat={[ayah]} style={styles.ar} />
      {!meaningAt ? (
        <Label
          tone="softInk"
          role={hasFailed ? "button" : undefined}
          onPress={hasFailed ? retry : undefined}
          style={styles.waiting}
        >
          {t(hasFailed ? "quran.meaningFailed" : "common.loading")}
        </Label>
      ) : (
        <Label tone="softInk" accessibilityLanguage={language} style={styles[language]}>
          {meaningAt(indexOf(ayah))}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ayah: { paddingVertical: SPACE.s },
  waiting: { minHeight: TARGET },
  ar: { textAlign: "auto", writingDirection: "rtl" },
  en: { textAlign: "auto", writingDirection: "ltr" },
});

export default AyahWithMeaning;

/*
One ayah over its meaning, on paper.
*/
