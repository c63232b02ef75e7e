import { counted, DAY_MS, MILESTONES, levelAt, wholeDays } from '@nocontact/domain';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { IconButton } from '@/components/Button';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { LiveCounter } from '@/components/LiveCounter';
import { paths } from '@/components/navigation';
import { Row, RowGroup } from '@/components/Rows';
import { useElapsed } from '@/services/useClock';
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
  const days = wholeDays(useElapsed(journey.startAt, DAY_MS));
  const [resetting, setResetting] = useState(false);
  const [newLevel, dismissLevel] = useCelebration(journey, days, resetting);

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
          <RowGroup>
            <Row
              icon="archive-outline"
              title="Restore"
              detail="This journey is archived. Everything in it is kept."
              onPress={() => void saved(setArchived(id, false))}
            />
          </RowGroup>
        )}
        <LiveCounter startAt={journey.startAt} />
        <LevelLines journey={journey} days={days} />
        <Checklist journey={journey} />
        <RowGroup>
          <Row
            icon="ribbon-outline"
            title="Achievements"
            detail={`${levelAt(days).order} of ${MILESTONES.length} levels reached`}
            onPress={() => router.push(paths.achievements(id))}
          />
          <Row
            icon="time-outline"
            title="History"
            detail={resets.length > 0 ? counted(resets.length + 1, 'attempt') : 'Your first run'}
            onPress={() => router.push(paths.history(id))}
          />
          <Row
            icon="refresh-outline"
            title="Reset start"
            detail="If contact happened. No judgement."
            onPress={() => setResetting(true)}
          />
        </RowGroup>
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
