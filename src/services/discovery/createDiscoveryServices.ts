import type { CoreServices } from '../CoreServices';

export type DiscoveryServices = object;

export function createDiscoveryServices(_dependencies: CoreServices): DiscoveryServices {
  return {};
}
