import type { ModbusRequest } from '../../modbus/pdu/request';
import type { AddressNotation } from '../text/address';
import { describeRequest } from '../text/describeRequest';
import type { ByteString } from './byteString';

export type LogDirection = 'tx' | 'rx' | 'info';

/** The open connection, as the header of an export names it. */
export interface LogLink {
  device: string;
  /** Empty over BLE. */
  serialSettings: string;
}

/** Immutable. The newest line may still be arriving, and is then replaced under the same id. */
export interface LogEntry {
  /** Increases by 1 with each line. */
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
  /** Absent if nothing was connected. */
  link?: LogLink;
  /** The entry stands for lines that the log has dropped. */
  isGap?: true;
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
