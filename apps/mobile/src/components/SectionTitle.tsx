import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  aside?: string;
}

export function SectionTitle({ title, aside }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText heading={2} variant="card">
        {title}
      </AppText>
      {aside !== undefined && (
        <AppText variant="note" tone="muted">
          {aside}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    marginTop: space.sm,
    marginBottom: -space.xs,
  },
});
