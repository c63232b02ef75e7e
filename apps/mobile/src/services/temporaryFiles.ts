import { File } from 'expo-file-system';
import { deleteQuietly, temporaryFolders } from './temporaryFolders';

/** Deletes a copy made by the camera, picker or manipulator, and never anything else. */
export function discardTemporaryFile(uri: string): void {
  const isCopy = temporaryFolders().some((folder) => uri.startsWith(folder.uri));
  if (isCopy) deleteQuietly(new File(uri));
}

export async function clearTemporaryFiles(): Promise<void> {
  temporaryFolders().forEach(deleteQuietly);
}
