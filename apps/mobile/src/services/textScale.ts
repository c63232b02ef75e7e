import { useWindowDimensions } from 'react-native';

/** A text size that follows the user's setting. Phones scale plain points by themselves. */
export const scalable: (points: number, maxScale: number) => number = (points) => points;

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
