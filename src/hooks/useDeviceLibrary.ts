import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import type { LibraryState } from '../services/library/DeviceLibrary';
import { useStore } from './useStore';

/** Returns the library's state, and opens the stored library if nothing has yet. */
export function useDeviceLibrary(): LibraryState {
  const { deviceLibrary } = useServices();
  useEffect(() => void deviceLibrary.loadArchive(), [deviceLibrary]);
  return useStore(deviceLibrary);
}
