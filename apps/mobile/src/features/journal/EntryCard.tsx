import type { Entry } from '@nocontact/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { paths } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { format } from '@/services/locale';
import { space } from '@/theme';
import { TYPE_NAMES } from './entryTypes';

interface EntryCardProps {
  entry: Entry;
}

/** More than two lines can hold, and never half of a character. */
function opening(body: string): string {
  const start = body.trimStart().slice(0, 200);
  return start.replace(/[\uD800-\uDBFF]$/, '').replace(/\s+/g, ' ');
}

export function EntryCard({ entry }: EntryCardProps): ReactElement {
  const written = Date.parse(entry.createdAt);
  const body = opening(entry.body) || (entry.title ? '' : 'Nothing written');
  return (
    <Tap onPress={() => router.push(paths.entry(entry.journeyId, entry.id))} style={styles.item}>
      <Card style={styles.card}>
        <AppText variant="caption" tone="tint">
          {TYPE_NAMES[entry.type]} · {format.date(written)}, {format.time(written)}
          {entry.dictated && ' · Dictated'}
        </AppText>
        {entry.title !== undefined && <AppText variant="strong">{entry.title}</AppText>}
        {body !== '' && (
          <AppText tone={entry.title ? 'muted' : 'text'} numberOfLines={2}>
            {body}
          </AppText>
        )}
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: space.edge, marginBottom: space.md },
  card: { gap: space.xs },
});
