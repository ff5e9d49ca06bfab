import { getTableRangeKey, type AddressRange } from '../../modbus/pdu/addressRange';
import { hasUnlistedGap } from '../../modbus/pdu/readPlan';
import type { ReadResult } from '../../modbus/pdu/readResult';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import type { Clock } from '../../platform/Clock';
import { checkGapRead, dependsOnAddressing } from './checkGapRead';
import { getTableRange, type PolledRead } from './TablePlanner';

/** A check is repeated, because the values may be equal, or only noise, at the time of one. */
const CHECK_INTERVAL_MS = 60000;

/** Schedules the checks of one slave's reads across gaps, and decides whether such reads are allowed. */
export class GapVerifier {
  private readonly checkDueTimesMs = new Map<string, number>();
  /** True once a check has ruled out that the slave counts addresses in bytes. */
  private hasAddressingProof = false;
  private gapsAllowedAtMs = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly onMismatch: () => void,
  ) {}

  allowsGaps(): boolean {
    return this.clock.getMonotonicMs() >= this.gapsAllowedAtMs;
  }

  /** Resolves to result or a newer one, or to null if the values of read must be read separately. */
  async verifyResult(
    read: PolledRead,
    result: ReadResult,
    sendRead: (range: AddressRange) => Promise<ReadResult>,
  ): Promise<ReadResult | null> {
    const { fc, limits } = read.table;
    if (result.status !== 'ok' || isBitFunctionCode(fc) || !hasUnlistedGap(read.parts, limits)) {
      return result;
    }
    const key = getTableRangeKey(getTableRange(read));
    const isDue = this.clock.getMonotonicMs() >= (this.checkDueTimesMs.get(key) ?? -Infinity);
    const needsAddressingProof = !this.hasAddressingProof && dependsOnAddressing(read, result.data);
    if (!isDue && !needsAddressingProof) {
      return result;
    }
    const check = await checkGapRead(read, result, { needsAddressingProof, sendRead });
    const nextCheckMs = this.clock.getMonotonicMs() + CHECK_INTERVAL_MS;
    switch (check.status) {
      case 'passed':
        this.checkDueTimesMs.set(key, nextCheckMs);
        this.hasAddressingProof ||= needsAddressingProof;
        // The newer data can be the first that needs the proof.
        return this.verifyResult(read, check.result, sendRead);
      case 'interrupted':
        return check.failure;
      case 'inconclusive':
        this.gapsAllowedAtMs = nextCheckMs;
        return null;
      case 'mismatch':
        this.gapsAllowedAtMs = Infinity;
        this.onMismatch();
        return null;
    }
  }
}
