import { TREND_BUCKET_COUNT } from '../trend/trend';
import { selectSpanWindow } from './columnTrend';

const DURATIONS_MS = [1, 4, 8, 19, 30, 40, 61, 115, 250, 43_200, 900_000].map(
  (seconds) => seconds * 1000,
);

it.each(DURATIONS_MS)('covers a span of %i ms with one extra bucket', (endMs) => {
  const { bucketMs } = selectSpanWindow({ startMs: 0, endMs });

  expect(bucketMs * (TREND_BUCKET_COUNT - 1)).toBeGreaterThanOrEqual(endMs);
});

it.each(DURATIONS_MS.slice(0, 8))(
  'has at most 3 tick intervals in a short span of %i ms',
  (endMs) => {
    const { bucketMs, tickMs } = selectSpanWindow({ startMs: 0, endMs });

    expect((bucketMs * TREND_BUCKET_COUNT) / tickMs).toBeLessThanOrEqual(3);
  },
);
