import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { type IconName, IconTile } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} size={72} />
      <AppText heading={2} variant="section" centered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  title: { marginTop: space.sm },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});
