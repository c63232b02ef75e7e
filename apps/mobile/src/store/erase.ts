import { storage } from '@/services/storage';
import { clearTemporaryFiles } from '@/services/temporaryFiles';
import { discardFiles, sweepFiles } from './discards';
import { discardsDoc, settingsDoc } from './documents';
import { cached } from './engine/cache';
import { ASIDE_PREFIX } from './engine/commit';
import { KEY_PREFIX } from './engine/document';
import { transact } from './engine/transaction';

const ALL_PHOTOS = '';

async function deleteFiles(): Promise<void> {
  await sweepFiles();
  await clearTemporaryFiles();
}

export async function deleteJourney(id: string): Promise<void> {
  await transact(async (tx) => {
    tx.deleteMatching(id);
    // A set-aside log holds a journey's words without its id in the key.
    for (const name of await tx.namesUnder(ASIDE_PREFIX)) {
      const key = ASIDE_PREFIX + name;
      if (!key.includes(id) && (await storage.get(key))?.includes(id)) tx.deleteMatching(key);
    }
    if (cached(settingsDoc)?.value.lastOpenedJourneyId === id) {
      tx.put(settingsDoc, { ...(await tx.get(settingsDoc)), lastOpenedJourneyId: undefined });
    }
    await discardFiles(tx, [id]);
  });
  await deleteFiles();
}

export async function deleteEverything(): Promise<void> {
  await transact(
    async (tx) => {
      tx.deleteMatching(KEY_PREFIX);
      tx.put(discardsDoc, [ALL_PHOTOS]);
    },
    { overridePending: true },
  );
  await deleteFiles();
}
