import * as z from 'zod/mini';
import { LIMITS, textUpTo, trimmedUpTo } from './text';

export const RELATIONS = ['ex', 'friend', 'family', 'other'] as const;
export const ENTRY_TYPES = ['reflection', 'gratitude', 'letter'] as const;
export const CARD_SIZES = ['square', 'story'] as const;
export const CARD_DESIGNS = ['ring', 'path', 'streak'] as const;
export const CARD_PALETTES = ['night', 'mist', 'level', 'accent', 'paper'] as const;

export type Relation = (typeof RELATIONS)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];
export type CardSize = (typeof CARD_SIZES)[number];
export type CardDesign = (typeof CARD_DESIGNS)[number];
export type CardPalette = (typeof CARD_PALETTES)[number];

export const idSchema = z.guid();
export const dateSchema = z.iso.date();
export const countSchema = z.int().check(z.gte(0));
const instantSchema = z.iso.datetime();

export function toInstant(time: number): string {
  return new Date(time).toISOString();
}

export const labelSchema = trimmedUpTo(LIMITS.label).check(
  z.minLength(1, 'Enter a name, an initial or any word'),
);
export const habitTitleSchema = trimmedUpTo(LIMITS.habitTitle).check(
  z.minLength(1, 'Give the habit a name'),
);
export const resetNoteSchema = textUpTo(LIMITS.resetNote);

const resetSchema = z.object({
  at: instantSchema,
  previousStartAt: instantSchema,
  /** Notes are stored apart, so that a journey stays small however often it is reset. */
  noteId: z.optional(idSchema),
});

export const journeySchema = z.object({
  id: idSchema,
  label: labelSchema,
  relationType: z.enum(RELATIONS),
  startAt: instantSchema,
  color: z.string().check(z.regex(/^#[0-9A-F]{6}$/i)),
  archived: z.boolean(),
  createdAt: instantSchema,
  resets: z.array(resetSchema),
  /** The days of the highest level that needs no more celebrating in this attempt. */
  celebratedDays: countSchema,
});

export const habitSchema = z.object({
  id: idSchema,
  journeyId: idSchema,
  title: habitTitleSchema,
  active: z.boolean(),
  order: countSchema,
  createdAt: instantSchema,
});

export const urgeSchema = z.object({
  id: idSchema,
  journeyId: idSchema,
  at: instantSchema,
  intensity: z.int().check(z.gte(1), z.lte(5)),
  trigger: z.optional(textUpTo(LIMITS.trigger)),
  letterEntryId: z.optional(idSchema),
  completed: z.boolean(),
});

export const entryDraftSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  title: trimmedUpTo(LIMITS.entryTitle),
  body: textUpTo(LIMITS.entryBody),
  dictated: z.boolean(),
});

export const entrySchema = z.object({
  ...entryDraftSchema.shape,
  id: idSchema,
  journeyId: idSchema,
  title: z.optional(entryDraftSchema.shape.title),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const photoSchema = z.object({
  journeyId: idSchema,
  date: dateSchema,
  /** Relative to the photo folder, which iOS moves on every update. */
  fileName: z.string().check(z.regex(/^[\w-]+\/[\w-]+\.jpg$/)),
  caption: z.optional(textUpTo(LIMITS.photoCaption)),
  takenAt: instantSchema,
});

export const settingsSchema = z.object({
  onboardingDone: z.boolean(),
  lastOpenedJourneyId: z.optional(idSchema),
  card: z.object({
    size: z.enum(CARD_SIZES),
    design: z.enum(CARD_DESIGNS),
    palette: z.enum(CARD_PALETTES),
  }),
});

export type Reset = z.infer<typeof resetSchema>;
export type Journey = z.infer<typeof journeySchema>;
export type Habit = z.infer<typeof habitSchema>;
export type Urge = z.infer<typeof urgeSchema>;
export type EntryDraft = z.infer<typeof entryDraftSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Settings = z.infer<typeof settingsSchema>;
