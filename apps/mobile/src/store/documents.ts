import {
  type CheckPage,
  EMPTY_BOOK,
  type Entry,
  entrySchema,
  type HabitBook,
  habitBookSchema,
  type Journey,
  journeySchema,
  type MonthKey,
  type PackedPage,
  packedPageSchema,
  packPage,
  type Photo,
  photoSchema,
  resetNoteSchema,
  type Settings,
  settingsSchema,
  type Summary,
  summarySchema,
  unpackPage,
  type Urge,
  urgeSchema,
} from '@nocontact/domain';
import * as z from 'zod/mini';
import { type Doc, KEY_PREFIX } from './engine/document';

// The keys of format version 1, as docs/storage.md lists them. Each key of a journey holds its id.

export function keyOf(collection: string, ...path: string[]): string {
  return KEY_PREFIX + [collection, ...path].join(':');
}

const urgesSchema = z.array(urgeSchema);
const photosSchema = z.array(photoSchema);

export const settingsDoc: Doc<Settings> = {
  key: keyOf('settings'),
  part: 'your settings',
  schema: settingsSchema,
  empty: { onboardingDone: false, card: { size: 'square', design: 'ring', palette: 'night' } },
};

/** Photo files and folders that no record points to any more, or not yet. */
export const discardsDoc: Doc<string[]> = {
  key: keyOf('discards'),
  part: 'the list of deleted photos',
  schema: z.array(z.string().check(z.regex(/^([\w-]+(\/[\w-]+\.jpg)?)?$/))),
  empty: [],
};

export const journeyDoc = (id: string): Doc<Journey | null> => ({
  key: keyOf('journeys', id),
  part: 'a journey',
  schema: journeySchema,
  empty: null,
});

export const resetNoteDoc = (journeyId: string, noteId: string): Doc<string> => ({
  key: keyOf('resetNotes', journeyId, noteId),
  part: 'a reset note',
  schema: resetNoteSchema,
  empty: '',
});

export const habitsDoc = (journeyId: string): Doc<HabitBook> => ({
  key: keyOf('habits', journeyId),
  part: 'your habits',
  schema: habitBookSchema,
  empty: EMPTY_BOOK,
});

export const checksDoc = (journeyId: string, month: MonthKey): Doc<CheckPage, PackedPage> => ({
  key: keyOf('checks', journeyId, month),
  part: 'some habit history',
  schema: packedPageSchema,
  empty: {},
  pack: packPage,
  unpack: (packed) => unpackPage(month, packed),
});

export const summaryDoc = (journeyId: string): Doc<Summary | null> => ({
  key: keyOf('summaries', journeyId),
  part: 'your streak totals',
  schema: summarySchema,
  empty: null,
});

export const urgesDoc = (journeyId: string, month: MonthKey): Doc<Urge[]> => ({
  key: keyOf('urges', journeyId, month),
  part: 'some resisted urges',
  schema: urgesSchema,
  empty: [],
});

/** The list sorts and filters by these names alone, and reads only the entries that it shows. */
export function entryName({ createdAt, type, id }: Entry): string {
  return [createdAt, type, id].join('_');
}

export const entryDoc = (journeyId: string, name: string): Doc<Entry | null> => ({
  key: keyOf('entries', journeyId, name),
  part: 'a journal entry',
  schema: entrySchema,
  empty: null,
});

export const photosDoc = (journeyId: string, month: MonthKey): Doc<Photo[]> => ({
  key: keyOf('photos', journeyId, month),
  part: 'some photos',
  schema: photosSchema,
  empty: [],
});
