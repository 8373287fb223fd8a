import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces the app after a render error. */
export function RecoveryScreen({
  resetErrorBoundary,
}: {
  resetErrorBoundary: () => void;
}): ReactNode {
  return (
    <Screen>
      <EmptyState
        picture="construct-outline"
        tone="warning"
        title="Floorcall hit a problem"
        message="Your floor is safe on the server. Reload to carry on."
        action={{ label: 'Reload', icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
