import { type KeyboardEvent, type RefObject, useEffect, useState } from 'react';
import type { View, ViewProps } from 'react-native';

/** Browsers announce the alert role by themselves. */
export const announce: (message: string) => void = () => {};

export function chosenProps(chosen: boolean): ViewProps {
  return { 'aria-pressed': chosen } as ViewProps;
}

export function coveredProps(covered: boolean): ViewProps {
  return (covered ? { 'aria-hidden': true, inert: true } : {}) as ViewProps;
}

/** The web renderer gives the space bar to buttons, but not to checkboxes and switches. */
export function spaceKeyProps(onPress: () => void): ViewProps {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return { onKeyDown } as ViewProps;
}

/** Moves the focus into a dialog and back out of it, and closes it on Escape. */
export function useDialogKeys(dialog: RefObject<View | null>, onDismiss: () => void): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);

  useEffect(() => {
    const element = dialog.current as unknown as HTMLElement | null;
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true });
    // The opener is inert until the render after this one.
    return () => void setTimeout(() => opener?.focus({ preventScroll: true }));
  }, [dialog, opener]);

  useEffect(() => {
    const handle = (event: { key: string }) => event.key === 'Escape' && onDismiss();
    document.addEventListener('keydown', handle, true);
    return () => document.removeEventListener('keydown', handle, true);
  }, [onDismiss]);
}
