import { type CacheState, useCache } from './engine/cache';
import type { Health } from './engine/document';

const SENTENCES: Record<Exclude<Health, 'sound'>, (parts: string) => string> = {
  unreadable: (parts) =>
    `Couldn't read ${parts}. Nothing was erased; close the app and open it again.`,
  damaged: (parts) => `Couldn't read ${parts} in full. The damaged data is kept as it was.`,
  newer: (parts) =>
    `Couldn't read ${parts}, saved by a newer version. It is untouched; update the app to see it.`,
};

/** What could not be read in this run, in words; empty when all is well. */
export function readProblems({ slots, keysFailed }: CacheState): string {
  const unsound = Object.values(slots).filter((slot) => slot.health !== 'sound');
  return Object.entries(SENTENCES)
    .flatMap(([health, sentence]) => {
      const parts = new Set(unsound.filter((s) => s.health === health).map((s) => s.doc.part));
      if (keysFailed && health === 'unreadable') parts.add('your saved lists');
      return parts.size > 0 ? sentence([...parts].join(' and ')) : [];
    })
    .join(' ');
}

export function useReadProblems(): string {
  return useCache(readProblems);
}
