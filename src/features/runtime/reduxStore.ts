import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { reminderSlice } from '../reminders/reminderSlice';
import { sessionSlice } from '../session/sessionSlice';
import { syncSlice } from '../sync/syncSlice';

const rootReducer = combineSlices(reminderSlice, sessionSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type ReduxStore = Store<RootState>;

export function createReduxStore(): ReduxStore {
  return configureStore({
    reducer: rootReducer,
    // The development checks walk the whole queue on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
