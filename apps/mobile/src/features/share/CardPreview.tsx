import { counted, levelAt } from '@nocontact/domain';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { cardLayoutScale } from '@/services/cardExport';
import { radius, size, space, useColors } from '@/theme';
import { CARD_FRAMES } from './card/content';
import { ShareCard } from './card/ShareCard';

/** Shrinks the full-size card to fit the screen. */
export function CardPreview(props: ComponentProps<typeof ShareCard>): ReactElement {
  const { line } = useColors();
  const window = useWindowDimensions();
  const { days, label, caption } = props.content;
  const frame = CARD_FRAMES[props.content.size];
  const widest = Math.min(window.width, size.column) - 2 * space.edge;
  const tallest = Math.max(240, window.height * 0.42);
  const fit = Math.min(widest / frame.width, tallest / frame.height);
  const layout = cardLayoutScale();
  const spoken = [label, counted(days, 'day'), levelAt(days).name, caption].filter(Boolean);

  return (
    <View
      accessible
      role="img"
      aria-label={`Card preview: ${spoken.join(', ')}`}
      testID="card-preview"
      style={[
        styles.frame,
        { width: frame.width * fit, height: frame.height * fit, boxShadow: `0 0 0 1px ${line}` },
      ]}
    >
      <View
        aria-hidden
        collapsable={false}
        style={[styles.full, { width: frame.width * layout, transform: [{ scale: fit / layout }] }]}
      >
        <ShareCard {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
  full: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
