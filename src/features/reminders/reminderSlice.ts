import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNotification, ReminderRestriction } from '../../shared/services/notifications';

export type ReminderProblem = ReminderRestriction | 'failed';

interface ReminderState {
  problems: ReminderProblem[];
  /** Waits here until a navigator is mounted: a press can be what launches the app. */
  pressedNotification: LocalNotification | null;
}

const initialState: ReminderState = { problems: [], pressedNotification: null };

export const reminderSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reconcileEnded(state, action: PayloadAction<ReminderProblem[]>) {
      state.problems = action.payload;
    },
    notificationPressed(state, action: PayloadAction<LocalNotification>) {
      state.pressedNotification = action.payload;
    },
    notificationOpened(state) {
      state.pressedNotification = null;
    },
  },
});

export const { reconcileEnded, notificationPressed, notificationOpened } = reminderSlice.actions;
