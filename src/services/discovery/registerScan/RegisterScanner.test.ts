import { connectFakeBus } from '../../../../dev/fakes/connectFakeBus';
import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { createSimpleSlave, getInitialValue } from '../../../../dev/simulator/simpleSlave';
import type { SimulatedSlave } from '../../../../dev/simulator/SimulatedSlave';
import type { ReadFunctionCode } from '../../../modbus/pdu/request';
import { RegisterScanner } from './RegisterScanner';

const SPARSE_RANGES: [number, number][] = [
  [0, 2],
  [5, 5],
  [9, 14],
  [29, 40],
];
const SPARSE_ADDRESSES = [0, 1, 2, 5, 9, 10, 11, 12, 13, 14, 29, 30];

async function createScanner(slave: SimulatedSlave) {
  const services = await connectFakeBus({ slaves: [slave] });
  const scanner = new RegisterScanner(services);
  const scanRange = async (firstAddress: number, lastAddress: number, fc: ReadFunctionCode = 3) => {
    await services.platform.fakeClock.runUntilSettled(
      scanner.start({ slaveId: 1, fc, firstAddress, lastAddress }),
    );
    return scanner.getState().registers.map(({ address }) => address);
  };
  /** Calls addFault once, just before the first read of address with this quantity. */
  const injectFault = (address: number, quantity: number, addFault: () => void) => {
    const unsubscribe = services.requestQueue.on('transmit', (_, request) => {
      if (request.address === address && request.quantity === quantity) {
        unsubscribe();
        addFault();
      }
    });
  };
  return { ...services.platform, connection: services.connection, scanner, scanRange, injectFault };
}

it.each([
  ['registers', 3, {}],
  ['coils', 1, {}],
  ['a slave that ignores unknown addresses', 3, { ignoresUnmappedAddresses: true }],
  ['a slave that reads one register at a time', 4, { maxReadCount: 1 }],
  ['a slave that rejects only long reads', 3, { maxReadCount: 4, ignoresUnmappedAddresses: true }],
] as const)('finds every address and value of %s', async (_, fc, options) => {
  const { scanner, scanRange } = await createScanner(
    createSimpleSlave(1, { ranges: SPARSE_RANGES, ...options }),
  );

  await scanRange(0, 30, fc);

  expect(scanner.getState().registers).toMatchObject(
    SPARSE_ADDRESSES.map((address) => ({ address, value: getInitialValue(1, fc, address) })),
  );
});

it('reads 1000 consecutive registers in 11 blocks, with 2 checks of single reads', async () => {
  const { scanRange, bus } = await createScanner(createSimpleSlave(1));

  expect(await scanRange(64536, 65535)).toHaveLength(1000);
  expect(bus.getRequests()).toHaveLength(13);
});

it.each([
  [0, 30, [18, 19, 20, 21, 28, 29]],
  [18, 20, [18, 19]],
  [19, 21, [20, 21]],
  [20, 20, []],
])('omits a meter’s constant one-register reads from %i to %i', async (first, last, expected) => {
  const { scanRange } = await createScanner(createEnergyMeter(1));

  expect(await scanRange(first, last)).toEqual(expected);
});

it('repeats a read after a damaged response or a busy slave', async () => {
  const { scanRange, bus } = await createScanner(createSimpleSlave(1));
  bus.faults.corruptNextCrc();
  bus.faults.rejectNextRequest(6);

  expect(await scanRange(7, 7)).toEqual([7]);
});

it('ends early if the slave does not support the table', async () => {
  const { scanner, scanRange, bus } = await createScanner(createSimpleSlave(1));
  bus.faults.rejectNextRequest(1);
  bus.faults.rejectNextRequest(1);

  expect(await scanRange(0, 299)).toEqual([]);
  expect(scanner.getState().isTableUnsupported).toBe(true);
});

it('keeps the previous value when it reads again', async () => {
  const slave = createSimpleSlave(1, { ranges: [] });
  slave.holdingRegisters.setValues(4, [10, 20]);
  const { scanner, scanRange, fakeClock } = await createScanner(slave);
  await scanRange(0, 9);

  slave.holdingRegisters.setValues(5, [21]);
  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().registers).toEqual([
    { address: 4, value: 10, previousValue: 10, isStale: false },
    { address: 5, value: 21, previousValue: 20, isStale: false },
  ]);
});

it('marks a value as stale if it cannot be read again', async () => {
  const { scanner, scanRange, fakeClock, bus } = await createScanner(createSimpleSlave(1));
  await scanRange(0, 1);

  bus.faults.isSilent = true;
  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().registers).toMatchObject([{ isStale: true }, { isStale: true }]);
});

it.each([
  ['a meter with constant one-register reads', createEnergyMeter(1), true],
  [
    'a slave that rejects odd reads',
    createSimpleSlave(1, { requiresEvenAddressAndCount: true }),
    true,
  ],
  ['an ordinary slave', createSimpleSlave(1), false],
])('detects whether %s requires pairs, in a range without gaps', async (_, slave, expected) => {
  const { scanner, scanRange } = await createScanner(slave);

  await scanRange(0, 9, 4);

  expect(scanner.getState().requiresPairs).toBe(expected);
});

it.each([1, 2])(
  'returns the same result despite one exception 04 to a meter’s read of %i',
  async (quantity) => {
    const { scanRange, injectFault, bus } = await createScanner(createEnergyMeter(1));
    injectFault(quantity === 1 ? 5 : 18, quantity, () => bus.faults.rejectNextRequest(4));

    expect(await scanRange(0, 30)).toEqual([18, 19, 20, 21, 28, 29]);
  },
);

describe('a slave that ignores unknown addresses', () => {
  const createSlave = () =>
    createSimpleSlave(1, { ranges: SPARSE_RANGES, ignoresUnmappedAddresses: true });

  describe.each([
    [5, 1],
    [9, 2],
  ])('whose response to address %i', (address, quantity) => {
    it.each([100, 170, 300, 450, 800, 1500])(
      'is %i ms late, misses no address',
      async (delayMs) => {
        const { scanner, scanRange, injectFault, bus } = await createScanner(createSlave());
        injectFault(address, quantity, () => bus.faults.delayNextResponse(delayMs));

        expect(await scanRange(0, 30)).toEqual(SPARSE_ADDRESSES);
        expect(scanner.getState().progress).toBe(1);
      },
    );
  });

  describe('whose first response for an isolated address is lost', () => {
    async function scanWithLoss(lastAddress: number) {
      const ranges = [
        [0, 1],
        [20, 20],
      ];
      const fixture = await createScanner(
        createSimpleSlave(1, { ranges, ignoresUnmappedAddresses: true }),
      );
      fixture.injectFault(20, 1, () => fixture.bus.faults.dropNextResponse());
      await fixture.scanRange(0, lastAddress);
      return fixture;
    }
    const EXPECTED_STATE = {
      status: 'finished',
      unconfirmedCount: 0,
      registers: [{ address: 0 }, { address: 1 }, { address: 20 }],
    };

    it('misses no address in a scan of 300', async () => {
      const { scanner } = await scanWithLoss(299);

      expect(scanner.getState()).toMatchObject(EXPECTED_STATE);
    });

    it('has its timeouts reported as unconfirmed in a longer scan', async () => {
      const { scanner } = await scanWithLoss(399);

      expect(scanner.getState().unconfirmedCount).toBe(398);
    });

    it('misses no address after continueScan', async () => {
      const { scanner, fakeClock } = await scanWithLoss(399);

      await fakeClock.runUntilSettled(scanner.continueScan());

      expect(scanner.getState()).toMatchObject(EXPECTED_STATE);
    });
  });

  it('takes less than 0.2 s for each missing address', async () => {
    const { scanner, scanRange, fakeClock } = await createScanner(createSlave());

    await scanRange(100, 599);

    expect(scanner.getState()).toMatchObject({ status: 'finished', progress: 1 });
    expect(fakeClock.getMonotonicMs()).toBeLessThan(100_000);
  });

  it('is scanned completely by continueScan after an outage', async () => {
    const { scanner, scanRange, injectFault, bus, fakeClock } = await createScanner(createSlave());
    injectFault(4, 1, () => (bus.faults.isSilent = true));
    await scanRange(0, 30);
    expect(scanner.getState()).toMatchObject({ status: 'noResponse', hasResponse: true });

    bus.faults.isSilent = false;
    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState().registers.map(({ address }) => address)).toEqual(SPARSE_ADDRESSES);
  });
});

describe('when nothing answers', () => {
  const createSlave = () =>
    createSimpleSlave(1, { ranges: [[20, 21]], ignoresUnmappedAddresses: true });

  it('stops within 10 s, with no address checked', async () => {
    const { scanner, scanRange, fakeClock, bus } = await createScanner(createSlave());
    bus.faults.isSilent = true;

    await scanRange(0, 9999);

    expect(scanner.getState()).toMatchObject({
      status: 'noResponse',
      hasResponse: false,
      progress: 0,
    });
    expect(fakeClock.getMonotonicMs()).toBeLessThan(10_000);
  });

  it('continues past the timeouts after continueScan', async () => {
    const { scanner, scanRange, injectFault, fakeClock, bus } = await createScanner(createSlave());
    bus.faults.isSilent = true;
    injectFault(20, 2, () => (bus.faults.isSilent = false));
    await scanRange(0, 30);

    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState()).toMatchObject({
      progress: 1,
      registers: [{ address: 20 }, { address: 21 }],
    });
  });
});

it('reports the addresses of a slave that stays busy as unchecked', async () => {
  const { scanner, scanRange, bus, serialPort } = await createScanner(createSimpleSlave(1));
  serialPort.writes.onWrite = () => {
    if (serialPort.writes.getHexStrings().at(-1).startsWith('01 03 00 02')) {
      bus.faults.rejectNextRequest(6);
    }
  };

  await scanRange(0, 3);

  expect(scanner.getState()).toMatchObject({
    status: 'finished',
    uncheckedCount: 2,
    progress: 0.5,
  });
});

describe('a stopped scan', () => {
  async function stopScan() {
    const fixture = await createScanner(createSimpleSlave(1));
    const { scanner, fakeClock } = fixture;
    void scanner.start({ slaveId: 1, fc: 3, firstAddress: 10, lastAddress: 299 });
    await fakeClock.advanceTime(200);
    await fakeClock.runUntilSettled(scanner.stop());
    return fixture;
  }

  it('stays incomplete after readAgain', async () => {
    const { scanner, fakeClock } = await stopScan();
    const { target, progress } = scanner.getState();

    await fakeClock.runUntilSettled(scanner.readAgain());

    expect(progress).toBeLessThan(0.5);
    expect(scanner.getState()).toMatchObject({ status: 'stopped', target, progress });
  });

  it('is completed by continueScan', async () => {
    const { scanner, fakeClock } = await stopScan();

    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState().registers).toHaveLength(290);
    expect(scanner.getState().progress).toBe(1);
  });
});

it('removes its results when another device connects', async () => {
  const { scanner, scanRange, connection, fakeClock, simulator } = await createScanner(
    createSimpleSlave(1),
  );
  await scanRange(0, 9);

  await fakeClock.runUntilSettled(connection.connectBle(simulator.bleModules.nus));

  expect(scanner.getState()).toMatchObject({ target: null, registers: [] });
});
