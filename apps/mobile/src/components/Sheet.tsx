import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isSecondTap } from '@/services/doubleTap';
import { motion, radius, size, space, useColors } from '@/theme';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  children?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { open } = props;
  const [lingering, setLingering] = useState(open);
  // It slides out with the words that it had, whatever its action has changed since.
  const lastOpen = useRef(props);
  if (open) lastOpen.current = props;

  useEffect(() => {
    if (open) return setLingering(true);
    const timer = setTimeout(() => setLingering(false), motion.medium);
    return () => clearTimeout(timer);
  }, [open]);

  return open || lingering ? <SlidingPanel {...lastOpen.current} open={open} /> : null;
}

const SLIDE = { duration: motion.quick };

function SlidingPanel({ open, title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(-1);
  const dim = useAnimatedStyle(() => ({ opacity: Math.min(1, position.value + 1) }));

  useEffect(() => {
    if (open) return sheet.current?.snapToIndex(0);
    Keyboard.dismiss();
    sheet.current?.close();
  }, [open]);

  return (
    <Overlay label={title} onDismiss={onClose} leaving={!open}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, dim]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={[styles.column, { marginTop: insets.top + space.lg }]}>
          <BottomSheet
            ref={sheet}
            animatedIndex={position}
            animationConfigs={SLIDE}
            enablePanDownToClose
            // Room for overdrag would stay scrolled into view after a field takes the focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableContentPanningGesture={false}
            onClose={onClose}
            // The library's own parts present themselves as sliders and hide what is inside.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={Ground}
            handleComponent={Grabber}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                collapsable={false}
                style={[
                  styles.content,
                  {
                    paddingBottom: Math.max(insets.bottom, space.lg),
                    pointerEvents: open ? 'auto' : 'none',
                  },
                ]}
              >
                <AppText heading={1} variant="section">
                  {title}
                </AppText>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function Ground() {
  return <View style={[styles.ground, { backgroundColor: useColors().card }]} />;
}

function Grabber() {
  return (
    <View style={styles.grip}>
      <View style={[styles.grabber, { backgroundColor: useColors().line }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  column: { flex: 1, width: '100%', maxWidth: size.column, pointerEvents: 'box-none' },
  ground: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  grip: { alignItems: 'center', paddingVertical: space.md },
  grabber: { width: 40, height: 5, borderRadius: radius.pill },
  content: { paddingHorizontal: space.edge, gap: space.lg },
});
