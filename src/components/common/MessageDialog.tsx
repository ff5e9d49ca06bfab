import type { ReactElement } from 'react';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';

interface Props {
  title: string;
  message: string | null;
  onDismiss: () => void;
}

export function MessageDialog({ title, message, onDismiss }: Props): ReactElement {
  return (
    <AppDialog title={title} dismissLabel="Close" onDismiss={onDismiss}>
      <AppText color="textSecondary">{message}</AppText>
    </AppDialog>
  );
}
