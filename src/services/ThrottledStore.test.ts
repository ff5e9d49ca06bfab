import { FakeClock } from '../../dev/fakes/FakeClock';
import { ThrottledStore } from './ThrottledStore';

it('notifies once for all changes within 100 ms', async () => {
  const clock = new FakeClock();
  const store = new ThrottledStore(clock, 0);
  const notifiedStates = [];
  store.subscribe(() => notifiedStates.push(store.getState()));

  store.changeState((count) => count + 1);
  store.changeState((count) => count + 1);
  await clock.advanceTime(1000);

  expect(notifiedStates).toEqual([2]);
});

it('applies only the latest deferred change, and only once', async () => {
  const clock = new FakeClock();
  const store = new ThrottledStore(clock, 0);

  store.deferChange((count) => count + 100);
  store.deferChange((count) => count + 10);
  await clock.advanceTime(100);
  store.changeState((count) => count + 1);
  await clock.advanceTime(100);

  expect(store.getState()).toBe(11);
});
