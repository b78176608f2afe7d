import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectCountsToday, selectDhikrToday, selectPhrases } from "../../Redux/selectors/dhikr";
import { phraseChosen } from "../../Redux/slices/phrases";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Hint from "../Components/Ui/Hint";
import Row from "../Components/Ui/Row";
import { usePhraseName } from "./usePhraseName";

const TodaysTotals = () => {
  const dispatch = useAppDispatch();
  const { t, joined } = useWording();
  const nameOf = usePhraseName();
  const counts = useAppSelector(selectCountsToday);
  const total = useAppSelector(selectDhikrToday);
  const phrases = useAppSelector(selectPhrases);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  const rowOf = ([id, count]: [string, number]) => {
    const listed = phrases.find((phrase) => phrase.id === id);
    const takeUp = () => {
      dispatch(phraseChosen(id));
      close();
    };
    return (
      <Row
        key={id}
        star={count}
        filled={listed && count >= listed.target}
        title={nameOf(id)}
        detail={t("dhikr.times", { count })}
        onPress={listed && takeUp}
      />
    );
  };

  return (
    <>
      {total ? (
        <Button
          compact
          kind="plain"
          label={joined(t("dhikr.today"), t("dhikr.total", { total }))}
          onPress={() => setIsOpen(true)}
          style={styles.total}
        />
      ) : (
        <Hint style={styles.hint}>{t("dhikr.nothingToday")}</Hint>
      )}
      {isOpen && (
        <Dialog title={t("dhikr.today")} onClose={close}>
          <View>{Object.entries(counts ?? {}).map(rowOf)}</View>
          <Button kind="quiet" label={t("common.close")} onPress={close} />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({ total: { flexGrow: 1 }, hint: { flexGrow: 1, flexBasis: 150 } });

export default TodaysTotals;

/*
Today's total, which opens on each phrase's count. A star fills at its target, and a tap takes that phrase up again.
*/
