import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { coveredProps, useDialogKeys } from '@/services/access';

const useOpenOverlays = create(() => 0);

export function useIsCovered(): boolean {
  return useOpenOverlays((count) => count > 0);
}

interface OverlayProps {
  label: string;
  onDismiss(): void;
  /** On its way out: the screen under it is back within reach, but stray taps still land here. */
  leaving?: boolean;
  children: ReactNode;
}

/** A dialog over the whole screen. It goes after `Screen`, as its sibling. */
export function Overlay({
  label,
  onDismiss,
  leaving = false,
  children,
}: OverlayProps): ReactElement {
  const dialog = useRef<View>(null);
  const covering = useIsFocused() && !leaving;
  useDialogKeys(dialog, onDismiss);

  useEffect(() => {
    if (!covering) return;
    useOpenOverlays.setState((count) => count + 1);
    return () => useOpenOverlays.setState((count) => count - 1);
  }, [covering]);

  return (
    <View style={styles.overlay}>
      <View
        ref={dialog}
        role="dialog"
        aria-label={label}
        aria-modal={!leaving}
        tabIndex={-1}
        onAccessibilityEscape={onDismiss}
        {...coveredProps(leaving)}
        style={styles.dialog}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  dialog: { flex: 1, outlineWidth: 0 },
});
