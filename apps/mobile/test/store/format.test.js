import { dayOn, statusOf, streaksOf } from '@nocontact/domain';
import sample from '../samples/format-1.json';
import { install, ledgerNow, read, readSlots } from './support/phone';

// The sample is what version 1 stored. It is never edited: a later format has to migrate it.
test('the stored sample of format 1 opens whole', async () => {
  const reopened = await install({ ...sample, now: Date.parse('2026-06-01T12:00:00Z') });

  const slots = await readSlots();
  expect(slots.map(({ doc, health }) => [doc.key, health])).toEqual(
    Object.keys(sample.values).map((key) => [key, 'sound']),
  );
  for (const { doc, value } of slots.filter(({ doc }) => !doc.unpack)) {
    expect(value).toEqual(JSON.parse(sample.values[doc.key]).data);
  }

  expect((await read('journeys')).find(({ id }) => id === reopened).label).toBe('Sam');
  expect(await read('resetNotes')).toEqual(['A hard night']);
  expect(await read('urges')).toHaveLength(2);
  expect((await read('entries')).map(({ body }) => body)).toContain('雨の音\nصوت المطر');
  expect((await read('photos')).map(({ fileName }) => fileName)).toEqual(Object.keys(sample.files));

  const ledger = await ledgerNow(reopened);
  expect(streaksOf(ledger, '2026-06-01').all).toEqual({ run: 0, best: 36 });
  expect(statusOf(dayOn(ledger, '2026-05-30', '2026-06-01'))).toMatchObject({
    done: 2,
    required: 2,
  });
  expect(statusOf(dayOn(ledger, '2026-05-31', '2026-06-01'))).toMatchObject({
    done: 0,
    required: 2,
  });
});
