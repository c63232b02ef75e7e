const DEFAULT_ROOT_SIZE = 16;

// React Native's style types know only numbers, while its web renderer takes CSS lengths.
export function scalable(points: number, maxScale: number): number {
  return `min(${points / DEFAULT_ROOT_SIZE}rem, ${points * maxScale}px)` as unknown as number;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;

export function useTextScale(): number {
  return scale;
}
