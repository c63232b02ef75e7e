import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Tap } from '@/components/Tap';
import { radius, space } from '@/theme';

interface DayTabsProps {
  yesterday: boolean;
  color: string;
  onChange(yesterday: boolean): void;
}

export function DayTabs({ yesterday, color, onChange }: DayTabsProps): ReactElement {
  return (
    <View role="group" aria-label="Day" style={styles.tabs}>
      {[false, true].map((value) => (
        <Tap key={String(value)} chosen={value === yesterday} onPress={() => onChange(value)}>
          <AppText variant="strong" tone={value === yesterday ? 'text' : 'muted'}>
            {value ? 'Yesterday' : 'Today'}
          </AppText>
          <View style={[styles.underline, value === yesterday && { backgroundColor: color }]} />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  underline: { height: 3, borderRadius: radius.pill },
});
