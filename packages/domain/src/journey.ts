import * as z from 'zod/mini';
import { elapsedMs, type Level, levelAt, wholeDays } from './levels';
import { type Journey, journeySchema, toInstant } from './records';

export const MAX_JOURNEYS = 20;
export const JOURNEY_LIMIT_REASON = `You can keep up to ${MAX_JOURNEYS} journeys, archived ones included. Delete one to make room.`;

const EARLIEST_START = Date.UTC(1900, 0, 2);

export interface JourneyDraft extends Pick<Journey, 'label' | 'relationType' | 'color'> {
  /** Null until the user touches the start; NaN while a date is half typed. */
  start: number | null;
}

function startProblem(start: number | null, now: number): string | undefined {
  if (start === null) return undefined;
  if (Number.isNaN(start)) return 'Enter a whole date and time';
  if (start > now) return "Start can't be in the future";
  return start < EARLIEST_START ? "Start can't be before 1900" : undefined;
}

export function journeyDraftSchema(now: number): z.ZodMiniType<JourneyDraft, JourneyDraft> {
  const { label, relationType, color } = journeySchema.shape;
  const start = z.custom<number | null>((value) => !startProblem(value as number | null, now), {
    error: ({ input }) => startProblem(input as number | null, now),
  });
  return z.object({ label, relationType, color, start });
}

function levelNow(startAt: string, now: number): Level {
  return levelAt(wholeDays(elapsedMs(startAt, now)));
}

/** Levels that a moved start brings were not brought by time, so none is celebrated. */
function startingAt(startAt: string, now: number) {
  return { startAt, celebratedDays: levelNow(startAt, now).days };
}

export function createJourney(id: string, draft: JourneyDraft, now: number): Journey {
  const { start, ...fields } = journeyDraftSchema(now).parse(draft);
  return {
    id,
    ...fields,
    ...startingAt(toInstant(start ?? now), now),
    archived: false,
    createdAt: toInstant(now),
    resets: [],
  };
}

export function editJourney(journey: Journey, draft: JourneyDraft, now: number): Journey {
  const { start, ...fields } = journeyDraftSchema(now).parse(draft);
  return { ...journey, ...fields, ...(start !== null && startingAt(toInstant(start), now)) };
}

export function withArchived(journey: Journey, archived: boolean, now: number): Journey {
  return { ...withMarkAtLevel(journey, now), archived };
}

export function resetJourney(journey: Journey, now: number, noteId?: string): Journey {
  const reset = { at: toInstant(now), previousStartAt: journey.startAt, noteId };
  return { ...journey, ...startingAt(reset.at, now), resets: [...journey.resets, reset] };
}

export function undoLastReset(journey: Journey, now: number): Journey {
  const last = journey.resets.at(-1);
  if (!last) return journey;
  return {
    ...journey,
    ...startingAt(last.previousStartAt, now),
    resets: journey.resets.slice(0, -1),
  };
}

export function levelToCelebrate(journey: Journey, days: number): Level | undefined {
  const level = levelAt(days);
  return !journey.archived && level.days > journey.celebratedDays ? level : undefined;
}

/** Raises the mark after a celebration, and lowers it after a wrong clock is put right. */
export function withMarkAtLevel(journey: Journey, now: number): Journey {
  return { ...journey, ...startingAt(journey.startAt, now) };
}
