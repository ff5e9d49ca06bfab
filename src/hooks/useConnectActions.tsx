import type { ReactNode } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';
import { getDeviceSettings, type DeviceSettings } from '../models/connection/deviceSettings';
import { getUsbDeviceKey, type UsbDevice } from '../models/connection/usbDevice';
import { useBootloaderGuard } from './useBootloaderGuard';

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
  const { confirmOpen, confirmDialog } = useBootloaderGuard();

  function confirmBaudRate(device: UsbDevice, runAction: () => void): void {
    confirmOpen(device, getDeviceSettings(settings, device).config.baudRate, runAction);
  }

  function openDevice(
    device: UsbDevice,
    openPort: (deviceSettings: DeviceSettings) => Promise<boolean>,
  ): void {
    const deviceSettings = getDeviceSettings(settings, device);
    const { config } = deviceSettings;
    // From now on, a change of the default settings does not affect this adapter.
    dispatch({ type: 'saveDeviceConfig', deviceKey: getUsbDeviceKey(device), config });
    onAttempt(openPort(deviceSettings));
  }

  function connectUsb(device: UsbDevice): void {
    const openPort = ({ config, controlLines, framing }: DeviceSettings): Promise<boolean> =>
      connection.connectUsb(device, config, controlLines, framing);
    // recordingGuard asks last, because its confirmation ends the recording at once.
    confirmBaudRate(device, () =>
      recordingGuard.confirmConnect(device.deviceId, () => openDevice(device, openPort)),
    );
  }

  function reconnectDevice(): void {
    const { usbDevice } = connection.getState();
    if (usbDevice === null) {
      onAttempt(connection.reconnect());
    } else {
      confirmBaudRate(usbDevice, () =>
        openDevice(usbDevice, (deviceSettings) => connection.reconnect(deviceSettings)),
      );
    }
  }

  return { connectUsb, reconnectDevice, confirmDialog };
}
