import type { CardDesign, CardSize } from '@nocontact/domain';
import type { HeatWeeks } from '@/components/HeatMap';
import type { Paint } from './palettes';

/** In pixels. A story keeps clear of the strips where social apps put their controls. */
export const CARD_FRAMES = {
  square: { width: 1080, height: 1080, top: 56, bottom: 56 },
  story: { width: 1080, height: 1920, top: 270, bottom: 360 },
} as const satisfies Record<CardSize, unknown>;

export const SIDE_MARGIN = 72;
export const TEXT_WIDTH = CARD_FRAMES.square.width - 2 * SIDE_MARGIN;

/** All that a card can know. The journey itself never gets this far. */
export interface CardContent {
  size: CardSize;
  design: CardDesign;
  paint: Paint;
  days: number;
  caption?: string;
  label?: string;
  streak: number;
  weeks: HeatWeeks;
}

export interface DesignProps {
  content: CardContent;
  /** Turns pixels of the finished image into layout units. */
  px(pixels: number): number;
}
