import { isNumericRegister, type RegisterDef } from '../schema/register';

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
  /** From 0, the oldest interval of the window, to TREND_BUCKET_COUNT - 1. */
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

const MIN_DEFAULT_WINDOW_POLL_COUNT = 20;

/** Returns the shortest window that spans MIN_DEFAULT_WINDOW_POLL_COUNT polls, or else the longest. */
export function selectDefaultWindow(pollMs: number): TrendWindow {
  const minDurationMs = MIN_DEFAULT_WINDOW_POLL_COUNT * pollMs;
  return (
    TREND_WINDOWS.find(({ bucketMs }) => bucketMs * TREND_BUCKET_COUNT >= minDurationMs) ??
    TREND_WINDOWS[TREND_WINDOWS.length - 1]
  );
}

/** Returns the other numeric registers that have the unit of register. An empty unit matches none. */
export function findSameUnitRegisters(
  registers: RegisterDef[],
  { id, unit }: RegisterDef,
): RegisterDef[] {
  return registers.filter(
    (other) => unit !== '' && other.unit === unit && other.id !== id && isNumericRegister(other),
  );
}
