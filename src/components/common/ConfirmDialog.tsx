import type { ReactElement } from 'react';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  /** It is also called before onConfirm. */
  onDismiss: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  ...dialogProps
}: Props): ReactElement {
  function handleConfirm(): void {
    dialogProps.onDismiss();
    onConfirm();
  }

  return (
    <AppDialog
      {...dialogProps}
      actions={[{ label: confirmLabel, color: 'error', onPress: handleConfirm }]}
    >
      <AppText color="textSecondary">{message}</AppText>
    </AppDialog>
  );
}
