import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useReadProblems } from '@/store/problems';
import { radius, space, useColors } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

const useDismissed = create(() => '');

export function ReadNotice(): ReactElement | null {
  const { warmSoft } = useColors();
  const problems = useReadProblems();
  const dismissed = useDismissed();
  if (!problems || problems === dismissed) return null;
  return (
    <View style={[styles.notice, { backgroundColor: warmSoft }]}>
      <AppText role="alert" variant="note" tone="warm" style={styles.words}>
        {problems}
      </AppText>
      <IconButton label="Dismiss" icon="close" onPress={() => useDismissed.setState(problems)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.edge,
    marginTop: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.field,
  },
  words: { flex: 1, paddingVertical: space.md },
});
