import { type RefObject, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, type View, type ViewProps } from 'react-native';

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

/** Closes a dialog on Android's back button. */
export function useDialogKeys(_dialog: RefObject<View | null>, onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
