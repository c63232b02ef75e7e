import { usePathname } from 'expo-router';
import { useEffect } from 'react';

interface NavigateEvent extends Event {
  navigationType: string;
  destination: { url: string };
}

const { navigation } = window as { navigation?: EventTarget };

/** The browser's back button bypasses the navigator's guard, so it is turned into `onBack`. */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  const pathname = usePathname();
  useEffect(() => {
    if (!active) return;
    const handle = (event: Event) => {
      const { navigationType, destination } = event as NavigateEvent;
      if (navigationType !== 'traverse' || !event.cancelable) return;
      // The router is only bringing the address into line with this screen.
      if (new URL(destination.url).pathname === pathname) return;
      event.preventDefault();
      onBack();
    };
    navigation?.addEventListener('navigate', handle);
    return () => navigation?.removeEventListener('navigate', handle);
  }, [active, onBack, pathname]);
}
