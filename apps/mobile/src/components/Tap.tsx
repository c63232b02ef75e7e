import { type ReactElement, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { chosenProps, spaceKeyProps } from '@/services/access';
import { isSecondTap } from '@/services/doubleTap';
import { motion, size } from '@/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  label?: string;
  /** For one button of a group. */
  chosen?: boolean;
  /** Tapping it fast is meant, as it is on any checkbox or switch. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

let lastPressed: string | undefined;

/** The base of every control: it has a role, fits a thumb and shows that it is pressed. */
export function Tap({
  label,
  chosen,
  role = 'button',
  repeatable = role === 'checkbox' || role === 'switch',
  onPress,
  style,
  ...props
}: TapProps): ReactElement {
  const id = useId();

  // The second half of a double tap must not act again, or land on what the first half opened.
  function press(event: GestureResponderEvent) {
    if (isSecondTap(event) && !(repeatable && lastPressed === id)) return;
    lastPressed = id;
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(chosen !== undefined && chosenProps(chosen))}
      {...(role !== 'button' && spaceKeyProps(onPress))}
      {...props}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressedScale }] },
});
