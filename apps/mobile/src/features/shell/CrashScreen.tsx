import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        message="It's the app, not you. Everything you saved is still here, and your time is still counting."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
