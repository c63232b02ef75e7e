import { monthsToSettle } from '@nocontact/domain';
import { clock } from '@/services/clock';
import { onChangeElsewhere } from '@/services/otherTabs';
import { sweepFiles } from './discards';
import { checksDoc, habitsDoc, journeyDoc, settingsDoc, summaryDoc } from './documents';
import { cached, catchUp, EMPTY_CACHE, inTurn, load, useCache } from './engine/cache';
import { pendingDoc } from './engine/changes';
import { quietly } from './toast';

/** Everything that Home shows, so that it appears whole. None of it grows with the years. */
async function loadHome(id: string): Promise<void> {
  await load([journeyDoc(id), habitsDoc(id), summaryDoc(id)]);
  const [book, summary] = [cached(habitsDoc(id)), cached(summaryDoc(id))];
  if (!book || !summary) return;
  const months = monthsToSettle(book.value, summary.value, clock.today());
  await load(months.map((month) => checksDoc(id, month)));
}

/** Starts a run with nothing in memory. Gives the id of the journey to reopen, if there is one. */
export async function openStore(): Promise<string | undefined> {
  await inTurn(async () => useCache.setState(EMPTY_CACHE));
  await load([pendingDoc]);
  await load([settingsDoc]);
  const id = cached(settingsDoc)?.value.lastOpenedJourneyId;
  if (id) await loadHome(id);
  // Like any write, this first finishes what an interrupted run left.
  void sweepFiles();
  return id && cached(journeyDoc(id))?.value?.archived === false ? id : undefined;
}

export function followOtherTabs(): () => void {
  return onChangeElsewhere((key) => quietly(catchUp(key)));
}
