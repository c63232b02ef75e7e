import type { Level } from '@nocontact/domain';
import { type Hue, hues } from './palette';

/** Each ring keeps the ornaments of the one before and adds to them, so colour is never the only cue. */
export interface LevelLook {
  emblem: (typeof LOOKS)[Level['days']]['emblem'];
  hue: Hue;
  gradient: readonly [string, string, ...string[]];
  knob: boolean;
  glow: boolean;
  innerLine: boolean;
  innerDots: boolean;
  outerDots: number;
  rays: number;
  halo: boolean;
  sparks: boolean;
}

const LOOKS = {
  0: { emblem: 'leaf', hue: hues.slate, gradient: ['#A3B1C6', '#5B6B84'] },
  1: { emblem: 'footsteps', hue: hues.green, gradient: ['#4ADEA0', '#059669'] },
  3: { emblem: 'hand-left', hue: hues.teal, gradient: ['#3DDCC6', '#0D8A80'] },
  7: { emblem: 'moon', hue: hues.cyan, gradient: ['#45D3EC', '#0E7FA0'] },
  14: { emblem: 'water', hue: hues.blue, gradient: ['#6DB8FC', '#2563EB'] },
  30: { emblem: 'paper-plane', hue: hues.indigo, gradient: ['#A5B0FC', '#5348E8'] },
  60: { emblem: 'compass', hue: hues.violet, gradient: ['#D09BFD', '#8626D9'] },
  90: { emblem: 'trophy', hue: hues.amber, gradient: ['#FCCB3E', '#E07706'] },
  180: { emblem: 'sunny', hue: hues.rose, gradient: ['#FDA06F', '#E11D48'] },
  365: { emblem: 'diamond', hue: hues.violet, gradient: ['#3DDCD0', '#6D8BF7', '#A43BE8'] },
} as const;

export function lookOf({ days, order }: Level): LevelLook {
  return {
    ...LOOKS[days],
    knob: order >= 1,
    glow: order >= 2,
    innerLine: order >= 3,
    innerDots: order >= 4,
    outerDots: { 30: 24, 60: 60 }[days as number] ?? 0,
    rays: { 90: 48, 180: 72, 365: 96 }[days as number] ?? 0,
    halo: order >= 8,
    sparks: order >= 9,
  };
}
