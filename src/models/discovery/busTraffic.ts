import { decodeRequest } from '../../modbus/pdu/decodeRequest';
import { decodeResponse } from '../../modbus/pdu/decodeResponse';
import { describeAddressRange, type AddressNotation, type TableAddress } from '../text/address';
import { formatCount } from '../text/countText';
import { describeRequest, describeResponse } from '../text/describeRequest';
import { formatHex } from '../text/hex';
import { formatTimestamp } from '../text/timeText';

/**
 * uncertain: the response also fits an earlier request that was not answered. unpaired: a response
 * whose request was not received.
 */
export type TrafficStatus =
  | 'ok'
  | 'exception'
  | 'broadcast'
  | 'unanswered'
  | 'corrupt'
  | 'uncertain'
  | 'unpaired'
  | 'unreadable';

/** One exchange of another master, or bytes that belong to none. It holds bytes only, to stay small. */
export interface ObservedExchange {
  status: TrafficStatus;
  request: Uint8Array | null;
  /** Also holds unreadable bytes. */
  response: Uint8Array | null;
  /** Monotonic arrival time of the first byte. */
  startMs: number;
}

export interface TrafficEntry extends ObservedExchange {
  id: number;
  /** startMs as epoch time. */
  ts: number;
}

/** A range that the other master reads. */
export interface ObservedRange extends TableAddress {
  slaveId: number;
  quantity: number;
  latestEntry: TrafficEntry;
  latestOkEntry: TrafficEntry | null;
}

/** Returns null for unreadable bytes. */
export function getEntrySlaveId({ status, request, response }: TrafficEntry): number | null {
  return status === 'unreadable' ? null : ((request ?? response)?.[0] ?? null);
}

export function describeEntryRequest(
  entry: TrafficEntry,
  notation: AddressNotation,
): string | null {
  const request = entry.request && decodeRequest(entry.request);
  return request && describeRequest(request, notation);
}

export function describeEntryOutcome(entry: TrafficEntry): string {
  const { status, response } = entry;
  switch (status) {
    case 'broadcast':
      return 'No response expected';
    case 'unanswered':
      return 'No response';
    case 'corrupt':
      return 'Damaged response';
    case 'uncertain':
      return 'Response that may belong to an earlier request';
    case 'unpaired':
      return `Slave ${getEntrySlaveId(entry)}, response without a request`;
    case 'unreadable':
      return formatCount(response?.length ?? 0, 'unreadable byte');
    default: {
      const request = entry.request && decodeRequest(entry.request);
      return request && response
        ? describeResponse(request, decodeResponse(request, response, 0))
        : '';
    }
  }
}

/** Returns the exported text: a line for each request and a line for its outcome. */
export function formatTraffic(entries: readonly TrafficEntry[], notation: AddressNotation): string {
  return entries
    .map((entry) => {
      const formatLine = (marker: string, text: string | null, bytes: Uint8Array | null): string =>
        text === null
          ? ''
          : `${formatTimestamp(entry.ts)} ${marker} ${text}${bytes ? ` [${formatHex(bytes)}]` : ''}\n`;
      return (
        formatLine('>', describeEntryRequest(entry, notation), entry.request) +
        formatLine('<', describeEntryOutcome(entry), entry.response)
      );
    })
    .join('');
}

/** Returns text such as "2 input registers at 1". */
export function describeObservedRange(range: ObservedRange, notation: AddressNotation): string {
  return describeAddressRange(range, range.quantity, notation);
}

/** Returns one value per address of range, or none if it has had no certain response. */
export function getLatestValues({ latestOkEntry, ...range }: ObservedRange): number[] {
  const response = latestOkEntry?.response;
  const result = response && decodeResponse({ ...range, values: null }, response, 0);
  return result?.status === 'ok' ? result.data : [];
}

/** True if the slave has sent values that fit range. */
export function isAnsweredRange({ latestOkEntry, latestEntry }: ObservedRange): boolean {
  return latestOkEntry !== null || latestEntry.status === 'uncertain';
}
