import { activeHabits, DAY_MS, dayOn, shiftDate, statusOf, streaksOf } from '@nocontact/domain';
import { habitActions } from '@/store/habits';
import { randomFrom, Seed } from '../data/seed';
import { hardware } from './support/hardware';
import { install, ledgerNow, relaunch } from './support/phone';
import { ReferenceHabits } from './support/referenceHabits';

const HOUR = 3_600_000;
// Lord Howe shifts by half an hour; Santiago and Havana skip midnight.
const STARTS = [
  ['Europe/Berlin', '2025-03-26T22:30:00Z'],
  ['Australia/Lord_Howe', '2025-09-30T13:15:00Z'],
  ['America/Santiago', '2025-09-03T03:45:00Z'],
  ['America/Havana', '2025-03-05T04:45:00Z'],
  ['Pacific/Kiritimati', '2024-02-26T09:30:00Z'],
  ['Pacific/Pago_Pago', '2025-12-28T10:30:00Z'],
];
const CALENDARS = new Map(
  STARTS.map(([timeZone]) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]),
);

async function liveRandomly(seedNumber, zone, start) {
  const random = randomFrom(seedNumber * 7919);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const seed = new Seed(Date.parse(start));
  const { id } = seed.journey();
  await install(seed);
  hardware.zone = zone;
  globalThis.setZone(zone);
  const model = new ReferenceHabits();
  let ledger;

  async function tick(habitId, daysAgo, done) {
    model.tick(habitId, daysAgo, done);
    await habitActions.tick(id, { habitId, date: shiftDate(model.today, -daysAgo), done });
  }
  const tickAll = (daysAgo) =>
    Promise.all([...model.active.keys()].map((habit) => tick(habit, daysAgo, true)));
  const pass = (ms) => (hardware.now += ms);

  async function add() {
    if (model.active.size >= 4) return;
    await habitActions.add(id, 'Habit');
    model.change((await ledgerNow(id)).book.habits.at(-1).id, true);
  }
  const steps = [
    ...Array(5).fill(() => tickAll(0).then(() => pass(pick([0, DAY_MS, DAY_MS])))),
    () => tickAll(1),
    (habit) => habit && tick(habit, pick([0, 1, 2]), random() < 0.5),
    add,
    (habit) => {
      const on = random() < 0.6;
      if (habit) model.change(habit, on);
      return habit && habitActions.setActive(id, habit, on);
    },
    (habit) => {
      if (!habit || random() < 0.6) return;
      model.change(habit, undefined);
      return habitActions.delete(id, habit);
    },
    () => pass(pick([0.5, 1, 11, 23]) * HOUR),
    () => pass(pick([2, 9, 40, -1, -1, -2, -9]) * DAY_MS),
    // As on Hermes, Date learns of a new zone only at the next launch.
    () => (hardware.zone = pick(STARTS)[0]),
    () => relaunch(() => globalThis.setZone(hardware.zone)),
  ];

  let longest = 0;
  for (let step = 0; step < 70; step++) {
    const today = CALENDARS.get(hardware.zone).format(hardware.now);
    model.arriveAt(today);
    ledger = await ledgerNow(id);

    const dates = [...model.days.keys()];
    const streaks = streaksOf(ledger, today);
    expect({
      at: [seedNumber, step, today],
      active: activeHabits(ledger.book).map((habit) => habit.id),
      all: streaks.all,
      byHabit: streaks.byHabit,
      days: dates
        .map((date) => statusOf(dayOn(ledger, date, today)))
        .map((d) => `${d.done}/${d.required}`)
        .join(),
    }).toEqual({
      at: [seedNumber, step, today],
      active: model.listOn(today),
      all: model.runs(),
      byHabit: Object.fromEntries(
        [...model.active.keys()].map((habit) => [habit, model.runs(habit)]),
      ),
      days: dates
        .map((date) => model.status(date))
        .map((d) => `${d.done}/${d.required}`)
        .join(),
    });
    longest = Math.max(longest, streaks.all.best);
    await (step === 0 ? add() : pick(steps)(pick([...model.active.keys()])));
  }
  return longest;
}

test.each(STARTS)('streaks agree with the slow reference, starting in %s', async (zone, start) => {
  const first = Number(process.env.SEED ?? 1) * 1000 + STARTS.findIndex(([z]) => z === zone) * 100;
  const longest = [];
  for (let run = 0; run < 20; run++) longest.push(await liveRandomly(first + run, zone, start));
  expect(Math.max(...longest)).toBeGreaterThan(4);
});
