/** Where a row lands when it has been dragged by `distance`, past half of each row on its way. */
export function dropPlace(heights: number[], from: number, distance: number): number {
  'worklet';
  const step = Math.sign(distance);
  let place = from;
  let left = Math.abs(distance);
  for (;;) {
    const next = heights[place + step];
    if (next === undefined || left <= next / 2) return place;
    left -= next;
    place += step;
  }
}

/** How far the row at `index` steps aside while the row at `from` hovers over `to`. */
export function stepAside(heights: number[], index: number, from: number, to: number): number {
  'worklet';
  const gap = heights[from] ?? 0;
  if (index > from && index <= to) return -gap;
  return index < from && index >= to ? gap : 0;
}
