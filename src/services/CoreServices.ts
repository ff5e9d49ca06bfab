import type { Platform } from '../platform/Platform';
import type { BusServices } from './BusServices';
import type { TrafficLog } from './terminal/TrafficLog';

/** BusServices with the rest of the platform and the log. */
export interface CoreServices extends BusServices {
  platform: Platform;
  trafficLog: TrafficLog;
}
