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

describe('with timers that become due in the background', () => {
  let lifecycle, calls, cancelFirstTimer;

  beforeEach(async () => {
    const fakeClock = new FakeClock();
    lifecycle = new FakeAppLifecycle();
    const clock = new PhoneClock(fakeClock, lifecycle);
    calls = [];
    clock.setTimer(() => calls.push('second'), 20);
    cancelFirstTimer = clock.setTimer(() => calls.push('first'), 10);
    lifecycle.enterBackground();
    await fakeClock.advanceTime(1000);
  });

  it('fires none in the background', () => {
    expect(calls).toEqual([]);
  });

  it('fires them in order in the foreground', () => {
    lifecycle.enterForeground();

    expect(calls).toEqual(['first', 'second']);
  });

  it('does not fire one that is cancelled while it is overdue', () => {
    cancelFirstTimer();
    lifecycle.enterForeground();

    expect(calls).toEqual(['second']);
  });
});
