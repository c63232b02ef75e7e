import type { TextStyle } from 'react-native';
import { fontFamilies } from '@/services/fonts';
import { scalable } from '@/services/textScale';

const { regular, semibold, bold } = fontFamilies;

// Family, size, line height, tracking, and the most that the user's text size may enlarge it.
// Large type grows less, as it does on both systems, so that no word outgrows a narrow screen.
const ROLES = {
  hero: [bold, 30, 38, -0.6, 1.3],
  screen: [bold, 26, 34, -0.5, 1.5],
  section: [bold, 20, 28, -0.3, 1.7],
  card: [bold, 18, 26, -0.2, 1.8],
  body: [regular, 16, 24, 0, 2.5],
  strong: [semibold, 16, 24, 0, 2.5],
  note: [regular, 14, 20, 0, 2.5],
  label: [semibold, 14, 20, 0, 2.5],
  caption: [semibold, 12, 18, 0, 2.5],
} as const;

export type TypeRole = keyof typeof ROLES;

export function typeOf(
  role: TypeRole,
  maxScale: number = ROLES[role][4],
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const [fontFamily, size, lineHeight, letterSpacing] = ROLES[role];
  return {
    maxFontSizeMultiplier: maxScale,
    style: {
      fontFamily,
      letterSpacing,
      fontSize: scalable(size, maxScale),
      lineHeight: scalable(lineHeight, maxScale),
    },
  };
}

export const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export { fontFamilies };
