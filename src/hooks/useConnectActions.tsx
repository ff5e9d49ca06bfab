import { useState, type ReactNode } from 'react';

import { BootloaderDialog } from '../components/connection/BootloaderDialog';
import { useServices } from '../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';
import { getDeviceSettings, type DeviceSettings } from '../models/connection/deviceSettings';
import {
  BOOTLOADER_BAUD_RATE,
  getUsbDeviceKey,
  isCdcBoard,
  type UsbDevice,
} from '../models/connection/usbDevice';

interface ConnectActions {
  connectUsb: (device: UsbDevice) => void;
  reconnectDevice: () => void;
  /** The caller renders it. It asks before a rate that starts a board's bootloader. */
  confirmDialog: ReactNode;
}

/** An adapter's row, Reconnect and Retry all open it here, so all use its saved settings. */
export function useConnectActions(onAttempt: (attempt: Promise<boolean>) => void): ConnectActions {
  const { connection, recordingGuard } = useServices();
  const settings = useSettings();
  const dispatch = useSettingsDispatch();
  const [confirmation, setConfirmation] = useState<{ onConfirm: () => void } | null>(null);

  function openDevice(
    device: UsbDevice,
    openPort: (deviceSettings: DeviceSettings) => Promise<boolean>,
  ): void {
    const deviceSettings = getDeviceSettings(settings, device);
    const { config } = deviceSettings;

    function startAttempt(): void {
      // From now on, a change of the default settings does not affect this adapter.
      dispatch({ type: 'saveDeviceConfig', deviceKey: getUsbDeviceKey(device), config });
      onAttempt(openPort(deviceSettings));
    }

    if (isCdcBoard(device) && config.baudRate === BOOTLOADER_BAUD_RATE) {
      setConfirmation({ onConfirm: startAttempt });
    } else {
      startAttempt();
    }
  }

  function connectUsb(device: UsbDevice): void {
    recordingGuard.confirmConnect(device.deviceId, () =>
      openDevice(device, ({ config, controlLines, framing }) =>
        connection.connectUsb(device, config, controlLines, framing),
      ),
    );
  }

  function reconnectDevice(): void {
    const { usbDevice } = connection.getState();
    if (usbDevice === null) {
      onAttempt(connection.reconnect());
    } else {
      openDevice(usbDevice, (deviceSettings) => connection.reconnect(deviceSettings));
    }
  }

  const confirmDialog = confirmation && (
    <BootloaderDialog {...confirmation} onDismiss={() => setConfirmation(null)} />
  );
  return { connectUsb, reconnectDevice, confirmDialog };
}
