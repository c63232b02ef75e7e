import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** The box holds the icon's place while its font loads. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color ?? colors.text} />
    </View>
  );
}

interface IconTileProps extends IconProps {
  fill?: string;
}

export function IconTile({ name, size = 42, color, fill }: IconTileProps): ReactElement {
  const colors = useColors();
  const tile = { width: size, height: size, borderRadius: (size * radius.tile) / 42 };
  return (
    <View style={[styles.centre, tile, { backgroundColor: fill ?? colors.tintSoft }]}>
      <Icon name={name} size={size / 2} color={color ?? colors.tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
