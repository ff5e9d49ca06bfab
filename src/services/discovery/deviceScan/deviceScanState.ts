import type { ScanStep } from '../../../models/discovery/scanPlan';
import type { BusConfig } from '../../../models/schema/serialConfig';
import type { ScanEndReason } from '../ScanRunner';
import type { ProbeResponse } from './ProbeTracker';

export interface DeviceScanOptions {
  /** Also tries other baud rates and parities, and Modbus ASCII. It has no effect over BLE. */
  searchesSettings?: boolean;
  isThorough?: boolean;
}

export interface SlaveLocation {
  slaveId: number;
  /** null over BLE, where the app does not know the serial settings. */
  config: BusConfig | null;
}

export interface FoundDevice extends SlaveLocation, ProbeResponse {}

/** The latest probe. */
export interface ScanPosition extends SlaveLocation {
  isRecheck: boolean;
  /** The planned duration of everything up to and including it. */
  completedMs: number;
}

export interface DeviceScanState {
  status: 'idle' | 'running' | ScanEndReason;
  options: DeviceScanOptions;
  steps: ScanStep[];
  position: ScanPosition;
  /** In the order found. */
  devices: FoundDevice[];
  /** IDs whose responses stayed corrupt, or came twice. */
  sharedIds: SlaveLocation[];
  /** True after noise or another master's bytes, which can hide a response. */
  hasForeignTraffic: boolean;
}

export const INITIAL_DEVICE_SCAN_STATE: DeviceScanState = {
  status: 'idle',
  options: {},
  steps: [],
  position: { slaveId: 0, config: null, isRecheck: false, completedMs: 0 },
  devices: [],
  sharedIds: [],
  hasForeignTraffic: false,
};
