import { createSimpleSlave } from '../../../../dev/simulator/simpleSlave';
import { createRegisterScanner } from '../../../../test/helpers/services/registerScan';

describe('readAgain after an interrupted read that found a change from 20 to 21', () => {
  async function interruptRead() {
    const slave = createSimpleSlave(1);
    const { scanner, scanRange, fakeClock } = await createRegisterScanner(slave);
    slave.holdingRegisters.setValues(0, [20]);
    await scanRange(0, 999);
    slave.holdingRegisters.setValues(0, [21]);
    const completion = scanner.readAgain();
    await fakeClock.advanceTime(500);
    slave.isSilent = true;
    await fakeClock.runUntilSettled(completion);
    slave.isSilent = false;
    const readRegisterAgain = async () => {
      await fakeClock.runUntilSettled(scanner.readAgain());
      return scanner.getState().registers[0];
    };
    return { slave, readRegisterAgain };
  }

  it('keeps that change', async () => {
    const { readRegisterAgain } = await interruptRead();

    expect(await readRegisterAgain()).toMatchObject({ previousValue: 20, value: 21 });
  });

  it('replaces it with a newer change', async () => {
    const { slave, readRegisterAgain } = await interruptRead();
    slave.holdingRegisters.setValues(0, [20]);

    expect(await readRegisterAgain()).toMatchObject({ previousValue: 21, value: 20 });
  });

  it('clears it once the retry has finished', async () => {
    const { readRegisterAgain } = await interruptRead();
    await readRegisterAgain();

    expect(await readRegisterAgain()).toMatchObject({ previousValue: 21, value: 21 });
  });
});

it('keeps the only register of a scan if it cannot be read again', async () => {
  const slave = createSimpleSlave(1, { ranges: [[7, 7]] });
  const { scanner, scanRange, fakeClock } = await createRegisterScanner(slave);
  await scanRange(7, 7);

  slave.isSilent = true;
  await fakeClock.runUntilSettled(scanner.readAgain());

  expect(scanner.getState().registers).toMatchObject([{ address: 7, isStale: true }]);
});
