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

/**
 * The buckets of one register in one window, oldest first. Only a bucket with a reading takes
 * memory, because most registers of a large profile are read about once a minute.
 */
export class BucketQueue {
  private fields = new Float64Array(0);
  private hasPendingGap = false;

  constructor(private readonly bucketMs: number) {}

  /** A value whose epochMs is before the newest bucket joins that bucket. */
  addValue(epochMs: number, value: number): void {
    if (Number.isNaN(value) || Math.abs(value) > MAX_MAGNITUDE) {
      this.addGap();
      return;
    }
    const { fields } = this;
    const sequenceNumber = Math.floor(epochMs / this.bucketMs);
    const offset = fields.length - FIELD_COUNT;
    if (offset < 0 || fields[offset + SEQUENCE_NUMBER] < sequenceNumber) {
      this.appendBucket(sequenceNumber, value);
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
    for (let offset = 0; offset < fields.length; offset += FIELD_COUNT) {
      const index = fields[offset + SEQUENCE_NUMBER] - startMs / this.bucketMs;
      if (index >= 0 && index < TREND_BUCKET_COUNT) {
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

  /** Reuses the memory of the oldest bucket if that has left the window. */
  private appendBucket(sequenceNumber: number, value: number): void {
    const { fields } = this;
    if (fields.length > 0 && fields[SEQUENCE_NUMBER] <= sequenceNumber - TREND_BUCKET_COUNT) {
      fields.copyWithin(0, FIELD_COUNT);
    } else {
      this.fields = new Float64Array(fields.length + FIELD_COUNT);
      this.fields.set(fields);
    }
    const bucket = [sequenceNumber, value, value, value, 1, Number(this.hasPendingGap)];
    this.fields.set(bucket, this.fields.length - FIELD_COUNT);
    this.hasPendingGap = false;
  }
}
