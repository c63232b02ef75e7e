import { useWindowDimensions } from 'react-native';

/** A text size that follows the user's setting. Phones scale plain points by themselves. */
export function scalable(points: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
