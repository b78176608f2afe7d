import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsKhatmaComplete, selectReadingPosition } from "../../Redux/selectors/quran";
import { startNewKhatma } from "../../Redux/thunks/quran";
import { useTapGuard } from "../Components/Gestures/doubleTap";
import { useWording } from "../Components/hooks/appContext";
import type { OpenPage } from "../Components/Mushaf/useLeafing";
import Button from "../Components/Ui/Button";

interface ReadOnButtonProps {
  onOpen: OpenPage;
}

const ReadOnButton = ({ onOpen }: ReadOnButtonProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const isComplete = useAppSelector(selectIsKhatmaComplete);
  const page = useAppSelector((state) => selectReadingPosition(state).page);
  const [guarded, guard] = useTapGuard();
  const startNew = () => {
    guard();
    dispatch(startNewKhatma());
  };

  return (
    <Button
      label={isComplete ? t("khatma.startNew") : t("khatma.read", { page })}
      onPress={isComplete ? startNew : () => onOpen(page)}
      style={[styles.main, guarded]}
    />
  );
};

const styles = StyleSheet.create({ main: { flexGrow: 3 } });

export default ReadOnButton;

/*
Reads on from where the user stopped, or starts the next khatma once this one is complete.
*/
