import { files } from './files';
import { neverAsked, requestPermission } from './permission';

export const photoLibrary = {
  reset() {
    /** `saved` lists `{ name, width, height, texts }` for each card. */
    Object.assign(photoLibrary, neverAsked(), { saved: [], fails: false });
  },
};

export const library = {
  async requestPermissionsAsync(writeOnly = false) {
    if (!writeOnly) throw new Error('The app declares no permission to read the library');
    return requestPermission(photoLibrary);
  },

  Asset: {
    async create(uri) {
      if (photoLibrary.permission !== 'granted') throw new Error('Missing permission');
      if (photoLibrary.fails) throw new Error('Failed to create asset');
      photoLibrary.saved.push({ name: uri.split('/').pop(), ...JSON.parse(files.read(uri)) });
    },
  },
};
