import { useColorScheme } from 'react-native';
import { mix } from './mix';
import { type Hue, hues, INK, NIGHT, WHITE } from './palette';

export const lightColors = {
  scheme: 'light' as 'light' | 'dark',
  canvas: '#F6FFFE',
  card: WHITE as string,
  /** Tracks and empty cells. */
  sunken: '#E9EFF3',
  /** The chosen segment on a track. */
  raised: WHITE as string,
  /** Under the ring, so that no wash muddies its track. */
  face: '#FFFFFFD9',
  line: '#E2E8F0',
  /** The edge of an empty control. */
  outline: '#7C8BA1',
  text: INK as string,
  muted: '#475569',
  tint: hues.teal.strong as string,
  tintSoft: '#CCFBF1',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  warm: '#9A3412',
  warmSoft: '#FFEDD5',
  scrim: '#0F172A73',
  shadow: '0 10px 30px rgba(15, 60, 70, 0.08)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  scheme: 'dark',
  canvas: NIGHT,
  card: '#161F33',
  sunken: '#222D45',
  raised: '#38466A',
  face: '#0B122099',
  line: '#27334D',
  outline: '#73819B',
  text: '#F4F7FB',
  muted: '#A8B3C7',
  tint: '#5EEAD4',
  tintSoft: '#143B40',
  danger: '#FCA5A5',
  dangerSoft: '#43202A',
  warm: '#FDBA74',
  warmSoft: '#43260F',
  scrim: '#000000A6',
  shadow: '0 0 0 1px rgba(255, 255, 255, 0.05)',
};

export const ACTION_GRADIENT = ['#0F8076', '#115E59'] as const;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export interface Tones {
  /** For marks and text on a card. */
  solid: string;
  /** A livelier `solid`, for marks that carry no text. */
  mark: string;
  /** For what is drawn on `solid` or `mark`. */
  onSolid: string;
  /** Halfway to `solid`, for a day that is partly done. */
  half: string;
  soft: string;
  /** The top of the screen. */
  wash: string;
  canvas: string;
}

export function tonesOf(hue: Hue, { scheme, card }: Colors): Tones {
  return scheme === 'dark'
    ? {
        solid: hue.bright,
        mark: mix(hue.bright, hue.strong, 0.25),
        onSolid: NIGHT,
        half: mix(card, hue.bright, 0.38),
        soft: mix(card, hue.bright, 0.14),
        wash: mix('#0E1629', hue.deep, 0.3),
        canvas: NIGHT,
      }
    : {
        solid: hue.strong,
        mark: mix(hue.strong, hue.bright, 0.28),
        onSolid: WHITE,
        half: mix(card, hue.bright, 0.45),
        soft: mix(card, hue.pale, 0.42),
        wash: mix(card, hue.pale, 0.46),
        canvas: mix('#FDFEFF', hue.pale, 0.08),
      };
}
