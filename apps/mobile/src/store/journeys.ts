import {
  createJourney,
  editJourney,
  type Journey,
  JOURNEY_LIMIT_REASON,
  type JourneyDraft,
  MAX_JOURNEYS,
  Refusal,
  resetJourney,
  undoLastReset,
  withArchived,
  withMarkAtLevel,
} from '@nocontact/domain';
import { useMemo } from 'react';
import { clock } from '@/services/clock';
import { newId } from '@/services/ids';
import { journeyDoc, keyOf, resetNoteDoc } from './documents';
import { useDoc, useDocs, useNamesUnder } from './engine/hooks';
import { type Transaction, transact } from './engine/transaction';

const JOURNEYS = keyOf('journeys', '');

/** Undefined while it loads, null when there is none. */
export function useJourney(id: string): Journey | null | undefined {
  return useDoc(journeyDoc(id));
}

/** Oldest first. */
export function useJourneys(): Journey[] | undefined {
  const ids = useNamesUnder(JOURNEYS);
  const journeys = useDocs((ids ?? []).map(journeyDoc));
  return useMemo(
    () =>
      ids &&
      journeys
        ?.filter((journey) => journey !== null)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [ids, journeys],
  );
}

export function useResetNote(journeyId: string, noteId: string): string | undefined {
  return useDoc(resetNoteDoc(journeyId, noteId));
}

/** Another tab may have deleted it, and nothing may be stored for a journey that is gone. */
export async function existingJourney(tx: Transaction, id: string): Promise<Journey> {
  const journey = await tx.get(journeyDoc(id));
  if (!journey) throw new Refusal('This journey has been deleted');
  return journey;
}

export function addJourney(draft: JourneyDraft): Promise<Journey> {
  return transact(async (tx) => {
    const ids = await tx.namesUnder(JOURNEYS);
    if (ids.length >= MAX_JOURNEYS) {
      const readable = (await tx.getAll(ids.map(journeyDoc))).filter(Boolean);
      if (readable.length >= MAX_JOURNEYS) throw new Refusal(JOURNEY_LIMIT_REASON);
    }
    const journey = createJourney(newId(), draft, clock.now());
    tx.put(journeyDoc(journey.id), journey);
    return journey;
  });
}

function changeJourney(
  id: string,
  change: (journey: Journey, now: number, tx: Transaction) => Journey,
): Promise<void> {
  return transact(async (tx) => {
    tx.put(journeyDoc(id), change(await existingJourney(tx, id), clock.now(), tx));
  });
}

/** With `archived`, it also archives or restores the journey, in the same write. */
export function updateJourney(id: string, draft: JourneyDraft, archived?: boolean): Promise<void> {
  return changeJourney(id, (journey, now) => {
    const edited = editJourney(journey, draft, now);
    return archived === undefined ? edited : withArchived(edited, archived, now);
  });
}

export function setArchived(id: string, archived: boolean): Promise<void> {
  return changeJourney(id, (journey, now) => withArchived(journey, archived, now));
}

export function markLevel(id: string): Promise<void> {
  return changeJourney(id, withMarkAtLevel);
}

export function resetStart(id: string, note: string): Promise<void> {
  return changeJourney(id, (journey, now, tx) => {
    const noteId = note.trim() ? newId() : undefined;
    if (noteId) tx.put(resetNoteDoc(id, noteId), note.trim());
    return resetJourney(journey, now, noteId);
  });
}

export function undoReset(id: string): Promise<void> {
  return changeJourney(id, (journey, now, tx) => {
    const noteId = journey.resets.at(-1)?.noteId;
    if (noteId) tx.delete(resetNoteDoc(id, noteId));
    return undoLastReset(journey, now);
  });
}
