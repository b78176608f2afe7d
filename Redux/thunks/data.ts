import type { Language } from "../../Language/wording";
import { withTimeout } from "../../Services/withTimeout";
import { selectHasAccess } from "../selectors/rules";
import { settingsChanged } from "../slices/settings";
import { LIFT_DEADLINE } from "./lifts";
import type { AppThunk } from "./thunk";
import { wake } from "./wake";

/** The layout's direction is fixed for a run of the app, so a change of direction restarts it, once it is stored. */
export const changeLanguage =
  (language: Language): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, layout }) => {
    dispatch(settingsChanged({ language, digits: null }));
    await persistence.save();
    if (getState().settings.language === language) layout.setDirection(language === "ar");
  };

export const retryWrite =
  (): AppThunk<Promise<boolean>> =>
  (_, __, { persistence }) =>
    persistence.retry();

/** Rejects if storage refuses. */
export const continueWithoutDamaged =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { persistence, clock }) => {
    await persistence.setAsideDamaged(clock.now());
    void dispatch(wake());
  };

/** Shields go first, because onboarding could not say that one had stayed. Rejects if Screen Time or storage refuses. */
export const eraseData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, screenTime }) => {
    try {
      if (selectHasAccess(getState())) await withTimeout(LIFT_DEADLINE, screenTime.cancelAll());
      await persistence.erase();
    } finally {
      void dispatch(wake());
    }
  };

/*
What a user can do that waits on storage.
*/
