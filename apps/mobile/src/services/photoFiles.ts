import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedSize, UnreadableImageError, type PhotoFiles } from './photoFormat';
import { discardTemporaryFile } from './temporaryFiles';

export { UnreadableImageError };

// Asked for each time: iOS moves the app's folder on update.
const photoFolder = () => new Directory(Paths.document, 'photos');

function locate(path: string): string {
  if (path.split('/').includes('..')) throw new Error('A photo path must stay in its folder');
  return Paths.join(photoFolder(), path);
}

/** Decoding turns the pixels upright, and encoding them afresh leaves all metadata behind. */
async function reencode(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let scaled: ImageRef | undefined;
  try {
    original = await context.renderAsync().catch((cause: unknown) => {
      throw new UnreadableImageError('The file is not an image', { cause });
    });
    scaled = await context.resize(storedSize(original)).renderAsync();
    return (await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A 48-megapixel bitmap is 190 MB, too much to leave to the garbage collector.
    context.release();
    original?.release();
    scaled?.release();
  }
}

export const photoFiles: PhotoFiles = {
  async add(sourceUri, name) {
    const target = new File(locate(name));
    const encoded = await reencode(sourceUri);
    try {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(encoded).move(target);
    } finally {
      discardTemporaryFile(encoded);
    }
  },

  async remove(path) {
    const uri = locate(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    // The folder itself stays, because on iOS it carries the mark that keeps it out of backups.
    if (path === '') for (const entry of photoFolder().list()) entry.delete();
    else if (isDirectory) new Directory(uri).delete();
    else new File(uri).delete();
  },
};

export function usePhotoUri(name: string): string | undefined {
  return Paths.join(photoFolder(), name);
}
