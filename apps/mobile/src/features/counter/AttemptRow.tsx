import { type Attempt, lengthOf, levelAt, wholeDays } from '@nocontact/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { format } from '@/services/locale';
import { useResetNote } from '@/store/journeys';
import { lookOf, radius, space, useColors } from '@/theme';
import { roughDuration } from './duration';

interface AttemptRowProps {
  journeyId: string;
  attempt: Attempt;
  number: number;
  longest: number;
  children?: ReactNode;
}

export function AttemptRow({
  journeyId,
  attempt,
  number,
  longest,
  children,
}: AttemptRowProps): ReactElement {
  const { sunken } = useColors();
  const { start, end, reset } = attempt;
  const length = lengthOf(attempt);
  const { gradient } = lookOf(levelAt(wholeDays(length)));
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <AppText variant="strong">{reset ? `Run ${number}` : 'Current run'}</AppText>
        <AppText variant="strong">{roughDuration(length)}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: sunken }]}>
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={[styles.bar, { width: `${(100 * length) / Math.max(longest, 1)}%` }]}
        />
      </View>
      <AppText variant="note" tone="muted">
        {reset
          ? `${format.date(start)} to ${format.date(end)}`
          : `Since ${format.date(start)}, ${format.time(start)}`}
      </AppText>
      {reset?.noteId && <Note journeyId={journeyId} noteId={reset.noteId} />}
      {children}
    </Card>
  );
}

function Note({ journeyId, noteId }: { journeyId: string; noteId: string }) {
  const { line } = useColors();
  const note = useResetNote(journeyId, noteId);
  return <AppText style={[styles.note, { borderColor: line }]}>{note}</AppText>;
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  track: { borderRadius: radius.pill },
  bar: { height: 12, minWidth: 12, borderRadius: radius.pill },
  note: { borderLeftWidth: 3, paddingLeft: space.md },
});
