import type { Platform } from '../platform/Platform';
import type { BusServices } from './BusServices';
import type { TrafficLog } from './terminal/TrafficLog';

export interface CoreServices extends BusServices {
  platform: Platform;
  trafficLog: TrafficLog;
}
