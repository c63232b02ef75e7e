import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { space } from '@/theme';

interface StepIntroProps {
  title: string;
  children: string;
  centered?: boolean;
}

export function StepIntro({ title, children, centered }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText heading={2} variant="screen" centered={centered} aria-live="polite">
        {title}
      </AppText>
      <AppText tone="muted" centered={centered}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingVertical: space.sm },
});
