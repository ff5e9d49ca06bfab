import type { Platform } from '../platform/Platform';
import { createBusServices } from './BusServices';
import { BleScanner } from './connection/BleScanner';
import type { CoreServices } from './CoreServices';
import {
  createDiscoveryServices,
  type DiscoveryServices,
} from './discovery/createDiscoveryServices';
import { createEvidenceServices, type EvidenceServices } from './evidence/createEvidenceServices';
import { createMonitorServices, type MonitorServices } from './monitor/createMonitorServices';
import { createQuickServices, type QuickServices } from './quick/createQuickServices';
import { SavedDataStorage } from './storage/SavedDataStorage';
import { TrafficLog } from './terminal/TrafficLog';

export interface Services
  extends CoreServices, MonitorServices, EvidenceServices, DiscoveryServices, QuickServices {
  bleScanner: BleScanner;
  storage: SavedDataStorage;
}

export function createServices(platform: Platform): Services {
  const bus = createBusServices(platform);
  const core = { ...bus, platform, trafficLog: new TrafficLog(bus) };
  const monitor = createMonitorServices(core);
  return {
    ...core,
    ...monitor,
    ...createEvidenceServices({ ...core, ...monitor }),
    ...createDiscoveryServices(core),
    ...createQuickServices(core),
    bleScanner: new BleScanner(platform),
    storage: new SavedDataStorage(platform.documentFiles),
  };
}
