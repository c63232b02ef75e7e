import { counted, levelAt, type Milestone, MILESTONES } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { lookOf, withAlpha } from '@/theme';
import type { DesignProps } from './content';
import { Caption, DayCount, Label, Words } from './parts';

const SQUARE_COLUMN = 420;

/** A story stacks the count over the levels; a square sets them side by side. */
export function PathDesign(props: DesignProps): ReactElement {
  const { content, px } = props;
  const { days, paint, label } = content;
  const story = content.size === 'story';
  const column = story ? undefined : SQUARE_COLUMN;
  const rowHeight = story ? (label ? 80 : 92) : 98;

  const steps = (
    <View style={{ width: px(story ? 700 : 480) }}>
      {MILESTONES.map((milestone) => (
        <Step
          key={milestone.days}
          {...props}
          milestone={milestone}
          height={rowHeight}
          wide={story}
        />
      ))}
    </View>
  );
  const headline = (
    <View style={story ? styles.centre : styles.start}>
      <DayCount {...props} largest={story ? 160 : 124} width={column} />
      <Words size={px(story ? 72 : 56)} color={paint.highlight}>
        {levelAt(days).name}
      </Words>
    </View>
  );

  if (story) {
    return (
      <View style={[styles.centre, { gap: px(28) }]}>
        <Label {...props} largest={38} />
        {headline}
        {steps}
        <Caption {...props} largest={42} />
      </View>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.start, { width: px(SQUARE_COLUMN), gap: px(28) }]}>
        <Label {...props} largest={32} width={column} lines={4} />
        {headline}
        <Caption {...props} largest={36} width={column} lines={7} style={styles.left} />
      </View>
      {steps}
    </View>
  );
}

interface StepProps extends DesignProps {
  milestone: Milestone;
  height: number;
  wide: boolean;
}

function Step({ content: { days, paint }, px, milestone, height, wide }: StepProps) {
  const reached = milestone.days <= days;
  const current = milestone === levelAt(days);
  const disc = px(height * 0.66);
  const faint = withAlpha(paint.ink, 0.3);
  const link = (lit: boolean, shown: boolean) => (
    <View
      style={[
        styles.grow,
        { width: px(4) },
        shown && { backgroundColor: lit ? paint.highlight : faint },
      ]}
    />
  );
  const row = {
    height: px(height),
    gap: px(22),
    paddingHorizontal: px(22),
    borderRadius: px(28),
    backgroundColor: current ? withAlpha(paint.highlight, 0.12) : undefined,
  };
  const color = reached ? paint.ink : paint.soft;
  return (
    <View style={[styles.row, row]}>
      <View style={styles.rail}>
        {link(reached, milestone.order > 1)}
        <View
          style={[
            styles.centre,
            { width: disc, height: disc, borderRadius: disc / 2 },
            reached
              ? { backgroundColor: paint.highlight }
              : { borderWidth: px(3), borderColor: faint },
          ]}
        >
          <Icon
            name={lookOf(milestone).emblem}
            size={disc * 0.5}
            color={reached ? paint.onHighlight : faint}
          />
        </View>
        {link(reached && !current, milestone.order < MILESTONES.length)}
      </View>
      <Words
        size={px(wide ? 42 : 35)}
        color={color}
        weight={reached ? 'bold' : 'regular'}
        style={{ ...styles.grow, ...styles.left }}
      >
        {milestone.name}
      </Words>
      <Words size={px(wide ? 34 : 30)} color={color} weight={reached ? 'semibold' : 'regular'}>
        {wide ? counted(milestone.days, 'day') : milestone.days}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
  start: { alignItems: 'flex-start' },
  left: { textAlign: 'left' },
  columns: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  grow: { flex: 1 },
});
