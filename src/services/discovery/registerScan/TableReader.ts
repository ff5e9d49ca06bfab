import { BUSY_EXCEPTION_CODES, ILLEGAL_FUNCTION } from '../../../modbus/pdu/exceptions';
import { isBitFunctionCode, type ReadRequest } from '../../../modbus/pdu/request';
import type { ModbusResult } from '../../../modbus/pdu/result';
import { getMaxReadQuantity } from '../../../modbus/pdu/validateRequest';
import type { Range } from '../../../models/schema/range';
import type { ScanContext } from '../ScanRunner';
import { SingleReadCheck } from './SingleReadCheck';

/** Some devices refuse half of a 32-bit value, so blocks have an even length. */
const PAIR_LENGTH = 2;
const GROWTH_FACTOR = 4;
const MAX_ATTEMPT_COUNT = 3;
const MIN_SILENCE_TIMEOUT_MS = 150;

export interface BlockValues {
  address: number;
  values: number[];
  /** True for a read of one register; see SingleReadCheck. */
  isSingleRead: boolean;
}

function roundDownToPair(length: number): number {
  return Math.max(PAIR_LENGTH, length - (length % PAIR_LENGTH));
}

/** Finds the addresses that answer in one table of one slave. Its observations persist across readRange calls. */
export class TableReader {
  readonly singleReadCheck = new SingleReadCheck();
  hasValues = false;
  hasExceptions = false;
  isTableUnsupported = false;
  /** The addresses whose reads failed without a refusal, so that nothing is known of them. */
  failedAddressCount = 0;

  /** A slave that ignores unknown addresses costs a timeout for each, so it follows the first response time. */
  private silenceTimeoutMs: number | undefined;
  /** The latest block of several registers. */
  private referenceBlock: BlockValues | null = null;

  constructor(private readonly table: Pick<ReadRequest, 'slaveId' | 'fc'>) {}

  /**
   * Grows the block while reads succeed and halves it at a refusal. onAdvance receives the values of
   * each block, and null for each address that does not answer.
   */
  async readRange(
    context: ScanContext,
    range: Range,
    onAdvance: (block: BlockValues | null) => void,
  ): Promise<void> {
    const isBitTable = isBitFunctionCode(this.table.fc);
    const initialLength = isBitTable ? 1 : PAIR_LENGTH;
    const maxLength = roundDownToPair(getMaxReadQuantity(this.table.fc));
    let length = initialLength;
    let wasRefused = false;
    let address = range.min;
    while (address <= range.max && !this.isTableUnsupported) {
      const quantity = Math.min(length, range.max - address + 1);
      const result = await this.readBlock(context, address, quantity);
      if (result.status === 'cancelled') {
        return;
      }
      if (result.status === 'ok') {
        const block = { address, values: result.data, isSingleRead: quantity === 1 && !isBitTable };
        this.recordBlock(block);
        onAdvance(block);
        address += quantity;
        length = wasRefused
          ? Math.max(quantity, initialLength)
          : Math.min(GROWTH_FACTOR * quantity, maxLength);
      } else if (quantity > 1) {
        length = quantity > PAIR_LENGTH ? roundDownToPair(Math.floor(quantity / 2)) : 1;
      } else {
        this.recordMissingAddress(address, result);
        onAdvance(null);
        address++;
        length = initialLength;
      }
      wasRefused = result.status !== 'ok';
    }
  }

  /** Checks the only one-register read against a second one, of an address that holds another value. */
  async verifySingleRead(context: ScanContext): Promise<void> {
    const { singleReadCheck, referenceBlock } = this;
    const unverifiedValue = singleReadCheck.getUnverifiedValue();
    const index = referenceBlock?.values.findIndex((value) => value !== unverifiedValue) ?? -1;
    if (unverifiedValue === null || referenceBlock === null || index === -1) {
      return;
    }
    const address = referenceBlock.address + index;
    const result = await this.readBlock(context, address, 1);
    if (result.status === 'ok' || result.status === 'exception') {
      singleReadCheck.addResult(address, result.status === 'ok' ? result.data[0] : null);
    }
  }

  private async readBlock(
    { lock, signal }: ScanContext,
    address: number,
    quantity: number,
  ): Promise<ModbusResult> {
    const { slaveId, fc } = this.table;
    for (let attemptCount = 1; ; attemptCount++) {
      const timeoutMs = this.hasExceptions ? undefined : this.silenceTimeoutMs;
      const result = await lock.send(
        { slaveId, fc, address, quantity, values: null },
        { signal, timeoutMs },
      );
      if (result.status === 'ok') {
        this.silenceTimeoutMs ??= MIN_SILENCE_TIMEOUT_MS + 2 * result.rttMs;
      }
      this.hasValues ||= result.status === 'ok';
      this.hasExceptions ||= result.status === 'exception';
      if (!this.isInconclusive(result) || attemptCount === MAX_ATTEMPT_COUNT) {
        return result;
      }
    }
  }

  /** Silence is a refusal only from a slave that sends no exceptions. */
  private isInconclusive(result: ModbusResult): boolean {
    if (result.status === 'exception') {
      return BUSY_EXCEPTION_CODES.includes(result.exceptionCode);
    }
    return (
      'diagnosis' in result &&
      (this.hasExceptions || !['silence', 'echoOnly'].includes(result.diagnosis.cause))
    );
  }

  private recordMissingAddress(address: number, result: ModbusResult): void {
    if (this.isInconclusive(result)) {
      this.failedAddressCount++;
      return;
    }
    this.singleReadCheck.addResult(address, null);
    this.isTableUnsupported =
      !this.hasValues && result.status === 'exception' && result.exceptionCode === ILLEGAL_FUNCTION;
  }

  private recordBlock(block: BlockValues): void {
    if (block.isSingleRead) {
      this.singleReadCheck.addResult(block.address, block.values[0]);
    } else {
      this.referenceBlock = block;
    }
  }
}
