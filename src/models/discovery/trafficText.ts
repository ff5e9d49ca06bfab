import type { AddressNotation } from '../text/address';
import { formatCount } from '../text/countText';
import { describeRequest, describeResponse } from '../text/describeRequest';
import { formatFrame } from '../text/frameText';
import { formatTimestamp } from '../text/timeText';
import {
  decodeEntryRequest,
  decodeEntryResponse,
  getEntrySlaveId,
  type TrafficEntry,
} from './busTraffic';

export function describeEntryRequest(
  entry: TrafficEntry,
  notation: AddressNotation,
): string | null {
  const request = decodeEntryRequest(entry);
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
    case 'truncated':
      return 'Response cut short';
    case 'uncertain':
      return 'Uncertain response, not used';
    case 'mismatch':
      return 'Unexpected response';
    case 'late':
      return `Slave ${getEntrySlaveId(entry)}, late response to an earlier request`;
    case 'unpaired':
      return `Slave ${getEntrySlaveId(entry)}, response without a request`;
    case 'unreadable':
      return formatCount(response?.length ?? 0, 'unreadable byte');
    default: {
      const request = decodeEntryRequest(entry);
      const decodedResponse = request && decodeEntryResponse(entry, request);
      return decodedResponse ? describeResponse(request, decodedResponse) : '';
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
          : `${formatTimestamp(entry.ts)} ${marker} ${text}${bytes ? ` [${formatFrame(bytes)}]` : ''}\n`;
      return (
        formatLine('>', describeEntryRequest(entry, notation), entry.request) +
        formatLine('<', describeEntryOutcome(entry), entry.response)
      );
    })
    .join('');
}
