import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getDateAt, MINUTE_MS } from '@postreel/functions/domain/dates';

/** Minutes ahead of UTC in the phone's time zone at `instant`. */
export function getUtcOffsetMinutes(instant) {
  return 0 - new Date(instant).getTimezoneOffset();
}

export function getLocalDate(instant) {
  return getDateAt(instant, getUtcOffsetMinutes(instant));
}

function getMinuteStart(instant) {
  return instant - (instant % MINUTE_MS);
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({
    serverOffset: 0,
    latestServerTime: 0,
    minuteStart: getMinuteStart(Date.now()),
  }),
  reducers: {
    serverTimeReceived: (state, { payload: { serverOffset, latestServerTime } }) => {
      state.serverOffset = serverOffset;
      state.latestServerTime = latestServerTime;
    },
    clockTicked: (state, { payload: { phoneTime } }) => {
      state.minuteStart = getMinuteStart(phoneTime + state.serverOffset);
    },
  },
});

export const { serverTimeReceived, clockTicked } = clockSlice.actions;

export const selectLatestServerTime = state => state.clock.latestServerTime;
/** The current instant, to the minute. */
export const selectNow = state => state.clock.minuteStart;
export const selectToday = createSelector([selectNow], getLocalDate);

/** The phone's clock, corrected by its last known difference from the server's. */
export function getServerNow(state) {
  return Date.now() + state.clock.serverOffset;
}
