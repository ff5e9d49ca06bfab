import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { getRequestPeriodMs, type ObservedRange } from '../models/discovery/busTraffic';
import { getMaxLiveAgeMs } from '../models/monitor/liveness';
import { useLockPurpose } from './useLockPurpose';
import { useSnapshot } from './useStore';

/** True while Listen is on, the latest read of range has succeeded, and the master still sends it. */
export function useIsRangeLive(range: ObservedRange): boolean {
  const { clock } = useServices();
  const isListenOn = useLockPurpose() === 'listen';
  const { status, startMs } = range.latestEntry;
  const expiresAtMs =
    isListenOn && status === 'ok' ? startMs + getMaxLiveAgeMs(getRequestPeriodMs(range)) : null;
  const subscribe = useCallback(
    (listener: () => void) =>
      expiresAtMs === null
        ? () => undefined
        : clock.setTimer(listener, Math.max(0, expiresAtMs - clock.getMonotonicMs()) + 1),
    [clock, expiresAtMs],
  );
  return useSnapshot(subscribe, () => expiresAtMs !== null && clock.getMonotonicMs() < expiresAtMs);
}
