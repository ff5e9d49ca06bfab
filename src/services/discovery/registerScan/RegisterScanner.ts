import { isBitFunctionCode } from '../../../modbus/pdu/request';
import type { RegisterScanTarget, ScannedRegister } from '../../../models/discovery/registerScan';
import { EMPTY_SCAN_VIEW } from '../../../models/discovery/scanRows';
import type { Range } from '../../../models/schema/range';
import type { BusServices } from '../../BusServices';
import type { ConnectionState } from '../../connection/connectionState';
import { Store } from '../../Store';
import { ThrottledStore } from '../../ThrottledStore';
import { ScanRunner, type ScanContext, type ScanEnd } from '../ScanRunner';
import { TableReader } from './TableReader';

/** Each further pass reads only the addresses that the previous one left unchecked. */
const MAX_PASS_COUNT = 3;

export interface RegisterScanState {
  /** noResponse: the slave has never answered, or has stopped answering. */
  status: 'idle' | 'running' | ScanEnd | 'noResponse';
  target: RegisterScanTarget | null;
  /** The connection as it was when the latest values were read. */
  connection: ConnectionState | null;
  /** Sorted by address. */
  registers: ScannedRegister[];
  /** The addresses of target that are not yet known to answer or to be missing. */
  uncheckedCount: number;
  /** From 0 to 1. It describes the scan, except while the registers are being read again. */
  progress: number;
  hasReadAgain: boolean;
  hasResponse: boolean;
  isTableUnsupported: boolean;
  /** True if one-register reads are refused or all return the same value. registers leaves them out. */
  requiresPairs: boolean;
}

const INITIAL_STATE: RegisterScanState = {
  status: 'idle',
  target: null,
  connection: null,
  registers: [],
  uncheckedCount: 0,
  progress: 0,
  hasReadAgain: false,
  hasResponse: false,
  isTableUnsupported: false,
  requiresPairs: false,
};

/** The addresses that a scan, or a later read, has still to settle. */
interface Coverage {
  /** In ascending order. */
  remainingAddresses: Set<number>;
  addressCount: number;
  /** True once every pass has run, even if addresses remain. */
  isFinished: boolean;
}

function createCoverage(addresses: number[]): Coverage {
  return {
    remainingAddresses: new Set(addresses),
    addressCount: addresses.length,
    isFinished: false,
  };
}

function groupIntoRanges(addresses: Iterable<number>): Range[] {
  const ranges: Range[] = [];
  for (const address of addresses) {
    const lastRange = ranges.at(-1);
    if (lastRange?.max === address - 1) {
      lastRange.max = address;
    } else {
      ranges.push({ min: address, max: address });
    }
  }
  return ranges;
}

/** Scan registers: finds the addresses of one table that answer. Its results last until the next scan or device. */
export class RegisterScanner {
  private readonly store: ThrottledStore<RegisterScanState>;
  readonly getState: ThrottledStore<RegisterScanState>['getState'];
  readonly subscribe: ThrottledStore<RegisterScanState>['subscribe'];
  /** The user's search and selection, which last as long as the results. */
  readonly view = new Store(EMPTY_SCAN_VIEW);

  private readonly runner: ScanRunner<'noResponse'>;
  private reader: TableReader | null = null;
  /** A sparse array, indexed by the offset from the target's first address. */
  private registers: ScannedRegister[] = [];
  private readonly singleReadAddresses = new Set<number>();
  private scanCoverage = createCoverage([]);
  private currentCoverage = this.scanCoverage;
  private hasUnpublishedValues = false;

  constructor(private readonly services: BusServices) {
    this.runner = new ScanRunner(services);
    this.store = new ThrottledStore(services.clock, INITIAL_STATE);
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
    services.connection.on('deviceChange', () => {
      void this.stop().then(() => this.resetResults(null));
    });
  }

  /** Like continueScan and readAgain, it resolves at the end, and does nothing if the bus is unavailable. */
  start(target: RegisterScanTarget): Promise<void> {
    return this.runScan((context) => {
      const { firstAddress, lastAddress } = target;
      const length = lastAddress - firstAddress + 1;
      this.resetResults(target);
      this.scanCoverage = createCoverage(
        Array.from({ length }, (_, index) => firstAddress + index),
      );
      return this.readAddresses(context, this.scanCoverage);
    });
  }

  /** Reads the unchecked addresses. If the scan ended because nothing answered, it no longer needs an answer. */
  continueScan(): Promise<void> {
    return this.runScan((context) => {
      const { status, hasResponse } = this.getState();
      if (status === 'noResponse' && !hasResponse) {
        this.reader?.acceptAbsence();
      }
      return this.readAddresses(context, this.scanCoverage);
    });
  }

  /** Reads only the addresses that answered, and keeps their previous values for comparison. */
  readAgain(): Promise<void> {
    return this.runScan((context) => {
      const addresses = this.getState().registers.map(({ address }) => address);
      this.registers = this.registers.map((register) => ({
        ...register,
        previousValue: null,
        isStale: true,
      }));
      this.store.updateState({ hasReadAgain: true });
      return this.readAddresses(context, createCoverage(addresses));
    });
  }

  stop(): Promise<void> {
    return this.runner.stop();
  }

  private resetResults(target: RegisterScanTarget | null): void {
    this.reader =
      target &&
      new TableReader(target, {
        onValues: (address, values) => this.addValues(target, address, values),
        onMissing: (address) => this.settleAddress(address),
        onNoResponse: () => void this.runner.stop('noResponse'),
      });
    this.registers = [];
    this.singleReadAddresses.clear();
    this.view.setState(EMPTY_SCAN_VIEW);
    this.store.resetState({ ...INITIAL_STATE, target });
  }

  private runScan(readRegisters: (context: ScanContext) => Promise<void>): Promise<void> {
    return this.runner.run(readRegisters, (end) => {
      this.currentCoverage.isFinished = end === 'finished';
      this.hasUnpublishedValues = true;
      // A finished second read must not make an interrupted scan look finished.
      const status = end === 'finished' && !this.scanCoverage.isFinished ? 'stopped' : end;
      this.store.resetState(this.buildState(status));
    });
  }

  private async readAddresses(context: ScanContext, coverage: Coverage): Promise<void> {
    const { remainingAddresses } = coverage;
    this.currentCoverage = coverage;
    this.store.resetState(this.buildState('running'));
    for (let count = 0; count < MAX_PASS_COUNT && remainingAddresses.size > 0; count++) {
      await this.reader?.readRanges(context, groupIntoRanges(remainingAddresses));
    }
  }

  private addValues(target: RegisterScanTarget, firstAddress: number, values: number[]): void {
    const isSingleRead = values.length === 1 && !isBitFunctionCode(target.fc);
    values.forEach((value, index) => {
      const address = firstAddress + index;
      const offset = address - target.firstAddress;
      const previousValue = this.registers.at(offset)?.value ?? null;
      this.registers[offset] = { address, value, previousValue, isStale: false };
      if (isSingleRead) {
        this.singleReadAddresses.add(address);
      } else {
        this.singleReadAddresses.delete(address);
      }
      this.settleAddress(address);
    });
    this.hasUnpublishedValues = true;
    const connection = this.services.connection.getState();
    if (connection !== this.getState().connection) {
      this.store.updateState({ connection });
    }
  }

  private settleAddress(address: number): void {
    this.currentCoverage.remainingAddresses.delete(address);
    this.store.deferChange(({ status }) => this.buildState(status));
  }

  private buildState(status: RegisterScanState['status']): RegisterScanState {
    const { reader, scanCoverage } = this;
    if (reader === null) {
      return this.getState();
    }
    const classification = reader.singleReadCheck.getClassification();
    const showsSingleReads =
      classification === 'real' || (classification === 'undecided' && status === 'finished');
    const registers = this.hasUnpublishedValues
      ? this.registers.filter(
          ({ address }) => showsSingleReads || !this.singleReadAddresses.has(address),
        )
      : this.getState().registers;
    const coverage = status === 'running' ? this.currentCoverage : scanCoverage;
    this.hasUnpublishedValues = false;
    return {
      ...this.getState(),
      status,
      registers,
      uncheckedCount: scanCoverage.remainingAddresses.size,
      progress: 1 - coverage.remainingAddresses.size / Math.max(1, coverage.addressCount),
      hasResponse: reader.link.hasResponded(),
      isTableUnsupported: reader.isTableUnsupported,
      requiresPairs: classification === 'constant' || classification === 'refused',
    };
  }
}
