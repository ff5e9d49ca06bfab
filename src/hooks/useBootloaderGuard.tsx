import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useServices } from '../context/ServicesContext';
import {
  BOOTLOADER_BAUD_RATE,
  startsBootloader,
  type UsbDevice,
} from '../models/connection/usbDevice';

interface BootloaderGuard {
  /** For an action that opens device at baudRate. */
  confirmOpen: (device: UsbDevice, baudRate: number, runAction: () => void) => void;
  /** For an action that sets the open port to baudRate. */
  confirmChange: (baudRate: number, runAction: () => void) => void;
  /** The caller renders it. */
  confirmDialog: ReactElement | null;
}

/** Defers an action until the user confirms it, if its baud rate can start a board's bootloader. */
export function useBootloaderGuard(): BootloaderGuard {
  const { connection } = useServices();
  const [confirmation, setConfirmation] = useState<{ onConfirm: () => void } | null>(null);

  function confirmOpen(device: UsbDevice, baudRate: number, runAction: () => void): void {
    if (startsBootloader(device, baudRate)) {
      setConfirmation({ onConfirm: runAction });
    } else {
      runAction();
    }
  }

  function confirmChange(baudRate: number, runAction: () => void): void {
    const { usbDevice, config } = connection.getState();
    if (usbDevice === null || baudRate === config.baudRate) {
      runAction();
    } else {
      confirmOpen(usbDevice, baudRate, runAction);
    }
  }

  const confirmDialog = confirmation && (
    <ConfirmDialog
      title={`Use ${BOOTLOADER_BAUD_RATE} baud?`}
      message="On boards such as the Pico and the Leonardo, this rate stops the program and starts the bootloader."
      confirmLabel={`Use ${BOOTLOADER_BAUD_RATE} baud`}
      onConfirm={confirmation.onConfirm}
      onDismiss={() => setConfirmation(null)}
    />
  );
  return { confirmOpen, confirmChange, confirmDialog };
}
