import { type Entry, type EntryDraft, type EntryType, toInstant } from '@nocontact/domain';
import { useMemo } from 'react';
import { clock } from '@/services/clock';
import { newId } from '@/services/ids';
import { entryDoc, entryName, keyOf } from './documents';
import { useDocs, useNamesUnder, useSlots } from './engine/hooks';
import { type Transaction, transact } from './engine/transaction';
import { existingJourney } from './journeys';

const docOf = (entry: Entry) => entryDoc(entry.journeyId, entryName(entry));

function useEntryNames(journeyId: string): string[] | undefined {
  return useNamesUnder(keyOf('entries', journeyId, ''));
}

/** The newest `count` entries. Those already read stay while more are loading. */
export function useEntries(
  journeyId: string,
  type: EntryType | undefined,
  count: number,
): { entries: Entry[]; hasMore: boolean } | undefined {
  const names = useEntryNames(journeyId);
  const newestFirst = useMemo(
    () =>
      names
        ?.filter((name) => !type || name.includes(`_${type}_`))
        .sort()
        .reverse(),
    [names, type],
  );
  const slots = useSlots((newestFirst ?? []).slice(0, count).map((n) => entryDoc(journeyId, n)));
  return useMemo(() => {
    const entries = slots.flatMap((slot) => slot?.value ?? []);
    if (!newestFirst || (entries.length === 0 && slots.includes(undefined))) return undefined;
    return { entries, hasMore: newestFirst.length > count };
  }, [newestFirst, slots, count]);
}

/** Undefined while it loads, null when there is none. */
export function useEntry(journeyId: string, id: string): Entry | null | undefined {
  const names = useEntryNames(journeyId)?.filter((name) => name.endsWith(`_${id}`));
  const entries = useDocs((names ?? []).map((name) => entryDoc(journeyId, name)));
  return names && entries && (entries[0] ?? null);
}

export function putEntry(
  tx: Transaction,
  journeyId: string,
  draft: EntryDraft,
  previous?: Entry,
): Entry {
  const now = toInstant(clock.now());
  const entry = {
    ...draft,
    id: previous?.id ?? newId(),
    journeyId,
    title: draft.title.trim() || undefined,
    createdAt: previous?.createdAt ?? now,
    updatedAt: now,
  };
  if (previous && previous.type !== entry.type) tx.delete(docOf(previous));
  tx.put(docOf(entry), entry);
  return entry;
}

/** If another tab changed the entry since `previous`, both versions are kept. */
export function saveEntry(journeyId: string, draft: EntryDraft, previous?: Entry): Promise<Entry> {
  return transact(async (tx) => {
    await existingJourney(tx, journeyId);
    const stored = previous && (await tx.get(docOf(previous)));
    const untouched = stored?.body === previous?.body && stored?.title === previous?.title;
    return putEntry(tx, journeyId, draft, untouched ? previous : undefined);
  });
}

export function deleteEntry(entry: Entry): Promise<void> {
  return transact(async (tx) => tx.delete(docOf(entry)));
}
