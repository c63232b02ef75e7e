import { useRingImage } from '@/components/ring/Ring';
import { useDrawing } from '@/components/skia/useDrawing';
import { CARD_FRAMES, type CardContent } from './content';
import { MEDAL_PIXELS } from './RingDesign';

export interface CardArt {
  ground?: string;
  medal?: string;
  failed: boolean;
}

export function useCardArt({ size, paint, days }: CardContent): CardArt {
  const { width, height } = CARD_FRAMES[size];
  const ground = useDrawing(JSON.stringify([paint.ground, size]), (skia) =>
    skia.drawGround(paint.ground, height / width),
  );
  // Day 0 has earned no medal yet, so its ring is still open.
  const medal = useRingImage(paint.ring, days > 0 ? 1 : 0.04, MEDAL_PIXELS);
  return {
    ground: ground ?? undefined,
    medal: medal ?? undefined,
    failed: ground === null || medal === null,
  };
}
