import { monthOf, toInstant } from '@nocontact/domain';
import { clock } from '@/services/clock';
import { newId } from '@/services/ids';
import { keyOf, urgesDoc } from './documents';
import { useDocs, useNamesUnder } from './engine/hooks';
import { transact } from './engine/transaction';
import { putEntry } from './entries';
import { existingJourney } from './journeys';

export interface UrgeDraft {
  intensity: number;
  trigger: string;
  letter: string;
  dictated: boolean;
}

export function useUrgeCount(journeyId: string): number | undefined {
  const months = useNamesUnder(keyOf('urges', journeyId, ''));
  const pages = useDocs((months ?? []).map((month) => urgesDoc(journeyId, month)));
  return months && pages?.flat().filter((urge) => urge.completed).length;
}

export function finishUrge(journeyId: string, draft: UrgeDraft): Promise<void> {
  return transact(async (tx) => {
    await existingJourney(tx, journeyId);
    const page = urgesDoc(journeyId, monthOf(clock.today()));
    const { intensity, trigger, letter: body, dictated } = draft;
    const letter = body.trim()
      ? putEntry(tx, journeyId, { type: 'letter', title: '', body, dictated })
      : undefined;
    const urge = {
      id: newId(),
      journeyId,
      at: toInstant(clock.now()),
      intensity,
      trigger: trigger.trim() || undefined,
      letterEntryId: letter?.id,
      completed: true,
    };
    tx.put(page, [...(await tx.get(page)), urge]);
  });
}
