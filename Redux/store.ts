import { configureStore, weakMapMemoize, type Store } from "@reduxjs/toolkit";

import type { Services } from "../Services/services";
import type { RootState } from "./state";
import { documentStoreOver } from "./storage/documentStore";
import { MIGRATIONS } from "./storage/migrations/migrations";
import { persistenceFor } from "./storage/persistence";
import { followPhone } from "./sync/followPhone";
import { syncListener } from "./sync/listener";
import { readClock } from "./thunks/clock";
import type { AppDispatch } from "./thunks/thunk";
import { wake } from "./thunks/wake";

export const createApp = (services: Services, migrations = MIGRATIONS) => {
  const persistence = persistenceFor(documentStoreOver(services.storage, migrations), () => store);
  const { middleware, settled } = syncListener();
  const store: Store<RootState> & { dispatch: AppDispatch } = configureStore({
    reducer: persistence.reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, persistence } },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(middleware),
  });
  store.dispatch(readClock());
  store.dispatch(followPhone());

  return {
    store,
    /** The road that launch and background refresh take. It resolves once the plan is handed over and stored. */
    refresh: async () => {
      await store.dispatch(wake());
      await settled();
      await persistence.save();
    },
  };
};

/** The screens and the background refresh share one store, so that neither writes over the other. */
export const appFor = weakMapMemoize((services: Services) => createApp(services));

/*
Builds the store around a set of services.
*/
