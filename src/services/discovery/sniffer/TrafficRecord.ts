import isEqual from 'fast-deep-equal';

import { getSlaveRangeKey } from '../../../modbus/pdu/addressRange';
import type { ModbusRequest, ReadRequest, ReadWriteRequest } from '../../../modbus/pdu/request';
import { findRequestError } from '../../../modbus/pdu/validateRequest';
import {
  decodeEntryRequest,
  getEntrySlaveId,
  type ObservedExchange,
  type ObservedRange,
  type ObservedWrite,
  type TrafficEntry,
} from '../../../models/discovery/busTraffic';
import { MissedReads } from '../../../models/listen/MissedReads';
import { getTableFunctionCode } from '../../../models/text/address';
import { getWrittenBlock, hasConflictingValue } from '../../../models/values/valueBlock';

const MAX_TRAFFIC_ENTRY_COUNT = 5000;
const MAX_OBSERVED_RANGE_COUNT = 500;
/** Dropping old entries one by one would copy the array for each. */
const TRIM_BATCH_LENGTH = 250;
const MAX_INTERVAL_COUNT = 3;
/** Many masters write their outputs in every cycle. An equal write after a longer time is a new command. */
const MAX_REPEAT_INTERVAL_MS = 60_000;

export interface ObservedSlave {
  slaveId: number;
  requestCount: number;
  /** Responses with a valid checksum, including exceptions. */
  responseCount: number;
  /** Corrupt or truncated responses. */
  corruptCount: number;
  /** Responses that arrived after the master's next request. */
  lateCount: number;
  /** True if the slave has missed every request, or has fallen silent since its last response. */
  isUnanswered: boolean;
  /** Sorted by table and address. */
  ranges: ObservedRange[];
}

export interface TrafficSnapshot {
  /** The newest MAX_TRAFFIC_ENTRY_COUNT, oldest first. */
  entries: TrafficEntry[];
  /** Sorted by slaveId. */
  slaves: ObservedSlave[];
  /** The writes to all slaves and the broadcasts, sorted by table and address. */
  writes: ObservedWrite[];
  /** The unreadable bytes since the last request of a standard function code. */
  unreadableRunLength: number;
}

/** The parts of the summary that one exchange has replaced. */
export interface TrafficChange {
  range?: ObservedRange;
  write?: ObservedWrite;
}

/** Drops the least recently set item if items is full. */
function setMostRecent<Item>(items: Map<string, Item>, key: string, item: Item): void {
  items.delete(key);
  items.set(key, item);
  if (items.size > MAX_OBSERVED_RANGE_COUNT) {
    const [oldestKey] = items.keys();
    items.delete(oldestKey);
  }
}

function sortByAddress<Item extends ObservedRange | ObservedWrite>(
  items: Map<string, Item>,
): Item[] {
  return [...items.values()].sort(
    (first, second) =>
      first.fc - second.fc || first.address - second.address || first.quantity - second.quantity,
  );
}

/** The log and the summary of Listen, in bounded memory. */
export class TrafficRecord {
  unreadableRunLength = 0;

  private entries: TrafficEntry[] = [];
  private nextEntryId = 0;
  private readonly slaves = new Map<number, Omit<ObservedSlave, 'ranges'>>();
  /** The misses since each slave's last response. A slave that has never responded is absent. */
  private readonly missedReadsBySlaveId = new Map<number, MissedReads>();
  private readonly ranges = new Map<string, ObservedRange>();
  private readonly writes = new Map<string, ObservedWrite>();

  addExchange(exchange: ObservedExchange, ts: number): TrafficChange {
    const entry = { id: this.nextEntryId, ts, ...exchange };
    this.nextEntryId++;
    this.entries.push(entry);
    if (this.entries.length === MAX_TRAFFIC_ENTRY_COUNT + TRIM_BATCH_LENGTH) {
      this.entries = this.entries.slice(TRIM_BATCH_LENGTH);
    }
    if (entry.status === 'unreadable') {
      this.unreadableRunLength += entry.response?.length ?? 0;
    }
    const request = decodeEntryRequest(entry);
    const change = request === null ? {} : this.summarizeEntry(entry, request);
    if (request !== null && entry.status !== 'broadcast') {
      this.countRequest(entry, request.slaveId, change);
    }
    this.countResponse(entry);
    return change;
  }

  /** Entry IDs continue, because a ListenSession identifies a write by one. */
  clearTraffic(): void {
    this.unreadableRunLength = 0;
    this.entries = [];
    [this.slaves, this.missedReadsBySlaveId, this.ranges, this.writes].forEach((items) =>
      items.clear(),
    );
  }

  createSnapshot(): TrafficSnapshot {
    const slaves = new Map<number, ObservedSlave>();
    this.slaves.forEach((slave, slaveId) => slaves.set(slaveId, { ...slave, ranges: [] }));
    sortByAddress(this.ranges).forEach((range) => slaves.get(range.slaveId)?.ranges.push(range));
    return {
      entries: this.entries.slice(-MAX_TRAFFIC_ENTRY_COUNT),
      slaves: [...slaves.values()].sort((first, second) => first.slaveId - second.slaveId),
      writes: sortByAddress(this.writes),
      unreadableRunLength: this.unreadableRunLength,
    };
  }

  private summarizeEntry(entry: TrafficEntry, request: ModbusRequest): TrafficChange {
    if (request.fc === 'custom' || request.fc === 43) {
      return {};
    }
    this.unreadableRunLength = 0;
    if (findRequestError(request) !== null) {
      return {};
    }
    const isRead = request.values === null || request.fc === 23;
    return {
      write: this.updateWrite(entry, request),
      range: isRead && entry.status !== 'broadcast' ? this.updateRange(entry, request) : undefined,
    };
  }

  private countRequest(
    { status }: TrafficEntry,
    slaveId: number,
    { range, write }: TrafficChange,
  ): void {
    const slave = this.slaves.get(slaveId) ?? {
      slaveId,
      requestCount: 0,
      responseCount: 0,
      corruptCount: 0,
      lateCount: 0,
      isUnanswered: false,
    };
    this.slaves.set(slaveId, slave);
    slave.requestCount++;
    if (status !== 'unanswered' || slave.isUnanswered) {
      return;
    }
    const missedReads = this.missedReadsBySlaveId.get(slaveId);
    const requestedRange = range ?? write;
    if (missedReads === undefined) {
      slave.isUnanswered = true;
    } else if (requestedRange) {
      const mayBeIgnored = !range?.latestOkEntry;
      slave.isUnanswered = missedReads.addMiss(getSlaveRangeKey(requestedRange), mayBeIgnored);
    }
  }

  private countResponse(entry: TrafficEntry): void {
    const { status, response } = entry;
    const slaveId = getEntrySlaveId(entry);
    const slave = slaveId !== null && response !== null && this.slaves.get(slaveId);
    if (!slave) {
      return;
    }
    slave.isUnanswered = false;
    this.missedReadsBySlaveId.set(slave.slaveId, new MissedReads());
    if (status === 'corrupt' || status === 'truncated') {
      slave.corruptCount++;
    } else if (status === 'late') {
      slave.lateCount++;
    } else if (status !== 'unpaired') {
      slave.responseCount++;
    }
  }

  private updateRange(
    latestEntry: TrafficEntry,
    request: ReadRequest | ReadWriteRequest,
  ): ObservedRange {
    const { slaveId, address, quantity } = request;
    const fc = getTableFunctionCode(request.fc);
    const key = getSlaveRangeKey({ slaveId, fc, address, quantity });
    const previous = this.ranges.get(key);
    const latestOkEntry =
      latestEntry.status === 'ok' ? latestEntry : (previous?.latestOkEntry ?? null);
    const intervalsMs = previous
      ? [...previous.intervalsMs, latestEntry.startMs - previous.latestEntry.startMs].slice(
          -MAX_INTERVAL_COUNT,
        )
      : [];
    const range = { slaveId, fc, address, quantity, latestEntry, latestOkEntry, intervalsMs };
    setMostRecent(this.ranges, key, range);
    return range;
  }

  private updateWrite(
    latestEntry: TrafficEntry,
    request: ModbusRequest,
  ): ObservedWrite | undefined {
    const block = getWrittenBlock(request);
    if (block === null) {
      return undefined;
    }
    const quantity = block.values.length;
    const key = getSlaveRangeKey({ ...block, quantity });
    const previous = this.writes.get(key);
    const isRepeat =
      previous?.latestEntry.status === latestEntry.status &&
      latestEntry.startMs - previous.latestEntry.startMs <= MAX_REPEAT_INTERVAL_MS &&
      isEqual(previous.values, block.values) &&
      !this.wasOverwritten(previous);
    const firstEntryId = isRepeat ? previous.firstEntryId : latestEntry.id;
    const write = { ...block, quantity, request, latestEntry, firstEntryId };
    setMostRecent(this.writes, key, write);
    return write;
  }

  /** True if a later write to another range has changed one of the values of write. */
  private wasOverwritten(write: ObservedWrite): boolean {
    return [...this.writes.values()].some(
      (other) => other.latestEntry.id > write.latestEntry.id && hasConflictingValue(write, other),
    );
  }
}
