import type { CoreServices } from '../CoreServices';

export type MonitorServices = object;

export function createMonitorServices(_dependencies: CoreServices): MonitorServices {
  return {};
}
