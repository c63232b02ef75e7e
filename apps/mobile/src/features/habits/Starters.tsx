import type { Habit } from '@nocontact/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, IconTile } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useAction } from '@/components/useAction';
import { habitActions } from '@/store/habits';
import { saved } from '@/store/toast';
import { space, useColors } from '@/theme';

const STARTERS = [
  { title: 'Go outside', icon: 'sunny-outline' },
  { title: 'Move for 20 minutes', icon: 'walk-outline' },
  { title: 'Stay off their social media', icon: 'eye-off-outline' },
] as const;

interface StartersProps {
  journeyId: string;
  habits: Habit[];
  style?: ViewStyle;
}

/** Offered while there are no habits, and kept up while the user is picking among them. */
export function Starters({ journeyId, habits, style }: StartersProps): ReactElement | null {
  const { tint } = useColors();
  const [picking, setPicking] = useState(false);
  const [add] = useAction(async (title: string) => {
    setPicking(true);
    await saved(habitActions.add(journeyId, title));
  });
  const left = STARTERS.filter(({ title }) => !habits.some((habit) => habit.title === title));
  const onlyStarters = habits.length + left.length === STARTERS.length;
  if (left.length === 0 || (habits.length > 0 && !(picking && onlyStarters))) return null;

  return (
    <View style={[styles.starters, style]}>
      <AppText variant="note" tone="muted">
        {habits.length === 0
          ? 'One small thing for yourself each day builds a streak. Tap one to start.'
          : 'Add another, if you like.'}
      </AppText>
      {left.map(({ title, icon }) => (
        <Tap
          key={title}
          label={title}
          accessibilityHint="Adds this habit"
          onPress={() => add(title)}
          style={styles.starter}
        >
          <IconTile name={icon} size={36} />
          <AppText style={styles.title}>{title}</AppText>
          <Icon name="add-circle-outline" size={24} color={tint} />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  starters: { gap: space.xs },
  starter: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
