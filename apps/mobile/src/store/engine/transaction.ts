import { withWriteLock } from '@/services/otherTabs';
import { cached, inTurn, refresh, refreshKeys, remember, useCache } from './cache';
import { type Changes, keysAfter, removes } from './changes';
import { commit, finishPending, setAside } from './commit';
import { decode, type Doc, encode, isLocked, namesUnder, type Slot } from './document';

/** Reads what is stored now, never the cache alone, and collects changes to store as one. */
export class Transaction {
  private puts = new Map<string, Slot>();
  private removals: string[] = [];

  async getAll<T>(docs: Doc<T>[]): Promise<T[]> {
    const slots = await refresh(docs);
    const locked = slots.find(isLocked);
    if (locked) throw new Error(`${locked.doc.key} is ${locked.health}`);
    return slots.map((slot) => slot.value);
  }

  async get<T>(doc: Doc<T>): Promise<T> {
    const [value] = await this.getAll([doc]);
    return value as T;
  }

  async namesUnder(prefix: string): Promise<string[]> {
    return namesUnder(await refreshKeys(), prefix);
  }

  put<T>(doc: Doc<T>, value: T): void {
    this.puts.set(doc.key, { doc, value, raw: encode(doc, value), health: 'sound' });
  }

  delete(doc: Doc<unknown>): void {
    this.puts.set(doc.key, decode(doc, null));
  }

  /** Deletes every key that holds `part`, except those that are put. */
  deleteMatching(part: string): void {
    this.removals.push(part);
  }

  /** Stores what has been collected so far. It happens by itself at the end. */
  async flush(): Promise<void> {
    const puts = [...this.puts.values()];
    const set = Object.fromEntries(puts.map(({ doc, raw }) => [doc.key, raw]));
    const changes: Changes = { set, remove: this.removals };
    this.puts = new Map();
    this.removals = [];

    // What is removed anyway is neither read nor set aside.
    const replaced = puts
      .map((slot) => slot.doc)
      .filter((doc) => !removes({ ...changes, set: {} }, doc.key));
    await this.getAll(replaced.filter((doc) => !cached(doc) || isLocked(cached(doc)!)));
    for (const doc of replaced) await setAside(cached(doc)!);
    await commit(changes, new Map(puts.map(({ doc }) => [doc.key, cached(doc)?.raw ?? null])));

    const { slots, keys } = useCache.getState();
    const emptied = Object.values(slots)
      .filter((slot) => removes(changes, slot.doc.key))
      .map((slot) => decode(slot.doc, null));
    remember([...emptied, ...puts], keys && keysAfter(changes, keys));
  }
}

interface TransactionOptions {
  /** For erasing everything, which has to work whatever state the store is in. */
  overridePending?: boolean;
}

export function transact<T>(
  task: (transaction: Transaction) => Promise<T>,
  { overridePending }: TransactionOptions = {},
): Promise<T> {
  return inTurn(() =>
    withWriteLock(async () => {
      await finishPending().catch((error) => {
        if (!overridePending) throw error;
      });
      const transaction = new Transaction();
      const result = await task(transaction);
      await transaction.flush();
      return result;
    }),
  );
}
