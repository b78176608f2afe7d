import { useState } from "react";

// Rules and state
import type { DhikrPhrase } from "../../Content/Adhkar/phrases";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectPhrases } from "../../Redux/selectors/dhikr";
import { phraseDeleted, targetChanged } from "../../Redux/slices/phrases";
import { savePhrase } from "../../Redux/thunks/dhikr";
import { DHIKR_LIMITS, isSamePhrase, parseTarget, phraseProblem } from "../../Worship/dhikr";

// Parts
import Chips from "../Components/Forms/Chips";
import Field from "../Components/Forms/Field";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Question from "../Components/Ui/Question";
import { usePhraseName } from "./usePhraseName";

interface PhraseDialogProps {
  /** Without one, it adds a phrase. */
  phrase?: DhikrPhrase;
  onClose: () => void;
}

const USUAL_TARGETS = [33, 100, 1000] as const;

const PhraseDialog = ({ phrase, onClose }: PhraseDialogProps) => {
  const dispatch = useAppDispatch();
  const { t, n } = useWording();
  const nameOf = usePhraseName();
  const others = useAppSelector(selectPhrases).filter(({ id }) => id !== phrase?.id);
  const [text, setText] = useState(phrase ? nameOf(phrase.id) : "");
  const [typedTarget, setTypedTarget] = useState(n(phrase?.target ?? USUAL_TARGETS[0]));
  const [hasTried, setHasTried] = useState(false);
  const [question, setQuestion] = useState<"delete" | "discard" | null>(null);
  const problem = phrase?.builtIn ? null : phraseProblem(text, others);
  const target = parseTarget(typedTarget);

  const save = () => {
    if (problem || !target) return setHasTried(true);
    if (phrase?.builtIn) dispatch(targetChanged({ id: phrase.id, target }));
    else dispatch(savePhrase(text, target, phrase?.id));
    onClose();
  };

  const keep = () => setQuestion(null);
  const leave = text.trim() === (phrase ? nameOf(phrase.id) : "") ? onClose : () => setQuestion("discard");

  if (question === "discard") {
    return (
      <Dialog title={t("common.discardTitle")} onClose={keep}>
        <Question text={t("common.discardText")} action={t("common.discard")} onConfirm={onClose} onCancel={keep} />
      </Dialog>
    );
  }
  if (phrase && question === "delete") {
    const remove = () => {
      dispatch(phraseDeleted(phrase.id));
      onClose();
    };
    return (
      <Dialog title={t("dhikr.deleteTitle")} onClose={keep}>
        <Question
          text={t("dhikr.deleteText", { phrase: nameOf(phrase.id) })}
          action={t("common.delete")}
          onConfirm={remove}
          onCancel={keep}
        />
      </Dialog>
    );
  }

  return (
    <Dialog holdsInput title={t(`dhikr.${!phrase ? "add" : phrase.builtIn ? "target" : "edit"}`)} onClose={leave}>
      {phrase?.builtIn ? (
        <Label kind="heading" centered>
          {text}
        </Label>
      ) : (
        <Field
          label={t("dhikr.phrase")}
          value={text}
          onChangeText={setText}
          autoFocus={!phrase}
          autoCorrect={false}
          onSubmitEditing={save}
          problem={hasTried && problem && t(`dhikr.${problem}`, { max: DHIKR_LIMITS.text })}
        />
      )}
      {phrase && !phrase.builtIn && !problem && !isSamePhrase(text, phrase.textAr) && (
        <Hint>{t("dhikr.rewritten")}</Hint>
      )}
      <Field
        label={t("dhikr.target")}
        value={typedTarget}
        onChangeText={setTypedTarget}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={save}
        problem={hasTried && !target && t("common.wholeNumber", { min: 1, max: DHIKR_LIMITS.target })}
      />
      <Chips
        label={t("dhikr.usualTargets")}
        options={USUAL_TARGETS.map((value) => ({ value, label: n(value) }))}
        chosen={target ?? 0}
        onPress={(value) => setTypedTarget(n(value))}
      />
      <Button label={t("common.save")} onPress={save} />
      {phrase && !phrase.builtIn && (
        <Button
          compact
          kind="plain"
          icon="trash-can-outline"
          label={t("dhikr.delete")}
          onPress={() => setQuestion("delete")}
        />
      )}
      <Button kind="quiet" label={t("common.cancel")} onPress={leave} />
    </Dialog>
  );
};

export default PhraseDialog;

/*
Adds, edits or deletes the user's own phrase. Of a built-in phrase, only the target changes.
*/
