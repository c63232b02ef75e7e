import { files } from '../../test/devices';
import { clearTemporaryFiles, discardTemporaryFile } from './temporaryFiles';

test('a copy is discarded, and discarding it twice is harmless', () => {
  const copy = files.cache('Camera', 'photo');
  discardTemporaryFile(copy);
  discardTemporaryFile(copy);
  expect(files.temporary()).toEqual([]);
});

test.each(['file:///storage/DCIM/Camera/1.jpg', 'file:///app/Documents/photos/a/1.jpg'])(
  '%s is never discarded',
  (uri) => {
    discardTemporaryFile(files.put(uri, 'photo'));
    expect(files.read(uri)).toBe('photo');
  },
);

test("clearing takes every picture and leaves the cache's other files", async () => {
  for (const folder of ['Camera', 'ImagePicker', 'ImageManipulator', 'Cards/1'])
    files.cache(folder, 'photo');
  files.put('file:///app/Caches/font.otf', 'font');

  await clearTemporaryFiles();
  await clearTemporaryFiles();
  expect(files.temporary()).toEqual(['font.otf']);
});
