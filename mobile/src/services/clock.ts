import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, millisecondsInMinute);
  // Timers do not run while the app is suspended.
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

function getEpochMinutes(): number {
  return Math.floor(Date.now() / millisecondsInMinute);
}

/** Returns the start of the current minute and re-renders as it advances. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getEpochMinutes) * millisecondsInMinute);
}
