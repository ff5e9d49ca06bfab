import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  return error ? (
    <AppText variant="detail" color="error" role="alert" aria-live="polite">
      {error}
    </AppText>
  ) : null;
}
