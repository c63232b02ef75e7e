import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type TypeRole, typeOf, useColors } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TypeRole;
  tone?: 'text' | 'muted' | 'tint' | 'danger' | 'warm';
  color?: string;
  centered?: boolean;
  heading?: 1 | 2;
  /** For text in a cell that can't grow. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  centered,
  heading,
  maxScale,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const type = typeOf(variant, maxScale);
  return (
    <Text
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        styles.text,
        type.style,
        { color: color ?? colors[tone] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
