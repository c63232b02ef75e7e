export interface PixelSize {
  width: number;
  height: number;
}

export interface PhotoFiles {
  /** Stores an upright, scaled-down JPEG without metadata under a relative name. */
  add(sourceUri: string, name: string): Promise<void>;
  /** Removes one file, a journey's folder, or with '' every photo. Missing paths are fine. */
  remove(path: string): Promise<void>;
}

export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';
}

export const JPEG_QUALITY = 0.85;
const LONGEST_SIDE = 1440;

export function storedSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const fit = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: fit(width), height: fit(height) };
}
