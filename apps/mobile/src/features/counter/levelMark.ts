import { type Journey, type Level, levelAt, levelToCelebrate } from '@nocontact/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { markLevel } from '@/store/journeys';
import { quietly } from '@/store/toast';

/** Lowers a mark that a wrong clock left above the level, so that no celebration is used up. */
export function useLevelMark({ id, celebratedDays }: Journey, days: number): void {
  const tooHigh = celebratedDays > levelAt(days).days;
  useEffect(() => {
    if (tooHigh) quietly(markLevel(id));
  }, [tooHigh, id]);
}

/** The level to celebrate now. It waits until Home is in front and nothing else is going on. */
export function useCelebration(
  journey: Journey,
  days: number,
  busy: boolean,
): [level: Level | undefined, dismiss: () => void] {
  const free = useIsFocused() && !busy;
  const due = levelToCelebrate(journey, days);
  useLevelMark(journey, days);

  // Kept here as well, so that the celebration closes even if the mark can't be stored.
  const occasion = `${journey.startAt} ${due?.days}`;
  const [dismissed, setDismissed] = useState<string>();

  function dismiss() {
    setDismissed(occasion);
    quietly(markLevel(journey.id));
  }
  return [free && dismissed !== occasion ? due : undefined, dismiss];
}
