import { type CalendarDate, toCalendarDate } from '@laneworth/core/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/** The device's date, read again whenever the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, () => toCalendarDate(new Date()));
}
