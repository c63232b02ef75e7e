import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type TypeRole, typeRoles, useColors } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TypeRole;
  tone?: 'text' | 'muted' | 'tint' | 'danger' | 'warm';
  color?: string;
  centered?: boolean;
  heading?: 1 | 2;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  centered,
  heading,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        styles.text,
        typeRoles[variant],
        { color: color ?? colors[tone] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
