import { waitForDelay } from '../../src/services/timers';
import { FakeClock } from './FakeClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs due timers by due time, then by creation', async () => {
  const clock = new FakeClock();
  const calls = [];
  clock.setTimer(() => calls.push('second'), 20);
  clock.setTimer(() => calls.push('third'), 20);
  clock.setTimer(() => calls.push('first'), 10);
  clock.setTimer(() => calls.push('not due'), 21);

  await clock.advanceTime(20);

  expect(calls).toEqual(['first', 'second', 'third']);
});

it('settles a long promise chain before the time advances', async () => {
  const clock = new FakeClock();
  const measureEndTime = async () => {
    await waitForDelay(clock, 10);
    for (let index = 0; index < 1000; index++) {
      await Promise.resolve();
    }
    await waitForDelay(clock, 5);
    return clock.getMonotonicMs();
  };
  const endTime = measureEndTime();

  await clock.advanceTime(100);

  expect(await endTime).toBe(15);
});

it('stops runUntilSettled at the time when the promise settles', async () => {
  const clock = new FakeClock();
  clock.setTimer(() => {}, 500);

  await clock.runUntilSettled(waitForDelay(clock, 30));

  expect(clock.getMonotonicMs()).toBe(30);
  expect(clock.getPendingTimerCount()).toBe(1);
});

it('rejects runUntilSettled when no timer can settle the promise', async () => {
  await expect(new FakeClock().runUntilSettled(new Promise(() => {}))).rejects.toThrow(
    'no timer is due',
  );
});

it('changes the epoch time without changing monotonic time', async () => {
  const clock = new FakeClock();
  await clock.advanceTime(10);

  clock.setEpochMs(5000);
  await clock.advanceTime(10);

  expect([clock.getEpochMs(), clock.getMonotonicMs()]).toEqual([5010, 20]);
});
