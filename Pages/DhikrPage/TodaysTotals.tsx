import type { ReactNode } from "react";
import { View } from "react-native";
import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import {
  selectCountedPhraseIds,
  selectDhikrToday,
  selectPhraseCount,
  selectPhrases,
} from "../../Redux/selectors/dhikr";
import { phraseChosen } from "../../Redux/slices/phrases";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import Row from "../Components/Ui/Row";
import { usePhraseName } from "./usePhraseName";

interface TodaysTotalsProps {
  /** Opposite the heading. */
  children: ReactNode;
}

const Total = () => <Hint>{useWording().t("dhikr.total", { total: useAppSelector(selectDhikrToday) })}</Hint>;

const PhraseTotal = ({ id }: { id: string }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const nameOf = usePhraseName();
  const count = useAppSelector((state) => selectPhraseCount(state, id));
  const listed = useAppSelector(selectPhrases).find((phrase) => phrase.id === id);
  return (
    <Row
      star={count}
      filled={listed && count >= listed.target}
      title={nameOf(id)}
      detail={t("dhikr.times", { count })}
      onPress={listed && (() => dispatch(phraseChosen(id)))}
    />
  );
};

const TodaysTotals = ({ children }: TodaysTotalsProps) => {
  const { t } = useWording();
  const ids = useAppSelector(selectCountedPhraseIds, shallowEqual);
  return (
    <View>
      <Line spread>
        <Line>
          <Label role="heading" aria-level={2} kind="heading">
            {t("dhikr.today")}
          </Label>
          {ids.length > 0 && <Total />}
        </Line>
        {children}
      </Line>
      {!ids.length && <Hint>{t("dhikr.nothingToday")}</Hint>}
      {ids.map((id) => (
        <PhraseTotal key={id} id={id} />
      ))}
    </View>
  );
};

export default TodaysTotals;

/*
Each phrase counted today. A star fills at its target, and a tap takes that phrase up again. The parts that show a count
subscribe by themselves, so a tap redraws nothing else.
*/
