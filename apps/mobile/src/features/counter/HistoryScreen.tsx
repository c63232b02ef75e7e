import {
  attemptsOf,
  elapsedMs,
  longestOf,
  totalOf,
  wholeDays,
  withCommas,
} from '@nocontact/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Confirm } from '@/components/Confirm';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { Stats } from '@/components/Stats';
import { useClock } from '@/services/useClock';
import { undoReset } from '@/store/journeys';
import { saved } from '@/store/toast';
import { space } from '@/theme';
import { AttemptRow } from './AttemptRow';
import { roughDuration } from './duration';

export function HistoryScreen({ journey }: JourneyProps): ReactElement {
  const [undoing, setUndoing] = useState(false);
  const now = useClock((time) => time - (time % 1000) + 999);
  const attempts = attemptsOf(journey, now);
  const longest = longestOf(attempts);
  const lastReset = journey.resets.at(-1);

  const totals = (
    <Card style={styles.item}>
      <Stats
        items={[
          {
            label: 'Days in longest run',
            value: withCommas(wholeDays(longest)),
            testID: 'longest-run',
          },
          {
            label: 'Days in all',
            value: withCommas(wholeDays(totalOf(attempts))),
            testID: 'total-days',
          },
          {
            label: journey.resets.length === 1 ? 'Reset' : 'Resets',
            value: withCommas(journey.resets.length),
            testID: 'reset-count',
          },
        ]}
      />
      <AppText variant="note" tone="muted" centered>
        Days from every run count.
      </AppText>
    </Card>
  );

  return (
    <>
      <JourneyScreen journey={journey} title="History" list>
        <FlashList
          data={[...attempts].reverse()}
          ListHeaderComponent={totals}
          tabIndex={0}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <View style={styles.item}>
              <AttemptRow
                journeyId={journey.id}
                attempt={item}
                number={attempts.length - index}
                longest={longest}
              >
                {index === 1 && (
                  <Button
                    label="Undo reset"
                    kind="soft"
                    icon="arrow-undo-outline"
                    onPress={() => setUndoing(true)}
                  />
                )}
              </AttemptRow>
            </View>
          )}
        />
      </JourneyScreen>
      <Confirm
        open={undoing}
        title="Undo the last reset?"
        message={
          lastReset &&
          `Your count goes back to ${roughDuration(elapsedMs(lastReset.previousStartAt, now))}, as if the reset had never happened.${lastReset.noteId ? ' Its note is removed.' : ''}`
        }
        confirmLabel="Undo reset"
        onConfirm={() => saved(undoReset(journey.id))}
        onClose={() => setUndoing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.md, paddingBottom: space.xl },
  item: { marginHorizontal: space.edge, marginBottom: space.md },
});
