import { combineSlices, createAction, type Reducer } from "@reduxjs/toolkit";

// Stored
import { access } from "./slices/access";
import { adhkar } from "./slices/adhkar";
import { alerts } from "./slices/alerts";
import { dhikr } from "./slices/dhikr";
import { errors } from "./slices/errors";
import { history } from "./slices/history";
import { khatma } from "./slices/khatma";
import { mosque } from "./slices/mosque";
import { occurrences } from "./slices/occurrences";
import { pastKhatmas } from "./slices/pastKhatmas";
import { phrases } from "./slices/phrases";
import { prayers } from "./slices/prayers";
import { prayerTimes } from "./slices/prayerTimes";
import { ramadan } from "./slices/ramadan";
import { reading } from "./slices/reading";
import { recovery } from "./slices/recovery";
import { rules } from "./slices/rules";
import { settings } from "./slices/settings";
import { subscription } from "./slices/subscription";
import { tasks } from "./slices/tasks";
import { timeline } from "./slices/timeline";

// For this run only
import { alarmStatus } from "./slices/alarmStatus";
import { clock } from "./slices/clock";
import { offer } from "./slices/offer";
import { storage } from "./slices/storage";
import { sync } from "./slices/sync";
import { travel } from "./slices/travel";

import { isMonth, SLICE_NAMES, type Documents } from "./storage/format";

const slices = combineSlices(
  access,
  adhkar,
  alarmStatus,
  alerts,
  clock,
  dhikr,
  errors,
  history,
  khatma,
  mosque,
  occurrences,
  offer,
  pastKhatmas,
  phrases,
  prayers,
  prayerTimes,
  ramadan,
  reading,
  recovery,
  rules,
  settings,
  storage,
  subscription,
  sync,
  tasks,
  timeline,
  travel,
);

export type RootState = ReturnType<typeof slices>;

export const documentsReplaced = createAction<Documents>("documentsReplaced");
export const dataErased = createAction("dataErased");

/** What is stored of the state, in the order in which it is written. */
export const documentsOf = (state: RootState): Documents => ({
  ...state.history,
  ...Object.fromEntries(SLICE_NAMES.map((name) => [name, state[name]])),
});

const withDocument = (state: RootState, [name, value]: [string, unknown]) =>
  (isMonth(name)
    ? { ...state, history: { ...state.history, [name]: value } }
    : { ...state, [name]: value }) as RootState;

export const rootReducer: Reducer<RootState> = (state, action) => {
  if (state && documentsReplaced.match(action)) return Object.entries(action.payload).reduce(withDocument, state);
  return slices(state && dataErased.match(action) ? { clock: state.clock, storage: state.storage } : state, action);
};

/*
The whole state, and how it maps to stored documents.
*/
