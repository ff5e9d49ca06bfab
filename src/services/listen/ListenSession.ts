import { getSlaveRangeKey } from '../../modbus/pdu/addressRange';
import { isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import {
  getEntryResult,
  getLatestBlock,
  getRequestPeriodMs,
  type ObservedRange,
  type ObservedWrite,
} from '../../models/discovery/busTraffic';
import { ExponentPairer } from '../../models/listen/ExponentPairer';
import { MissedReads } from '../../models/listen/MissedReads';
import { getSlaveStatistics } from '../../models/monitor/linkStatistics';
import { getLiveValue } from '../../models/monitor/liveness';
import {
  createReading,
  createSampleReading,
  type RegisterReading,
} from '../../models/monitor/reading';
import { containsRegister, findOverlappingRegisters } from '../../models/profiles/registerOverlap';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import { extractSample } from '../../models/values/valueBlock';
import type { Clock } from '../../platform/Clock';
import type { TrafficChange } from '../discovery/sniffer/TrafficRecord';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { MasterCycle } from './MasterCycle';
import type { MasterSilenceDetector } from './MasterSilenceDetector';

/** A master that scans addresses reads an unbounded number of different ranges. */
const MAX_CACHED_RANGE_COUNT = 10_000;

interface RangeRegisters {
  wholeRegisters: RegisterDef[];
  /** Those with an exponent that the range contains only in part. */
  splitRegisters: RegisterDef[];
}

/** Returns the readings of the latest certain response to range, if it has had one. */
function decodeLatestReadings(range: ObservedRange, registers: RegisterDef[]): RegisterReading[] {
  const { latestOkEntry } = range;
  const block = getLatestBlock(range);
  return latestOkEntry === null
    ? []
    : registers.map((register) =>
        createSampleReading(register, extractSample(block, register), latestOkEntry.ts),
      );
}

/** Turns another master's exchanges into the readings of one version of a profile. */
export class ListenSession {
  private readonly slaveIds: Set<number>;
  private readonly registersByRangeKey = new Map<string, RangeRegisters>();
  /** By register ID: the period of the range that last included it. */
  private readonly periodsMs = new Map<string, number>();
  private readonly missedReadsBySlaveId = new Map<number, MissedReads>();

  /** ranges are those that the master has read so far. Their values are shown, but are not live. */
  constructor(
    private readonly clock: Clock,
    private readonly feed: ReadingFeed,
    private readonly cycle: MasterCycle,
    private readonly silenceDetector: MasterSilenceDetector,
    private readonly profile: Profile,
    ranges: ObservedRange[],
    /** By range key: the firstEntryId of the write that the feed last received, also from an earlier session. */
    readonly reportedEntryIds = new Map<string, number>(),
    /** That of an earlier session must hold only the parts of unchanged registers. */
    readonly exponentPairer = new ExponentPairer(),
  ) {
    this.slaveIds = new Set(listSlaveIds(profile));
    feed.setUnreadCause(profile.registers.filter(isReadableRegister), 'notRequested');
    const newestRanges = [...ranges].sort(
      (first, second) => (second.latestOkEntry?.id ?? -1) - (first.latestOkEntry?.id ?? -1),
    );
    for (const range of newestRanges) {
      const unreadRegisters = this.trackRange(range).wholeRegisters.filter(
        ({ id }) => feed.readings.getEntry(id).reading === null,
      );
      feed.addReadings(decodeLatestReadings(range, unreadRegisters), false);
    }
  }

  getPeriodMs(register: RegisterDef): number {
    return this.periodsMs.get(register.id) ?? this.exponentPairer.getPeriodMs(register);
  }

  /** FC23 has both a write and a range. The slave writes before it reads. */
  addTraffic({ write, range }: TrafficChange): void {
    if (write) {
      this.addWrite(write);
    }
    if (range && this.slaveIds.has(range.slaveId)) {
      this.silenceDetector.addRead(range);
      this.addRead(range);
    }
  }

  private addWrite(write: ObservedWrite): void {
    const { request, latestEntry, firstEntryId } = write;
    const isBroadcast = latestEntry.status === 'broadcast';
    const key = getSlaveRangeKey(write);
    this.exponentPairer.discardValues(findOverlappingRegisters(this.profile, write));
    if (
      (isBroadcast || this.slaveIds.has(write.slaveId)) &&
      this.reportedEntryIds.get(key) !== firstEntryId
    ) {
      this.reportedEntryIds.set(key, firstEntryId);
      this.feed.addWrite(
        request,
        isBroadcast ? { status: 'sent' } : getEntryResult(latestEntry, request),
      );
    }
  }

  private addRead(range: ObservedRange): void {
    const { status, startMs, ts } = range.latestEntry;
    const result = getEntryResult(range.latestEntry, { ...range, values: null });
    const { wholeRegisters, splitRegisters } = this.trackRange(range);
    this.updateHealth(range, result);
    const readings =
      status === 'ok'
        ? [...decodeLatestReadings(range, wholeRegisters), ...this.pairParts(range, splitRegisters)]
        : this.createFailedReadings(range, wholeRegisters, result);
    this.feed.addReadings(readings);
    if (wholeRegisters.length + splitRegisters.length > 0) {
      const { health } = getSlaveStatistics(this.feed.statistics.getState(), range.slaveId);
      this.cycle.addRead({
        rangeKey: getSlaveRangeKey(range),
        ts,
        requestMs: startMs,
        readings,
        hasValues: status === 'ok',
        allowsRetry: status === 'unanswered' && health === 'responding',
        pendingTimestamps: this.exponentPairer.listPendingTimestamps(startMs),
      });
    }
  }

  private pairParts(range: ObservedRange, registers: RegisterDef[]): RegisterReading[] {
    if (registers.length === 0) {
      return [];
    }
    const readings = this.exponentPairer.addRead(range, registers);
    const pairedIds = new Set(readings.map(({ registerId }) => registerId));
    this.feed.setUnreadCause(
      registers.filter(({ id }) => pairedIds.has(id)),
      undefined,
    );
    return readings;
  }

  /**
   * As in polling, a lost response does not replace a value that is still live. Nor does the failure
   * of a range that has never succeeded, since that value comes from another read.
   */
  private createFailedReadings(
    { latestEntry: { status, ts }, latestOkEntry }: ObservedRange,
    registers: RegisterDef[],
    failure: ReadResult,
  ): RegisterReading[] {
    const keepsLiveValues =
      status === 'unanswered' || status === 'uncertain' || latestOkEntry === null;
    const hasLiveValue = ({ id }: RegisterDef): boolean =>
      getLiveValue(this.feed.readings.getEntry(id)) !== null;
    return registers
      .filter((register) => !(keepsLiveValues && hasLiveValue(register)))
      .map((register) => createReading(register, 0, failure, ts));
  }

  /** Notes that the master reads range, and returns its registers. */
  private trackRange(range: ObservedRange): RangeRegisters {
    const key = getSlaveRangeKey(range);
    const registers = this.registersByRangeKey.get(key) ?? this.markRequestedRegisters(range);
    if (this.registersByRangeKey.size < MAX_CACHED_RANGE_COUNT) {
      this.registersByRangeKey.set(key, registers);
    }
    const periodMs = getRequestPeriodMs(range);
    registers.wholeRegisters.forEach(({ id }) => this.periodsMs.set(id, periodMs));
    return registers;
  }

  private markRequestedRegisters(range: ObservedRange): RangeRegisters {
    const { feed } = this;
    const overlappingRegisters = findOverlappingRegisters(this.profile, range).filter(
      isReadableRegister,
    );
    const wholeRegisters = overlappingRegisters.filter((register) =>
      containsRegister(range, register),
    );
    feed.setUnreadCause(wholeRegisters, undefined);
    feed.setUnreadCause(
      overlappingRegisters.filter(
        ({ id }) => feed.readings.getEntry(id).unreadCause === 'notRequested',
      ),
      'partlyRequested',
    );
    const splitRegisters = overlappingRegisters.filter(
      (register) => register.scaleFactorAddress !== null && !containsRegister(range, register),
    );
    return { wholeRegisters, splitRegisters };
  }

  private updateHealth(range: ObservedRange, result: ReadResult): void {
    const { feed } = this;
    const { slaveId, latestEntry } = range;
    if (!isUnanswered(result)) {
      this.missedReadsBySlaveId.delete(slaveId);
      feed.setSlaveHealth(slaveId, { status: 'responding' });
    }
    // A response that only this listener cannot attribute is not counted as an error of the slave.
    if (latestEntry.status === 'uncertain') {
      feed.reportUncertainResponse(slaveId);
    } else {
      feed.countResult(slaveId, result, this.clock.getMonotonicMs() - latestEntry.startMs);
    }
    if (isUnanswered(result)) {
      this.addMiss(range, result);
    }
  }

  private addMiss(range: ObservedRange, failure: ReadResult): void {
    const { slaveId, latestOkEntry } = range;
    const { health } = getSlaveStatistics(this.feed.statistics.getState(), slaveId);
    const missedReads = this.missedReadsBySlaveId.get(slaveId) ?? new MissedReads();
    this.missedReadsBySlaveId.set(slaveId, missedReads);
    const mayBeIgnored = health === 'responding' && latestOkEntry === null;
    if (health !== 'silent' && missedReads.addMiss(getSlaveRangeKey(range), mayBeIgnored)) {
      const failedAtMs = this.clock.getMonotonicMs();
      this.feed.setSlaveHealth(slaveId, { status: 'silent', failure, failedAtMs });
    }
  }
}
