import { createReadRequest } from '../../../modbus/pdu/addressRange';
import { ILLEGAL_FUNCTION } from '../../../modbus/pdu/exceptions';
import { isBitFunctionCode } from '../../../modbus/pdu/request';
import { getMaxReadQuantity } from '../../../modbus/pdu/validateRequest';
import type { RegisterScanTarget } from '../../../models/discovery/registerScan';
import type { Range } from '../../../models/schema/range';
import { waitForDelay } from '../../timers';
import type { ScanContext } from '../ScanRunner';
import { QuirkDetector, type ReadBlock } from './QuirkDetector';
import { ScanLink, type ScanReadOutcome } from './ScanLink';

/** Some devices reject a read of half of a 32-bit value, so blocks have an even length. */
const PAIR_LENGTH = 2;
const GROWTH_FACTOR = 4;
/** A suspected address is reported as missing after this long without a late response, if the slave still answers. */
const LATE_RESPONSE_WAIT_MS = 2000;

/** An address that is passed to neither onValues nor onMissing has not been checked. */
interface TableListener {
  onValues(address: number, values: number[]): void;
  /** isConclusive is false if a fault could have had the same outcome, such as a timeout. */
  onMissing(address: number, isConclusive: boolean): void;
  /** The slave counts addresses in bytes, so the values so far were passed with wrong addresses. */
  onByteAddressing(): void;
  /** The slave has never answered, or has stopped. The listener ends the scan. */
  onNoResponse(): void;
}

function roundDownToPair(length: number): number {
  return Math.max(PAIR_LENGTH, length - (length % PAIR_LENGTH));
}

/** Finds the addresses that answer in one table of one slave. Its observations persist across calls. */
export class TableReader {
  readonly quirks: QuirkDetector;
  readonly link: ScanLink;
  isTableUnsupported = false;

  private readonly isBitTable: boolean;
  private hasValues = false;
  private acceptsAbsence = false;
  /** The addresses whose outcome was suspectedUnmapped, oldest first. */
  private suspectedAddresses: { address: number; atMs: number }[] = [];

  constructor(
    private readonly table: RegisterScanTarget,
    private readonly listener: TableListener,
  ) {
    this.isBitTable = isBitFunctionCode(table.fc);
    this.quirks = new QuirkDetector(table.fc, () => listener.onByteAddressing());
    this.link = new ScanLink(table.slaveId, () => (this.suspectedAddresses = []));
  }

  /** From now on, a slave that has never answered is taken to ignore the addresses so far. */
  acceptAbsence(): void {
    this.acceptsAbsence = true;
    this.link.assumeResponseTime();
  }

  async readRanges(context: ScanContext, ranges: Range[]): Promise<void> {
    const unsubscribe = this.link.watchResponses(context);
    this.suspectedAddresses = [];
    for (const range of ranges) {
      await this.readRange(context, range);
    }
    if (this.suspectedAddresses.length > 0) {
      await waitForDelay(context.clock, LATE_RESPONSE_WAIT_MS, context.signal);
      await this.reportSuspectedAddresses(context, Infinity);
    }
    await this.quirks.verifyOnlySingleRead(this.createBlockReader(context));
    unsubscribe();
  }

  /** Grows the block while reads succeed, and halves it when one fails. */
  private async readRange(context: ScanContext, range: Range): Promise<void> {
    const initialLength = this.isBitTable ? 1 : PAIR_LENGTH;
    const maxLength = roundDownToPair(getMaxReadQuantity(this.table.fc));
    let length = initialLength;
    let hasLastReadFailed = false;
    let isPairSuspected = false;
    let address = range.min;
    let likelyAddress = address;
    while (address <= range.max && !this.isTableUnsupported) {
      const countsBytes = this.quirks.addressUnit === 'byte';
      if (countsBytes && address % 2 === 1) {
        this.listener.onMissing(address++, true);
        continue;
      }
      // After a fault, range can end in the middle of a pair.
      const readsPastRange =
        address === range.max && address < this.table.lastAddress && this.mayRequirePairs();
      const remainingCount = readsPastRange ? PAIR_LENGTH : range.max - address + 1;
      const quantity = countsBytes ? 1 : Math.min(length, remainingCount);
      const isLikelyMapped = address === likelyAddress && quantity <= PAIR_LENGTH;
      const outcome: ScanReadOutcome = isPairSuspected
        ? await this.readSingleOrPair(context, address, isLikelyMapped)
        : await this.readBlock(context, address, quantity, isLikelyMapped);
      if (outcome.name === 'cancelled') {
        return;
      }
      if (outcome.name === 'values') {
        await this.recordValues(context, address, outcome.values);
        address += outcome.values.length;
        likelyAddress = address;
        length = hasLastReadFailed
          ? Math.max(quantity, initialLength)
          : Math.min(GROWTH_FACTOR * quantity, maxLength);
      } else if (outcome.name === 'failed' && quantity <= PAIR_LENGTH) {
        this.suspectedAddresses = [];
        await this.checkPresence(context);
        address += quantity;
        length = initialLength;
      } else if (quantity > 1) {
        length = quantity > PAIR_LENGTH ? roundDownToPair(Math.floor(quantity / 2)) : 1;
      } else {
        await this.recordUnreadableAddress(context, address, outcome);
        address++;
        length = initialLength;
      }
      hasLastReadFailed = outcome.name !== 'values';
      isPairSuspected = outcome.name === 'suspectedUnmapped' && quantity === PAIR_LENGTH;
    }
  }

  private mayRequirePairs(): boolean {
    return !this.isBitTable && this.quirks.singleReadCheck.getClassification() !== 'real';
  }

  /**
   * Follows a pair whose outcome was suspectedUnmapped. If the slave requires pairs, its response to
   * one register shows only that any fault is over, so the pair is read once more.
   */
  private async readSingleOrPair(
    context: ScanContext,
    address: number,
    isLikelyMapped: boolean,
  ): Promise<ScanReadOutcome> {
    const outcome = await this.readBlock(context, address, 1, isLikelyMapped);
    const isAnswered = outcome.name === 'values' || outcome.name === 'illegalRequest';
    if (!isAnswered || !this.mayRequirePairs()) {
      return outcome;
    }
    const pairOutcome = await this.readBlock(context, address, PAIR_LENGTH, false);
    const isUnmapped =
      pairOutcome.name === 'suspectedUnmapped' || pairOutcome.name === 'illegalRequest';
    return isUnmapped ? outcome : pairOutcome;
  }

  private readBlock(
    context: ScanContext,
    address: number,
    quantity: number,
    isLikelyMapped: boolean,
  ): Promise<ScanReadOutcome> {
    const { slaveId, fc } = this.table;
    const request = createReadRequest(slaveId, { fc, address, quantity });
    return this.link.sendRead(context, request, isLikelyMapped);
  }

  private async recordValues(
    context: ScanContext,
    address: number,
    values: number[],
  ): Promise<void> {
    this.hasValues = true;
    // The timeouts just before these values may have been an outage, so another pass repeats them.
    this.suspectedAddresses = [];
    const isChecked =
      this.isBitTable ||
      (await this.quirks.checkBlock(
        address,
        values,
        this.createBlockReader(context),
        context.signal,
      ));
    if (isChecked && !context.signal.aborted) {
      this.listener.onValues(
        address,
        this.quirks.addressUnit === 'byte' ? values.slice(0, 1) : values,
      );
    }
  }

  private async recordUnreadableAddress(
    context: ScanContext,
    address: number,
    outcome: ScanReadOutcome,
  ): Promise<void> {
    if (outcome.name === 'illegalRequest') {
      // This slave reports an unmapped address with an exception, so its timeouts were faults.
      this.suspectedAddresses = [];
      this.isTableUnsupported = !this.hasValues && outcome.exceptionCode === ILLEGAL_FUNCTION;
      this.reportMissing(address, true);
      return;
    }
    const nowMs = context.clock.getMonotonicMs();
    this.suspectedAddresses.push({ address, atMs: nowMs });
    const isPresenceUnknown = !this.link.hasResponded() && !this.acceptsAbsence;
    if (isPresenceUnknown || nowMs - this.suspectedAddresses[0].atMs >= 2 * LATE_RESPONSE_WAIT_MS) {
      await this.reportSuspectedAddresses(context, nowMs - LATE_RESPONSE_WAIT_MS);
    }
  }

  private async reportSuspectedAddresses(context: ScanContext, untilMs: number): Promise<void> {
    if (await this.checkPresence(context)) {
      const count = this.suspectedAddresses.findLastIndex(({ atMs }) => atMs <= untilMs) + 1;
      this.suspectedAddresses
        .splice(0, count)
        .forEach(({ address }) => this.reportMissing(address, false));
    }
  }

  private reportMissing(address: number, isConclusive: boolean): void {
    if (isConclusive) {
      this.quirks.singleReadCheck.addRejection({ address, quantity: 1 });
    } else {
      this.quirks.singleReadCheck.addPossibleRejection();
    }
    this.listener.onMissing(address, isConclusive);
  }

  private async checkPresence(context: ScanContext): Promise<boolean> {
    const { link } = this;
    const isPresent =
      (this.acceptsAbsence && !link.hasResponded()) || (await link.checkPresence(context));
    if (!isPresent) {
      this.listener.onNoResponse();
    }
    return isPresent;
  }

  /** No later pass repeats a read of QuirkDetector, so suspectedUnmapped is confirmed after a presence check. */
  private createBlockReader(context: ScanContext): ReadBlock {
    return async (address, quantity) => {
      const outcome = await this.readBlock(context, address, quantity, false);
      if (outcome.name !== 'suspectedUnmapped') {
        return outcome;
      }
      return (await this.checkPresence(context))
        ? this.readBlock(context, address, quantity, true)
        : { name: 'failed' };
    };
  }
}
