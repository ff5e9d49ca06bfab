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
  return { ...services.platform, scanner, scanRange };
}

it.each([
  ['registers', 3, {}],
  ['coils', 1, {}],
  ['a slave that ignores unknown addresses', 3, { ignoresUnmappedAddresses: true }],
  ['a slave that reads one register at a time', 4, { maxReadCount: 1 }],
] as const)('finds every address and value of %s', async (_, fc, options) => {
  const { scanner, scanRange } = await createScanner(
    createSimpleSlave(1, { ranges: SPARSE_RANGES, ...options }),
  );

  await scanRange(0, 30, fc);

  expect(scanner.getState().registers).toMatchObject(
    SPARSE_ADDRESSES.map((address) => ({ address, value: getInitialValue(1, fc, address) })),
  );
});

it('reads 1000 consecutive registers in 11 requests', async () => {
  const { scanRange, bus } = await createScanner(createSimpleSlave(1));

  expect(await scanRange(64536, 65535)).toHaveLength(1000);
  expect(bus.getRequests()).toHaveLength(11);
});

it.each([
  [0, 30, [18, 19, 20, 21, 28, 29]],
  [18, 20, [18, 19]],
  [19, 21, [20, 21]],
])('omits a meter’s constant one-register reads from %i to %i', async (first, last, expected) => {
  const { scanRange } = await createScanner(createEnergyMeter(1));

  expect(await scanRange(first, last)).toEqual(expected);
});

it('repeats a read after a damaged response or a busy slave', async () => {
  const { scanRange, bus } = await createScanner(createSimpleSlave(1));
  bus.faults.corruptNextCrc();
  bus.faults.refuseNextRequest(6);

  expect(await scanRange(7, 7)).toEqual([7]);
});

it('ends early if the slave does not support the table', async () => {
  const { scanner, scanRange, bus } = await createScanner(createSimpleSlave(1));
  bus.faults.refuseNextRequest(1);
  bus.faults.refuseNextRequest(1);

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

it('reports only the checked range after a stopped scan is read again', async () => {
  const { scanner, fakeClock } = await createScanner(createSimpleSlave(1));
  void scanner.start({ slaveId: 1, fc: 3, firstAddress: 10, lastAddress: 299 });
  await fakeClock.advanceTime(10);
  await fakeClock.runUntilSettled(scanner.stop());

  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().target).toMatchObject({ firstAddress: 10, lastAddress: 11 });
});

it('still counts the addresses that the scan could not check after a second read', async () => {
  const { scanner, scanRange, fakeClock, bus, serialPort } = await createScanner(
    createSimpleSlave(1, { ranges: [[0, 1]] }),
  );
  // The slave goes silent after its first exception.
  serialPort.writes.onWrite = () => {
    bus.faults.isSilent = serialPort.writes.entries.length > 2;
  };
  await scanRange(0, 3);
  serialPort.writes.onWrite = null;
  bus.faults.isSilent = false;

  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().failedAddressCount).toBe(2);
});
