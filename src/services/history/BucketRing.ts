import { TREND_BUCKET_COUNT, type TrendBucket } from '../../models/trend/trend';

/** The offsets of a bucket's fields. Its sequence number is its epoch time divided by bucketMs. */
const SEQUENCE_NUMBER = 0;
const FIRST_EXTREME = 1;
const LAST_EXTREME = 2;
const SUM = 3;
const COUNT = 4;
const IS_AFTER_GAP = 5;
const FIELD_COUNT = 6;

/** A larger value could overflow a sum or an axis, so it is a gap, as NaN and Infinity are. */
const MAX_MAGNITUDE = 1e300;

function getOffset(sequenceNumber: number): number {
  return (sequenceNumber % TREND_BUCKET_COUNT) * FIELD_COUNT;
}

/** The buckets of one register in one window, in a ring buffer of constant size. */
export class BucketRing {
  private readonly fields = new Float64Array(TREND_BUCKET_COUNT * FIELD_COUNT);
  private hasPendingGap = false;

  constructor(private readonly bucketMs: number) {}

  addValue(epochMs: number, value: number): void {
    if (Number.isNaN(value) || Math.abs(value) > MAX_MAGNITUDE) {
      this.addGap();
      return;
    }
    const { fields } = this;
    const sequenceNumber = Math.floor(epochMs / this.bucketMs);
    const offset = getOffset(sequenceNumber);
    if (fields[offset + SEQUENCE_NUMBER] !== sequenceNumber) {
      fields.set([sequenceNumber, value, value, value, 1, Number(this.hasPendingGap)], offset);
      this.hasPendingGap = false;
      return;
    }
    const min = Math.min(fields[offset + FIRST_EXTREME], fields[offset + LAST_EXTREME]);
    const max = Math.max(fields[offset + FIRST_EXTREME], fields[offset + LAST_EXTREME]);
    if (value < min || value > max) {
      fields[offset + FIRST_EXTREME] = value < min ? max : min;
      fields[offset + LAST_EXTREME] = value;
    }
    fields[offset + SUM] += value;
    fields[offset + COUNT]++;
  }

  /** Breaks the line before the next bucket that starts. */
  addGap(): void {
    this.hasPendingGap = true;
  }

  /** startMs is a multiple of bucketMs. */
  getBuckets(startMs: number): TrendBucket[] {
    const { fields } = this;
    const buckets: TrendBucket[] = [];
    for (let index = 0; index < TREND_BUCKET_COUNT; index++) {
      const sequenceNumber = startMs / this.bucketMs + index;
      const offset = getOffset(sequenceNumber);
      if (fields[offset + SEQUENCE_NUMBER] === sequenceNumber && fields[offset + COUNT] > 0) {
        buckets.push({
          index,
          firstExtreme: fields[offset + FIRST_EXTREME],
          lastExtreme: fields[offset + LAST_EXTREME],
          sum: fields[offset + SUM],
          count: fields[offset + COUNT],
          isAfterGap: fields[offset + IS_AFTER_GAP] === 1,
        });
      }
    }
    return buckets;
  }
}
