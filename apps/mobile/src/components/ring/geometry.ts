/** The ring is drawn in a square of this side, and scaled. */
export const SIDE = 320;
export const CENTRE = SIDE / 2;
export const RADIUS = 124;
export const STROKE = 21;
/** The clear space inside, as a share of the side. */
export const INNER_SHARE = 0.52;

/** `turn` runs from 0 at the top, clockwise, to 1. */
function at(turn: number, radius: number): [number, number] {
  const angle = turn * 2 * Math.PI;
  return [CENTRE + radius * Math.sin(angle), CENTRE - radius * Math.cos(angle)];
}

function around(count: number, shape: (turn: number, index: number) => string): string {
  return Array.from({ length: count }, (_, index) => shape(index / count, index)).join(' ');
}

function circlePath([x, y]: [number, number], radius: number): string {
  const half = (to: number) => `A ${radius} ${radius} 0 0 1 ${x} ${to}`;
  return `M ${x} ${y - radius} ${half(y + radius)} ${half(y - radius)}`;
}

export const ARC_PATH = circlePath([CENTRE, CENTRE], RADIUS);

export function dotsPath(
  count: number,
  radius: number,
  dotSize: (index: number) => number,
): string {
  return around(count, (turn, index) => circlePath(at(turn, radius), dotSize(index)));
}

export function raysPath(count: number, from: number, longEvery: number): string {
  return around(count, (turn, index) => {
    const to = from + (index % longEvery === 0 ? 12 : 5);
    return `M ${at(turn, from).join(' ')} L ${at(turn, to).join(' ')}`;
  });
}

/** Four-pointed stars in the corners of the square. */
export const SPARKS_PATH = around(4, (turn, index) => {
  const [x, y] = at(turn + 1 / 8, 176);
  const reach = index % 2 === 0 ? 12 : 8;
  const side = (dx: number, dy: number) => `Q ${x} ${y} ${x + dx * reach} ${y + dy * reach}`;
  return `M ${x} ${y - reach} ${side(1, 0)} ${side(0, 1)} ${side(-1, 0)} ${side(0, -1)}`;
});
