import { isBitFunctionCode } from '../../../modbus/pdu/request';
import { getBusConfig, hasBusConfig } from '../../../models/connection/connectionState';
import type { RegisterScanTarget, ScannedRegister } from '../../../models/discovery/registerScan';
import { EMPTY_SCAN_VIEW } from '../../../models/discovery/scanRows';
import type { BusConfig } from '../../../models/schema/serialConfig';
import type { BusServices } from '../../BusServices';
import { Store } from '../../Store';
import { ThrottledStore } from '../../ThrottledStore';
import { ScanRunner, type ScanContext } from '../ScanRunner';
import { INITIAL_REGISTER_SCAN_STATE, type RegisterScanState } from './registerScanState';
import { ScanCoverage } from './ScanCoverage';
import { TableReader } from './TableReader';

/** Each further pass reads only the addresses that the previous one left unchecked. */
const MAX_PASS_COUNT = 4;

/** Returns the previousValue of register after a read of value. An equal value keeps a marked change. */
function getPreviousValue(register: ScannedRegister | undefined, value: number): number | null {
  return register?.value === value ? (register.previousValue ?? value) : (register?.value ?? null);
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
  /** The serial settings at which the scan started. */
  private scanConfig: BusConfig | null = null;
  /** A sparse array, indexed by the offset from the target's first address. */
  private registers: ScannedRegister[] = [];
  private readonly singleReadAddresses = new Set<number>();
  private scanCoverage = new ScanCoverage([]);
  private currentCoverage = this.scanCoverage;
  private hasUnpublishedValues = false;

  constructor(private readonly services: BusServices) {
    this.runner = new ScanRunner(services);
    this.store = new ThrottledStore(services.clock, INITIAL_REGISTER_SCAN_STATE);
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
      this.scanConfig = getBusConfig(context.connection.getState());
      this.scanCoverage = new ScanCoverage(
        Array.from({ length }, (_, index) => firstAddress + index),
      );
      return this.readAddresses(context, this.scanCoverage);
    });
  }

  /**
   * Reads the unchecked addresses or, if there are none, the unconfirmed ones. If the scan ended
   * because nothing answered, it no longer needs an answer.
   */
  continueScan(): Promise<void> {
    const { target } = this.getState();
    const { scanConfig } = this;
    // At other serial settings, the slave ID can belong to another device.
    if (target && scanConfig && !hasBusConfig(this.services.connection.getState(), scanConfig)) {
      return this.start(target);
    }
    return this.runScan((context) => {
      const { status, hasResponse, uncheckedCount } = this.getState();
      if (uncheckedCount === 0) {
        this.scanCoverage.requireConfirmation();
      }
      if (status === 'noResponse' && !hasResponse) {
        this.reader?.acceptAbsence();
      }
      return this.readAddresses(context, this.scanCoverage);
    });
  }

  /**
   * Reads only the addresses that answered, and keeps their previous values for comparison. After an
   * interruption it is a retry, which keeps the changes found so far.
   */
  readAgain(): Promise<void> {
    return this.runScan((context) => {
      const { registers, status } = this.getState();
      const addresses = registers.map(({ address }) => address);
      const isRetry = status !== 'finished' && status !== 'stopped';
      this.registers = this.registers.map((register) => ({
        ...register,
        previousValue: isRetry ? register.previousValue : null,
        isStale: true,
      }));
      this.store.updateState({ hasReadAgain: true });
      return this.readAddresses(context, new ScanCoverage(addresses));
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
        onMissing: (address, isConclusive) => this.addResult(address, isConclusive),
        onByteAddressing: () => this.discardValues(),
        onNoResponse: () => void this.runner.stop('noResponse'),
      });
    this.registers = [];
    this.singleReadAddresses.clear();
    this.view.setState(EMPTY_SCAN_VIEW);
    this.store.resetState({ ...INITIAL_REGISTER_SCAN_STATE, target });
  }

  private runScan(readRegisters: (context: ScanContext) => Promise<void>): Promise<void> {
    return this.runner.runScan(readRegisters, (end) => {
      this.currentCoverage.isFinished = end === 'finished';
      this.hasUnpublishedValues = true;
      // A finished second read must not make an interrupted scan look finished.
      const status = end === 'finished' && !this.scanCoverage.isFinished ? 'stopped' : end;
      this.store.resetState(this.buildState(status));
    });
  }

  private async readAddresses(context: ScanContext, coverage: ScanCoverage): Promise<void> {
    this.currentCoverage = coverage;
    coverage.isFinished = false;
    this.store.resetState(this.buildState('running'));
    for (
      let count = 0;
      count < MAX_PASS_COUNT && this.currentCoverage.getUncheckedCount() > 0;
      count++
    ) {
      await this.reader?.readRanges(context, this.currentCoverage.listUncheckedRanges());
    }
  }

  private addValues(target: RegisterScanTarget, firstAddress: number, values: number[]): void {
    const isSingleRead = values.length === 1 && !isBitFunctionCode(target.fc);
    const { requiresPairs, registers } = this.getState();
    if (
      isSingleRead &&
      requiresPairs &&
      registers.some(({ address }) => address === firstAddress)
    ) {
      // The constant must not replace half of a listed pair, which the next pass reads again.
      return;
    }
    values.forEach((value, index) => {
      const address = firstAddress + index;
      const offset = address - target.firstAddress;
      const wasConstant = requiresPairs && this.singleReadAddresses.has(address);
      const previousValue = wasConstant ? null : getPreviousValue(this.registers.at(offset), value);
      this.registers[offset] = { address, value, previousValue, isStale: false };
      if (isSingleRead) {
        this.singleReadAddresses.add(address);
      } else {
        this.singleReadAddresses.delete(address);
      }
      this.addResult(address, true);
    });
    this.hasUnpublishedValues = true;
    const connection = this.services.connection.getState();
    if (connection !== this.getState().connection) {
      this.store.updateState({ connection });
    }
  }

  /** Their addresses become unchecked, so a second read turns into a continued scan. */
  private discardValues(): void {
    this.scanCoverage.discardResults(Object.values(this.registers).map(({ address }) => address));
    this.currentCoverage = this.scanCoverage;
    this.registers = [];
    this.hasUnpublishedValues = true;
    this.view.updateState({ selection: EMPTY_SCAN_VIEW.selection });
  }

  private addResult(address: number, isConclusive: boolean): void {
    this.currentCoverage.addResult(address, isConclusive);
    this.store.deferChange(({ status }) => this.buildState(status));
  }

  private buildState(status: RegisterScanState['status']): RegisterScanState {
    const { reader, scanCoverage } = this;
    if (reader === null) {
      return this.getState();
    }
    const classification = reader.quirks.singleReadCheck.getClassification();
    const showsSingleReads =
      classification === 'real' || (classification === 'undecided' && scanCoverage.isFinished);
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
      uncheckedCount: scanCoverage.getUncheckedCount(),
      unconfirmedCount: scanCoverage.getUnconfirmedCount(),
      progress: coverage.getProgress(),
      hasResponse: reader.link.hasResponded(),
      isTableUnsupported: reader.isTableUnsupported,
      requiresPairs: classification === 'constant' || classification === 'unsupported',
      countsBytes: reader.quirks.addressUnit === 'byte',
    };
  }
}
