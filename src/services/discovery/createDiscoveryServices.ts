import type { CoreServices } from '../CoreServices';
import { DeviceScanner } from './DeviceScanner';
import { Sniffer } from './Sniffer';

export interface DiscoveryServices {
  deviceScanner: DeviceScanner;
  sniffer: Sniffer;
}

export function createDiscoveryServices(dependencies: CoreServices): DiscoveryServices {
  return {
    deviceScanner: new DeviceScanner(dependencies),
    sniffer: new Sniffer(dependencies),
  };
}
