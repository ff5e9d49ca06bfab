import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from './EmptyState';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      hint={`Your saved profiles, messages and recordings are safe.\n\n${String(error)}`}
      action={{ label: 'Back to the app', onPress: resetErrorBoundary }}
    />
  );
}
