import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { load, loadKeys, useCache } from './cache';
import { type Doc, namesUnder, type Slot } from './document';

/** Loads what is not in memory yet; those places are undefined meanwhile. */
export function useSlots<T>(docs: Doc<T>[]): (Slot<T> | undefined)[] {
  const slots = useCache(useShallow((state) => docs.map((doc) => state.slots[doc.key])));
  useEffect(() => {
    if (slots.includes(undefined)) void load(docs);
  });
  return slots as (Slot<T> | undefined)[];
}

export function allLoaded<T>(slots: (Slot<T> | undefined)[]): slots is Slot<T>[] {
  return !slots.includes(undefined);
}

export function useDoc<T>(doc: Doc<T>): T | undefined {
  return useSlots([doc])[0]?.value;
}

export function useDocs<T>(docs: Doc<T>[]): T[] | undefined {
  const slots = useSlots(docs);
  return useMemo(() => (allLoaded(slots) ? slots.map((slot) => slot.value) : undefined), [slots]);
}

export function useNamesUnder(prefix: string): string[] | undefined {
  const keys = useCache((state) => state.keys);
  useEffect(() => {
    if (!keys) void loadKeys();
  }, [keys]);
  return useMemo(() => keys && namesUnder(keys, prefix), [keys, prefix]);
}
