import { newId } from '@/services/ids';
import { storage } from '@/services/storage';
import { cached, refresh, remember } from './cache';
import { type Changes, pendingDoc, removes } from './changes';
import { decode, encode, isLocked, KEY_PREFIX, type Slot } from './document';

export const ASIDE_PREFIX = `${KEY_PREFIX}aside:`;

// Android writes a value of a megabyte or two, and then can't read it back.
const MAX_VALUE_BYTES = 512 * 1024;

async function write(key: string, raw: string | null): Promise<void> {
  if (raw === null) return storage.remove([key]);
  // A UTF-16 unit takes three bytes at most, so short values need no measuring.
  if (raw.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(raw).length > MAX_VALUE_BYTES) {
    throw new Error(`${key} is too large to store`);
  }
  await storage.set(key, raw);
}

async function writeOrRestore(
  key: string,
  raw: string | null,
  before: string | null,
): Promise<void> {
  try {
    await write(key, raw);
  } catch (error) {
    // iOS keeps a failed write in its cache as if it had worked.
    await write(key, before).catch(() => {});
    throw error;
  }
}

/** Keeps a damaged value as it was, under a key that still says whose it is. */
export async function setAside({ doc, raw, health }: Slot): Promise<void> {
  if (health !== 'damaged' || raw === null) return;
  await storage.set(`${ASIDE_PREFIX}${newId()}:${doc.key}`, raw);
}

async function setAll({ set }: Changes): Promise<void> {
  for (const [key, raw] of Object.entries(set)) await write(key, raw);
}

async function removeAll(changes: Changes): Promise<void> {
  if (changes.remove.length === 0) return;
  const keys = (await storage.keys()).filter((key) => removes(changes, key));
  if (keys.length > 0) await storage.remove(keys);
}

async function closeLog(): Promise<void> {
  await storage.remove([pendingDoc.key]);
  remember([decode(pendingDoc, null)]);
}

/** Carries out what an interrupted run logged. Nothing else is written until that has worked. */
export async function finishPending(): Promise<void> {
  const [log] = await refresh([pendingDoc]);
  if (log && isLocked(log)) throw new Error('The log of changes is unreadable');
  if (!log?.raw) return;
  await setAside(log);
  if (log.value) {
    await setAll(log.value);
    await removeAll(log.value);
  }
  await storage.remove([pendingDoc.key]);
  // A damaged log stays in the cache as such, so that the user is told.
  remember([{ ...log, raw: null, value: null }]);
}

/** Stores all of the changes or, rejecting, none. `before` holds the old value of each set key. */
export async function commit(changes: Changes, before: Map<string, string | null>): Promise<void> {
  const sets = Object.entries(changes.set);
  if (sets.length <= 1 && changes.remove.length === 0) {
    for (const [key, raw] of sets) await writeOrRestore(key, raw, before.get(key) ?? null);
    return;
  }

  const log = encode(pendingDoc, changes);
  await writeOrRestore(pendingDoc.key, log, cached(pendingDoc)?.raw ?? null);
  const leaveToNextWrite = () =>
    remember([{ doc: pendingDoc, raw: log, value: changes, health: 'sound' }]);

  try {
    await setAll(changes);
  } catch (error) {
    // Undoing frees a full store, which a log that can never be carried out would jam.
    if (await undo(before)) throw error;
    return leaveToNextWrite();
  }
  await removeAll(changes).then(closeLog).catch(leaveToNextWrite);
}

async function undo(before: Map<string, string | null>): Promise<boolean> {
  try {
    for (const [key, raw] of before) await write(key, raw);
    await closeLog();
    return true;
  } catch {
    return false;
  }
}
