import { useState } from "react";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectChosenPhrase, selectPhraseCount } from "../../Redux/selectors/dhikr";
import { countDhikr, resetDhikr, undoDhikr } from "../../Redux/thunks/dhikr";
import { roundOf } from "../../Worship/dhikr";
import Ring from "../Components/Dhikr/Ring";
import { useWording } from "../Components/hooks/appContext";
import Confirm from "../Components/Ui/Confirm";
import IconButton from "../Components/Ui/IconButton";
import { usePhraseName } from "./usePhraseName";

const PhraseRing = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const nameOf = usePhraseName();
  const { id, target } = useAppSelector(selectChosenPhrase);
  const count = useAppSelector((state) => selectPhraseCount(state, id));
  const [isResetting, setIsResetting] = useState(false);
  const { round, counted } = roundOf(count, target);

  const reset = () => {
    dispatch(resetDhikr());
    setIsResetting(false);
  };

  return (
    <>
      <Ring
        subject={id}
        count={count}
        share={counted / target}
        above={round > 1 && t("dhikr.round", { round })}
        below={round > 1 ? t("dhikr.inRound", { counted, target }) : t("dhikr.of", { target })}
        onCount={() => dispatch(countDhikr())}
        onUndo={count ? () => dispatch(undoDhikr()) : undefined}
        action={
          <IconButton
            filled
            icon="restart"
            label={t("dhikr.reset")}
            disabled={!count}
            onPress={() => setIsResetting(true)}
          />
        }
      />
      {isResetting && (
        <Confirm
          title={t("dhikr.resetTitle")}
          text={t("dhikr.resetText", { phrase: nameOf(id), counted: count })}
          action={t("dhikr.reset")}
          onConfirm={reset}
          onCancel={() => setIsResetting(false)}
        />
      )}
    </>
  );
};

export default PhraseRing;

/*
Today's count of the chosen phrase, in a ring that fills towards its target.
*/
