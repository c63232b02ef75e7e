import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { usePhotoUri } from '@/services/photoFiles';

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  fileName: string;
}

export function PhotoImage({ fileName, ...image }: PhotoImageProps): ReactElement | null {
  const uri = usePhotoUri(fileName);
  // Android decodes at full size unless told to resize, which a month of photos can't afford.
  return uri ? <Image source={{ uri }} resizeMethod="resize" {...image} /> : null;
}
