import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import type { RegisterDef } from '../models/schema/register';
import type { Trend, TrendWindow } from '../models/trend/trend';
import { useSnapshot } from './useStore';

/** Re-renders only for these registers. The array must be memoised. */
export function useTrend(profileId: string, registers: RegisterDef[], window: TrendWindow): Trend {
  const { readingHistory } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => readingHistory.subscribe(registers, listener),
    [readingHistory, registers],
  );
  useSnapshot(subscribe, () => readingHistory.countAttempts(registers));
  return readingHistory.getTrend(profileId, registers, window);
}
