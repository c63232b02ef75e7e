import { useRef, useState } from 'react';

/** Runs one task at a time, so that a double tap acts once. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => unknown,
): [run: (...args: Args) => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await task(...args);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [(...args) => void run(...args), busy];
}
