/** `strong` carries white text; `bright` reads on dark grounds. */
export interface Hue {
  pale: string;
  bright: string;
  strong: string;
  deep: string;
  /** A neighbouring dark tone, for a gradient from `strong` that stays saturated. */
  dusk: string;
}

export const hues = {
  slate: {
    pale: '#CBD5E1',
    bright: '#94A3B8',
    strong: '#475569',
    deep: '#1E293B',
    dusk: '#172554',
  },
  green: {
    pale: '#A7F3D0',
    bright: '#34D399',
    strong: '#047857',
    deep: '#064E3B',
    dusk: '#0B4A5A',
  },
  teal: { pale: '#99F6E4', bright: '#2DD4BF', strong: '#0F766E', deep: '#134E4A', dusk: '#143C73' },
  cyan: { pale: '#A5F3FC', bright: '#3CCFEA', strong: '#0E7490', deep: '#164E63', dusk: '#2A2A85' },
  blue: { pale: '#BFDBFE', bright: '#60A5FA', strong: '#1D4ED8', deep: '#1E3A8A', dusk: '#3B1A8A' },
  indigo: {
    pale: '#C7D2FE',
    bright: '#9AA5FB',
    strong: '#4F46E5',
    deep: '#312E81',
    dusk: '#5B1A9A',
  },
  violet: {
    pale: '#E9D5FF',
    bright: '#C084FC',
    strong: '#7E22CE',
    deep: '#4C1D95',
    dusk: '#2A1670',
  },
  amber: {
    pale: '#FDE68A',
    bright: '#FBBF24',
    strong: '#B8430A',
    deep: '#7C2D12',
    dusk: '#9F1239',
  },
  rose: { pale: '#FECDD3', bright: '#FB7185', strong: '#BE123C', deep: '#881337', dusk: '#5B1470' },
} as const satisfies Record<string, Hue>;

export const WHITE = '#FFFFFF';
export const INK = '#0F172A';
export const NIGHT = '#0B1220';

/** A journey stores the strong tone of its accent. */
export const ACCENTS = [
  { name: 'Teal', hue: hues.teal },
  { name: 'Blue', hue: hues.blue },
  { name: 'Violet', hue: hues.violet },
  { name: 'Rose', hue: hues.rose },
  { name: 'Amber', hue: hues.amber },
  { name: 'Slate', hue: hues.slate },
] as const;

export function accentHue(color?: string): Hue {
  return ACCENTS.find(({ hue }) => hue.strong === color)?.hue ?? hues.teal;
}
