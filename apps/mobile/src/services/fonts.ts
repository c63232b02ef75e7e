import { useFonts } from 'expo-font';
import bold from 'pretendard-std/dist/public/static/PretendardStd-Bold.otf';
import regular from 'pretendard-std/dist/public/static/PretendardStd-Regular.otf';
import semibold from 'pretendard-std/dist/public/static/PretendardStd-SemiBold.otf';

export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

/** A phone does not measure text again when its font arrives, so it waits. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    [fontFamilies.regular]: regular,
    [fontFamilies.semibold]: semibold,
    [fontFamilies.bold]: bold,
  });
  return loaded || error !== null;
}
