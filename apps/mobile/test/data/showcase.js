import { DAY_MS, toInstant } from '@nocontact/domain';
import { resetNoteDoc } from '../../src/store/documents';
import { idFrom, Seed } from './seed';

/** A phone that has been lived in, for looking at screens. `overrides` changes the main journey. */
export function showcase(now, overrides = {}) {
  const seed = new Seed(now);
  const ago = (days) => toInstant(now - days * DAY_MS);
  seed.journey({ label: 'Dad', relationType: 'family', color: '#7E22CE', days: 402.3 });
  seed.journey({ label: 'J', relationType: 'other', archived: true, days: 60 });
  const noteId = idFrom(seed.random);
  const restarted = seed.journey({
    label: 'Alex',
    relationType: 'friend',
    color: '#1D4ED8',
    days: 8.59,
    resets: [
      { previousStartAt: ago(50), at: ago(45.5) },
      { previousStartAt: ago(45.5), at: ago(8.59), noteId },
    ],
  });
  seed.put(resetNoteDoc(restarted.id, noteId), 'A birthday. Next time, phone in the other room.');

  const journey = seed.journey({ days: 115.5886, ...overrides });
  const slips = { 32: 1, 33: 3, 51: 2, 67: 3, 68: 3, 74: 1, 90: 2, 101: 3 };
  const habits = seed.habits(
    journey,
    ['Go outside', 'Move for 20 minutes', 'Stay off their social media'],
    { days: 110, done: (daysAgo, index) => (daysAgo ? index >= (slips[daysAgo] ?? 0) : index < 2) },
  );
  const entry = seed.entry(journey, {
    title: 'A quieter morning',
    body: 'Woke up and did not check my phone. Made proper coffee and drank it by the window.',
  });
  seed.entry(journey, {
    daysAgo: 2,
    type: 'gratitude',
    body: 'The long way home, past the river.',
  });
  seed.entry(journey, {
    daysAgo: 5,
    type: 'letter',
    body: 'I heard our song in the shop today and wanted to tell you. I am telling this page.',
  });
  return { seed, journey, restarted, habits, entry };
}
