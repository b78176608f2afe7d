import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsKhatmaComplete, selectPlace } from "../../Redux/selectors/quran";
import { startNewKhatma } from "../../Redux/thunks/quran";
import Button from "../Components/Button";
import { useWording } from "../Components/hooks";
import Line from "../Components/Line";
import type { OpenPage } from "../Components/Mushaf/useLeafing";
import { useTapGuard } from "../Components/Mushaf/useTapGuard";

interface KhatmaActionsProps {
  onOpen: OpenPage;
  onLogRange: () => void;
}

const KhatmaActions = ({ onOpen, onLogRange }: KhatmaActionsProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const isComplete = useAppSelector(selectIsKhatmaComplete);
  const page = useAppSelector((state) => selectPlace(state).page);
  const [guarded, guard] = useTapGuard();
  const startNew = () => {
    guard();
    dispatch(startNewKhatma());
  };

  return (
    <Line>
      <Button kind="plain" label={t("khatma.logRange")} onPress={onLogRange} style={styles.side} />
      <Button
        label={isComplete ? t("khatma.startNew") : t("khatma.read", { page })}
        onPress={isComplete ? startNew : () => onOpen(page)}
        style={[styles.main, guarded]}
      />
    </Line>
  );
};

const styles = StyleSheet.create({ side: { flexGrow: 1 }, main: { flexGrow: 3 } });

export default KhatmaActions;

/*
Reads on from where the user stopped, or starts the next khatma once this one is complete.
*/
