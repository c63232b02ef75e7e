import { entryDoc, entryName, habitsDoc, photosDoc } from '@/store/documents';
import { useCache } from '@/store/engine/cache';
import { saveEntry } from '@/store/entries';
import { deleteEverything, deleteJourney } from '@/store/erase';
import { habitActions } from '@/store/habits';
import { readProblems } from '@/store/problems';
import { Seed } from '../data/seed';
import { ACTIONS, livedIn, targets, words } from './support/actions';
import {
  cutOffReadOnce,
  failReadOnce,
  install,
  NOW,
  read,
  readSlots,
  relaunch,
  snapshot,
  storage,
  streaksNow,
} from './support/phone';

const edit = (change) => (raw) => {
  const envelope = JSON.parse(raw);
  return change(envelope) === false ? undefined : JSON.stringify(envelope);
};

const DAMAGE = {
  'cut off': (raw) => raw.slice(0, -7),
  'of the wrong shape': edit((envelope) => (envelope.data = 42)),
  'with one bad record': edit(({ data }) => {
    const list = [data, ...Object.values(data)].find(Array.isArray);
    return Boolean(list?.push({ id: 'not a record' }));
  }),
  'from a newer version': edit((envelope) => (envelope.v = 2)),
};

const KEEPS_DATA = Object.keys(ACTIONS).filter(
  (name) => !/^(delete (a journey|every)|undo)/.test(name),
);
const problems = () => readProblems(useCache.getState());
const valuesOf = (slots) => Object.fromEntries(slots.map((slot) => [slot.doc.key, slot.value]));

test.each(Object.keys(DAMAGE))('each stored value in turn, %s', async (kind) => {
  const state = await livedIn();
  await install(state);
  const sound = valuesOf(await readSlots());
  const found = await targets();
  let tried = 0;

  for (const [key, raw] of Object.entries(state.values)) {
    const damaged = DAMAGE[kind](raw);
    if (!damaged) continue;
    tried++;
    await install({ ...state, values: { ...state.values, [key]: damaged } });

    const opened = valuesOf(await readSlots());
    expect(problems()).toMatch(/^Couldn't read /);
    const lost = kind === 'with one bad record' ? {} : { [key]: opened[key] };
    expect(opened).toEqual({ ...sound, ...lost });

    for (const name of KEEPS_DATA) await ACTIONS[name](found).catch(() => {});
    if (kind === 'from a newer version') expect(storage.disk.get(key)).toBe(damaged);
    else expect([...storage.disk.values()]).toContain(damaged);
  }
  expect(tried).toBeGreaterThan(6);
});

test('writing goes on over a damaged value', async () => {
  const state = await livedIn();
  await install(state);
  const { id } = await targets();
  await install({ ...state, values: { ...state.values, [habitsDoc(id).key]: '{"v":1,' } });
  await habitActions.add(id, 'Fresh');
  await relaunch();
  expect(await read('habits')).toMatchObject([{ habits: [{ title: 'Fresh' }] }]);
  expect(problems()).toBe('');
});

test('a damaged log of changes is set aside, and the user is told', async () => {
  const state = await livedIn();
  await install({ ...state, values: { ...state.values, 'nc:pending': '{"v":1,"data":{"se' } });
  expect(problems()).toMatch("Couldn't read your last change");
  await ACTIONS.reset(await targets());
  expect([...storage.disk.values()]).toContain('{"v":1,"data":{"se');
});

describe('D1: three entries, and one of them is badly read once', () => {
  const seed = new Seed(NOW);
  const journey = seed.journey();
  const entries = ['One', 'Two', 'Three'].map((body) => seed.entry(journey, { body }));
  const { key } = entryDoc(journey.id, entryName(entries[1]));

  test.each([
    ['fails', failReadOnce],
    ['is cut off', cutOffReadOnce],
  ])('the read %s', async (_, arm) => {
    await install(seed);
    await relaunch(() => arm(key));
    await read('entries');
    await saveEntry(journey.id, words('Four'));
    await relaunch();
    expect((await read('entries')).map(({ body }) => body)).toEqual([
      'One',
      'Two',
      'Three',
      'Four',
    ]);
    expect(problems()).toBe('');
  });
});

describe('a page of photos that is badly read while a photo is added', () => {
  async function addPhotoWhile(arm) {
    const state = await livedIn();
    await install({ ...state, now: state.now - 86_400_000 });
    const found = await targets();
    const key = photosDoc(found.id, '2026-05').key;
    arm(key);
    const add = () => ACTIONS["take today's photo"](found);
    await add()
      .catch(add)
      .catch(() => {});
    await relaunch();
    return (await read('photos')).filter((photo) => photo.journeyId === found.id);
  }

  test('is not taken for missing on a retry, as iOS reports it', async () => {
    expect(await addPhotoWhile(failReadOnce)).toMatchObject([{ date: '2026-05-30' }]);
  });

  test('is not taken for damaged when only the read was cut off', async () => {
    expect(await addPhotoWhile(cutOffReadOnce)).toMatchObject([
      { date: '2026-05-30' },
      { date: '2026-05-31' },
    ]);
  });
});

test.each(['habits', 'summaries', 'checks'])(
  'D6: a failed read of the %s on opening leaves a 40-day streak alone',
  async (collection) => {
    const seed = new Seed(NOW - 86_400_000);
    const journey = seed.journey({ days: 40 });
    seed.habits(journey, ['Walk'], { days: 39, done: () => true });
    await install({ values: seed.values });
    const key = Object.keys(seed.values).findLast(
      (key) => key.includes(collection) && !key.endsWith('04'),
    );

    await relaunch(() => failReadOnce(key));
    expect(problems()).toMatch('Nothing was erased');
    await expect(habitActions.settle(journey.id)).rejects.toThrow('unreadable');
    await expect(habitActions.add(journey.id, 'Other')).rejects.toThrow('unreadable');
    expect(snapshot().values).toEqual(seed.values);

    await relaunch();
    expect((await streaksNow(journey.id)).all.run).toBe(40);
  },
);

test('deleting a journey takes its files and set-aside values, and nothing else', async () => {
  const state = await livedIn();
  await install(state);
  const { id } = await targets();
  const damage = { [habitsDoc(id).key]: 'torn', 'nc:pending': `{"v":1,"data":{"set":{"${id}` };
  await install({ ...state, values: { ...state.values, ...damage } });
  await habitActions.add(id, 'Fresh');
  expect([...storage.disk.keys()].filter((key) => key.includes('aside'))).toHaveLength(2);

  await deleteJourney(id);
  expect(JSON.stringify(snapshot())).not.toContain(id);
  expect(await read('entries')).toMatchObject([{ body: 'About someone else' }]);
  expect(Object.values(snapshot().files)).toEqual(['other picture']);
});

test("deleting everything works on data that can't be read, and leaves nothing", async () => {
  const state = await livedIn();
  const newer = Object.keys(state.values)
    .concat('nc:pending')
    .map((key) => [key, '{"v":2}']);
  await install({ ...state, values: Object.fromEntries(newer) });
  await deleteEverything();
  expect(snapshot()).toEqual({ values: {}, files: {} });
  expect(problems()).toBe('');
});
