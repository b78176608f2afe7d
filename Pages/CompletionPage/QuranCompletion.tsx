import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "react-redux";

import type { Block } from "../../Blocking/blocks";
import type { OfType } from "../../Blocking/kinds/kinds";
import { useAppDispatch } from "../../Redux/hooks";
import { selectOpeningPage } from "../../Redux/selectors/quran";
import type { RootState } from "../../Redux/state";
import { runTimers } from "../../Redux/thunks/quran";
import { useWording } from "../Components/hooks/appContext";
import LogRangeDialog from "../Components/Mushaf/LogRangeDialog";
import Mushaf from "../Components/Mushaf/Mushaf";
import Button from "../Components/Ui/Button";
import Line from "../Components/Ui/Line";
import type { CompletionProps } from "./completion";
import ReadingProgress from "./ReadingProgress";
import WaysOut from "./WaysOut";

const QuranCompletion = ({ block, header, onBack }: CompletionProps<OfType<Block, "quran">>) => {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { t } = useWording();
  const [opensAt] = useState(() => selectOpeningPage(store.getState(), block));
  const [isLogging, setIsLogging] = useState(false);
  useFocusEffect(useCallback(() => dispatch(runTimers()), [dispatch]));

  const footer = (
    <Line style={styles.footer}>
      <Button kind="quiet" label={t("quran.fromPaper")} onPress={() => setIsLogging(true)} />
      <WaysOut block={block} onDone={onBack} />
    </Line>
  );

  return (
    <>
      <Mushaf
        opensAt={opensAt}
        onBack={onBack}
        header={header}
        status={<ReadingProgress block={block} />}
        footer={footer}
      />
      {isLogging && <LogRangeDialog title={t("quran.fromPaper")} onClose={() => setIsLogging(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ footer: { justifyContent: "space-evenly", gap: 0 } });

export default QuranCompletion;

/*
The reader with a block's timer or page count in view, and page entry for those who read a paper mushaf.
*/
