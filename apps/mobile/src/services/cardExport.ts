import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { CardAction, CardOutcome } from './cardExport.types';
import type { PixelSize } from './photoFormat';
import { cardFolder, deleteQuietly } from './temporaryFolders';

/** An Android app may read a shared file long after the sheet has closed. */
const SHARES_KEPT = 3;

/** Layout points per exported pixel. */
export function cardLayoutScale(): number {
  return 1 / PixelRatio.get();
}

function capture(view: View, { width, height }: PixelSize): Promise<string> {
  // view-shot takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
    format: 'png',
    // Its own files can land in Android's external cache, which the app can't sweep.
    result: 'base64',
    // Draws the view's own layers on iOS, however much of it is scaled or scrolled away.
    useRenderInContext: true,
  });
}

/** Each card gets a numbered folder, so a new one never overwrites one that is being read. */
function nextFolder(): Directory {
  const root = cardFolder();
  root.create({ idempotent: true });
  const newestFirst = root.list().sort((a, b) => Number(b.name) - Number(a.name));
  newestFirst.slice(SHARES_KEPT - 1).forEach(deleteQuietly);
  const folder = new Directory(root, String(Number(newestFirst[0]?.name ?? 0) + 1));
  folder.create();
  return folder;
}

export async function exportCard(
  action: CardAction,
  view: View,
  size: PixelSize,
  fileName: string,
): Promise<CardOutcome> {
  const png = await capture(view, size);
  const addOnly = true;
  if (action === 'save' && !(await requestPermissionsAsync(addOnly, [])).granted) return 'denied';

  const folder = nextFolder();
  const file = new File(folder, fileName);
  try {
    file.write(png, { encoding: 'base64' });
    if (action === 'share') {
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
      return 'shared';
    }
    await Asset.create(file.uri);
  } catch (error) {
    deleteQuietly(folder);
    throw error;
  }
  deleteQuietly(folder);
  return 'saved';
}
