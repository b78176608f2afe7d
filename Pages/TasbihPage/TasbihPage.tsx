import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BUILT_IN_PHRASES } from "../../Content/Adhkar/phrases";
import { useAppDispatch } from "../../Redux/hooks";
import { countTasbih, undoTasbih } from "../../Redux/thunks/dhikr";
import { SPACE } from "../../Theme";
import { tasbihAfter, tasbihStepAfter } from "../../Worship/tasbih";
import PhraseText from "../Components/Dhikr/PhraseText";
import Ring from "../Components/Dhikr/Ring";
import { useWording } from "../Components/hooks/appContext";
import { useAnnouncement } from "../Components/hooks/useAnnouncement";
import { useKeepAwake } from "../Components/hooks/useKeepAwake";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import StarBadge from "../Components/Ui/StarBadge";

const TasbihPage = ({ navigation }: PageProps<"Tasbih">) => {
  useKeepAwake();
  const dispatch = useAppDispatch();
  const { t, language } = useWording();
  const [taps, setTaps] = useState(0);
  // Taps can come faster than the screen is drawn.
  const latest = useRef(taps);
  const apply = (change: typeof countTasbih) => setTaps((latest.current = dispatch(change(latest.current))));

  const step = tasbihStepAfter(taps);
  const phrase = BUILT_IN_PHRASES.find(({ id }) => id === step?.phraseId);
  const { counted, target } = step ?? { counted: taps, target: taps };
  useAnnouncement(phrase?.[language === "ar" ? "textAr" : "textEn"] ?? t("dhikr.accepted"));

  return (
    <Page
      title={t("dhikr.tasbih")}
      onBack={navigation.goBack}
      header={
        <View style={styles.steps}>
          {tasbihAfter(taps).map((each) => (
            <StarBadge key={each.phraseId} holds={each.target} filled={each.counted === each.target} />
          ))}
        </View>
      }
      footer={
        <Ring
          subject="tasbih"
          count={counted}
          share={counted / target}
          below={t("dhikr.of", { target })}
          onCount={() => apply(countTasbih)}
          onUndo={taps ? () => apply(undoTasbih) : undefined}
        />
      }
    >
      <View style={styles.middle}>
        {phrase ? (
          <PhraseText phrase={phrase} />
        ) : (
          <>
            <Label role="heading" aria-level={2} kind="title" centered>
              {t("dhikr.accepted")}
            </Label>
            <Hint centered>{t("dhikr.tasbihAdded")}</Hint>
            <Button label={t("common.done")} onPress={() => navigation.goBack()} style={styles.done} />
          </>
        )}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: "row", justifyContent: "center", gap: SPACE.l },
  middle: { flexGrow: 1, justifyContent: "center" },
  done: { alignSelf: "center", minWidth: "50%", marginTop: SPACE.l },
});

export default TasbihPage;

/*
The tasbih after a prayer. The ring stays where it is at the end, so a tap too many lands on nothing else.
*/
