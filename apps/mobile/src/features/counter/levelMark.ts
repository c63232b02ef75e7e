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
  const [shown, setShown] = useState<Level>();
  const free = useIsFocused() && !busy;
  const due = levelToCelebrate(journey, days);
  useLevelMark(journey, days);

  useEffect(() => {
    if (!due || !free) return;
    setShown(due);
    quietly(markLevel(journey.id));
  }, [due, free, journey.id]);

  return [shown === levelAt(days) ? shown : undefined, () => setShown(undefined)];
}
