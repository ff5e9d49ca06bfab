import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { SimulatedSlave } from '../../../../dev/simulator/SimulatedSlave';
import { createRegisterScanner } from '../../../../test/helpers/services/registerScan';

const CELLS = Array.from({ length: 16 }, (_, index) => ({
  address: 2 * index,
  value: 3210 + 10 * index,
}));

function setCells({ holdingRegisters }, cells) {
  cells.forEach(({ address, value }) => holdingRegisters.setValues(address, [value]));
}

function createByteSlave(cells) {
  const slave = new SimulatedSlave(1);
  slave.holdingRegisters.addressStep = 2;
  setCells(slave, cells);
  return slave;
}

it('lists each value at its own address', async () => {
  const { scanner, scanRange } = await createRegisterScanner(createByteSlave(CELLS));

  await scanRange(0, 40);

  expect(scanner.getState()).toMatchObject({ registers: CELLS, countsBytes: true, progress: 1 });
});

it('corrects the addresses if the values first differ in a second read', async () => {
  const slave = createByteSlave(CELLS.map((cell) => ({ ...cell, value: 3300 })));
  const { scanner, scanRange, fakeClock } = await createRegisterScanner(slave);
  await scanRange(0, 40);
  setCells(slave, CELLS);

  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState()).toMatchObject({ registers: CELLS, status: 'finished', progress: 1 });
});

it('does not take a meter’s changing floats for byte addresses', async () => {
  const { scanner, scanRange } = await createRegisterScanner(createEnergyMeter(1));

  expect(await scanRange(0, 79, 4)).toHaveLength(80);
  expect(scanner.getState().countsBytes).toBe(false);
});

it.each([
  ['two exceptions 04', (faults) => [1, 2].forEach(() => faults.rejectNextRequest(4))],
  ['three damaged responses', (faults) => [1, 2, 3].forEach(() => faults.corruptNextCrc())],
])('repeats the check of the address unit after %s', async (_, addFaults) => {
  const { scanner, scanRange, injectFault, bus } = await createRegisterScanner(
    createByteSlave(CELLS),
  );
  injectFault(8, 2, () => addFaults(bus.faults));

  await scanRange(0, 9);

  expect(scanner.getState().registers).toMatchObject(CELLS.slice(0, 5));
});
