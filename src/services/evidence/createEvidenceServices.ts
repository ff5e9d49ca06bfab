import type { CoreServices } from '../CoreServices';
import type { MonitorServices } from '../monitor/createMonitorServices';

export type EvidenceServices = object;

export function createEvidenceServices(
  _dependencies: CoreServices & MonitorServices,
): EvidenceServices {
  return {};
}
