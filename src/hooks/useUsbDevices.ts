import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import type { UsbDevice } from '../models/connection/usbDevice';
import { useStore } from './useStore';

/** Returns the attached USB devices, and follows them as they come and go. */
export function useUsbDevices(): UsbDevice[] {
  const { usbDevices } = useServices().connection;
  useEffect(() => void usbDevices.refreshDevices(), [usbDevices]);
  return useStore(usbDevices);
}
