import type { ReactElement } from 'react';

export function BackupSection(): ReactElement | null {
  return null;
}
