import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, radius, useColors, WHITE } from '@/theme';
import { Tap } from './Tap';

const ON_COLOR = '#0D9488';
const TRAVEL = 20;

interface SwitchKnobProps {
  on: boolean;
}

export function SwitchKnob({ on }: SwitchKnobProps): ReactElement {
  const { outline } = useColors();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: motion.quick }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: on ? ON_COLOR : outline }]}>
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
}

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  return (
    <Tap role="switch" label={label} aria-checked={on} onPress={() => onChange(!on)}>
      <SwitchKnob on={on} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: WHITE },
});
