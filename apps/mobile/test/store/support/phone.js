import { EMPTY_BOOK, streaksOf } from '@nocontact/domain';
import { clock } from '@/services/clock';
import * as docs from '@/store/documents';
import { inTurn, refresh } from '@/store/engine/cache';
import { habitActions } from '@/store/habits';
import { openStore } from '@/store/launch';
import { randomFrom } from '../../data/seed';
import { hardware } from './hardware';

export const NOW = Date.parse('2026-06-01T12:00:00Z');
export const { storage } = hardware;

const idle = () => inTurn(async () => {});

/** Ends the run wherever it is, and starts another on what was stored. */
export async function relaunch(arm = () => {}) {
  await idle();
  storage.beforeCall = () => {};
  storage.onRead = (key, value) => value;
  storage.relaunch();
  arm();
  const reopened = await openStore();
  await idle();
  return reopened;
}

export function snapshot() {
  return { values: Object.fromEntries(storage.disk), files: Object.fromEntries(hardware.files) };
}

/** Starts a phone that holds `values` and `files`. The same seed makes the same ids again. */
export async function install({ values = {}, files = {}, now = NOW }, seed = 99) {
  await idle();
  Object.assign(hardware, { now, zone: 'UTC', random: randomFrom(seed) });
  hardware.files = new Map(Object.entries(files));
  storage.capacity = 256 * 1024 * 1024;
  storage.relaunch(new Map(Object.entries(values)));
  return relaunch();
}

/** Fails the nth call of a kind, or for a kill every call from then on. Tells if it struck. */
export function injectFault(fault, nth) {
  const result = { struck: false };
  let calls = 0;
  storage.beforeCall = (kind) => {
    const matches = kind === (fault === 'read' ? 'read' : 'write');
    if ((fault === 'kill' && result.struck) || (matches && calls++ === nth)) {
      result.struck = true;
      throw new Error(`Injected ${fault}`);
    }
  };
  return result;
}

export function failReadOnce(key) {
  storage.beforeCall = (kind, read) => {
    if (kind !== 'read' || read !== key) return;
    storage.beforeCall = () => {};
    throw new Error('Injected read failure');
  };
}

export function cutOffReadOnce(key) {
  storage.onRead = (read, value) => {
    if (read !== key) return value;
    storage.onRead = (_, whole) => whole;
    return value.slice(0, 20);
  };
}

const DOCS = {
  settings: () => docs.settingsDoc,
  journeys: docs.journeyDoc,
  resetNotes: docs.resetNoteDoc,
  habits: docs.habitsDoc,
  checks: docs.checksDoc,
  summaries: docs.summaryDoc,
  urges: docs.urgesDoc,
  entries: (id, ...name) => docs.entryDoc(id, name.join(':')),
  photos: docs.photosDoc,
};

/** Reads every stored value of a collection, or of all of them, as the app does. */
export function readSlots(only) {
  const found = [...storage.disk.keys()].flatMap((key) => {
    const [, collection, ...path] = key.split(':');
    return (!only || collection === only) && DOCS[collection] ? DOCS[collection](...path) : [];
  });
  return inTurn(() => refresh(found));
}

export async function read(collection) {
  return (await readSlots(collection)).flatMap((slot) => slot.value ?? []);
}

/** The whole history of a journey, as it is stored after today's freezing. */
export async function ledgerNow(journeyId) {
  await habitActions.settle(journeyId);
  const own = async (collection) =>
    (await readSlots(collection)).filter(({ doc }) => doc.key.includes(journeyId));
  const pages = (await own('checks')).map(({ doc, value }) => [doc.key.slice(-7), value]);
  return {
    book: (await own('habits'))[0]?.value ?? EMPTY_BOOK,
    summary: (await own('summaries'))[0]?.value ?? null,
    pages: Object.fromEntries(pages),
  };
}

export async function streaksNow(journeyId) {
  return streaksOf(await ledgerNow(journeyId), clock.today());
}
