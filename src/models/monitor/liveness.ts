import type { Profile } from '../schema/profile';
import { getReadingKey, isFailedReading, type RegisterReading } from './reading';

/** A value is overdue when it is older than both of these. */
const OVERDUE_PERIOD_COUNT = 3;
const MIN_OVERDUE_AGE_MS = 3000;
/** Some devices take a second to apply a write, and are busy or return the old value until then. */
export const WRITE_SETTLING_TIME_MS = 2000;

/**
 * Why listening gives no reading of a register. notRequested: the other master has read none of its
 * words. partlyRequested: no single request has had all its words, or no cycle its exponent too.
 */
export type UnreadCause = 'notRequested' | 'partlyRequested';

/** The latest reading of a register. */
export interface ReadingEntry {
  /** null before the first attempt. */
  reading: RegisterReading | null;
  /** The latest reading for which isCompleteReading holds. Unlike lastGoodReading, it can be a sentinel. */
  lastCompleteReading?: RegisterReading;
  /** The monotonic time of reading. */
  readAtMs: number;
  /**
   * No reading is live after a stop, a pause or a change of the serial settings. A value also stops
   * being live when it is overdue, when it is written, and when its slave falls silent.
   */
  isLive: boolean;
  /** If the register was written, a reading before this monotonic time may still have the old value. */
  settlesAtMs?: number;
  /** It is set only while reading is null. */
  unreadCause?: UnreadCause;
}

export const EMPTY_READING_ENTRY: ReadingEntry = {
  reading: null,
  readAtMs: -Infinity,
  isLive: false,
};

/** Returns null unless the reading is live, and its request succeeded. */
export function getLiveValue({ reading, isLive }: ReadingEntry): RegisterReading | null {
  return isLive && reading !== null && !isFailedReading(reading) ? reading : null;
}

/** periodMs is the expected time between two readings of the value. */
export function getMaxLiveAgeMs(periodMs: number): number {
  return Math.max(OVERDUE_PERIOD_COUNT * periodMs, MIN_OVERDUE_AGE_MS);
}

/** Returns the IDs of the registers whose readings stay valid when previous is edited into profile. */
export function findUnchangedIds(previous: Profile, profile: Profile): Set<string> {
  const previousKeys = new Set(
    previous.registers.map((register) => getReadingKey(previous, register)),
  );
  return new Set(
    profile.registers
      .filter((register) => previousKeys.has(getReadingKey(profile, register)))
      .map(({ id }) => id),
  );
}
