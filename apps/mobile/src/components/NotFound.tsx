import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { paths } from './navigation';
import { Screen } from './Screen';

interface NotFoundProps {
  thing?: string;
  message?: string;
  parent?: Href;
  parentName?: string;
}

export function NotFound({
  thing = 'page',
  message = 'It may have been deleted, or the link may be wrong.',
  parent = paths.journeys,
  parentName = 'your journeys',
}: NotFoundProps): ReactElement {
  return (
    <Screen header={<Header title="Not found" parent={parent} />}>
      <EmptyState icon="compass-outline" title={`This ${thing} isn't here`} message={message}>
        <Button label={`Go to ${parentName}`} onPress={() => router.dismissTo(parent)} />
      </EmptyState>
    </Screen>
  );
}
