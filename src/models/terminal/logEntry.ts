import type { ModbusRequest } from '../../modbus/pdu/request';
import type { AddressNotation } from '../text/address';
import { describeRequest } from '../text/describeRequest';
import type { ByteString } from './byteString';

export type LogDirection = 'tx' | 'rx' | 'info';

/** Immutable. A line that is still arriving is replaced by an entry with a new id. */
export interface LogEntry {
  /** Increases from the oldest entry to the newest. */
  id: number;
  /** The epoch time of the first chunk, in ms. */
  ts: number;
  dir: LogDirection;
  /** Empty for an info line. */
  bytes: ByteString;
  /** The text of an info line, or the summary of a received frame. */
  note?: string;
  isWarning?: boolean;
  /** The request that a TX line encodes. */
  request?: ModbusRequest;
}

export const DIRECTION_LABELS: Record<LogDirection, string> = {
  tx: '→ TX',
  rx: '← RX',
  info: 'INFO',
};

export function getEntrySummary(
  { request, note }: LogEntry,
  notation: AddressNotation,
): string | undefined {
  return request ? describeRequest(request, notation) : note;
}
