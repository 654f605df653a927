import { configureStore } from '@reduxjs/toolkit';
import { clockSlice } from './clock/clockSlice';
import { sessionSlice } from './session/sessionSlice';
import { reduceDocuments } from './sync/documentsSlice';
import { outboxSlice } from './sync/outboxSlice';
import { syncSlice } from './sync/syncSlice';

/** Thunks receive `thunkContext` as their third parameter. */
export function createStore(thunkContext) {
  return configureStore({
    reducer: {
      clock: clockSlice.reducer,
      documents: reduceDocuments,
      outbox: outboxSlice.reducer,
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
    },
    // The development checks would traverse every cached document on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkContext },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
