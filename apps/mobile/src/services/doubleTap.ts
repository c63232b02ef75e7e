import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 30;

let first: { timestamp: number; pageX: number; pageY: number } | undefined;

/** Call it for every press. A screen reader's press has no position, and is never a second tap. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { timestamp = NaN, pageX = NaN, pageY = NaN } = event?.nativeEvent ?? {};
  const second =
    first !== undefined &&
    timestamp - first.timestamp < WITHIN_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < WITHIN_POINTS;
  first = second ? undefined : { timestamp, pageX, pageY };
  return second;
}
