import { Platform } from 'react-native';
import { files } from './files';

export const gallery = {
  /** What the user picks: an image's description, a string for a broken file, null to cancel, or an Error. */
  choice: null,
  /** What was picked while Android had destroyed the activity. */
  pending: null,

  reset() {
    gallery.choice = { name: 'picked', width: 8000, height: 6000, exif: { GPSLatitude: 52.5 } };
    gallery.pending = null;
  },
};

function result(choice) {
  if (choice instanceof Error) throw choice;
  if (choice === null) return { canceled: true, assets: null };
  return { canceled: false, assets: [{ uri: files.cache('ImagePicker', choice), type: 'image' }] };
}

export const library = {
  launchImageLibraryAsync: async () => result(gallery.choice),

  async getPendingResultAsync() {
    const { pending } = gallery;
    gallery.pending = null;
    return Platform.OS === 'android' && pending ? result(pending) : null;
  },
};
