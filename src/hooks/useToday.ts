import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { startOfDay } from '#/application/rules/dates';

const POLL_MS = 60_000;

function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, POLL_MS);
  const appState = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

const getToday = () => startOfDay(Date.now());

/** Today's date, as `startOfDay` gives it. It moves on at midnight, also in the background. */
export const useToday = () => useSyncExternalStore(subscribe, getToday);
