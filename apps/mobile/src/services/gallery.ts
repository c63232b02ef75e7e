import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { UnreadableImageError } from './photoFormat';

// The browser's picker refuses a file with a plain message, the phones' with a code.
const NOT_AN_IMAGE =
  /Unsupported file type|FAILED_TO_READ_IMAGE|FAILED_CREATING|INVALID_MEDIA_TYPE/;

/** Opens the system's picker, which needs no permission. Resolves to a temporary copy. */
export async function pickPhoto(): Promise<string | null> {
  try {
    // At full quality the picker copies the file instead of decoding it.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri ?? null;
  } catch (cause) {
    const { code, message } = cause as { code?: string; message: string };
    if (!NOT_AN_IMAGE.test(code ?? message)) throw cause;
    throw new UnreadableImageError('The file is not an image', { cause });
  }
}

/** The photo picked while Android had destroyed the activity, if there is one. */
export async function recoverPickedPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}
