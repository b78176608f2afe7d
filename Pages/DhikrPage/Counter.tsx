import { useState } from "react";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectChosenPhrase, selectPhrases } from "../../Redux/selectors/dhikr";
import { phraseChosen } from "../../Redux/slices/phrases";
import PhraseText from "../Components/Dhikr/PhraseText";
import Dropdown from "../Components/Forms/Dropdown";
import { useWording } from "../Components/hooks/appContext";
import { useKeepAwake } from "../Components/hooks/useKeepAwake";
import Button from "../Components/Ui/Button";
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
    <>
      <Dropdown
        kind="heading"
        label={t("dhikr.phrase")}
        options={phrases.map(({ id }) => ({ value: id, label: nameOf(id) }))}
        value={phrase.id}
        onChange={(id) => dispatch(phraseChosen(id))}
      >
        <PhraseText phrase={phrase} />
      </Dropdown>
      <TodaysTotals>
        <Button
          compact
          kind="plain"
          icon="pencil-outline"
          label={t(phrase.builtIn ? "dhikr.target" : "common.edit")}
          onPress={() => setIsEditing(true)}
        />
      </TodaysTotals>
      {isEditing && <PhraseDialog phrase={phrase} onClose={() => setIsEditing(false)} />}
    </>
  );
};

export default Counter;

/*
What scrolls above the ring: the phrase, which opens the list of phrases, the way to its target, and today's totals.
*/
