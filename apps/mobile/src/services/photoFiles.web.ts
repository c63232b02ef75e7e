import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { useEffect, useState } from 'react';
import { JPEG_QUALITY, storedSize, UnreadableImageError, type PhotoFiles } from './photoFormat';

export { UnreadableImageError };

const photos = createStore('nocontact-photos', 'photos');

function load(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new UnreadableImageError('The file is not an image'));
    image.src = uri;
  });
}

/** A browser draws an image upright, and a canvas holds no metadata. */
function reencode(image: HTMLImageElement): Promise<Blob> {
  const { width, height } = storedSize(image);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return new Promise((resolve, reject) => {
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('The photo could not be encoded'))),
      'image/jpeg',
      JPEG_QUALITY,
    );
  });
}

export const photoFiles: PhotoFiles = {
  async add(sourceUri, name) {
    await set(name, await reencode(await load(sourceUri)), photos);
  },

  async remove(path) {
    const names = await keys<string>(photos);
    const matches = (name: string) => path === '' || name === path || name.startsWith(`${path}/`);
    await delMany(names.filter(matches), photos);
  },
};

export function usePhotoUri(name: string): string | undefined {
  const [loaded, setLoaded] = useState<{ name: string; uri: string }>();

  useEffect(() => {
    let uri: string | undefined;
    let wanted = true;
    get<Blob>(name, photos).then(
      (blob) => {
        if (!blob || !wanted) return;
        uri = URL.createObjectURL(blob);
        setLoaded({ name, uri });
      },
      // A photo that can't be read shows as a missing one.
      () => {},
    );
    return () => {
      wanted = false;
      setLoaded(undefined);
      if (uri) URL.revokeObjectURL(uri);
    };
  }, [name]);

  return loaded?.name === name ? loaded.uri : undefined;
}
