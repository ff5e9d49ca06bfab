import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { describeQuickStep } from '../../models/quick/describeQuickStep';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface Props {
  message: QuickMessage;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Lists what a message will send, and asks for confirmation. */
export function SendMessageDialog({ message: { name, steps }, ...props }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const lines = steps.map(
    (step, index) =>
      (steps.length > 1 ? `${index + 1}. ` : '') + describeQuickStep(step, addressNotation),
  );
  return (
    <ConfirmDialog
      title={`Send “${name}”?`}
      message={lines.join('\n')}
      confirmLabel="Send"
      {...props}
    />
  );
}
