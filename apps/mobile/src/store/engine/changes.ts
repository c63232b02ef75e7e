import * as z from 'zod/mini';
import { type Doc, KEY_PREFIX } from './document';

const changesSchema = z.object({
  /** Null deletes the key. */
  set: z.record(z.string(), z.nullable(z.string())),
  /** Every key that holds one of these goes, unless it is also set. */
  remove: z.array(z.string().check(z.minLength(KEY_PREFIX.length))),
});

export type Changes = z.infer<typeof changesSchema>;

/** Changes to several keys are written here first, in one piece, and carried out after. */
export const pendingDoc: Doc<Changes | null> = {
  key: `${KEY_PREFIX}pending`,
  part: 'your last change',
  empty: null,
  schema: changesSchema,
};

export function removes({ set, remove }: Changes, key: string): boolean {
  return (
    remove.some((part) => key.includes(part)) &&
    key.startsWith(KEY_PREFIX) &&
    key !== pendingDoc.key &&
    !(key in set)
  );
}

/** The list keeps its identity when no key came or went. */
export function keysAfter(changes: Changes, keys: readonly string[]): readonly string[] {
  const kept = keys.filter((key) => changes.set[key] !== null && !removes(changes, key));
  const added = Object.keys(changes.set).filter((key) => changes.set[key] && !kept.includes(key));
  return added.length > 0 || kept.length < keys.length ? [...kept, ...added] : keys;
}
