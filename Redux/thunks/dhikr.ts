import { isSamePhrase, tidyPhrase } from "../../Worship/dhikr";
import { selectChosenPhrase, selectPhraseCount } from "../selectors/dhikr";
import { dhikrCounted } from "../slices/dhikr";
import { phraseSaved } from "../slices/phrases";
import type { AppThunk } from "./thunk";

/** Changes today's count of the chosen phrase, and gives the new one. */
const changeCount =
  (change: (count: number) => number): AppThunk<number> =>
  (dispatch, getState) => {
    const state = getState();
    const phraseId = selectChosenPhrase(state).id;
    const count = change(selectPhraseCount(state, phraseId));
    dispatch(dhikrCounted({ day: state.clock.today, phraseId, count }));
    return count;
  };

export const countDhikr =
  (): AppThunk =>
  (dispatch, getState, { haptics }) => {
    const count = dispatch(changeCount((before) => before + 1));
    if (count % selectChosenPhrase(getState()).target) haptics.tap();
    else haptics.success();
  };

export const undoDhikr = () => changeCount((count) => Math.max(0, count - 1));

export const resetDhikr = () => changeCount(() => 0);

/** Without an id it is a new phrase, unless it repeats a deleted one, which then comes back with its counts. */
export const savePhrase =
  (text: string, target: number, id?: string): AppThunk =>
  (dispatch, getState, { device }) => {
    const known = getState().phrases.own.find((phrase) => isSamePhrase(phrase.text, text));
    dispatch(phraseSaved({ id: id ?? known?.id ?? device.newId(), text: tidyPhrase(text), target }));
  };

/*
What the user does at the dhikr counter.
*/
