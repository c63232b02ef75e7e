function channels(hex: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

const byte = (value: number) => Math.round(value).toString(16).padStart(2, '0');

/** `share` is how much of `other` the result holds, from 0 to 1. */
export function mix(hex: string, other: string, share: number): string {
  const target = channels(other);
  const mixed = channels(hex).map((value, index) => value + (target[index]! - value) * share);
  return `#${mixed.map(byte).join('')}`;
}

export function withAlpha(hex: string, alpha: number): string {
  return hex + byte(alpha * 255);
}
