import { useState } from "react";
import { StyleSheet } from "react-native";

import type { DhikrPhrase } from "../../Content/Adhkar/phrases";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectPhraseCount } from "../../Redux/selectors/dhikr";
import { resetDhikr, undoDhikr } from "../../Redux/thunks/dhikr";
import { SPACE } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Confirm from "../Components/Ui/Confirm";
import Line from "../Components/Ui/Line";
import PhraseDialog from "./PhraseDialog";
import { usePhraseName } from "./usePhraseName";

interface CounterActionsProps {
  phrase: DhikrPhrase;
}

const ResetDialog = ({ phrase, onClose }: CounterActionsProps & { onClose: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const nameOf = usePhraseName();
  const counted = useAppSelector((state) => selectPhraseCount(state, phrase.id));
  const reset = () => {
    dispatch(resetDhikr());
    onClose();
  };
  return (
    <Confirm
      title={t("dhikr.resetTitle")}
      text={t("dhikr.resetText", { phrase: nameOf(phrase.id), counted })}
      action={t("dhikr.reset")}
      onConfirm={reset}
      onCancel={onClose}
    />
  );
};

const CounterActions = ({ phrase }: CounterActionsProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const isAtZero = useAppSelector((state) => !selectPhraseCount(state, phrase.id));
  const [dialog, setDialog] = useState<"reset" | "edit" | null>(null);
  const look = { kind: "plain", compact: true, style: styles.action } as const;

  return (
    <>
      <Line>
        <Button {...look} label={t("common.undo")} disabled={isAtZero} onPress={() => dispatch(undoDhikr())} />
        <Button {...look} label={t("dhikr.reset")} disabled={isAtZero} onPress={() => setDialog("reset")} />
        <Button
          {...look}
          label={t(phrase.builtIn ? "dhikr.target" : "common.edit")}
          onPress={() => setDialog("edit")}
        />
      </Line>
      {dialog === "reset" && <ResetDialog phrase={phrase} onClose={() => setDialog(null)} />}
      {dialog === "edit" && <PhraseDialog phrase={phrase} onClose={() => setDialog(null)} />}
    </>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1, marginTop: SPACE.xs } });

export default CounterActions;

/*
Undo, reset, and the way to the chosen phrase's target.
*/
