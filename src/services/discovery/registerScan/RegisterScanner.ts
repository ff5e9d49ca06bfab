import type { RegisterScanTarget, ScannedRegister } from '../../../models/discovery/registerScan';
import type { Range } from '../../../models/schema/range';
import type { BusServices } from '../../BusServices';
import { Store } from '../../Store';
import { throttleNotification } from '../../timers';
import { ScanRunner, type ScanContext, type ScanEnd } from '../ScanRunner';
import { TableReader, type BlockValues } from './TableReader';

export interface RegisterScanState {
  status: 'idle' | 'running' | ScanEnd;
  target: RegisterScanTarget | null;
  /** Sorted by address. */
  registers: ScannedRegister[];
  /** The scan counts as the first read. */
  readCount: number;
  /** Of the current or latest read. */
  addressCount: number;
  checkedCount: number;
  failedAddressCount: number;
  hasResponse: boolean;
  isTableUnsupported: boolean;
  /** True if one-register reads were left out, because they all return the same value. */
  hasConstantSingleReads: boolean;
}

const INITIAL_STATE: RegisterScanState = {
  status: 'idle',
  target: null,
  registers: [],
  readCount: 0,
  addressCount: 0,
  checkedCount: 0,
  failedAddressCount: 0,
  hasResponse: false,
  isTableUnsupported: false,
  hasConstantSingleReads: false,
};

function groupIntoRanges(registers: ScannedRegister[]): Range[] {
  const ranges: Range[] = [];
  for (const { address } of registers) {
    const lastRange = ranges.at(-1);
    if (lastRange?.max === address - 1) {
      lastRange.max = address;
    } else {
      ranges.push({ min: address, max: address });
    }
  }
  return ranges;
}

/** Scan registers: finds the addresses of one table that answer, and reads them again on request. */
export class RegisterScanner {
  private readonly store = new Store(INITIAL_STATE);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly runner: ScanRunner;
  private readonly scheduleUpdate: () => void;
  private reader: TableReader | null = null;
  /** In order of address. */
  private readonly results = new Map<
    number,
    { register: ScannedRegister; isSingleRead: boolean }
  >();
  private checkedCount = 0;
  /** During a later read, the failures of the scan, whose addresses are not tried again. */
  private scanFailedAddressCount = 0;
  private hasUnpublishedValues = false;

  constructor(services: BusServices) {
    this.runner = new ScanRunner(services);
    this.scheduleUpdate = throttleNotification(services.clock, () => this.publishState());
  }

  /** Resolves when the scan has ended. Does nothing if one is running or the bus is unavailable. */
  start(target: RegisterScanTarget): Promise<void> {
    return this.runScan((context) => {
      this.reader = new TableReader(target);
      this.results.clear();
      this.scanFailedAddressCount = 0;
      this.store.setState({ ...INITIAL_STATE, target });
      return this.readRanges(context, [{ min: target.firstAddress, max: target.lastAddress }]);
    });
  }

  /** Reads only the addresses that answered, and keeps their previous values for comparison. */
  readAgain(): Promise<void> {
    return this.runScan((context) => {
      this.retainScanCoverage();
      this.results.forEach((result) => {
        result.register = { ...result.register, previousValue: null, isStale: true };
      });
      return this.readRanges(context, groupIntoRanges(this.getState().registers));
    });
  }

  stop(): Promise<void> {
    return this.runner.stop();
  }

  /** Stops, and discards the results. */
  async reset(): Promise<void> {
    await this.stop();
    this.reader = null;
    this.store.setState(INITIAL_STATE);
  }

  /** A finished second read must not make an interrupted or faulty scan look complete. */
  private retainScanCoverage(): void {
    const { target, readCount, checkedCount, failedAddressCount } = this.getState();
    if (target !== null && readCount === 1 && checkedCount > 0) {
      this.scanFailedAddressCount = failedAddressCount;
      const lastAddress = target.firstAddress + checkedCount - 1;
      this.store.updateState({ target: { ...target, lastAddress } });
    }
  }

  private runScan(readRegisters: (context: ScanContext) => Promise<void>): Promise<void> {
    return this.runner.run(readRegisters, (status) => {
      this.hasUnpublishedValues = true;
      this.publishState(status);
    });
  }

  private async readRanges(context: ScanContext, ranges: Range[]): Promise<void> {
    const { reader } = this;
    if (reader === null) {
      return;
    }
    reader.failedAddressCount = this.scanFailedAddressCount;
    this.checkedCount = 0;
    this.store.updateState({
      readCount: this.getState().readCount + 1,
      addressCount: ranges.reduce((count, { min, max }) => count + max - min + 1, 0),
    });
    this.publishState('running');
    for (const range of ranges) {
      await reader.readRange(context, range, (block) => this.addBlock(block));
    }
    await reader.verifySingleRead(context);
  }

  private addBlock(block: BlockValues | null): void {
    this.checkedCount += block?.values.length ?? 1;
    block?.values.forEach((value, index) => {
      const address = block.address + index;
      const previousValue = this.results.get(address)?.register.value ?? null;
      const register = { address, value, previousValue, isStale: false };
      this.results.set(address, { register, isSingleRead: block.isSingleRead });
      this.hasUnpublishedValues = true;
    });
    this.scheduleUpdate();
  }

  private publishState(status = this.getState().status): void {
    const { reader } = this;
    if (reader === null) {
      return;
    }
    const classification = reader.singleReadCheck.getClassification();
    const showsSingleReads =
      classification === 'real' || (classification === 'undecided' && status === 'finished');
    const registers = this.hasUnpublishedValues
      ? [...this.results.values()]
          .filter(({ isSingleRead }) => showsSingleReads || !isSingleRead)
          .map(({ register }) => register)
      : this.getState().registers;
    this.hasUnpublishedValues = false;
    this.store.updateState({
      status,
      registers,
      checkedCount: this.checkedCount,
      failedAddressCount: reader.failedAddressCount,
      hasResponse: reader.hasValues || reader.hasExceptions,
      isTableUnsupported: reader.isTableUnsupported,
      hasConstantSingleReads: classification === 'constant',
    });
  }
}
