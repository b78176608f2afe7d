import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { Services } from "../../Services/services";
import type { RootState } from "../state";
import type { Persistence } from "../storage/persistence";

interface Extra extends Services {
  persistence: Persistence;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Extra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;

/*
The types of an action that needs the state, the time or a service.
*/
