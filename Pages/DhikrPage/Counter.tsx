import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectChosenPhrase, selectPhrases } from "../../Redux/selectors/dhikr";
import { phraseChosen } from "../../Redux/slices/phrases";
import { SPACE } from "../../Theme";
import PhraseText from "../Components/Dhikr/PhraseText";
import Dropdown from "../Components/Forms/Dropdown";
import { useWording } from "../Components/hooks/appContext";
import { useKeepAwake } from "../Components/hooks/useKeepAwake";
import Button from "../Components/Ui/Button";
import Line from "../Components/Ui/Line";
import PhraseDialog from "./PhraseDialog";
import TodaysTotals from "./TodaysTotals";
import { usePhraseName } from "./usePhraseName";

const Counter = () => {
  useKeepAwake();
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const nameOf = usePhraseName();
  const phrases = useAppSelector(selectPhrases);
  const phrase = useAppSelector(selectChosenPhrase);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View style={styles.counter}>
      <Dropdown
        kind="heading"
        label={t("dhikr.phrase")}
        options={phrases.map(({ id }) => ({ value: id, label: nameOf(id) }))}
        value={phrase.id}
        onChange={(id) => dispatch(phraseChosen(id))}
      >
        <View style={styles.phrase}>
          <PhraseText phrase={phrase} />
        </View>
      </Dropdown>
      <Line>
        <TodaysTotals />
        <Button
          compact
          kind="plain"
          icon="pencil-outline"
          label={t(phrase.builtIn ? "dhikr.target" : "common.edit")}
          onPress={() => setIsEditing(true)}
        />
      </Line>
      {isEditing && <PhraseDialog phrase={phrase} onClose={() => setIsEditing(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  counter: { flexGrow: 1, justifyContent: "center", gap: SPACE.s },
  // As wide as the arrow at the other side, so that the phrase is over the ring.
  phrase: { paddingStart: 30 },
});

export default Counter;

/*
What scrolls above the ring: the phrase, which opens the list of phrases, the way to its target, and today's totals.
*/
