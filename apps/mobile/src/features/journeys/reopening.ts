import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { paths } from '@/components/navigation';

let journeyToReopen: string | undefined;

export function reopenJourney(id: string | undefined): void {
  journeyToReopen = id;
}

/**
 * At launch, opens the last journey on top of the list. It gives false until the list is really
 * looked at, so that Home never waits for the other journeys to load.
 */
export function useListIsWanted(): boolean {
  const [wanted, setWanted] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (journeyToReopen) router.push(paths.home(journeyToReopen));
      else setWanted(true);
      journeyToReopen = undefined;
    }, []),
  );
  return wanted;
}
