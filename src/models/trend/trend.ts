import { isNumericRegister, showsBitPattern, type RegisterDef } from '../schema/register';

export const TREND_BUCKET_COUNT = 120;

export interface TrendWindow {
  label: string;
  /** The window lasts TREND_BUCKET_COUNT times this. */
  bucketMs: number;
  /** The interval of the time axis's labels; a multiple of bucketMs. */
  tickMs: number;
}

export const TREND_WINDOWS: readonly TrendWindow[] = [
  { label: '1 min', bucketMs: 500, tickMs: 20_000 },
  { label: '10 min', bucketMs: 5000, tickMs: 120_000 },
  { label: '1 hour', bucketMs: 30_000, tickMs: 900_000 },
];

/** Aggregates the good readings of one register in one interval of bucketMs. */
export interface TrendBucket {
  /** It runs from 0, the oldest interval of the window, to TREND_BUCKET_COUNT - 1. */
  index: number;
  /** The minimum and the maximum, in the order in which they were read. */
  firstExtreme: number;
  lastExtreme: number;
  sum: number;
  count: number;
  /** A failure or a pause followed the first reading of the previous bucket. */
  isAfterGap: boolean;
}

export interface TrendSeries {
  register: RegisterDef;
  /** Oldest first, without the intervals that have no good reading. */
  buckets: TrendBucket[];
}

export interface Trend {
  window: TrendWindow;
  /** The epoch time at which bucket 0 starts. */
  startMs: number;
  series: TrendSeries[];
}

/**
 * True for a measurement. A serial number, a labelled state, a status word and a value that is read
 * only once have no meaningful average. A number with a unit stays one if it labels a value, as 0 = Off.
 */
export function hasTrend(register: RegisterDef): boolean {
  const { readMode, role, unit, valueLabels, bitCount } = register;
  const isState = bitCount === 1 || (unit === '' && Object.keys(valueLabels).length > 0);
  return (
    isNumericRegister(register) &&
    readMode === 'cycle' &&
    role === null &&
    !isState &&
    !showsBitPattern(register)
  );
}

const MIN_DEFAULT_WINDOW_POLL_COUNT = 20;

/** Returns the shortest window that spans MIN_DEFAULT_WINDOW_POLL_COUNT polls, or else the longest. */
export function selectDefaultWindow(pollMs: number): TrendWindow {
  const minDurationMs = MIN_DEFAULT_WINDOW_POLL_COUNT * pollMs;
  return (
    TREND_WINDOWS.find(({ bucketMs }) => bucketMs * TREND_BUCKET_COUNT >= minDurationMs) ??
    TREND_WINDOWS[TREND_WINDOWS.length - 1]
  );
}

/** Returns the measurements that can share the chart of register. Without a unit, those are its equals on other slaves. */
export function findOverlayCandidates(
  registers: RegisterDef[],
  register: RegisterDef,
): RegisterDef[] {
  const { id, unit, fc, address } = register;
  const isSameQuantity = (other: RegisterDef): boolean =>
    other.unit === unit && (unit !== '' || (other.fc === fc && other.address === address));
  return hasTrend(register)
    ? registers.filter((other) => other.id !== id && isSameQuantity(other) && hasTrend(other))
    : [];
}
