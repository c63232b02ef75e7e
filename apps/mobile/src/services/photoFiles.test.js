import { renderHook } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { files, manipulator } from '../../test/devices';
import { photoFiles, UnreadableImageError, usePhotoUri } from './photoFiles';

const ORIGINAL = 'file:///gallery/original.heic';
const original = (width = 800, height = 600) =>
  files.put(ORIGINAL, { width, height, exif: { GPSLatitude: 52.5 } });
const stored = (name) => files.read(renderHook(() => usePhotoUri(name)).result.current);

test.each([
  [8000, 6000, 1440, 1080],
  [3024, 4032, 1080, 1440],
  [640, 480, 640, 480],
  [20000, 4, 1440, 1],
])('%i × %i is stored as a bare %i × %i JPEG', async (fromWidth, fromHeight, width, height) => {
  await photoFiles.add(original(fromWidth, fromHeight), 'a/1.jpg');

  expect(stored('a/1.jpg')).toEqual({ width, height, format: 'jpeg' });
  expect(files.read(ORIGINAL)).toBeDefined();
  expect(files.temporary()).toEqual([]);
  expect(manipulator.held.size).toBe(0);
});

test("a photo is found after the app's folder has moved", async () => {
  await photoFiles.add(original(), 'a/1.jpg');
  files.moveAppFolder();
  expect(stored('a/1.jpg')).toMatchObject({ width: 800 });
});

test('a file that is no image is refused', async () => {
  const notes = files.put('file:///gallery/notes.jpg', 'plain text');
  await expect(photoFiles.add(notes, 'a/1.jpg')).rejects.toBeInstanceOf(UnreadableImageError);
  expect(files.photos()).toEqual([]);
  expect(manipulator.held.size).toBe(0);
});

test.each(['ImageManipulator', 'a/1.jpg'])(
  'a failed write to %s leaves nothing and does not blame the image',
  async (place) => {
    files.failWrites = place;
    await expect(photoFiles.add(original(), 'a/1.jpg')).rejects.toThrow('No space');
    expect([...files.photos(), ...files.temporary()]).toEqual([]);
  },
);

describe('remove', () => {
  beforeEach(async () => {
    for (const name of ['a/1.jpg', 'a/2.jpg', 'ab/1.jpg']) await photoFiles.add(original(), name);
  });

  test.each([
    ['a/1.jpg', ['a/2.jpg', 'ab/1.jpg']],
    ['a', ['ab/1.jpg']],
    ['', []],
    ['missing/1.jpg', ['a/1.jpg', 'a/2.jpg', 'ab/1.jpg']],
  ])('"%s" leaves %j', async (path, left) => {
    await photoFiles.remove(path);
    expect(files.photos()).toEqual(left);
  });

  test('keeps the folder that iOS has marked as not for backup', async () => {
    await photoFiles.remove('');
    expect(new Directory(Paths.document, 'photos').exists).toBe(true);
  });

  test('does not follow a damaged name out of the folder', async () => {
    await expect(photoFiles.remove('a/../..')).rejects.toThrow();
    expect(files.photos()).toHaveLength(3);
  });
});
