import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { type Hue, size, space, tonesOf, useColors } from '@/theme';

interface CheckRowProps {
  habitId?: string;
  /** Missing for a habit that has been deleted. */
  title?: string;
  done: boolean;
  hue: Hue;
  /** Without it the row only shows a result. */
  onTick?(habitId: string, done: boolean): void;
}

const DELETED = 'Deleted habit';
const POP = { damping: 14, stiffness: 420, mass: 0.6 };

export const CheckRow = memo(function CheckRow({
  habitId,
  title,
  done,
  hue,
  onTick,
}: CheckRowProps): ReactElement {
  const colors = useColors();
  const { mark, onSolid } = tonesOf(hue, colors);
  const fill = title === undefined ? colors.outline : mark;
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(done ? 1 : 0.4, POP) }] }));

  const content = (
    <>
      <View
        style={[
          styles.box,
          done ? { borderColor: fill, backgroundColor: fill } : { borderColor: colors.outline },
        ]}
      >
        <Animated.View style={pop}>
          <Icon name="checkmark-sharp" size={18} color={done ? onSolid : 'transparent'} />
        </Animated.View>
      </View>
      <AppText tone={title === undefined ? 'muted' : 'text'} style={styles.title}>
        {title ?? DELETED}
      </AppText>
      {title === undefined && <Icon name="lock-closed-outline" size={16} color={colors.muted} />}
    </>
  );

  if (!onTick) {
    const label = `${title ?? DELETED}: ${done ? 'done' : 'not done'}`;
    return (
      <View accessible role="img" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Tap
      role="checkbox"
      label={title ?? DELETED}
      aria-checked={done}
      disabled={habitId === undefined}
      onPress={() => habitId && onTick(habitId, !done)}
      style={styles.row}
    >
      {content}
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: size.target + space.xs,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
  title: { flex: 1 },
});
