import type { TextStyle } from 'react-native';
import { fontFamilies } from '@/services/fonts';
import { scalable } from '@/services/textScale';

function role(fontFamily: string, size: number, lineHeight: number, letterSpacing = 0): TextStyle {
  return { fontFamily, fontSize: scalable(size), lineHeight: scalable(lineHeight), letterSpacing };
}

const { regular, semibold, bold } = fontFamilies;

export const typeRoles = {
  hero: role(bold, 30, 38, -0.6),
  screen: role(bold, 26, 34, -0.5),
  section: role(bold, 20, 28, -0.3),
  card: role(bold, 18, 26, -0.2),
  body: role(regular, 16, 24),
  strong: role(semibold, 16, 24),
  note: role(regular, 14, 20),
  label: role(semibold, 14, 20),
  caption: role(semibold, 12, 18),
};

export type TypeRole = keyof typeof typeRoles;

export const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export { fontFamilies };
