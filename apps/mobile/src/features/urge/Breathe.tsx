import {
  type Breath,
  BREATH_CYCLES,
  BREATH_PHASE_SECONDS,
  type BreathPhase,
} from '@nocontact/domain';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { announce } from '@/services/access';
import { haptics } from '@/services/haptics';
import { useScreenAwake } from '@/services/keepAwake';
import { hues, radius, space, tabularDigits, useColors, withAlpha } from '@/theme';

interface BreatheProps {
  breath: Breath;
}

const EMPTY_SCALE = 0.52;
const GUIDE: Record<BreathPhase, { words: string; scale: number }> = {
  in: { words: 'Breathe in', scale: 1 },
  full: { words: 'Hold', scale: 1 },
  out: { words: 'Breathe out', scale: EMPTY_SCALE },
  empty: { words: 'Hold', scale: EMPTY_SCALE },
};
const ONE_PHASE = { duration: BREATH_PHASE_SECONDS * 1000, easing: Easing.inOut(Easing.sin) };

/** The clock sets the pace and the circle only follows, so Reduce Motion can't hurry it. */
export function Breathe({
  breath: { phase, secondsLeft, cycle, canSkip },
}: BreatheProps): ReactElement {
  const { tintSoft } = useColors();
  const { width, height } = useWindowDimensions();
  const side = Math.min(280, width - 80, height * 0.36);
  const scale = useSharedValue(EMPTY_SCALE);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  useScreenAwake();

  useEffect(() => {
    scale.value = withTiming(GUIDE[phase].scale, ONE_PHASE);
    announce(GUIDE[phase].words);
    haptics.tick();
  }, [phase, scale]);

  return (
    <View style={styles.stage}>
      <AppText heading={2} variant="hero" centered aria-live="polite">
        {GUIDE[phase].words}
      </AppText>
      <View
        aria-hidden
        style={[
          styles.outer,
          { width: side, height: side, backgroundColor: withAlpha(tintSoft, 0.5) },
        ]}
      >
        <Animated.View style={[styles.lungs, swell]} />
        <AppText variant="hero" style={tabularDigits}>
          {secondsLeft}
        </AppText>
      </View>
      <AppText tone="muted" centered>
        Cycle {cycle} of {BREATH_CYCLES}
      </AppText>
      <AppText variant="note" tone="muted" centered style={styles.hint}>
        {canSkip ? 'Stay as long as it helps.' : 'You can skip after this cycle.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.section },
  hint: { marginTop: -space.edge },
  outer: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  lungs: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: hues.teal.bright,
    backgroundColor: withAlpha(hues.teal.bright, 0.3),
  },
});
