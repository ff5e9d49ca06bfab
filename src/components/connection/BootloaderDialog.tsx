import type { ReactElement } from 'react';

import { BOOTLOADER_BAUD_RATE } from '../../models/connection/usbDevice';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function BootloaderDialog(props: {
  onConfirm: () => void;
  onDismiss: () => void;
}): ReactElement {
  return (
    <ConfirmDialog
      title={`Use ${BOOTLOADER_BAUD_RATE} baud?`}
      message="On boards such as the Pico and the Leonardo, this rate stops the program and starts the bootloader."
      confirmLabel={`Use ${BOOTLOADER_BAUD_RATE} baud`}
      {...props}
    />
  );
}
