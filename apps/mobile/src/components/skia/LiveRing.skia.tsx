import { Canvas } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useRef } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { LevelLook } from '@/theme';
import { RingArt, turnedBy } from './RingArt.skia';

export interface LiveRingProps {
  look: LevelLook;
  size: number;
  fill: number;
  /** Where the first sweep starts. */
  from?: number;
}

const SWEEP = { duration: 900, easing: Easing.out(Easing.cubic) };
const WORTH_A_SWEEP = 0.01;

export function LiveRing({ look, size, fill, from = 0 }: LiveRingProps): ReactElement {
  const shown = useSharedValue(from);
  const knobTurn = useDerivedValue(() => turnedBy(shown.value));
  const lastFill = useRef(from);

  useEffect(() => {
    const isJump = Math.abs(fill - lastFill.current) > WORTH_A_SWEEP;
    lastFill.current = fill;
    shown.value = isJump ? withTiming(fill, SWEEP) : fill;
  }, [fill, shown]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <RingArt look={look} size={size} fill={shown} knobTurn={fill < 1 ? knobTurn : undefined} />
    </Canvas>
  );
}
