import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePhotoUri } from './photoFiles';

export interface PhotoImageProps {
  fileName: string;
  fit: 'cover' | 'contain';
  /** Without one, screen readers pass over the photo. */
  alt?: string;
}

/** Fills its parent. */
export function PhotoImage({ fileName, fit, alt }: PhotoImageProps): ReactElement | null {
  const uri = usePhotoUri(fileName);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      alt={alt}
      resizeMode={fit}
      // Android decodes at full size unless told to resize, which a month of photos can't afford.
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}
