import { createSlice } from '@reduxjs/toolkit';

const stoppedState = { isReady: false, isStalled: false, localValues: {} };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { ...stoppedState, isOnline: true },
  reducers: {
    syncStarted: (state, { payload }) => ({
      ...state,
      isReady: true,
      localValues: payload.localValues,
    }),
    syncStopped: state => ({ ...state, ...stoppedState }),
    connectivityChanged: (state, { payload }) => {
      state.isOnline = payload.isOnline;
    },
    stallChanged: (state, { payload }) => {
      state.isStalled = payload.isStalled;
    },
    localValueChanged: (state, { payload }) => {
      state.localValues[payload.key] = payload.value;
    },
  },
});

export const { syncStarted, syncStopped, connectivityChanged, stallChanged, localValueChanged } =
  syncSlice.actions;

export const selectIsOnline = state => state.sync.isOnline;
/** True once the first screen's documents are loaded from storage. */
export const selectIsSyncReady = state => state.sync.isReady;
/** True while sending fails although the phone reports a connection. */
export const selectIsStalled = state => state.sync.isStalled;
export const selectLocalValue = (state, key) => state.sync.localValues[key] ?? null;
