import { DAY_MS } from '@nocontact/domain';
import { clock } from '@/services/clock';
import { deleteEntry, saveEntry } from '@/store/entries';
import { habitActions } from '@/store/habits';
import { addJourney, setArchived } from '@/store/journeys';
import { finishUrge } from '@/store/urges';
import { Seed } from '../data/seed';
import { ACTIONS, draft, livedIn, targets, words } from './support/actions';
import {
  install,
  NOW,
  read,
  readSlots,
  relaunch,
  snapshot,
  storage,
  streaksNow,
} from './support/phone';

const TEN = [...'abcdefghij'];
const FIVE_YEARS = 1826;

function recordCalls(kind) {
  const keys = [];
  storage.beforeCall = (called, key) => called === kind && keys.push(key);
  return keys;
}

test('D2: 20 journeys with ten habits for five years, and 5,000 entries, all load', async () => {
  const seed = new Seed(NOW);
  const journeys = Array.from({ length: 20 }, () => seed.journey({ days: FIVE_YEARS }));
  for (const journey of journeys) seed.habits(journey, TEN, { days: FIVE_YEARS });
  for (let index = 0; index < 5000; index++) {
    seed.entry(journeys[0], { body: (index < 210 ? '😀' : 'a').repeat(10_000) });
  }
  await install(seed);
  const { id } = journeys[7];
  const [{ habits }] = (await read('habits')).slice(7);
  await habitActions.delete(id, habits[0].id);

  await relaunch();
  expect((await readSlots()).filter((slot) => slot.health !== 'sound')).toEqual([]);
  expect(await read('entries')).toHaveLength(5000);
  expect((await streaksNow(id)).all).toEqual({ run: FIVE_YEARS, best: FIVE_YEARS });
  const sizes = [...storage.disk.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(64 * 1024);
  expect(storage.used).toBeLessThan(storage.capacity / 2);
});

test('after five years, opening reads a handful of values and a tick writes one page', async () => {
  const seed = new Seed(NOW + 15 * DAY_MS);
  const journey = seed.journey({ days: FIVE_YEARS });
  const [habit] = seed.habits(journey, TEN, { days: FIVE_YEARS });
  await install(seed);
  let reads;
  await relaunch(() => (reads = recordCalls('read')));
  expect([...new Set(reads)].map((key) => key.split(':')[1])).toEqual([
    'pending',
    'settings',
    'journeys',
    'habits',
    'summaries',
    'checks',
    'discards',
  ]);

  const writes = recordCalls('write');
  await habitActions.tick(journey.id, { habitId: habit.id, date: clock.today(), done: true });
  expect(writes).toEqual([`nc:checks:${journey.id}:2026-06`]);
  expect(storage.disk.get(writes[0]).length).toBeLessThan(1500);
});

test('a 21st journey is refused, archived ones included', async () => {
  await install({});
  for (let count = 0; count < 20; count++) await setArchived((await addJourney(draft)).id, true);
  await expect(addJourney(draft)).rejects.toThrow('up to 20 journeys');
});

test('a value that Android could not read back is never written', async () => {
  await install(await livedIn());
  const { id } = await targets();
  const urge = { intensity: 5, trigger: '😀'.repeat(500), letter: '', dictated: false };
  let stored = 0;
  await expect(async () => {
    for (; stored < 600; stored++) await finishUrge(id, urge);
  }).rejects.toThrow('too large');
  await relaunch();
  expect(await read('urges')).toHaveLength(stored + 2);
});

test('a full store refuses changes whole, and deleting an entry makes room', async () => {
  const state = await livedIn();
  for (let room = 0; room < 1300; room += 100) {
    await install(state);
    const found = await targets();
    storage.capacity = storage.used + room;
    await expect(ACTIONS['finish an urge'](found)).rejects.toThrow('full');
    expect(snapshot().values).toEqual(state.values);
    await deleteEntry(found.entry);
    await saveEntry(found.id, words('Short'));
  }
});

test('a write that fails is not believed later, although iOS reads it back', async () => {
  await install(await livedIn());
  const found = await targets();
  await habitActions.settle(found.id);
  storage.beforeCall = (kind) => {
    if (kind !== 'write') return;
    storage.beforeCall = () => {};
    throw new Error('Injected');
  };
  await expect(ACTIONS['rename a habit'](found)).rejects.toThrow('Injected');
  await ACTIONS['add a habit'](found);
  expect((await read('habits'))[0].habits.map(({ title }) => title)).toEqual([
    'Walk',
    'Read',
    'Stretch',
  ]);
});
