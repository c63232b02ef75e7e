import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { IconButton } from '@/components/Button';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { LiveCounter } from '@/components/LiveCounter';
import { paths } from '@/components/navigation';
import { Row, RowGroup } from '@/components/Rows';
import { useDaysSince } from '@/services/useClock';
import { setArchived } from '@/store/journeys';
import { rememberLastOpened } from '@/store/settings';
import { quietly, saved } from '@/store/toast';
import { Checklist } from '../habits';
import { ActionBar } from './ActionBar';
import { LevelLines } from './LevelLines';
import { useCelebration } from './levelMark';
import { LevelUp } from './LevelUp';
import { ResetSheet } from './ResetSheet';

export function HomeScreen({ journey }: JourneyProps): ReactElement {
  const { id, resets } = journey;
  const days = useDaysSince(journey.startAt);
  const [resetting, setResetting] = useState(false);
  const [newLevel, dismissLevel] = useCelebration(journey, days, resetting);

  // The counter and the bar paint first; what lies below follows a moment later.
  const painted = useDeferredValue(true, false);

  useEffect(() => quietly(rememberLastOpened(id)), [id]);

  return (
    <>
      <JourneyScreen
        journey={journey}
        title={journey.label}
        parent={paths.journeys}
        action={
          <IconButton
            label="Edit journey"
            icon="create-outline"
            onPress={() => router.push(paths.edit(id))}
          />
        }
        floating={<ActionBar journeyId={id} />}
        scrollResetKey={resets.length}
      >
        {journey.archived && (
          <RowGroup note="This journey is archived. Everything in it is kept.">
            <Row
              icon="archive-outline"
              title="Restore"
              onPress={() => void saved(setArchived(id, false))}
            />
          </RowGroup>
        )}
        <LiveCounter startAt={journey.startAt} />
        <LevelLines journey={journey} days={days} />
        {painted && (
          <>
            <Checklist journey={journey} />
            <RowGroup note="If contact happens, you can start again. Nothing you wrote or built is lost.">
              <Row
                icon="ribbon-outline"
                title="Achievements"
                onPress={() => router.push(paths.achievements(id))}
              />
              <Row
                icon="time-outline"
                title="History"
                onPress={() => router.push(paths.history(id))}
              />
              <Row icon="refresh-outline" title="Reset start" onPress={() => setResetting(true)} />
            </RowGroup>
          </>
        )}
      </JourneyScreen>
      <ResetSheet journeyId={id} open={resetting} onClose={() => setResetting(false)} />
      {newLevel && (
        <LevelUp
          level={newLevel}
          onContinue={dismissLevel}
          onShare={() => {
            dismissLevel();
            router.push(paths.shareMedal(id));
          }}
        />
      )}
    </>
  );
}
