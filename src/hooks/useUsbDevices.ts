import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { UsbDevice } from '../models/connection/usbDevice';
import { useSubscribeWhileVisible } from './useSubscribeWhileVisible';

/** Returns the attached USB devices, and follows them as they come and go. */
export function useUsbDevices(): UsbDevice[] {
  const { serialPort } = useServices().platform;
  const [devices, setDevices] = useState<UsbDevice[]>([]);
  const subscribe = useSubscribeWhileVisible(
    useCallback((listener) => serialPort.on('devicesChanged', listener), [serialPort]),
  );

  useEffect(() => {
    // Listing fails on a phone without USB host support, which has no devices.
    const refreshDevices = (): void =>
      void serialPort.listDevices().then(setDevices, () => setDevices([]));
    refreshDevices();
    return subscribe(refreshDevices);
  }, [serialPort, subscribe]);

  return devices;
}
