import {
  addHabit,
  applyTick,
  type DateKey,
  deleteHabit,
  type Ledger,
  type MonthKey,
  monthsToSettle,
  moveHabit,
  renameHabit,
  settle,
  switchHabit,
  type Tick,
  toInstant,
} from '@nocontact/domain';
import { create } from 'zustand';
import { clock } from '@/services/clock';
import { newId } from '@/services/ids';
import { checksDoc, habitsDoc, keyOf, summaryDoc } from './documents';
import { transact } from './engine/transaction';
import { existingJourney } from './journeys';

type Change = (ledger: Ledger, today: DateKey) => Ledger;

interface UnsavedChange {
  journeyId: string;
  apply(ledger: Ledger): Ledger;
}

/** Shown at once, on top of what is stored, until their write has worked or failed. */
export const useUnsavedChanges = create<UnsavedChange[]>(() => []);

export function ledgerOf(
  { book, summary }: Omit<Ledger, 'pages'>,
  months: MonthKey[],
  pages: Ledger['pages'][string][],
): Ledger {
  return { book, summary, pages: Object.fromEntries(months.map((m, i) => [m, pages[i] ?? {}])) };
}

function changeLedger(journeyId: string, change: Change, allHistory = false): Promise<void> {
  const today = clock.today();
  return transact(async (tx) => {
    await existingJourney(tx, journeyId);
    const book = await tx.get(habitsDoc(journeyId));
    const summary = await tx.get(summaryDoc(journeyId));
    const history = allHistory ? await tx.namesUnder(keyOf('checks', journeyId, '')) : [];
    const months = [...new Set([...monthsToSettle(book, summary, today), ...history])];
    const pages = await tx.getAll(months.map((month) => checksDoc(journeyId, month)));

    const before = ledgerOf({ book, summary }, months, pages);
    // Settling again gives a first habit its summary in this same write.
    const after = settle(change(settle(before, today), today), today);

    if (after.book !== book) tx.put(habitsDoc(journeyId), after.book);
    if (after.summary !== summary) tx.put(summaryDoc(journeyId), after.summary);
    for (const [month, page] of Object.entries(after.pages)) {
      if (page !== before.pages[month]) tx.put(checksDoc(journeyId, month), page);
    }
  });
}

/** The change must give the same result when applied twice, as it briefly is. */
async function changeAtOnce(journeyId: string, change: Change): Promise<void> {
  const today = clock.today();
  const unsaved = { journeyId, apply: (ledger: Ledger) => change(ledger, today) };
  useUnsavedChanges.setState((changes) => [...changes, unsaved], true);
  try {
    await changeLedger(journeyId, change);
  } finally {
    useUnsavedChanges.setState((changes) => changes.filter((other) => other !== unsaved), true);
  }
}

export const habitActions = {
  /** Stores the freezing of the days that have ended. */
  settle: (journeyId: string): Promise<void> => changeLedger(journeyId, (ledger) => ledger),

  tick: (journeyId: string, tick: Tick): Promise<void> =>
    changeAtOnce(journeyId, (ledger, today) => applyTick(ledger, tick, today)),

  add: (journeyId: string, title: string): Promise<void> =>
    changeLedger(journeyId, (ledger, today) =>
      addHabit(ledger, { id: newId(), journeyId, title, createdAt: toInstant(clock.now()) }, today),
    ),

  rename: (journeyId: string, id: string, title: string): Promise<void> =>
    changeLedger(journeyId, (ledger) => renameHabit(ledger, id, title)),

  setActive: (journeyId: string, id: string, active: boolean): Promise<void> =>
    changeLedger(journeyId, (ledger, today) => switchHabit(ledger, id, active, today)),

  move: (journeyId: string, id: string, place: number): Promise<void> =>
    changeAtOnce(journeyId, (ledger) => moveHabit(ledger, id, place)),

  delete: (journeyId: string, id: string): Promise<void> =>
    changeLedger(journeyId, (ledger, today) => deleteHabit(ledger, id, today), true),
};
