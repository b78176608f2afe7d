import { isSamePhrase, tidyPhrase } from "../../Worship/dhikr";
import { tasbihStepAfter } from "../../Worship/tasbih";
import { selectLatestDay } from "../selectors/clock";
import { selectChosenPhrase, selectPhraseCount } from "../selectors/dhikr";
import { dhikrCounted } from "../slices/dhikr";
import { phraseDeleted, phraseSaved } from "../slices/phrases";
import type { AppThunk } from "./thunk";

/** Adds to today's count of a phrase, the chosen one unless it is named, and gives the new count. */
const addToCount =
  (added: number, id?: string): AppThunk<number> =>
  (dispatch, getState) => {
    const state = getState();
    const phraseId = id ?? selectChosenPhrase(state).id;
    const count = Math.max(0, selectPhraseCount(state, phraseId) + added);
    dispatch(dhikrCounted({ day: selectLatestDay(state), phraseId, count }));
    return count;
  };

export const countDhikr =
  (): AppThunk =>
  (dispatch, getState, { haptics }) => {
    if (dispatch(addToCount(1)) % selectChosenPhrase(getState()).target) haptics.tap();
    else haptics.success();
  };

export const undoDhikr = () => addToCount(-1);

export const resetDhikr = () => addToCount(-Infinity);

/** This and `undoTasbih` take the taps of a tasbih so far, and give them back as they then stand. */
export const countTasbih =
  (taps: number): AppThunk<number> =>
  (dispatch, _, { haptics }) => {
    const step = tasbihStepAfter(taps);
    if (!step) return taps;
    dispatch(addToCount(1, step.phraseId));
    if (step.counted + 1 < step.target) haptics.tap();
    else haptics.success();
    return taps + 1;
  };

export const undoTasbih =
  (taps: number): AppThunk<number> =>
  (dispatch) => {
    const step = taps > 0 && tasbihStepAfter(taps - 1);
    if (!step) return taps;
    dispatch(addToCount(-1, step.phraseId));
    return taps - 1;
  };

/**
 * Other words are another phrase, so the days before keep the name that they were counted under, and only today's count
 * goes with an edit. Words that repeat a deleted phrase bring it back with its counts.
 */
export const savePhrase =
  (text: string, target: number, editedId?: string): AppThunk =>
  (dispatch, getState, { device }) => {
    const same = getState().phrases.own.filter((phrase) => isSamePhrase(phrase.text, text));
    const id = (same.find((phrase) => phrase.id === editedId) ?? same[0])?.id ?? device.newId();
    dispatch(phraseSaved({ id, text: tidyPhrase(text), target }));
    if (!editedId || editedId === id) return;
    dispatch(phraseDeleted(editedId));
    dispatch(addToCount(selectPhraseCount(getState(), editedId), id));
    dispatch(addToCount(-Infinity, editedId));
  };

/*
What the user does at the dhikr counter and in the tasbih after a prayer.
*/
