import { describeEvent } from './describeEvent';

it.each([
  [8, 'Until 18:00:00'],
  [11, 'Until 11 Jan 18:00:00'],
])('describes errors from 8 January to %d January as "%s"', (endDay, expectedDetail) => {
  const event = {
    details: { kind: 'error', slaveId: 1, cause: 'crc' },
    occurrenceCount: 2,
    startMs: new Date(2027, 0, 8, 17).getTime(),
    endMs: new Date(2027, 0, endDay, 18).getTime(),
  };
  expect(describeEvent(event).detail).toBe(expectedDetail);
});
