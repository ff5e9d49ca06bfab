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

it('accepts an in-order slave whose values change', async () => {
  expect(await runCheck(getRisingValue)).toBe(true);
});

it('rejects a slave whose two values are equal', async () => {
  expect(await runCheck(() => 7)).toBe(false);
});

it.each([0, 9, 17, 18, 19])(
  'rejects a slave that starts to lag by one response at step %d',
  async (index) => {
    expect(await runCheck(getRisingValue, index)).toBe(false);
  },
);
