import { type RefObject, useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type View, type ViewProps } from 'react-native';

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Marks one button of a group as the chosen one. */
export function chosenProps(chosen: boolean): ViewProps {
  return { 'aria-selected': chosen };
}

/** Takes whatever lies under a sheet out of reach. */
export function coveredProps(covered: boolean): ViewProps {
  return { 'aria-hidden': covered };
}

/** Phones operate every control from a keyboard by themselves. */
export const spaceKeyProps: (onPress: () => void) => ViewProps = () => ({});

/** Puts away a keyboard that would hide a new dialog, and closes it on Android's back button. */
export function useDialogKeys(_dialog: RefObject<View | null>, onDismiss: () => void): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
