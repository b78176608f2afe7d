import { errorNoted } from "../slices/errors";
import type { AppThunk } from "./thunk";

export const noteError =
  (where: string, error: unknown): AppThunk =>
  (dispatch, _, { clock }) =>
    void dispatch(errorNoted({ at: clock.now(), where, error }));

/** Gives the work back, having noted the cause if it rejects. */
export const noted =
  <Result>(where: string, work: Promise<Result>): AppThunk<Promise<Result>> =>
  (dispatch) => {
    work.catch((error: unknown) => dispatch(noteError(where, error)));
    return work;
  };

/*
Keeps the cause of a failure.
*/
