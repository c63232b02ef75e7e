import type { GestureResponderEvent } from 'react-native';

/** Browsers count the clicks of a run themselves. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  return (event as unknown as UIEvent | undefined)?.detail === 2;
}
