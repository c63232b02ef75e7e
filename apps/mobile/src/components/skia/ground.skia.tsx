import { Fill, LinearGradient, RadialGradient } from '@shopify/react-native-skia';
import { rasterize } from './rasterize.skia';
import { withAlpha } from '@/theme';

export interface Ground {
  top: string;
  bottom: string;
  glow: string;
}

// The ground has no edges, so a small image stretches without loss and is ready at once.
const WIDTH = 270;

export function drawGround({ top, bottom, glow }: Ground, aspect: number): Promise<string> {
  const height = Math.round(WIDTH * aspect);
  const art = (
    <>
      <Fill>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: WIDTH / 2, y: height }}
          colors={[top, bottom]}
        />
      </Fill>
      <Fill>
        <RadialGradient
          c={{ x: WIDTH / 2, y: height * 0.42 }}
          r={height * 0.32 + WIDTH * 0.36}
          colors={[0.95, 0.75, 0.36, 0.1, 0].map((alpha) => withAlpha(glow, alpha))}
        />
      </Fill>
    </>
  );
  return rasterize(art, WIDTH, height);
}
