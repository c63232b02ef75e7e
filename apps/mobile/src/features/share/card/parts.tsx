import { counted } from '@nocontact/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { fontFamilies, withAlpha } from '@/theme';
import { type DesignProps, TEXT_WIDTH } from './content';
import { fittedSize } from './fit';

interface WordsProps {
  size: number;
  color: string;
  weight?: keyof typeof fontFamilies;
  leading?: number;
  style?: TextStyle;
  children: ReactNode;
}

/** Text that ignores the system's size and theme. */
export function Words({
  size,
  color,
  weight = 'bold',
  leading = 1.25,
  style,
  children,
}: WordsProps): ReactElement {
  const type = { fontFamily: fontFamilies[weight], fontSize: size, lineHeight: size * leading };
  return (
    <Text allowFontScaling={false} style={[styles.words, type, { color }, style]}>
      {children}
    </Text>
  );
}

interface FittedProps extends DesignProps {
  largest: number;
  width?: number;
  lines?: number;
  style?: TextStyle;
}

export function DayCount({ content, px, largest, width = TEXT_WIDTH }: FittedProps): ReactElement {
  const text = counted(content.days, 'day');
  return (
    <Words size={px(fittedSize(text, largest, width))} color={content.paint.ink} leading={1.2}>
      {text}
    </Words>
  );
}

export function Caption({
  content: { caption, paint },
  px,
  largest,
  width = TEXT_WIDTH,
  lines = 2,
  style,
}: FittedProps): ReactElement | null {
  if (!caption) return null;
  const size = px(fittedSize(caption, largest, width, lines));
  return (
    <Words size={size} color={paint.soft} weight="regular" leading={1.35} style={style}>
      {caption}
    </Words>
  );
}

export function Label({
  content: { label, paint },
  px,
  largest,
  width = TEXT_WIDTH,
  lines = 2,
}: FittedProps): ReactElement | null {
  if (!label) return null;
  return (
    <Pill px={px} color={paint.ink}>
      <Words
        size={px(fittedSize(label, largest, width - 68, lines))}
        color={paint.ink}
        weight="semibold"
        leading={1.35}
      >
        {label}
      </Words>
    </Pill>
  );
}

interface PillProps extends Pick<DesignProps, 'px'> {
  color: string;
  children: ReactNode;
}

function Pill({ px, color, children }: PillProps): ReactElement {
  const box = {
    gap: px(12),
    paddingHorizontal: px(30),
    paddingVertical: px(12),
    borderRadius: px(40),
    borderWidth: px(2),
    borderColor: withAlpha(color, 0.3),
  };
  return <View style={[styles.pill, box]}>{children}</View>;
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%', flexShrink: 1, textAlign: 'center' },
  pill: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
