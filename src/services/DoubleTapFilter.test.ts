import { FakeClock } from '../../dev/fakes/FakeClock';
import { DoubleTapFilter } from './DoubleTapFilter';

const FIRST_TOUCH = { target: 'first', text: 'Stop', x: 100, y: 100, timeMs: 0 };

/** Returns a filter after one tap that ended at 100 ms. */
function createTappedFilter() {
  const filter = new DoubleTapFilter(new FakeClock());
  filter.startTouch(FIRST_TOUCH);
  filter.endTouch(100);
  return filter;
}

it.each([
  ['ignores a tap 300 ms after the release', { timeMs: 400 }, true],
  ['accepts a tap 301 ms after the release', { timeMs: 401 }, false],
  ['ignores a quick tap on another view 30 dp away', { timeMs: 200, x: 130, target: 'new' }, true],
  ['ignores a tap on another view after 500 ms', { timeMs: 600, target: 'new' }, true],
  ['accepts a tap on another view after 501 ms', { timeMs: 601, target: 'new' }, false],
  ['ignores a tap on a view with another text after 500 ms', { timeMs: 600, text: 'Start' }, true],
  ['accepts a quick tap one touch target away', { timeMs: 200, y: 148, target: 'new' }, false],
])('%s', (_title, changes, expected) => {
  expect(createTappedFilter().startTouch({ ...FIRST_TOUCH, ...changes })).toBe(expected);
});

it('ignores the third tap of a triple tap', () => {
  const filter = createTappedFilter();
  filter.startTouch({ ...FIRST_TOUCH, timeMs: 300 });
  filter.endTouch(400);

  expect(filter.startTouch({ ...FIRST_TOUCH, timeMs: 600 })).toBe(true);
});

it('ignores every slow tap on the Start that has replaced Stop', () => {
  const filter = createTappedFilter();
  filter.startTouch({ ...FIRST_TOUCH, text: 'Start', timeMs: 500 });
  filter.endTouch(600);

  expect(filter.startTouch({ ...FIRST_TOUCH, text: 'Start', timeMs: 1000 })).toBe(true);
});

it('accepts a touch right after a scroll gesture', () => {
  const filter = new DoubleTapFilter(new FakeClock());
  filter.startTouch(FIRST_TOUCH);
  filter.cancelTouch();

  expect(filter.startTouch({ ...FIRST_TOUCH, timeMs: 200 })).toBe(false);
});

it('ignores an allowed second tap if it lands on another view', () => {
  const filter = createTappedFilter();
  filter.allowSecondTap();

  expect(filter.startTouch({ ...FIRST_TOUCH, timeMs: 200, target: 'new' })).toBe(true);
});

it.each([
  ['is late just after Stop has disappeared', 2000, 499, 'pump', true],
  ['is not late 500 ms after Stop has disappeared', 2000, 500, 'pump', false],
  ['is not late after a Stop that was visible only briefly', 100, 0, 'pump', false],
  ['is not late on another control', 2000, 0, 'fan', false],
])('a tap %s', async (_title, stopDurationMs, delayMs, controlId, expected) => {
  const clock = new FakeClock();
  const filter = new DoubleTapFilter(clock);
  const endStopAction = filter.trackStopAction('pump');
  await clock.advanceTime(stopDurationMs);

  endStopAction();
  await clock.advanceTime(delayMs);

  expect(filter.isLateTap(controlId)).toBe(expected);
});
