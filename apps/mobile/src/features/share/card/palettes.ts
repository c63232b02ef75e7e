import type { CardPalette, Level } from '@nocontact/domain';
import type { Ground } from '@/components/skia/ground.skia';
import { type Hue, hues, INK, type LevelLook, lookOf, mix, NIGHT, WHITE } from '@/theme';

/** Text is `ink`, `soft` or `highlight`, and each reads on every part of the ground. */
export interface Paint {
  ground: Ground;
  ink: string;
  soft: string;
  highlight: string;
  /** For what is drawn on `highlight`. */
  onHighlight: string;
  ring: LevelLook;
}

export const PALETTE_NAMES: Record<CardPalette, string> = {
  night: 'Night',
  mist: 'Mist',
  level: 'Level colour',
  accent: 'Accent colour',
  paper: 'Dawn',
};

function onColour(hue: Hue, look: LevelLook): Paint {
  return {
    ground: { top: hue.strong, bottom: hue.dusk, glow: mix(hue.strong, hue.dusk, 0.3) },
    ink: WHITE,
    soft: mix(WHITE, hue.pale, 0.25),
    highlight: WHITE,
    onHighlight: hue.deep,
    ring: { ...look, gradient: [WHITE, hue.pale, hue.bright] },
  };
}

function onLight(ground: Ground, highlight: string, ring: LevelLook): Paint {
  return { ground, ink: INK, soft: '#3F4C60', highlight, onHighlight: WHITE, ring };
}

export function paintOf(palette: CardPalette, level: Level, accent: Hue): Paint {
  const look = lookOf(level);
  switch (palette) {
    case 'night':
      return {
        ground: { top: '#0E1530', bottom: '#080D18', glow: mix(look.hue.dusk, '#1B2158', 0.55) },
        ink: WHITE,
        soft: '#D3DAE8',
        highlight: mix(look.hue.bright, look.hue.pale, 0.4),
        onHighlight: NIGHT,
        ring: look,
      };
    case 'mist':
      return onLight({ top: '#BFF7EA', bottom: '#F0FDFF', glow: WHITE }, hues.teal.strong, look);
    case 'paper':
      return onLight({ top: '#E9DDFB', bottom: '#FFDDC2', glow: '#FFF8EF' }, hues.rose.deep, look);
    case 'level':
      return onColour(look.hue, look);
    case 'accent':
      return onColour(accent, look);
  }
}
