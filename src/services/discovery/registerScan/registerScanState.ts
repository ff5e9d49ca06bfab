import type { ConnectionState } from '../../../models/connection/connectionState';
import type { RegisterScanTarget, ScannedRegister } from '../../../models/discovery/registerScan';
import type { ScanEndReason } from '../ScanRunner';

export interface RegisterScanState {
  /** noResponse: the slave has never answered, has stopped answering, or stays busy. */
  status: 'idle' | 'running' | ScanEndReason | 'noResponse';
  target: RegisterScanTarget | null;
  /** The connection as it was when the latest values were read. */
  connection: ConnectionState | null;
  /** Sorted by address. */
  registers: ScannedRegister[];
  /** The addresses of target that are not yet known to answer or to be missing. */
  uncheckedCount: number;
  /** The missing addresses that timed out only once, as they would after a lost response. */
  unconfirmedCount: number;
  /** From 0 to 1. It describes the scan, except while the registers are being read again. */
  progress: number;
  hasReadAgain: boolean;
  hasResponse: boolean;
  isTableUnsupported: boolean;
  /** True if one-register reads fail or all return the same value. registers leaves them out. */
  requiresPairs: boolean;
  /** True if the slave counts addresses in bytes. registers then has only even addresses. */
  countsBytes: boolean;
}

export const INITIAL_REGISTER_SCAN_STATE: RegisterScanState = {
  status: 'idle',
  target: null,
  connection: null,
  registers: [],
  uncheckedCount: 0,
  unconfirmedCount: 0,
  progress: 0,
  hasReadAgain: false,
  hasResponse: false,
  isTableUnsupported: false,
  requiresPairs: false,
  countsBytes: false,
};
