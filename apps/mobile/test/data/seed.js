// Builds what the app would have stored, as a map of keys to raw values.
import {
  DAY_MS,
  EMPTY_DAY,
  levelAt,
  monthOf,
  settle,
  shiftDate,
  toInstant,
  withDays,
} from '@nocontact/domain';
import * as docs from '../../src/store/documents';
import { encode } from '../../src/store/engine/document';

export function randomFrom(seed) {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function idFrom(random) {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

export class Seed {
  values = {};

  /** `today` is the local date of `now`, which in UTC needs no saying. */
  constructor(now, { today = toInstant(now).slice(0, 10), seed = 1 } = {}) {
    Object.assign(this, { now, today, random: randomFrom(seed) });
    this.put(docs.settingsDoc, { ...docs.settingsDoc.empty, onboardingDone: true });
  }

  put(doc, value) {
    this.values[doc.key] = encode(doc, value);
  }

  /** The last journey made is the one that the app reopens on. */
  journey({ days = 0, ...fields } = {}) {
    const journey = {
      id: idFrom(this.random),
      label: 'Sam',
      relationType: 'ex',
      color: '#0F766E',
      startAt: toInstant(this.now - Math.round(days * DAY_MS)),
      createdAt: toInstant(this.now - DAY_MS + Object.keys(this.values).length),
      archived: false,
      resets: [],
      celebratedDays: levelAt(Math.floor(days)).days,
      ...fields,
    };
    this.put(docs.journeyDoc(journey.id), journey);
    this.put(docs.settingsDoc, {
      ...docs.settingsDoc.empty,
      onboardingDone: true,
      lastOpenedJourneyId: journey.id,
    });
    return journey;
  }

  /** `done(daysAgo, habitIndex)` says what was ticked; by default, everything up to yesterday. */
  habits({ id: journeyId }, titles, { days = 0, done = (daysAgo) => daysAgo > 0 } = {}) {
    const createdAt = toInstant(this.now - days * DAY_MS);
    const habits = titles.map((title, order) => {
      return { id: idFrom(this.random), journeyId, title, active: true, order, createdAt };
    });
    const required = habits.map(({ id }) => id);
    const calendar = {
      firstDate: shiftDate(this.today, -days),
      liveDate: this.today,
      frozenThrough: shiftDate(this.today, -1),
    };
    const rows = Array.from({ length: days + 1 }, (_, daysAgo) => [
      shiftDate(this.today, -daysAgo),
      { ...EMPTY_DAY, required, ticked: required.filter((_, index) => done(daysAgo, index)) },
    ]);
    const empty = { book: { habits, calendar }, summary: null, pages: {} };
    const { book, summary, pages } = settle(withDays(empty, rows), this.today);
    this.put(docs.habitsDoc(journeyId), book);
    this.put(docs.summaryDoc(journeyId), summary);
    for (const [month, page] of Object.entries(pages)) {
      this.put(docs.checksDoc(journeyId, month), page);
    }
    return habits;
  }

  entry({ id: journeyId }, { daysAgo = 0, ...fields }) {
    const at = toInstant(this.now - Math.round(daysAgo * DAY_MS) - 60_000);
    const entry = {
      id: idFrom(this.random),
      journeyId,
      type: 'reflection',
      dictated: false,
      createdAt: at,
      updatedAt: at,
      ...fields,
    };
    this.put(docs.entryDoc(journeyId, docs.entryName(entry)), entry);
    return entry;
  }

  /** Records only: the files are the caller's to provide. */
  photos({ id: journeyId }, days) {
    const photos = Array.from({ length: days }, (_, daysAgo) => {
      const date = shiftDate(this.today, -daysAgo);
      const fileName = `${journeyId}/${date}-${idFrom(this.random)}.jpg`;
      return { journeyId, date, fileName, takenAt: toInstant(this.now - daysAgo * DAY_MS) };
    });
    for (const month of new Set(photos.map(({ date }) => monthOf(date)))) {
      const page = photos.filter(({ date }) => monthOf(date) === month);
      this.put(docs.photosDoc(journeyId, month), page);
    }
    return photos;
  }
}
