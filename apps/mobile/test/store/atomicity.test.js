import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@nocontact/domain';
import { randomFrom } from '../data/seed';
import { ACTIONS, livedIn, targets } from './support/actions';
import { injectFault, install, readSlots, relaunch, snapshot } from './support/phone';

const FAULTS = ['kill', 'write', 'read'];
const SEED = Number(process.env.SEED ?? 1);

async function run(state, name, ids, arm = () => ({})) {
  await install(state, ids);
  const found = await targets();
  await relaunch();
  const fault = arm();
  const worked = await ACTIONS[name](found).then(
    () => true,
    () => false,
  );
  await relaunch();
  return { stored: snapshot(), worked, struck: fault.struck };
}

/** Gives what is stored after the fault, having checked that it is as before or as after. */
async function runWithFault(state, name, ids, after, fault, nth) {
  const outcome = await run(state, name, ids, () => injectFault(fault, nth));
  const before = { values: state.values, files: state.files };
  // Only a killed app may have stored a change without saying so.
  const allowed = outcome.worked ? [after] : fault === 'kill' ? [before, after] : [before];
  if (!allowed.some((stored) => isDeepStrictEqual(stored, outcome.stored))) {
    expect({ name, fault, nth, ...outcome.stored }).toEqual({ name, fault, nth, ...allowed[0] });
  }
  return outcome;
}

describe.each(FAULTS)('with a %s fault at each call in turn', (fault) => {
  test.each(Object.keys(ACTIONS))('%s: stored whole or not at all', async (name) => {
    const state = await livedIn();
    const { stored: after } = await run(state, name, 1);
    let nth = 0;
    while ((await runWithFault(state, name, 1, after, fault, nth)).struck) nth++;
    expect(nth).toBeGreaterThan(0);
  });
});

test('1,000 seeded sequences of actions and faults lose nothing', async () => {
  const random = randomFrom(SEED);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const start = await livedIn();
  let struck = 0;

  for (let sequence = 0; sequence < 1000; sequence++) {
    let state = start;
    for (let step = 0; step < 4; step++) {
      const [name, ids] = [pick(Object.keys(ACTIONS)), Math.floor(random() * 2 ** 32)];
      const { stored: after } = await run(state, name, ids);
      const outcome = await runWithFault(
        state,
        name,
        ids,
        after,
        pick(FAULTS),
        pick([0, 0, 1, 2, 3, 5]),
      );
      struck += Number(outcome.struck);
      state = { ...outcome.stored, now: state.now + pick([0, 0, 1, 3, -1]) * DAY_MS };
    }

    const slots = await readSlots();
    expect(slots.filter((slot) => slot.health !== 'sound')).toEqual([]);
    const photos = slots
      .filter(({ doc }) => doc.key.includes(':photos:'))
      .flatMap((slot) => slot.value);
    expect(Object.keys(state.files).sort()).toEqual(photos.map((photo) => photo.fileName).sort());
  }
  expect(struck).toBeGreaterThan(1500);
}, 300_000);
