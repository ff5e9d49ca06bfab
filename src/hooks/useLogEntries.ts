import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import type { LogEntry } from '../models/terminal/logEntry';
import type { Unsubscribe } from '../platform/EventSource';

const skipSubscription = (): Unsubscribe => () => {};

/** Returns the traffic log. Traffic causes no render while the calling screen is hidden. */
export function useLogEntries(): readonly LogEntry[] {
  const { subscribe, getState } = useServices().trafficLog;
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getState);
}
