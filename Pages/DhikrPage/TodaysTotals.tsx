import { memo } from "react";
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
import ListHeading from "../Components/Ui/ListHeading";
import Row from "../Components/Ui/Row";
import { usePhraseName } from "./usePhraseName";

const Heading = () => {
  const { t } = useWording();
  return <ListHeading title={t("dhikr.today")} note={t("dhikr.total", { total: useAppSelector(selectDhikrToday) })} />;
};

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

const TodaysTotals = () => {
  const { t } = useWording();
  const ids = useAppSelector(selectCountedPhraseIds, shallowEqual);
  if (!ids.length) return <Hint centered>{t("dhikr.nothingToday")}</Hint>;
  return (
    <View>
      <Heading />
      {ids.map((id) => (
        <PhraseTotal key={id} id={id} />
      ))}
    </View>
  );
};

export default memo(TodaysTotals);

/*
Each phrase counted today. A star fills at its target, and a tap takes that phrase up again.
*/
