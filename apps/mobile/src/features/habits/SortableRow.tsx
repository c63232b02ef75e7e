import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { announce } from '@/services/access';
import { haptics } from '@/services/haptics';
import { radius, size, space, useColors } from '@/theme';
import { dropPlace, stepAside } from './dragOrder';

export interface Drag {
  from: number;
  distance: number;
}

interface SortableRowProps {
  name: string;
  index: number;
  count: number;
  drag: SharedValue<Drag | null>;
  heights: SharedValue<number[]>;
  onHeight(height: number): void;
  onMove(place: number): void;
  children: ReactNode;
}

const MOVES = [
  { name: 'up', label: 'Move up', icon: 'arrow-up', by: -1 },
  { name: 'down', label: 'Move down', icon: 'arrow-down', by: 1 },
] as const;

/** Its handle can be dragged, or pressed for buttons that do the same. */
export function SortableRow(props: SortableRowProps): ReactElement {
  const { name, index, count, drag, heights, onHeight, onMove, children } = props;
  const { card, line, outline } = useColors();
  const [showMoves, setShowMoves] = useState(false);
  // A browser sends the handle a click at the end of a drag.
  const dragged = useRef(false);

  function lift() {
    dragged.current = true;
    haptics.tick();
  }

  function moveTo(place: number) {
    drag.value = null;
    if (place === index || place < 0 || place >= count) return;
    onMove(place);
    announce(`${name}, ${place + 1} of ${count}`);
  }

  const pan = Gesture.Pan()
    .activeOffsetY([-4, 4])
    .onStart(() => scheduleOnRN(lift))
    .onUpdate(({ translationY }) => {
      drag.value = { from: index, distance: translationY };
    })
    .onEnd(({ translationY }, finished) => {
      scheduleOnRN(moveTo, finished ? dropPlace(heights.value, index, translationY) : index);
    });

  const shift = useAnimatedStyle(() => {
    const { from, distance } = drag.value ?? { from: -1, distance: 0 };
    const lifted = from === index;
    const translateY = lifted
      ? distance
      : stepAside(heights.value, index, from, dropPlace(heights.value, from, distance));
    return { zIndex: lifted ? 1 : 0, transform: [{ translateY }, { scale: lifted ? 1.02 : 1 }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.frame, { backgroundColor: card }, shift]}
    >
      {index > 0 && <View style={[styles.rule, { backgroundColor: line }]} />}
      <View style={styles.row}>
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <Tap
              label={`Reorder ${name}`}
              aria-expanded={showMoves}
              accessibilityActions={MOVES.map(({ name, label }) => ({ name, label }))}
              onAccessibilityAction={({ nativeEvent }) =>
                moveTo(index + (nativeEvent.actionName === 'up' ? -1 : 1))
              }
              onPress={() => {
                if (!dragged.current) setShowMoves(!showMoves);
                dragged.current = false;
              }}
              onPressIn={() => (dragged.current = false)}
              style={styles.handle}
            >
              <Icon name="reorder-two-outline" color={outline} />
            </Tap>
          </View>
        </GestureDetector>
        {children}
      </View>
      {showMoves && (
        <View style={styles.moves}>
          {MOVES.map(({ label, icon, by }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              kind="soft"
              repeatable
              onPress={() => moveTo(index + by)}
              style={styles.move}
            />
          ))}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, paddingRight: space.lg },
  rule: { height: 1, marginLeft: space.lg },
  row: { minHeight: size.row, flexDirection: 'row', alignItems: 'center' },
  handle: { width: 48, minHeight: size.button, alignItems: 'center' },
  moves: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.md,
  },
  move: {
    flexGrow: 1,
    minHeight: size.target,
    borderRadius: radius.tile,
    paddingHorizontal: space.sm,
  },
});
