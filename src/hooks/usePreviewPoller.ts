import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import { PreviewPoller } from '../services/import/PreviewPoller';
import { useSendDisabledReason } from './useSendDisabledReason';

export interface LiveValues {
  poller: PreviewPoller;
  /** The user has declined to send beside another master, for the live values or for a trial. */
  isDeclined: boolean;
  resumePolling: () => void;
}

/** Polls while isVisible is true, the screen is focused and the bus is free, unless the user has declined. */
export function usePreviewPoller(profile: Profile, isVisible = true): LiveValues {
  const services = useServices();
  const [poller] = useState(() => new PreviewPoller(services));
  const isFocused = useIsFocused();
  const [isDeclined, setIsDeclined] = useState(false);
  const isEnabled =
    useSendDisabledReason() === null &&
    isVisible &&
    isFocused &&
    !isDeclined &&
    !Number.isNaN(profile.slaveId);

  useEffect(
    () =>
      services.requestQueue.on('interrupted', (reason) => {
        if (reason === 'otherMaster') {
          setIsDeclined(true);
        }
      }),
    [services],
  );

  useEffect(() => {
    if (isEnabled) {
      const controller = new AbortController();
      void poller.pollRegisters(profile, controller.signal);
      // Timers stop in the background, so polling pauses there and resumes by itself.
      const unsubscribe = services.requestQueue.on('interrupted', (reason) => {
        if (reason !== 'background') {
          controller.abort();
        }
      });
      return () => {
        unsubscribe();
        controller.abort();
      };
    }
  }, [services, poller, profile, isEnabled]);

  return { poller, isDeclined, resumePolling: () => setIsDeclined(false) };
}
