import {
  BlurMask,
  Circle,
  Group,
  LinearGradient,
  Path,
  type Transforms3d,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { type LevelLook, WHITE } from '@/theme';
import { rasterize } from './rasterize.skia';
import {
  ARC_PATH,
  CENTRE,
  dotsPath,
  RADIUS,
  raysPath,
  SIDE,
  SPARKS_PATH,
  STROKE,
} from '../ring/geometry';

interface RingArtProps {
  look: LevelLook;
  size: number;
  fill: number | DerivedValue<number>;
  /** Where the knob stands. A medal has none. */
  knobTurn?: Transforms3d | DerivedValue<Transforms3d>;
}

const MIDDLE = { x: CENTRE, y: CENTRE };
const OUTSIDE = RADIUS + STROKE / 2 + 8;
const INSIDE = RADIUS - STROKE / 2 - 9;

export function turnedBy(fill: number): Transforms3d {
  'worklet';
  return [{ rotate: fill * 2 * Math.PI }];
}

/** The one drawing behind Home's ring, the list's and the cards'. */
export function RingArt({ look, size, fill, knobTurn }: RingArtProps): ReactElement {
  const line = { style: 'stroke', strokeCap: 'round' } as const;
  const arc = { ...line, path: ARC_PATH, strokeWidth: STROKE, start: 0, end: fill };
  const circle = { ...line, c: MIDDLE };
  return (
    <Group transform={[{ scale: size / SIDE }]}>
      <Group>
        <LinearGradient
          start={{ x: CENTRE - 50, y: CENTRE - RADIUS }}
          end={{ x: CENTRE + 70, y: CENTRE + RADIUS }}
          colors={[...look.gradient]}
        />
        <Circle {...circle} r={RADIUS} strokeWidth={STROKE} opacity={0.25} />
        {look.innerLine && <Circle {...circle} r={INSIDE} strokeWidth={1.2} opacity={0.5} />}
        {look.innerDots && <Path path={dotsPath(12, INSIDE, () => 2)} opacity={0.85} />}
        {look.outerDots > 0 && (
          <Path path={dotsPath(look.outerDots, OUTSIDE + 3, (i) => (i % 3 === 0 ? 2.4 : 1.5))} />
        )}
        {look.rays > 0 && (
          <Path
            {...line}
            path={raysPath(look.rays, OUTSIDE + 2, look.rays / 12)}
            strokeWidth={1.8}
          />
        )}
        {look.halo && <Circle {...circle} r={OUTSIDE - 3} strokeWidth={1.2} opacity={0.7} />}
        {look.sparks && <Path path={SPARKS_PATH} />}
        {look.glow && (
          <Path {...arc} opacity={0.45}>
            <BlurMask blur={8} style="normal" />
          </Path>
        )}
        <Circle cx={CENTRE} cy={CENTRE - RADIUS} r={STROKE / 2} />
        <Path {...arc} />
      </Group>
      {knobTurn && (
        <Group origin={MIDDLE} transform={knobTurn}>
          <Circle cx={CENTRE} cy={CENTRE - RADIUS} r={look.knob ? 5.5 : 3.5} color={WHITE} />
        </Group>
      )}
    </Group>
  );
}

export function drawRing(look: LevelLook, fill: number, pixels: number): Promise<string> {
  const knobTurn = fill < 1 ? turnedBy(fill) : undefined;
  return rasterize(<RingArt {...{ look, fill, knobTurn }} size={pixels} />, pixels, pixels);
}
