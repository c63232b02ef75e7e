import type { Settings } from '@nocontact/domain';
import { settingsDoc } from './documents';
import { cached } from './engine/cache';
import { useDoc } from './engine/hooks';
import { transact } from './engine/transaction';

export function useSettings(): Settings {
  return useDoc(settingsDoc) ?? settingsDoc.empty;
}

export function updateSettings(patch: Partial<Settings>): Promise<void> {
  return transact(async (tx) => tx.put(settingsDoc, { ...(await tx.get(settingsDoc)), ...patch }));
}

export async function rememberLastOpened(journeyId: string): Promise<void> {
  if (cached(settingsDoc)?.value.lastOpenedJourneyId === journeyId) return;
  await updateSettings({ onboardingDone: true, lastOpenedJourneyId: journeyId });
}
