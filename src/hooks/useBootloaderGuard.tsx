import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useServices } from '../context/ServicesContext';
import {
  BOOTLOADER_BAUD_RATE,
  startsBootloader,
  type UsbDevice,
} from '../models/connection/usbDevice';
import type { SerialConfig } from '../models/schema/serialConfig';

interface BootloaderGuard {
  /** For an action that opens device at baudRate. */
  confirmOpen: (device: UsbDevice, baudRate: number, runAction: () => void) => void;
  /** For an action that can set the open port to any of configs. */
  confirmChange: (configs: SerialConfig[], runAction: () => void) => void;
  /** The caller renders it. */
  confirmDialog: ReactElement | null;
}

/** Defers an action until the user confirms it, if its baud rate can start a board's bootloader. */
export function useBootloaderGuard(): BootloaderGuard {
  const { connection } = useServices();
  const [confirmation, setConfirmation] = useState<{ onConfirm: () => void } | null>(null);

  function runOrDeferAction(needsConfirmation: boolean, runAction: () => void): void {
    if (needsConfirmation) {
      setConfirmation({ onConfirm: runAction });
    } else {
      runAction();
    }
  }

  function confirmOpen(device: UsbDevice, baudRate: number, runAction: () => void): void {
    runOrDeferAction(startsBootloader(device, baudRate), runAction);
  }

  function confirmChange(configs: SerialConfig[], runAction: () => void): void {
    const { usbDevice, config } = connection.getState();
    const needsConfirmation =
      usbDevice !== null &&
      configs.some(
        ({ baudRate }) => baudRate !== config.baudRate && startsBootloader(usbDevice, baudRate),
      );
    runOrDeferAction(needsConfirmation, runAction);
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
