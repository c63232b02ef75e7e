import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text, View } from 'react-native';
import { files, photoLibrary, shareSheet, system, viewShot } from '../../test/devices';
import { cardLayoutScale, exportCard } from './cardExport';

const STORY = { width: 1080, height: 1920 };

function exportAs(action) {
  const card = createRef();
  render(
    <View ref={card} collapsable={false}>
      <Text>{30} days</Text>
    </View>,
  );
  return exportCard(action, card.current, STORY, 'card.png');
}

test.each([1, 2, 2.75, 3])('the card has its exact size at pixel ratio %d', async (ratio) => {
  system.setPixelRatio(ratio);
  expect(cardLayoutScale() * ratio).toBeCloseTo(1);
  expect(await exportAs('share')).toBe('shared');
  expect(shareSheet.shared).toMatchObject([
    { ...STORY, name: 'card.png', mimeType: 'image/png', texts: ['30 days'] },
  ]);
});

test('saving adds the card to the library and keeps no copy', async () => {
  expect(await exportAs('save')).toBe('saved');
  expect(photoLibrary.saved).toMatchObject([STORY]);
  expect(files.temporary()).toEqual([]);
});

test('with saving denied, sharing still works', async () => {
  photoLibrary.answer = 'denied';
  expect(await exportAs('save')).toBe('denied');
  expect(await exportAs('share')).toBe('shared');
});

test('a shared file outlives the next exports, but files do not pile up', async () => {
  for (let count = 0; count < 12; count++) await exportAs('share');
  expect(files.temporary()).toHaveLength(3);

  await exportAs('save');
  await exportAs('share');
  expect(files.read(shareSheet.shared[11].uri)).toBeDefined();
});

test.each([
  ['share', 'capture', () => (viewShot.fails = true)],
  ['share', 'write', () => (files.failWrites = 'card.png')],
  ['share', 'sheet', () => (shareSheet.fails = true)],
  ['save', 'library', () => (photoLibrary.fails = true)],
])('%s throws and leaves no file when the %s fails', async (action, _step, arrange) => {
  arrange();
  await expect(exportAs(action)).rejects.toThrow(/Failed|No space/);
  expect(files.temporary()).toEqual([]);
});
