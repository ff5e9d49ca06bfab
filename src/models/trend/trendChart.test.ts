import { selectSpanWindow } from '../recording/columnTrend';
import { createChartModel } from './trendChart';

afterEach(() => jest.restoreAllMocks());

it.each([
  [300, '05:00'],
  [-330, '18:30'],
])('places a date at local midnight for a time zone offset of %d min', (offset, expectedUtc) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  const span = { startMs: Date.UTC(2027, 0, 8, 17), endMs: Date.UTC(2027, 0, 11, 8) };
  const window = selectSpanWindow(span);
  const startMs = span.startMs - (span.startMs % window.bucketMs);

  const [{ x }] = createChartModel({ window, startMs, series: [] }).ticks;

  expect(new Date(Math.round(startMs + x * window.bucketMs)).toISOString()).toContain(
    `T${expectedUtc}:00`,
  );
});
