import type { Language } from "../../Language/wording";
import { withTimeout } from "../../Services/withTimeout";
import { selectHasAccess } from "../selectors/rules";
import { settingsChanged } from "../slices/settings";
import { noteError } from "./errors";
import { LIFT_DEADLINE } from "./lifts";
import type { AppThunk } from "./thunk";
import { wake } from "./wake";

/** Answers whether every change made so far has been stored. If not, the user is already being offered Retry. */
export const confirmStored =
  (): AppThunk<Promise<boolean>> =>
  (_, __, { persistence }) =>
    persistence.save();

/** The direction is fixed for a run of the app, so a change restarts it. Call this only once the language is stored. */
export const applyDirection =
  (): AppThunk =>
  (_, getState, { layout }) => {
    const { language } = getState().settings;
    if (language) layout.setDirection(language === "ar");
  };

export const changeLanguage =
  (language: Language): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    dispatch(settingsChanged({ language }));
    await persistence.save();
    if (getState().settings.language === language) dispatch(applyDirection());
  };

export const retryWrite =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    const { language } = getState().settings;
    await persistence.retry();
    if (getState().settings.language !== language) dispatch(applyDirection());
  };

/** Shields go first, because onboarding could not say that one had stayed. Rejects if Screen Time or storage refuses. */
export const eraseData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, screenTime }) => {
    try {
      if (selectHasAccess(getState())) await withTimeout(LIFT_DEADLINE, screenTime.cancelAll());
      await persistence.erase();
    } catch (error) {
      dispatch(noteError("reset", error));
      throw error;
    } finally {
      void dispatch(wake());
    }
  };

/*
What a user can do that waits on storage.
*/
