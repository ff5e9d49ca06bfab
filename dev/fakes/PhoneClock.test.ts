import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { PhoneClock } from './PhoneClock';

it.each([
  [0, 16.67],
  [17, 33.33],
  [50, 50],
])('fires a frame timer of %d ms at %d ms', async (delayMs, expectedMs) => {
  const fakeClock = new FakeClock();
  const clock = new PhoneClock(fakeClock, new FakeAppLifecycle(), { hasFrameTimers: true });

  await fakeClock.runUntilSettled(new Promise((resolve) => clock.setTimer(resolve, delayMs)));

  expect(clock.getMonotonicMs()).toBeCloseTo(expectedMs);
});

it('suspends timers in the background and fires the uncancelled ones in the foreground', async () => {
  const fakeClock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  const clock = new PhoneClock(fakeClock, lifecycle);
  const calls = [];
  clock.setTimer(() => calls.push('second'), 20);
  clock.setTimer(() => calls.push('first'), 10);
  const cancelTimer = clock.setTimer(() => calls.push('cancelled'), 15);

  lifecycle.enterBackground();
  await fakeClock.advanceTime(1000);
  expect(calls).toEqual([]);

  cancelTimer();
  lifecycle.enterForeground();
  expect(calls).toEqual(['first', 'second']);
});
