import { levelAt, withCommas } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeatMap } from '@/components/HeatMap';
import { Icon } from '@/components/Icon';
import { withAlpha } from '@/theme';
import type { DesignProps } from './content';
import { Caption, DayCount, Label, Words } from './parts';

const STORY_WEEKS = 10;

export function StreakDesign(props: DesignProps): ReactElement {
  const { content, px } = props;
  const { days, paint, streak, label } = content;
  const story = content.size === 'story';
  const mapWidth = label ? 720 : 820;
  const fills = {
    complete: paint.highlight,
    partial: withAlpha(paint.highlight, 0.42),
    missed: withAlpha(paint.ink, 0.13),
    none: withAlpha(paint.ink, 0.08),
  };
  return (
    <View style={[styles.centre, { gap: px(story ? 60 : label ? 28 : 42) }]}>
      <Label {...props} largest={story ? 38 : 30} />
      <View style={styles.centre}>
        <DayCount {...props} largest={story ? 184 : 156} />
        <Words size={px(story ? 76 : 60)} color={paint.highlight}>
          {levelAt(days).name}
        </Words>
      </View>
      <View style={[styles.centre, { width: px(mapWidth), gap: px(story ? 36 : 26) }]}>
        <HeatMap
          weeks={story ? content.weeks.slice(-STORY_WEEKS) : content.weeks}
          fills={fills}
          gap={px(story ? 14 : 10)}
          cellRadius={px(story ? 20 : 13)}
        />
        <View style={[styles.streak, { gap: px(12) }]}>
          <Icon name="flame" size={px(story ? 48 : 38)} color={paint.highlight} />
          <Words size={px(story ? 48 : 38)} color={paint.ink}>
            {withCommas(streak)}-day habit streak
          </Words>
        </View>
      </View>
      <Caption {...props} largest={story ? 44 : 34} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', maxWidth: '100%' },
  streak: { flexDirection: 'row', alignItems: 'center' },
});
