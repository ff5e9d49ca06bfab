import { checkResponseOrder } from './checkResponseOrder';

const READS = [0, 1].map((address) => ({ slaveId: 1, fc: 3, address, quantity: 1, values: null }));

/** The request at delayedIndex times out, and the slave is one response behind from then on. */
function runCheck(getValue, delayedIndex = Infinity) {
  const pendingValues = [];
  let requestIndex = 0;
  return checkResponseOrder(READS, async ({ address }) => {
    pendingValues.push(getValue(address, requestIndex));
    return requestIndex++ === delayedIndex
      ? { status: 'timeout', diagnosis: { cause: 'silence' } }
      : { status: 'ok', data: [pendingValues.shift()] };
  });
}

const getRisingValue = (address, requestIndex) => 1000 * address + requestIndex;

it('passes a prompt slave whose values move', async () => {
  expect(await runCheck(getRisingValue)).toBe(true);
});

it('does not pass a slave whose two values are equal', async () => {
  expect(await runCheck(() => 7)).toBe(false);
});

it.each([0, 9, 17, 18, 19])('does not pass a slave that falls behind at step %d', async (index) => {
  expect(await runCheck(getRisingValue, index)).toBe(false);
});
