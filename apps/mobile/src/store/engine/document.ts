import type * as z from 'zod/mini';

export const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'nc:';

/** One stored value: where it lives, how it is checked, and what stands in when it is missing. */
export interface Doc<T, Stored = unknown> {
  key: string;
  /** How to name it to the user when it can't be read. */
  part: string;
  empty: T;
  schema: z.ZodMiniType<Stored>;
  unpack?(stored: Stored): T;
  pack?(value: T): Stored;
}

export type Health = 'sound' | 'damaged' | 'unreadable' | 'newer';

export interface Slot<T = unknown> {
  doc: Doc<T>;
  raw: string | null;
  value: T;
  health: Health;
}

/** What is really stored is unknown, so nothing may be written over it or derived from it. */
export function isLocked({ health }: Slot): boolean {
  return health === 'unreadable' || health === 'newer';
}

export function encode<T>(doc: Doc<T>, value: T): string {
  const data = doc.schema.parse(doc.pack ? doc.pack(value) : value);
  return JSON.stringify({ v: FORMAT_VERSION, data });
}

export function decode<T>(doc: Doc<T>, raw: string | null): Slot<T> {
  const empty = (health: Health) => ({ doc, raw, value: doc.empty, health });
  if (raw === null) return empty('sound');

  const envelope = parseJson(raw);
  if (typeof envelope?.v === 'number' && envelope.v > FORMAT_VERSION) return empty('newer');
  if (envelope?.v !== FORMAT_VERSION) return empty('damaged');

  const whole = doc.schema.safeParse(envelope.data);
  const kept = whole.success
    ? whole
    : doc.schema.safeParse(
        withoutRecordsAt(
          envelope.data,
          whole.error.issues.map((issue) => issue.path),
        ),
      );
  if (!kept.success) return empty('damaged');
  const value = doc.unpack ? doc.unpack(kept.data) : (kept.data as T);
  return { doc, raw, value, health: whole.success ? 'sound' : 'damaged' };
}

function parseJson(raw: string): { v?: unknown; data?: unknown } | null {
  try {
    return JSON.parse(raw);
  } catch {
    return null;
  }
}

/** One bad record costs only itself: drops each list item that a path leads into. */
function withoutRecordsAt(data: unknown, paths: PropertyKey[][]): unknown {
  const below = (step: PropertyKey) =>
    paths.filter(([first]) => first === step).map((path) => path.slice(1));
  if (Array.isArray(data)) return data.filter((_, index) => below(index).length === 0);
  if (typeof data !== 'object' || data === null) return data;
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [name, withoutRecordsAt(value, below(name))]),
  );
}

/** The rest of each key that starts with `prefix`. */
export function namesUnder(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
