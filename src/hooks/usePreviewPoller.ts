import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import { PreviewPoller } from '../services/import/PreviewPoller';
import { useSendDisabledReason } from './useSendDisabledReason';

/** Returns a poller that runs while the screen is focused and the bus is free. */
export function usePreviewPoller(profile: Profile): PreviewPoller {
  const services = useServices();
  const [poller] = useState(() => new PreviewPoller(services));
  const isFocused = useIsFocused();
  const isEnabled = useSendDisabledReason() === null && isFocused && !Number.isNaN(profile.slaveId);

  useEffect(() => {
    if (isEnabled) {
      const controller = new AbortController();
      void poller.pollRegisters(profile, controller.signal);
      return () => controller.abort();
    }
  }, [poller, profile, isEnabled]);

  return poller;
}
