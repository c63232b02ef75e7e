import type { ReactElement } from 'react';
import { usePhotoUri } from './photoFiles';
import type { PhotoImageProps } from './PhotoImage';

/** The web renderer's Image loads and lays out each photo several times over. */
export function PhotoImage({ fileName, fit, alt = '' }: PhotoImageProps): ReactElement | null {
  const uri = usePhotoUri(fileName);
  if (!uri) return null;
  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: fit } as const;
  return <img src={uri} alt={alt} decoding="async" style={style} />;
}
