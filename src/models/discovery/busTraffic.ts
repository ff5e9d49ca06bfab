import { FRAME_CODECS, type Framing } from '../../modbus/framing/framing';
import type { SlaveRange } from '../../modbus/pdu/addressRange';
import { decodeRequest } from '../../modbus/pdu/decodeRequest';
import { decodeResponse } from '../../modbus/pdu/decodeResponse';
import type { ReadResult } from '../../modbus/pdu/readResult';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { FailedResult, ModbusResponse } from '../../modbus/pdu/result';
import { POLL_INTERVAL_RANGE_MS } from '../schema/profile';
import type { ValueBlock } from '../values/valueBlock';

/**
 * uncertain: the response also fits an earlier request that was unanswered or unreadable.
 * mismatch: the addressed slave sent a valid frame that fits none of its requests.
 * late: a response that fits only an earlier request.
 * unpaired: a response whose request was not received.
 */
export type TrafficStatus =
  | 'ok'
  | 'exception'
  | 'broadcast'
  | 'unanswered'
  | 'corrupt'
  | 'truncated'
  | 'uncertain'
  | 'mismatch'
  | 'late'
  | 'unpaired'
  | 'unreadable';

/** One exchange of another master, or bytes that belong to none. It holds bytes only, to stay small. */
export interface ObservedExchange {
  status: TrafficStatus;
  framing: Framing;
  request: Uint8Array | null;
  /** If status is unreadable, it holds those bytes. */
  response: Uint8Array | null;
  /** Monotonic arrival time of the first byte. */
  startMs: number;
  /** The time from startMs to the last byte of the response. It needs both a request and a response. */
  rttMs?: number;
}

export interface TrafficEntry extends ObservedExchange {
  id: number;
  /** startMs as epoch time. */
  ts: number;
}

/** A range that the other master reads. */
export interface ObservedRange extends SlaveRange {
  latestEntry: TrafficEntry;
  latestOkEntry: TrafficEntry | null;
  /** The times between its last few requests. */
  intervalsMs: number[];
}

/** A range that the other master writes, with the values of its latest write. */
export interface ObservedWrite extends ValueBlock {
  quantity: number;
  request: ModbusRequest;
  latestEntry: TrafficEntry;
  /** The entry ID of the first write in the current series of equal values and outcomes. */
  firstEntryId: number;
}

/** It exceeds one short exchange, so that a single damaged one does not make the traffic unreadable. */
export const MIN_UNREADABLE_RUN_LENGTH = 24;

const TIMEOUT_RESULT: FailedResult = { status: 'timeout', diagnosis: { cause: 'observedTimeout' } };
const FAILED_RESULTS: Partial<Record<TrafficStatus, FailedResult>> = {
  truncated: { status: 'timeout', diagnosis: { cause: 'truncated' } },
  uncertain: { status: 'mismatch', diagnosis: { cause: 'ambiguousResponse' } },
  mismatch: { status: 'mismatch', diagnosis: { cause: 'mismatch' } },
};

/** Returns the median interval, which ignores one retry or one pause, or 0 after the first request. */
export function getMedianIntervalMs({ intervalsMs }: ObservedRange): number {
  const sortedMs = [...intervalsMs].sort((first, second) => first - second);
  return sortedMs[Math.floor((sortedMs.length - 1) / 2)] ?? 0;
}

export function getRequestPeriodMs(range: ObservedRange): number {
  return Math.min(getMedianIntervalMs(range), POLL_INTERVAL_RANGE_MS.max);
}

export function decodeEntryRequest({ framing, request }: TrafficEntry): ModbusRequest | null {
  const message = request && FRAME_CODECS[framing].decodeFrame(request);
  return message && decodeRequest(message);
}

/** The status of entry must be ok or exception. */
export function decodeEntryResponse(
  { framing, response }: TrafficEntry,
  request: ModbusRequest,
): ModbusResponse | null {
  const message = response && FRAME_CODECS[framing].decodeFrame(response);
  return message && decodeResponse(request, message);
}

/** Returns the outcome of request, which must be the request of entry, as the request queue states it. */
export function getEntryResult(entry: TrafficEntry, request: ModbusRequest): ReadResult {
  const { status, response: frame, rttMs = 0 } = entry;
  if (status === 'corrupt') {
    return { status: 'crc', diagnosis: { cause: entry.framing === 'ascii' ? 'badLrc' : 'badCrc' } };
  }
  const response =
    (status === 'ok' || status === 'exception') && decodeEntryResponse(entry, request);
  return response && frame
    ? { ...response, frame, rttMs }
    : (FAILED_RESULTS[status] ?? TIMEOUT_RESULT);
}

/** Returns null for unreadable bytes. */
export function getEntrySlaveId({
  status,
  framing,
  request,
  response,
}: TrafficEntry): number | null {
  const bytes = status === 'unreadable' ? null : (request ?? response);
  return bytes && (FRAME_CODECS[framing].decodeHeader(bytes, 0)?.slaveId ?? null);
}

/** Returns one value per address of range, or none if it has had no certain response. */
export function getLatestValues({ latestOkEntry, ...range }: ObservedRange): number[] {
  const result = latestOkEntry && decodeEntryResponse(latestOkEntry, { ...range, values: null });
  return result?.status === 'ok' ? result.data : [];
}

export function getLatestBlock(range: ObservedRange): ValueBlock {
  const { slaveId, fc, address } = range;
  return { slaveId, fc, address, values: getLatestValues(range) };
}

/** True if the slave has sent values that fit range. */
export function isAnsweredRange({ latestOkEntry, latestEntry }: ObservedRange): boolean {
  return latestOkEntry !== null || latestEntry.status === 'uncertain';
}
