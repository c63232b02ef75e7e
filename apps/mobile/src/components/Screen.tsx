import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { coveredProps } from '@/services/access';
import { type Hue, hues, size, space, tonesOf, useColors, withAlpha } from '@/theme';
import { useIsCovered } from './Overlay';
import { ReadNotice } from './ReadNotice';

interface ScreenProps {
  header?: ReactNode;
  hue?: Hue;
  children?: ReactNode;
  /** The children scroll by themselves. */
  list?: boolean;
  /** For a screen with nothing to focus, which a keyboard could not scroll otherwise. */
  reading?: boolean;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, which gets room to scroll clear of it. */
  floating?: ReactNode;
  /** It is the content of an `Overlay`, and so not one of the things that overlays cover. */
  overlay?: boolean;
  /** The content scrolls back to its top when this changes. */
  scrollResetKey?: string | number;
}

export function Screen({
  header,
  hue = hues.teal,
  children,
  list,
  reading,
  footer,
  floating,
  overlay,
  scrollResetKey,
}: ScreenProps): ReactElement {
  const { wash, canvas } = tonesOf(hue, useColors());
  const insets = useSafeAreaInsets();
  const covered = useIsCovered() && !overlay;
  const [floatingHeight, setFloatingHeight] = useState<number>(size.bar + space.xl);
  const scroller = useRef<ScrollView>(null);
  const lastResetKey = useRef(scrollResetKey);
  useEffect(() => {
    // Scrolling on mount would force a layout before the first paint.
    if (lastResetKey.current === scrollResetKey) return;
    lastResetKey.current = scrollResetKey;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const bottomEdge = Math.max(insets.bottom, space.lg);
  const clearance = floating ? floatingHeight : footer ? 0 : insets.bottom;
  const frame = {
    paddingTop: insets.top + space.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      role={overlay ? undefined : 'main'}
      {...coveredProps(covered)}
      // A flattened view would be rebuilt natively each time a sheet covers it.
      collapsable={false}
      style={[styles.fill, { backgroundColor: canvas }]}
    >
      <LinearGradient colors={[wash, canvas]} style={styles.wash} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
        <View style={styles.column}>
          {header}
          <ReadNotice />
        </View>
        {list ? (
          <View style={[styles.fill, styles.column]}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
            tabIndex={reading ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.content,
              { paddingBottom: clearance + space.lg },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[styles.column, styles.footer, { paddingBottom: bottomEdge }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {floating && (
        <View
          onLayout={({ nativeEvent }) =>
            setFloatingHeight((old) => nativeEvent.layout.height || old)
          }
          style={[styles.floating, { paddingBottom: bottomEdge }]}
        >
          <LinearGradient
            colors={[withAlpha(canvas, 0), canvas]}
            locations={[0, 0.7]}
            style={[StyleSheet.absoluteFill, styles.untouchable]}
          />
          <View style={[styles.column, styles.floatingColumn]}>{floating}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 460, maxHeight: '100%' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: space.edge, paddingTop: space.md, gap: space.lg },
  footer: { paddingHorizontal: space.edge, paddingTop: space.md, gap: space.sm },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.lg,
    pointerEvents: 'box-none',
  },
  floatingColumn: { paddingHorizontal: space.md, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
