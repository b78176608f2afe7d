import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectChosenPhrase, selectPhrases } from "../../Redux/selectors/dhikr";
import { phraseChosen } from "../../Redux/slices/phrases";
import Dropdown from "../Components/Forms/Dropdown";
import { useWording } from "../Components/hooks/appContext";
import { useKeepAwake } from "../Components/hooks/useKeepAwake";
import CounterActions from "./CounterActions";
import Meaning from "./Meaning";
import Ring from "./Ring";
import TodaysTotals from "./TodaysTotals";
import { usePhraseName } from "./usePhraseName";

const Counter = () => {
  useKeepAwake();
  const dispatch = useAppDispatch();
  const { t, language } = useWording();
  const nameOf = usePhraseName();
  const phrases = useAppSelector(selectPhrases);
  const phrase = useAppSelector(selectChosenPhrase);

  return (
    <>
      <Dropdown
        kind="heading"
        label={t("dhikr.phrase")}
        options={phrases.map(({ id }) => ({ value: id, label: nameOf(id) }))}
        value={phrase.id}
        onChange={(id) => dispatch(phraseChosen(id))}
      />
      <Ring phrase={phrase} />
      {language === "en" && phrase.builtIn && <Meaning phrase={phrase} />}
      <CounterActions phrase={phrase} />
      <TodaysTotals />
    </>
  );
};

export default Counter;

/*
The counter's parts. Those that show a count subscribe by themselves, so a tap redraws nothing else.
*/
