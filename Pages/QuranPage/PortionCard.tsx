import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import {
  selectIsKhatmaComplete,
  selectKhatmaPage,
  selectLastLogged,
  selectTurnedPages,
} from "../../Redux/selectors/khatma";
import { selectArePagesFirm } from "../../Redux/selectors/quran";
import { selectNextPortionDay } from "../../Redux/selectors/quranPortion";
import { logPages, startNewKhatma, undoLogging } from "../../Redux/thunks/khatma";
import { SPACE } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import { listedPages } from "../Components/Mushaf/listedPages";
import type { Open } from "../Components/Mushaf/useLeafing";
import { usePortion } from "../Components/Mushaf/usePortion";
import Button from "../Components/Ui/Button";
import Card from "../Components/Ui/Card";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import ProgressBar from "../Components/Ui/ProgressBar";
import StarBadge from "../Components/Ui/StarBadge";
import { useDayName } from "./useDayName";

interface PortionCardProps {
  onOpen: Open;
  onLogRange: () => void;
}

/** More pages than this show as a bar. */
const MOST_STARS = 10;

const PortionCard = ({ onOpen, onLogRange }: PortionCardProps) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const named = useDayName();
  const { read, left, title, note } = usePortion();
  const page = useAppSelector(selectKhatmaPage);
  const isComplete = useAppSelector(selectIsKhatmaComplete);
  const logged = useAppSelector(selectLastLogged);
  const turned = useAppSelector(selectTurnedPages);
  const isFirm = useAppSelector(selectArePagesFirm);
  const nextDay = useAppSelector(selectNextPortionDay);
  const pages = [...read, ...left];
  const hint = nextDay ? t("khatma.nextPortion", { date: named(nextDay) }) : !pages.length && t("khatma.noPortionHint");

  return (
    <Card style={styles.card}>
      <Line spread>
        <Label role="heading" aria-level={2} kind="strong" style={styles.words}>
          {isComplete ? t("khatma.complete") : title}
        </Label>
        {!!note && !isComplete && <Hint>{note}</Hint>}
      </Line>
      {pages.length > MOST_STARS && <ProgressBar share={read.length / pages.length} />}
      {pages.length > 0 && pages.length <= MOST_STARS && (
        <Line>
          {pages.map((each, index) => (
            <StarBadge key={each} holds={each} filled={index < read.length} />
          ))}
        </Line>
      )}
      {!!hint && !isComplete && <Hint>{hint}</Hint>}
      {turned.length > 0 && !isFirm && (
        <Button
          compact
          kind="outline"
          icon="check"
          label={t("quran.markListed", { listed: listedPages(turned, wording) })}
          onPress={() => dispatch(logPages(turned))}
        />
      )}
      <Line>
        <Button
          label={isComplete ? t("khatma.startNew") : t("khatma.read", { page })}
          onPress={() => (isComplete ? dispatch(startNewKhatma()) : onOpen({}))}
          style={styles.main}
        />
        <Button kind="outline" label={t("khatma.logRange")} onPress={onLogRange} style={styles.side} />
      </Line>
      {logged && logged.pages.length > 1 && (
        <Button
          kind="quiet"
          icon="undo"
          label={t("khatma.takeBack", { count: logged.pages.length })}
          onPress={() => dispatch(undoLogging(logged.at))}
          style={styles.undo}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.m },
  words: { flexShrink: 1 },
  main: { flexGrow: 3 },
  side: { flexGrow: 1 },
  undo: { marginVertical: -SPACE.s },
});

export default PortionCard;

/*
Today's pages, and the way on into them.
*/
