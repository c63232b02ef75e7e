import { useIsFocused, useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { coveredProps, useDialogKeys } from '@/services/access';
import { useBrowserBack } from '@/services/browserBack';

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
  const navigation = useNavigation();
  useDialogKeys(dialog, onDismiss);
  useBrowserBack(covering, onDismiss);

  useEffect(() => {
    if (!covering) return;
    useOpenOverlays.setState((count) => count + 1);
    // iOS's swipe would leave the screen under the dialog, and lose what was typed in it.
    navigation.setOptions({ gestureEnabled: false });
    return () => {
      useOpenOverlays.setState((count) => count - 1);
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [covering, navigation]);

  return (
    <View style={styles.overlay}>
      <View
        ref={dialog}
        collapsable={false}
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
