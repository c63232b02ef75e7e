import { shiftDate } from '@nocontact/domain';
import { clock } from '@/services/clock';
import { deleteEntry, saveEntry } from '@/store/entries';
import { deleteEverything, deleteJourney } from '@/store/erase';
import { habitActions } from '@/store/habits';
import * as journeys from '@/store/journeys';
import { deletePhoto, savePhoto, setCaption } from '@/store/photos';
import { updateSettings } from '@/store/settings';
import { finishUrge } from '@/store/urges';
import { Seed } from '../../data/seed';
import { install, NOW, read, snapshot } from './phone';

export const draft = { label: 'New', relationType: 'friend', color: '#1D4ED8', start: null };
export const words = (body, type = 'reflection') => ({ type, title: '', body, dictated: false });
const urge = { intensity: 4, trigger: 'A song', letter: 'Dear you', dictated: false };

/** Every action that writes. Each takes what `targets` found. */
export const ACTIONS = {
  'add a journey': () => journeys.addJourney(draft),
  'edit a journey': ({ id }) => journeys.updateJourney(id, { ...draft, start: NOW - 1e9 }),
  'archive a journey': ({ id }) => journeys.setArchived(id, true),
  'archive with edits': ({ id }) => journeys.updateJourney(id, draft, true),
  'mark a level': ({ id }) => journeys.markLevel(id),
  reset: ({ id }) => journeys.resetStart(id, 'A hard night'),
  'undo a reset': ({ id }) => journeys.undoReset(id),
  'freeze past days': ({ id }) => habitActions.settle(id),
  'tick today': ({ id, habitId }) =>
    habitActions.tick(id, { habitId, date: clock.today(), done: true }),
  'untick yesterday': ({ id, habitId }) =>
    habitActions.tick(id, { habitId, date: shiftDate(clock.today(), -1), done: false }),
  'add a habit': ({ id }) => habitActions.add(id, 'Stretch'),
  'rename a habit': ({ id, habitId }) => habitActions.rename(id, habitId, 'Renamed'),
  'switch a habit off': ({ id, habitId }) => habitActions.setActive(id, habitId, false),
  'move a habit': ({ id, habitId }) => habitActions.move(id, habitId, 1),
  'delete a habit': ({ id, habitId }) => habitActions.delete(id, habitId),
  'write an entry': ({ id }) => saveEntry(id, words('New words')),
  "change an entry's type": ({ id, entry }) => saveEntry(id, words('Thanks', 'gratitude'), entry),
  'delete an entry': async ({ entry }) => entry && deleteEntry(entry),
  'finish an urge': ({ id }) => finishUrge(id, urge),
  "take today's photo": ({ id }) => savePhoto(id, clock.today(), 'new picture'),
  'replace a photo': async ({ id, photo }) => photo && savePhoto(id, photo.date, 'new picture'),
  'caption a photo': async ({ photo }) => photo && setCaption(photo, 'Outside'),
  'delete a photo': async ({ photo }) => photo && deletePhoto(photo),
  'change a setting': () =>
    updateSettings({ card: { size: 'story', design: 'path', palette: 'mist' } }),
  'delete a journey': ({ id }) => deleteJourney(id),
  'delete everything': () => deleteEverything(),
};

/** The journey that actions work on, and one of each of its records. */
export async function targets() {
  const all = await read('journeys');
  const id = (all.find(({ label }) => label === 'Sam') ?? all[0])?.id ?? 'no-such-journey';
  const own = (records) => records.find((record) => record.journeyId === id);
  const habits = (await read('habits')).flatMap((book) => book.habits);
  return {
    id,
    habitId: own(habits)?.id,
    entry: own(await read('entries')),
    photo: own(await read('photos')),
  };
}

/** Two journeys with every kind of record, last opened two days and a month's end ago. */
export async function livedIn() {
  const then = NOW - 2 * 86_400_000;
  const seed = new Seed(then);
  const other = seed.journey({ label: 'Alex', days: 40 });
  seed.entry(other, { body: 'About someone else' });
  const journey = seed.journey({ days: 15 });
  seed.habits(journey, ['Walk', 'Read'], { days: 35, done: () => true });
  seed.entry(journey, { body: 'First words' });
  await install({ values: seed.values, now: then }, 7);
  await savePhoto(other.id, clock.today(), 'other picture');
  for (const name of ['reset', 'finish an urge', 'finish an urge', "take today's photo"]) {
    await ACTIONS[name](journey);
  }
  return { ...snapshot(), now: NOW };
}
