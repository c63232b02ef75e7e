import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { card, shadow } = useColors();
  return (
    <View {...props} style={[styles.card, { backgroundColor: card, boxShadow: shadow }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
