import { counted, levelAt, withCommas } from '@nocontact/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { INNER_SHARE } from '@/components/ring/geometry';
import type { DesignProps } from './content';
import { fittedSize } from './fit';
import { Caption, Label, Words } from './parts';

export const MEDAL_PIXELS = 840;

interface RingDesignProps extends DesignProps {
  medal: ReactNode;
}

export function RingDesign({ content, px, medal }: RingDesignProps): ReactElement {
  const { days, paint, label } = content;
  const story = content.size === 'story';
  const side = story ? MEDAL_PIXELS - (label ? 70 : 0) : label ? 570 : 670;
  const number = withCommas(days);
  return (
    <View style={[styles.centre, { gap: px(story ? 26 : 14) }]}>
      <Label content={content} px={px} largest={story ? 40 : 32} />
      <View style={[styles.centre, { width: px(side), height: px(side) }]}>
        {medal}
        <Icon name={paint.ring.emblem} size={px(side * 0.085)} color={paint.highlight} />
        <Words
          size={px(fittedSize(number, side * 0.25, side * INNER_SHARE))}
          color={paint.ink}
          leading={1.08}
        >
          {number}
        </Words>
        <Words
          size={px(side * 0.062)}
          color={paint.soft}
          weight="semibold"
          style={{ marginBottom: px(side * 0.02) }}
        >
          {days === 1 ? 'day' : 'days'}
        </Words>
      </View>
      <View style={styles.centre}>
        <Words size={px(story ? 104 : 78)} color={paint.ink}>
          {levelAt(days).name}
        </Words>
        <Words size={px(story ? 44 : 34)} color={paint.highlight} weight="semibold">
          {counted(days, 'day')} and counting
        </Words>
      </View>
      <Caption content={content} px={px} largest={story ? 46 : 35} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
});
