import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { UsbDevice } from '../models/connection/usbDevice';

/** Returns the attached USB devices, and follows them as they come and go. */
export function useUsbDevices(): UsbDevice[] {
  const { serialPort } = useServices().platform;
  const [devices, setDevices] = useState<UsbDevice[]>([]);

  useEffect(() => {
    // Listing fails on a phone without USB host support, which has no devices.
    const refreshDevices = (): void =>
      void serialPort.listDevices().then(setDevices, () => setDevices([]));
    refreshDevices();
    return serialPort.on('devicesChanged', refreshDevices);
  }, [serialPort]);

  return devices;
}
