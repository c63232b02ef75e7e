import type { Level } from '@nocontact/domain';
import { type ComponentType, lazy, memo, type ReactElement, type ReactNode, Suspense } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { type LevelLook, lookOf, radius, tonesOf, useColors, withAlpha } from '@/theme';
import { Icon } from '../Icon';
import type { LiveRingProps } from '../skia/LiveRing.skia';
import { loadSkia } from '../skia/loadSkia';
import { useDrawing } from '../skia/useDrawing';
import { RADIUS, SIDE, STROKE } from './geometry';

interface RingProps {
  level: Level;
  fill: number;
  size: number;
  /** Sweeps to each new fill. A still ring is an image, which costs no canvas. */
  live?: boolean;
  from?: number;
  /** Shown in the middle in place of the emblem. It never waits for Skia. */
  children?: ReactNode;
}

export function Ring({ level, fill, size, live, from, children }: RingProps): ReactElement {
  // Nothing is redrawn until the arc would move by about a point.
  const steps = Math.round(size * 2.5);
  const steppedFill = Math.floor(fill * steps) / steps;
  const { face } = useColors();
  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      <View style={[styles.face, discOf(size), { backgroundColor: face }]} />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
        <Drawing level={level} fill={steppedFill} size={size} live={live} from={from} />
      </View>
      {children ?? <Emblem level={level} size={size * 0.3} />}
    </View>
  );
}

interface EmblemProps {
  level: Level;
  size: number;
}

export function Emblem({ level, size }: EmblemProps): ReactElement {
  const { emblem, hue } = lookOf(level);
  return <Icon name={emblem} size={size} color={tonesOf(hue, useColors()).solid} />;
}

const Drawing = memo(function Drawing({ level, live, ...ring }: Omit<RingProps, 'children'>) {
  const look = lookOf(level);
  if (!live) return <StillRing look={look} {...ring} />;
  return (
    <Suspense fallback={<Track look={look} {...ring} />}>
      <LiveRing look={look} {...ring} />
    </Suspense>
  );
});

const LiveRing = lazy<ComponentType<LiveRingProps>>(() =>
  loadSkia().then(
    (skia) => ({ default: skia.LiveRing }),
    () => ({ default: Track }),
  ),
);

export function useRingImage(
  look: LevelLook,
  fill: number,
  pixels: number,
): string | null | undefined {
  return useDrawing(JSON.stringify([look, fill, pixels]), (skia) =>
    skia.drawRing(look, fill, pixels),
  );
}

function StillRing({ look, fill, size }: LiveRingProps) {
  const uri = useRingImage(look, fill, PixelRatio.getPixelSizeForLayoutSize(size));
  if (!uri) return <Track look={look} fill={fill} size={size} />;
  return <Image source={{ uri }} fadeDuration={0} style={{ width: size, height: size }} />;
}

/** Holds the ring's place until Skia has loaded. */
function Track({ look, size }: LiveRingProps) {
  const style = {
    ...discOf(size),
    borderWidth: (size * STROKE) / SIDE,
    borderColor: withAlpha(look.hue.bright, 0.25),
  };
  return <View style={style} />;
}

function discOf(size: number) {
  const width = (size * (2 * RADIUS + STROKE)) / SIDE;
  return { width, height: width, borderRadius: radius.pill };
}

const styles = StyleSheet.create({
  face: { position: 'absolute' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
