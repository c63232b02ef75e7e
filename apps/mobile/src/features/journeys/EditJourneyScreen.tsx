import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Confirm } from '@/components/Confirm';
import type { JourneyProps } from '@/components/JourneyScreen';
import { goBack, paths } from '@/components/navigation';
import { Row, RowGroup } from '@/components/Rows';
import { deleteJourney } from '@/store/erase';
import { updateJourney } from '@/store/journeys';
import { saved } from '@/store/toast';
import { JourneyForm } from './JourneyForm';

export function EditJourneyScreen({ journey }: JourneyProps): ReactElement {
  const { id, archived } = journey;
  const [confirming, setConfirming] = useState(false);
  const [deleting, setDeleting] = useState(false);

  // Runs once the form has let go. Leaving first spares the user a "not found" screen.
  useEffect(() => {
    if (!deleting) return;
    router.dismissTo(paths.journeys);
    void saved(deleteJourney(id));
  }, [deleting, id]);

  return (
    <>
      <JourneyForm
        journey={journey}
        abandoned={deleting}
        save={async (draft, intent) => {
          const putAway = intent === 'toggleArchive' ? !archived : undefined;
          await updateJourney(id, draft, putAway);
          return () => (putAway ? router.dismissTo(paths.journeys) : goBack(paths.home(id)));
        }}
      >
        {(submit) => (
          <RowGroup note="An archived journey keeps everything and goes quiet. Deleting is for good.">
            <Row
              icon="archive-outline"
              title={archived ? 'Restore' : 'Archive'}
              onPress={() => submit('toggleArchive')}
            />
            <Row danger icon="trash-outline" title="Delete" onPress={() => setConfirming(true)} />
          </RowGroup>
        )}
      </JourneyForm>
      <Confirm
        open={confirming}
        danger
        title="Delete this journey?"
        message="Its count, habits, journal and photos are erased from this device. This can't be undone."
        confirmLabel="Delete"
        onConfirm={() => setDeleting(true)}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
