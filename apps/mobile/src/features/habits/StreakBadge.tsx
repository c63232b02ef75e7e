import { withCommas } from '@nocontact/domain';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { hues, radius, space, useColors } from '@/theme';

interface StreakBadgeProps {
  days: number;
  /** Sparks fly each time this grows. */
  celebrations: number;
}

const SPARK_COLORS = [hues.amber, hues.rose, hues.teal, hues.indigo].map((hue) => hue.bright);
const SPARKS = 12;

export function StreakBadge({ days, celebrations }: StreakBadgeProps): ReactElement {
  const { warm, warmSoft, muted, sunken } = useColors();
  const ink = days > 0 ? warm : muted;
  return (
    <View style={[styles.badge, { backgroundColor: days > 0 ? warmSoft : sunken }]}>
      <Icon name={days > 0 ? 'flame' : 'flame-outline'} size={15} color={ink} />
      <AppText variant="label" color={ink} testID="streak">
        {withCommas(days)}-day streak
      </AppText>
      {celebrations > 0 && <Burst key={celebrations} />}
    </View>
  );
}

function Burst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: 800, easing: Easing.out(Easing.quad) });
  }, [progress]);
  return (
    <View style={styles.burst}>
      {Array.from({ length: SPARKS }, (_, index) => (
        <Spark key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Spark({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (index / SPARKS) * 2 * Math.PI;
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 3,
    transform: [
      { translateX: Math.cos(angle) * (40 + 44 * progress.value) },
      { translateY: Math.sin(angle) * (12 + 34 * progress.value) },
    ],
  }));
  const backgroundColor = SPARK_COLORS[index % SPARK_COLORS.length];
  return <Animated.View style={[styles.spark, { backgroundColor }, flight]} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  burst: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  spark: { position: 'absolute', width: 7, height: 7, borderRadius: radius.pill },
});
