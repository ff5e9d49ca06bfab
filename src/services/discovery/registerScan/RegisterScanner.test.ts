import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { createSimpleSlave, getInitialValue } from '../../../../dev/simulator/simpleSlave';
import {
  createRegisterScanner,
  SPARSE_ADDRESSES,
  SPARSE_RANGES,
} from '../../../../test/helpers/services/registerScan';

it.each([
  ['registers', 3, {}],
  ['coils', 1, {}],
  ['a slave that ignores unknown addresses', 3, { ignoresUnmappedAddresses: true }],
  ['a slave that reads one register at a time', 4, { maxReadCount: 1 }],
  ['a slave that rejects only long reads', 3, { maxReadCount: 4, ignoresUnmappedAddresses: true }],
] as const)('finds every address and value of %s', async (_, fc, options) => {
  const { scanner, scanRange } = await createRegisterScanner(
    createSimpleSlave(1, { ranges: SPARSE_RANGES, ...options }),
  );

  await scanRange(0, 30, fc);

  expect(scanner.getState().registers).toMatchObject(
    SPARSE_ADDRESSES.map((address) => ({ address, value: getInitialValue(1, fc, address) })),
  );
});

it('reads 1000 consecutive registers in 11 blocks, with 2 checks of single reads and 1 of the address unit', async () => {
  const { scanRange, bus } = await createRegisterScanner(createSimpleSlave(1));

  expect(await scanRange(64536, 65535)).toHaveLength(1000);
  expect(bus.getRequests()).toHaveLength(14);
});

it.each([
  [0, 30, [18, 19, 20, 21, 28, 29]],
  [18, 20, [18, 19]],
  [19, 21, [20, 21]],
  [20, 20, []],
  [200, 200, []],
  [201, 201, []],
])('omits a meter’s constant one-register reads from %i to %i', async (first, last, expected) => {
  const { scanRange } = await createRegisterScanner(createEnergyMeter(1));

  expect(await scanRange(first, last)).toEqual(expected);
});

it('repeats a read after a damaged response or a busy slave', async () => {
  const { scanRange, bus } = await createRegisterScanner(createSimpleSlave(1));
  bus.faults.corruptNextCrc();
  bus.faults.rejectNextRequest(6);

  expect(await scanRange(7, 7)).toEqual([7]);
});

it('ends early if the slave does not support the table', async () => {
  const { scanner, scanRange, bus } = await createRegisterScanner(createSimpleSlave(1));
  bus.faults.rejectNextRequest(1);
  bus.faults.rejectNextRequest(1);

  expect(await scanRange(0, 299)).toEqual([]);
  expect(scanner.getState().isTableUnsupported).toBe(true);
});

it('keeps the previous value when it reads again', async () => {
  const slave = createSimpleSlave(1, { ranges: [] });
  slave.holdingRegisters.setValues(4, [10, 20]);
  const { scanner, scanRange, fakeClock } = await createRegisterScanner(slave);
  await scanRange(0, 9);

  slave.holdingRegisters.setValues(5, [21]);
  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().registers).toEqual([
    { address: 4, value: 10, previousValue: 10, isStale: false },
    { address: 5, value: 21, previousValue: 20, isStale: false },
  ]);
});

it('keeps a meter’s pair whose second read fails twice with exception 04', async () => {
  const { scanner, scanRange, fakeClock, bus } = await createRegisterScanner(createEnergyMeter(1));
  await scanRange(20, 21);
  bus.faults.rejectNextRequest(4);
  bus.faults.rejectNextRequest(4);

  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().registers).toMatchObject([
    { value: 0x3f80, isStale: false },
    { value: 0, isStale: false },
  ]);
});

it('marks a value as stale if it cannot be read again', async () => {
  const { scanner, scanRange, fakeClock, bus } = await createRegisterScanner(createSimpleSlave(1));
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
  const { scanner, scanRange } = await createRegisterScanner(slave);

  await scanRange(0, 9, 4);

  expect(scanner.getState().requiresPairs).toBe(expected);
});

it.each([1, 2])(
  'returns the same result despite one exception 04 to a meter’s read of %i',
  async (quantity) => {
    const { scanRange, injectFault, bus } = await createRegisterScanner(createEnergyMeter(1));
    injectFault(quantity === 1 ? 5 : 18, quantity, () => bus.faults.rejectNextRequest(4));

    expect(await scanRange(0, 30)).toEqual([18, 19, 20, 21, 28, 29]);
  },
);

it('reports the addresses of a slave that stays busy as unchecked', async () => {
  const { scanner, scanRange, bus, serialPort } = await createRegisterScanner(createSimpleSlave(1));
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
    const fixture = await createRegisterScanner(createSimpleSlave(1));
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

  it('starts again at other serial settings, where another device may answer', async () => {
    const { scanner, fakeClock, connection, bus } = await stopScan();
    const serialConfig = { ...connection.getState().config, baudRate: 19200 };
    bus.slaves = [createSimpleSlave(1, { serialConfig, ranges: [[298, 299]] })];
    await connection.setConfig({ ...serialConfig, framing: 'rtu' });

    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState().registers.map(({ address }) => address)).toEqual([298, 299]);
  });

  it('is completed by continueScan', async () => {
    const { scanner, fakeClock } = await stopScan();

    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState().registers).toHaveLength(290);
    expect(scanner.getState().progress).toBe(1);
  });
});

it('removes its results when another device connects', async () => {
  const { scanner, scanRange, connection, fakeClock, simulator } = await createRegisterScanner(
    createSimpleSlave(1),
  );
  await scanRange(0, 9);

  await fakeClock.runUntilSettled(connection.connectBle(simulator.bleModules.nus));

  expect(scanner.getState()).toMatchObject({ target: null, registers: [] });
});

it('finds a meter’s pair after the misaligned read before it stayed damaged', async () => {
  const { scanRange, injectFault, bus } = await createRegisterScanner(createEnergyMeter(1));
  injectFault(17, 2, () => [1, 2, 3].forEach(() => bus.faults.corruptNextCrc()));

  expect(await scanRange(16, 21)).toEqual([18, 19, 20, 21]);
});

it('marks no change in a pair whose second word was first read as the constant', async () => {
  const { scanner, scanRange, injectFault, bus } = await createRegisterScanner(
    createEnergyMeter(1),
  );
  injectFault(17, 2, () => [1, 2, 3].forEach(() => bus.faults.corruptNextCrc()));

  await scanRange(16, 19);

  expect(scanner.getState().registers.map(({ previousValue }) => previousValue)).toEqual([
    null,
    null,
  ]);
});

it('omits a meter’s constant in a range without pairs, although one address fails twice', async () => {
  const { scanRange, injectFault, bus } = await createRegisterScanner(createEnergyMeter(1));
  injectFault(9, 1, () => [1, 2].forEach(() => bus.faults.rejectNextRequest(4)));

  expect(await scanRange(0, 9)).toEqual([]);
});

it('does not require pairs if 16-bit registers follow many values that cannot be split', async () => {
  const slave = createSimpleSlave(1, {
    ranges: [
      [0, 79],
      [100, 103],
    ],
  });
  const table = slave.holdingRegisters;
  const getValues = table.getValues.bind(table);
  table.getValues = (address, count) =>
    address < 80 && (address % 2 === 1 || count % 2 === 1) ? null : getValues(address, count);
  const { scanner, scanRange } = await createRegisterScanner(slave);

  await scanRange(0, 110);

  expect(scanner.getState().requiresPairs).toBe(false);
});
