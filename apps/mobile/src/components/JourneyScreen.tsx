import type { Journey } from '@nocontact/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ComponentType, ReactElement, ReactNode } from 'react';
import { useJourney } from '@/store/journeys';
import { accentHue } from '@/theme';
import { Header } from './Header';
import { paths } from './navigation';
import { NotFound } from './NotFound';
import { Screen } from './Screen';

export interface JourneyProps {
  journey: Journey;
}

/** Makes a route of a screen that needs the journey named in its path. */
export function journeyRoute(Content: ComponentType<JourneyProps>): () => ReactElement {
  return function JourneyRoute() {
    const { journeyId } = useLocalSearchParams<{ journeyId: string }>();
    const journey = useJourney(journeyId);
    if (journey === undefined) return <Screen />;
    return journey ? <Content key={journey.id} journey={journey} /> : <NotFound thing="journey" />;
  };
}

interface JourneyScreenProps extends JourneyProps, ComponentProps<typeof Screen> {
  title: string;
  parent?: ComponentProps<typeof Header>['parent'];
  action?: ReactNode;
}

/** A screen in the journey's accent, whose parent is its Home unless told otherwise. */
export function JourneyScreen({
  journey,
  title,
  parent = paths.home(journey.id),
  action,
  ...screen
}: JourneyScreenProps): ReactElement {
  return (
    <Screen
      hue={accentHue(journey.color)}
      header={<Header title={title} parent={parent} action={action} />}
      {...screen}
    />
  );
}
