import { getResponseKey } from '../../modbus/pdu/matchResponse';
import type { ReadOnlyRequest, ReadRequest } from '../../modbus/pdu/request';
import { isSilence, type ModbusResult } from '../../modbus/pdu/result';

/** One unanswered check may have been lost; this many in a row show that the slave ignores them. */
const IGNORED_CHECK_COUNT = 2;

/** Records one slave's lateness, its unanswered checks and the reads that it has answered. */
export class SlaveRecord {
  private lateByMs = 0;
  private previousLateByMs = 0;
  private unansweredCheckCount = 0;
  /** The latest successful read of each response key. */
  private readonly answeredReads = new Map<string, ReadRequest>();

  /** Returns how late the slave has been since its previous request began; 0 if it has not. */
  getRecentLatenessMs(): number {
    return this.previousLateByMs + this.lateByMs;
  }

  ignoresChecks(): boolean {
    return this.unansweredCheckCount >= IGNORED_CHECK_COUNT;
  }

  /** An ignored check costs a timeout, so it is tried again only when candidateCount has doubled. */
  isCheckDue(candidateCount: number): boolean {
    return candidateCount >= 2 ** this.unansweredCheckCount;
  }

  /** Returns an answered read whose response has another function code or length than that of read. */
  findDistinctRead(read: ReadRequest): ReadRequest | undefined {
    return [...this.answeredReads].find(([key]) => key !== getResponseKey(read))?.[1];
  }

  /** Returns an answered read that differs from read only in its address. */
  findSimilarRead(read: ReadRequest): ReadRequest | undefined {
    const other = this.answeredReads.get(getResponseKey(read));
    return other?.quantity === read.quantity && other.address !== read.address ? other : undefined;
  }

  startRequest(): void {
    this.previousLateByMs = this.lateByMs;
    this.lateByMs = 0;
  }

  recordLateResponse(lateByMs: number): void {
    this.lateByMs = lateByMs;
    // The checks of a slow slave time out although it does not ignore them.
    this.unansweredCheckCount = 0;
  }

  recordCheck(result: ModbusResult): void {
    if (result.status !== 'cancelled') {
      this.unansweredCheckCount = isSilence(result) ? this.unansweredCheckCount + 1 : 0;
    }
  }

  /** A remembered read that is repeated as a check and fails is forgotten. */
  recordRead(read: ReadOnlyRequest, { status }: ModbusResult): void {
    const key = getResponseKey(read);
    if (status === 'ok' && read.fc !== 43) {
      this.answeredReads.set(key, read);
    } else if (this.answeredReads.get(key) === read) {
      this.answeredReads.delete(key);
    }
  }
}
