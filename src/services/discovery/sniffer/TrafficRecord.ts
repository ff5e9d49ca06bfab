import { findRequestError } from '../../../modbus/pdu/validateRequest';
import {
  decodeEntryRequest,
  type ObservedExchange,
  type ObservedRange,
  type TrafficEntry,
} from '../../../models/discovery/busTraffic';
import { getTableFunctionCode } from '../../../models/text/address';

const MAX_TRAFFIC_ENTRY_COUNT = 5000;
const MAX_OBSERVED_RANGE_COUNT = 500;
/** Dropping old entries one by one would copy the array for each. */
const TRIM_BATCH_LENGTH = 250;

export interface ObservedSlave {
  slaveId: number;
  requestCount: number;
  /** Responses with a valid checksum, including exceptions. */
  responseCount: number;
  /** Corrupt or truncated responses. */
  corruptCount: number;
  /** Sorted by table and address. */
  ranges: ObservedRange[];
}

export interface TrafficSnapshot {
  /** The newest MAX_TRAFFIC_ENTRY_COUNT, oldest first. */
  entries: TrafficEntry[];
  /** Sorted by slaveId. */
  slaves: ObservedSlave[];
  /** The unreadable bytes since the last request of a standard function code. */
  unreadableRunLength: number;
}

/** The log and the summary of Listen, in bounded memory. */
export class TrafficRecord {
  unreadableRunLength = 0;

  private entries: TrafficEntry[] = [];
  private nextEntryId = 0;
  private readonly slaves = new Map<number, Omit<ObservedSlave, 'ranges'>>();
  /** The least recently read is first. */
  private readonly ranges = new Map<string, ObservedRange>();

  addExchange(exchange: ObservedExchange, ts: number): void {
    const entry = { id: this.nextEntryId, ts, ...exchange };
    this.nextEntryId++;
    this.entries.push(entry);
    if (this.entries.length === MAX_TRAFFIC_ENTRY_COUNT + TRIM_BATCH_LENGTH) {
      this.entries = this.entries.slice(TRIM_BATCH_LENGTH);
    }
    if (entry.status === 'unreadable') {
      this.unreadableRunLength += entry.response?.length ?? 0;
    } else {
      this.summarizeEntry(entry);
    }
  }

  createSnapshot(): TrafficSnapshot {
    const slaves = new Map<number, ObservedSlave>();
    this.slaves.forEach((slave, slaveId) => slaves.set(slaveId, { ...slave, ranges: [] }));
    [...this.ranges.values()]
      .sort(
        (first, second) =>
          first.fc - second.fc ||
          first.address - second.address ||
          first.quantity - second.quantity,
      )
      .forEach((range) => slaves.get(range.slaveId)?.ranges.push(range));
    return {
      entries: this.entries.slice(-MAX_TRAFFIC_ENTRY_COUNT),
      slaves: [...slaves.values()].sort((first, second) => first.slaveId - second.slaveId),
      unreadableRunLength: this.unreadableRunLength,
    };
  }

  private summarizeEntry(entry: TrafficEntry): void {
    const request = decodeEntryRequest(entry);
    if (request === null || entry.status === 'broadcast') {
      return;
    }
    const { slaveId } = request;
    const slave = this.slaves.get(slaveId) ?? {
      slaveId,
      requestCount: 0,
      responseCount: 0,
      corruptCount: 0,
    };
    slave.requestCount++;
    if (entry.status === 'corrupt' || entry.status === 'truncated') {
      slave.corruptCount++;
    } else if (entry.response !== null) {
      slave.responseCount++;
    }
    this.slaves.set(slaveId, slave);
    if (request.fc === 'custom' || request.fc === 43) {
      return;
    }
    this.unreadableRunLength = 0;
    if ((request.values === null || request.fc === 23) && findRequestError(request) === null) {
      const { address, quantity } = request;
      const fc = getTableFunctionCode(request.fc);
      const key = `${slaveId}:${fc}:${address}:${quantity}`;
      const latestOkEntry =
        entry.status === 'ok' ? entry : (this.ranges.get(key)?.latestOkEntry ?? null);
      this.setRange(key, { slaveId, fc, address, quantity, latestEntry: entry, latestOkEntry });
    }
  }

  private setRange(key: string, range: ObservedRange): void {
    this.ranges.delete(key);
    this.ranges.set(key, range);
    if (this.ranges.size > MAX_OBSERVED_RANGE_COUNT) {
      const [oldestKey] = this.ranges.keys();
      this.ranges.delete(oldestKey);
    }
  }
}
