import { Platform } from 'react-native';
import { files, gallery } from '../../test/devices';
import { pickPhoto, recoverPickedPhoto } from './gallery';
import { UnreadableImageError } from './photoFiles';

const coded = (code) => Object.assign(new Error('Failed'), { code });

test('a pick gives a file, and a cancel gives null', async () => {
  expect(files.read(await pickPhoto())).toBe(gallery.choice);
  gallery.choice = null;
  expect(await pickPhoto()).toBeNull();
});

test.each([
  ['iOS', coded('ERR_FAILED_TO_READ_IMAGE')],
  ['a browser', new Error('Unsupported file type: text/plain.')],
])('a refusal by %s means that the file is no image', async (_source, error) => {
  gallery.choice = error;
  await expect(pickPhoto()).rejects.toBeInstanceOf(UnreadableImageError);
});

test('any other failure is passed on', async () => {
  gallery.choice = coded('ERR_FAILED_TO_WRITE_FILE');
  await expect(pickPhoto()).rejects.toBe(gallery.choice);
});

test('Android gives back, once, a pick that outlived the activity', async () => {
  gallery.pending = { width: 10, height: 10 };
  expect(await recoverPickedPhoto()).toEqual(
    Platform.OS === 'android' ? expect.stringContaining('ImagePicker') : null,
  );
  expect(await recoverPickedPhoto()).toBeNull();
});
