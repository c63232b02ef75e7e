import { useEffect } from 'react';

interface NavigateEvent extends Event {
  navigationType: string;
}

const { navigation } = window as { navigation?: EventTarget };

/** The browser's back button bypasses the navigator's guard, so it is turned into `onBack`. */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!active) return;
    const handle = (event: Event) => {
      if ((event as NavigateEvent).navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    };
    navigation?.addEventListener('navigate', handle);
    return () => navigation?.removeEventListener('navigate', handle);
  }, [active, onBack]);
}
