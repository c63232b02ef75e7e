import { create } from 'zustand';
import { storage } from '@/services/storage';
import { type Changes, keysAfter, pendingDoc, removes } from './changes';
import { decode, type Doc, type Slot } from './document';

export interface CacheState {
  slots: Readonly<Record<string, Slot>>;
  /** Listed only once a screen needs them, since the list grows with the years. */
  keys?: readonly string[];
  keysFailed: boolean;
}

export const EMPTY_CACHE: CacheState = { slots: {}, keys: undefined, keysFailed: false };

export const useCache = create<CacheState>(() => EMPTY_CACHE);

let lastInLine: Promise<unknown> = Promise.resolve();

/** Reads and writes take turns, so that an old read never lands on top of a new write. */
export function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const result = lastInLine.then(task);
  lastInLine = result.catch(() => {});
  return result;
}

export function cached<T>(doc: Doc<T>): Slot<T> | undefined {
  return useCache.getState().slots[doc.key] as Slot<T> | undefined;
}

export function remember(fresh: Slot[], keys = useCache.getState().keys): void {
  const changed = fresh.filter((slot) => slot !== cached(slot.doc));
  const state = useCache.getState();
  if (changed.length === 0 && keys === state.keys) return;
  const slots = Object.fromEntries(changed.map((slot) => [slot.doc.key, slot]));
  useCache.setState({ slots: { ...state.slots, ...slots }, keys });
}

/** Changes that are safely logged count as made, even while they can't be carried out. */
function unfinished(): Changes | null {
  return cached(pendingDoc)?.value ?? null;
}

async function readRaw(key: string): Promise<string | null> {
  const changes = unfinished();
  if (changes && removes(changes, key)) return null;
  const logged = changes?.set[key];
  return logged === undefined ? storage.get(key) : logged;
}

async function readSlot<T>(doc: Doc<T>): Promise<Slot<T>> {
  const known = cached(doc);
  // After a failed read iOS reports the key as missing, so a second try can't be believed.
  if (known?.health === 'unreadable') return known;
  try {
    const raw = await readRaw(doc.key);
    if (known?.raw === raw) return known;
    const slot = decode(doc, raw);
    // Only damage that shows twice is in the value and not in the reading of it.
    return slot.health === 'damaged' ? decode(doc, await readRaw(doc.key)) : slot;
  } catch {
    return { ...(known ?? decode(doc, null)), health: 'unreadable' };
  }
}

/** Reads from storage, and validates only what differs from the cache. Call it in turn. */
export async function refresh<T>(docs: Doc<T>[]): Promise<Slot<T>[]> {
  const slots = await Promise.all(docs.map(readSlot));
  remember(slots);
  return slots;
}

export async function refreshKeys(): Promise<readonly string[]> {
  const stored = await storage.keys();
  const changes = unfinished();
  const keys = changes ? keysAfter(changes, stored) : stored;
  useCache.setState({ keys, keysFailed: false });
  return keys;
}

export function load(docs: Doc<unknown>[]): Promise<unknown> {
  return inTurn(() => refresh(docs.filter((doc) => !cached(doc))));
}

export function loadKeys(): Promise<unknown> {
  return inTurn(async () => {
    if (useCache.getState().keys) return;
    await refreshKeys().catch(() => useCache.setState({ keys: [], keysFailed: true }));
  });
}

/** Takes in what another browser tab wrote. A null key stands for all of them. */
export function catchUp(key: string | null): Promise<unknown> {
  return inTurn(async () => {
    const { slots, keys } = useCache.getState();
    const docs = Object.values(slots).map((slot) => slot.doc);
    await refresh(docs.filter((doc) => key === null || doc.key === key));
    if (keys) await refreshKeys();
  });
}
