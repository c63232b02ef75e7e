import { Directory, Paths } from 'expo-file-system';

export const cardFolder = (): Directory => new Directory(Paths.cache, 'Cards');

/** Every cache folder that can hold a picture. The libraries fix these names on both systems. */
export function temporaryFolders(): Directory[] {
  const libraries = ['Camera', 'ImagePicker', 'ImageManipulator'];
  return [...libraries.map((name) => new Directory(Paths.cache, name)), cardFolder()];
}

/** Failing to tidy up must not fail the action; the system empties the cache in the end. */
export function deleteQuietly(entry: { delete(): void }): void {
  try {
    entry.delete();
  } catch {
    // Also thrown when the entry is already gone.
  }
}
