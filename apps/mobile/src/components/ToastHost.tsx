import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/services/access';
import { hideToast, useToast } from '@/store/toast';
import { radius, size, space, useColors } from '@/theme';
import { AppText } from './AppText';

const SHOWN_MS = 4500;

/** At the top, where no keyboard or sheet can hide it. */
export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  const colors = useColors();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + space.sm + size.target }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
        <AppText variant="label" color={colors.canvas} centered>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderRadius: radius.button,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
});
