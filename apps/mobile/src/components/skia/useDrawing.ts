import { useEffect, useState } from 'react';
import { loadSkia, type Skia } from './loadSkia';

// Enough for a full list of journeys and a few cards.
const MOST_KEPT = 40;
const drawings = new Map<string, string>();

function keep(key: string, uri: string): void {
  drawings.delete(key);
  drawings.set(key, uri);
  for (const oldest of [...drawings.keys()].slice(0, -MOST_KEPT)) drawings.delete(oldest);
}

/**
 * An image drawn by Skia, as a data URI: undefined until it is ready, null if drawing failed.
 * `key` has to name everything that `draw` depends on.
 */
export function useDrawing(
  key: string,
  draw: (skia: Skia) => Promise<string>,
): string | null | undefined {
  const [result, setResult] = useState<{ key: string; uri: string | null }>();

  useEffect(() => {
    let wanted = true;
    const known = drawings.get(key);
    (known ? Promise.resolve(known) : loadSkia().then(draw)).then(
      (uri) => {
        keep(key, uri);
        if (wanted) setResult({ key, uri });
      },
      () => wanted && setResult({ key, uri: null }),
    );
    return () => {
      wanted = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for `draw`
  }, [key]);

  return result?.key === key ? result.uri : drawings.get(key);
}
