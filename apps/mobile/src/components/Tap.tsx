import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { chosenProps, spaceKeyProps } from '@/services/access';
import { motion, size } from '@/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  label?: string;
  /** For one button of a group. */
  chosen?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, fits a thumb and shows that it is pressed. */
export function Tap({ label, chosen, role = 'button', style, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(chosen !== undefined && chosenProps(chosen))}
      {...(role !== 'button' && spaceKeyProps(props.onPress))}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressedScale }] },
});
