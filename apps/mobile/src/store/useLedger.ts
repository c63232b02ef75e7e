import {
  type DateKey,
  type Ledger,
  type MonthKey,
  monthsToSettle,
  settle,
  type Streaks,
  streaksOf,
} from '@nocontact/domain';
import { useEffect, useMemo, useRef } from 'react';
import { checksDoc, habitsDoc, summaryDoc } from './documents';
import { isLocked } from './engine/document';
import { allLoaded, useDocs, useSlots } from './engine/hooks';
import { habitActions, ledgerOf, useUnsavedChanges } from './habits';
import { quietly } from './toast';

export interface HabitState {
  journeyId: string;
  today: DateKey;
  /** Settled, with the last seven days loaded. */
  ledger: Ledger;
  /** Missing when something that they depend on could not be read. */
  streaks?: Streaks;
}

/** Settles in memory and stores that afterwards, so the screen is right even if writing fails. */
export function useHabitState(journeyId: string, today: DateKey): HabitState | undefined {
  const [book] = useSlots([habitsDoc(journeyId)]);
  const [summary] = useSlots([summaryDoc(journeyId)]);
  const months = useMemo(
    () => (book && summary ? monthsToSettle(book.value, summary.value, today) : []),
    [book, summary, today],
  );
  const pages = useSlots(months.map((month) => checksDoc(journeyId, month)));

  const stored = useMemo(() => {
    if (!book || !summary || !allLoaded(pages)) return undefined;
    const head = { book: book.value, summary: summary.value };
    const values = pages.map((page) => page.value);
    const ledger = settle(ledgerOf(head, months, values), today);
    const behind = ledger.book !== head.book || ledger.summary !== head.summary;
    return { ledger, behind, trusted: ![book, ...pages].some(isLocked) };
  }, [book, summary, months, pages, today]);

  // Once a day only: two tabs that disagree about the date would otherwise take turns for ever.
  const settledOn = useRef<DateKey>(undefined);
  const behind = stored?.behind;
  useEffect(() => {
    if (!behind || settledOn.current === today) return;
    settledOn.current = today;
    quietly(habitActions.settle(journeyId));
  }, [behind, journeyId, today]);

  const unsaved = useUnsavedChanges();
  return useMemo(() => {
    if (!stored) return undefined;
    const ledger = unsaved
      .filter((change) => change.journeyId === journeyId)
      .reduce((changed, change) => change.apply(changed), stored.ledger);
    const streaks = stored.trusted ? streaksOf(ledger, today) : undefined;
    return { journeyId, today, ledger, streaks };
  }, [stored, unsaved, journeyId, today]);
}

/** The same ledger with earlier months loaded too. */
export function useHistory(
  { journeyId, ledger }: HabitState,
  months: MonthKey[],
): Ledger | undefined {
  const pages = useDocs(months.map((month) => checksDoc(journeyId, month)));
  return (
    pages && { ...ledger, pages: { ...ledgerOf(ledger, months, pages).pages, ...ledger.pages } }
  );
}
