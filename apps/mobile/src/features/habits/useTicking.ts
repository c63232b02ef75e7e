import { applyTick, type DateKey, dayOn, statusOf } from '@nocontact/domain';
import { useCallback, useRef, useState } from 'react';
import { announce } from '@/services/access';
import { haptics } from '@/services/haptics';
import { habitActions } from '@/store/habits';
import { saved } from '@/store/toast';
import type { HabitState } from '@/store/useLedger';

export const DAY_CLOSED = 'All done. That was for you.';

interface Ticking {
  /** Keeps its identity, so that a tick renders only its own row. */
  tick(habitId: string, done: boolean): void;
  /** How often a tick has closed the day. */
  celebrations: number;
}

export function useTicking(state: HabitState, date: DateKey): Ticking {
  const [celebrations, setCelebrations] = useState(0);
  const latest = useRef(state);
  latest.current = state;

  const tick = useCallback(
    (habitId: string, done: boolean) => {
      const { journeyId, ledger, today } = latest.current;
      const change = { habitId, date, done };
      const after = statusOf(dayOn(applyTick(ledger, change, today), date, today));
      void saved(habitActions.tick(journeyId, change));
      if (after.result !== 'complete') return haptics.tick();
      haptics.success();
      announce(DAY_CLOSED);
      setCelebrations((count) => count + 1);
    },
    [date],
  );
  return { tick, celebrations };
}
