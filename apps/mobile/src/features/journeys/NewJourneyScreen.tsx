import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { paths } from '@/components/navigation';
import { askToKeepData } from '@/services/durability';
import { addJourney } from '@/store/journeys';
import { JourneyForm } from './JourneyForm';

export function NewJourneyScreen(): ReactElement {
  return (
    <JourneyForm
      save={async (draft) => {
        const { id } = await addJourney(draft);
        askToKeepData();
        return () => router.replace(paths.home(id));
      }}
    />
  );
}
