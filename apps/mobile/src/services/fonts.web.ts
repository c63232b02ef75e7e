import { FontDisplay, loadAsync } from 'expo-font';
import bold from 'pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2';
import regular from 'pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2';
import semibold from 'pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2';

export const fontFamilies = {
  regular: 'Pretendard-Regular, system-ui, sans-serif',
  semibold: 'Pretendard-SemiBold, system-ui, sans-serif',
  bold: 'Pretendard-Bold, system-ui, sans-serif',
};

const display = FontDisplay.SWAP;
// If a font never arrives, the system's stands in.
loadAsync({
  'Pretendard-Regular': { uri: regular, display },
  'Pretendard-SemiBold': { uri: semibold, display },
  'Pretendard-Bold': { uri: bold, display },
}).catch(() => {});

/** A browser swaps the font in, so nothing waits for it. */
export function useFontsReady(): boolean {
  return true;
}
