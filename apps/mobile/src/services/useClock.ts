import { type DateKey, DAY_MS, wholeDays } from '@nocontact/domain';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dateAt } from './calendar';
import { clock } from './clock';

/** Each wait is measured from the clock anew, so ticks never drift. */
function onEachSecond(origin: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = () => {
    const intoSecond = (((clock.now() - origin) % 1000) + 1000) % 1000;
    timer = setTimeout(tick, 1000 - intoSecond);
  };
  const tick = () => {
    wait();
    listener();
  };
  const appState = AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state !== 'background') tick();
  });
  wait();
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/**
 * Reads the clock on each whole second since `origin`, and renders only when the reading changes.
 * It rests while its screen or the app is hidden.
 */
export function useClock<T extends string | number>(read: (now: number) => T, origin = 0): T {
  const focused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (focused ? onEachSecond(origin, listener) : () => {}),
    [focused, origin],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

export function useToday(): DateKey {
  return useClock(dateAt);
}

/** Time since an instant, in whole steps, and zero while the clock stands before it. */
export function useElapsed(since: string, stepMs: number): number {
  const origin = Date.parse(since);
  return useClock((now) => Math.floor(Math.max(0, now - origin) / stepMs) * stepMs, origin);
}

export function useDaysSince(since: string): number {
  return wholeDays(useElapsed(since, DAY_MS));
}
