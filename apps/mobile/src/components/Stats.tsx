import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string;
  testID?: string;
}

interface StatsProps {
  items: Stat[];
}

export function Stats({ items }: StatsProps): ReactElement {
  return (
    <View style={styles.stats}>
      {items.map(({ label, value, testID }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="screen" testID={testID}>
            {value}
          </AppText>
          <AppText variant="caption" tone="muted" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: space.sm },
  stat: { alignItems: 'center', maxWidth: '100%' },
});
