import type { ReactElement } from 'react';

export function RecordingIndicator(): ReactElement | null {
  return null;
}
