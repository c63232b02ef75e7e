import { useEffect, useState } from 'react';
import type { Dictation, DictationOptions } from './dictation.types';

/** A browser's speech recognition sends the voice to a server, so it is never used. */
export function useDictation({ onUnavailable }: DictationOptions): Dictation {
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    const unmounted = new AbortController();
    async function watch() {
      const permission = await navigator.permissions.query({ name: 'microphone' });
      const update = () => setDenied(permission.state === 'denied');
      permission.addEventListener('change', update, { signal: unmounted.signal });
      update();
    }
    // Not every browser can be asked about the microphone.
    watch().catch(() => {});
    return () => unmounted.abort();
  }, []);

  return {
    state: denied ? 'denied' : 'idle',
    heard: '',
    toggle: () => onUnavailable(),
    finish() {},
  };
}
