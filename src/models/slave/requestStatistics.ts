import { getRangeKey } from '../../modbus/pdu/addressRange';
import { getFunctionCode, type ModbusRequest } from '../../modbus/pdu/request';
import { formatCount } from '../text/countText';
import { describeException } from '../text/describeResult';
import { formatTime } from '../text/timeText';
import { listAccesses } from './serveRequest';

/** Bounds the memory when a master scans addresses. */
const MAX_ROW_COUNT = 500;
const OUTCOME_NAMES = {
  ok: 'Answered',
  broadcast: 'No response expected',
  unanswered: 'Not answered',
};

/** unanswered: a fault switch suppressed the response, the master did not wait for it, or it was overdue. */
export type ServeOutcome =
  { status: 'ok' | 'broadcast' | 'unanswered' } | { status: 'exception'; exceptionCode: number };

/** The requests of one slave, function code and range. request and outcome are those of the latest. */
export interface RequestRow {
  key: string;
  request: ModbusRequest;
  outcome: ServeOutcome;
  requestCount: number;
  exceptionCount: number;
  /** Both are monotonic times. */
  firstAtMs: number;
  lastAtMs: number;
  lastEpochMs: number;
}

export interface RequestStatistics {
  /** The rows are in the order of their first requests. */
  rows: RequestRow[];
  requestCount: number;
  okCount: number;
  exceptionCount: number;
}

export const EMPTY_REQUEST_STATISTICS: RequestStatistics = {
  rows: [],
  requestCount: 0,
  okCount: 0,
  exceptionCount: 0,
};

function limitRows(rows: RequestRow[]): RequestRow[] {
  if (rows.length <= MAX_ROW_COUNT) {
    return rows;
  }
  const oldestRow = rows.reduce((oldest, row) => (row.lastAtMs < oldest.lastAtMs ? row : oldest));
  return rows.filter((row) => row !== oldestRow);
}

export function countRequest(
  statistics: RequestStatistics,
  request: ModbusRequest,
  outcome: ServeOutcome,
  { nowMs, epochMs }: { nowMs: number; epochMs: number },
): RequestStatistics {
  const key = [
    request.slaveId,
    getFunctionCode(request),
    ...listAccesses(request).map(getRangeKey),
  ].join(':');
  const previous = statistics.rows.find((row) => row.key === key);
  const exceptionIncrement = Number(outcome.status === 'exception');
  const newRow = {
    key,
    request,
    outcome,
    requestCount: (previous?.requestCount ?? 0) + 1,
    exceptionCount: (previous?.exceptionCount ?? 0) + exceptionIncrement,
    firstAtMs: previous?.firstAtMs ?? nowMs,
    lastAtMs: nowMs,
    lastEpochMs: epochMs,
  };
  return {
    rows: previous
      ? statistics.rows.map((row) => (row === previous ? newRow : row))
      : limitRows([...statistics.rows, newRow]),
    requestCount: statistics.requestCount + 1,
    okCount: statistics.okCount + Number(outcome.status === 'ok'),
    exceptionCount: statistics.exceptionCount + exceptionIncrement,
  };
}

/** Returns text such as "12 times, every 1.0 s on average, last at 09:30:05". */
export function describeFrequency({
  requestCount,
  firstAtMs,
  lastAtMs,
  lastEpochMs,
}: RequestRow): string {
  if (requestCount === 1) {
    return `Once, at ${formatTime(lastEpochMs)}`;
  }
  const intervalMs = (lastAtMs - firstAtMs) / (requestCount - 1);
  const intervalText =
    intervalMs < 950 ? `${Math.round(intervalMs)} ms` : `${(intervalMs / 1000).toFixed(1)} s`;
  return `${requestCount} times, every ${intervalText} on average, last at ${formatTime(lastEpochMs)}`;
}

export function describeRowOutcome({ outcome, exceptionCount }: RequestRow): string {
  if (outcome.status === 'exception') {
    return describeException(outcome.exceptionCode);
  }
  const suffix = exceptionCount > 0 ? `, after ${formatCount(exceptionCount, 'exception')}` : '';
  return OUTCOME_NAMES[outcome.status] + suffix;
}
