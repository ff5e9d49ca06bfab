import { SecondMaster } from '../../../dev/simulator/SecondMaster';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { REGISTER_READ } from '../../../test/helpers/services/otherMaster';
import { connectRegisterWriter } from '../../../test/helpers/services/writing';
import { appendCrc } from '../../modbus/framing/crc';
import { describeWrite } from '../../models/monitor/describeWrite';
import { createWriteRecord } from '../../models/report/writeRecord';

it.each([
  [{}, [6, 3]],
  [{ writeFc: 16 }, [16, 3]],
  [{ dataType: 'uint32' }, [16, 3]],
  [{ fc: 1, dataType: 'bool' }, [5, 1]],
  [{ fc: 1, dataType: 'bool', writeFc: 15 }, [15, 1]],
])('for %j, writes and reads back with function codes %j', async (fields, expected) => {
  const { writeValue, getSentFunctionCodes } = await connectRegisterWriter(fields);

  expect((await writeValue('1')).outcome).toBe('written');
  expect(getSentFunctionCodes()).toEqual(expected);
});

it('reads no other register if the read-back equals the written value', async () => {
  const { writeValue, requests } = await connectRegisterWriter({}, [1]);

  await writeValue('21.5');

  expect(requests.slice(1)).toEqual(['1:0+1', '1:0+1']);
});

it('reports a read-back that differs', async () => {
  const { writeValue, slave } = await connectRegisterWriter();
  slave.holdingRegisters.writeValues = () => true;

  expect(describeWrite(await writeValue('21.5'))).toMatchObject({
    severity: 'warning',
    message: 'It accepted 21.5 °C, but reads back 20.0 °C.',
  });
});

it.each([
  [9600, 'written', [3, 6, 3]],
  [0, 'invalidValue', [3]],
])(
  'for a labelled baud rate that holds %d, has the outcome %s',
  async (word, outcome, expected) => {
    const valueLabels = { 9600: '9600', 19200: '19200' };
    const { writeValue, slave, getSentFunctionCodes } = await connectRegisterWriter({
      scale: 1,
      role: 'baudRate',
      valueLabels,
    });
    slave.holdingRegisters.setValues(0, [word]);

    expect((await writeValue('19200')).outcome).toBe(outcome);
    expect(getSentFunctionCodes()).toEqual(expected);
  },
);

it('never repeats an unanswered write', async () => {
  const { writeValue, bus, getSentFunctionCodes } = await connectRegisterWriter();
  bus.faults.dropNextResponse();

  await writeValue('21.5');

  expect(getSentFunctionCodes()).toEqual([6, 3]);
});

it('reports that an unanswered write may have taken effect', async () => {
  const { writeValue, bus } = await connectRegisterWriter();
  bus.faults.dropNextResponse();

  const { message } = describeWrite(await writeValue('21.5'));

  expect(message).toMatch(/^The write may or may not have taken effect.*now reads 21.5 °C.$/);
});

it('reports no success if the read-back fails', async () => {
  const { writeValue, slave } = await connectRegisterWriter();
  slave.holdingRegisters.getValues = () => null;

  expect(describeWrite(await writeValue('21.5')).title).toBe('Written, but not read back');
});

it('reads a write back although the user declined an earlier read-back beside another master', async () => {
  const { writeValue, slave, fakeClock, bus, connection, requestQueue } =
    await connectRegisterWriter();
  const guard = requestQueue.otherMasterGuard;
  const master = new SecondMaster(fakeClock, bus, connection.getState().config, [REGISTER_READ]);
  guard.subscribe(() => guard.getState() && guard.stopSenders());
  slave.holdingRegisters.writeValues = () => true;
  fakeClock.setTimer(() => master.startPolling(), 150);
  expect((await writeValue('21.5')).readBack).toMatchObject({ reason: 'otherMaster' });

  master.stopPolling();
  await fakeClock.advanceTime(60000);

  expect((await writeValue('20')).outcome).toBe('written');
});

it('neither sends nor lists a write that is cancelled while it waits', async () => {
  const { writeValue, getSentFunctionCodes } = await connectRegisterWriter();
  const controller = new AbortController();

  const write = writeValue('21.5', controller.signal);
  controller.abort();
  await write;

  expect(getSentFunctionCodes()).toEqual([]);
});

it('writes a register of a profile that is not saved', async () => {
  const { writer, fakeClock, slave } = await connectRegisterWriter();
  const other = buildProfile([{ address: 7, isWritable: true }], { id: 'other' });

  await fakeClock.runUntilSettled(writer.writeRegister(other, other.registers[0], '42'));

  expect(slave.holdingRegisters.getValue(7)).toBe(42);
});

it.each([
  [1500, 'written'],
  [3000, 'differs'],
])('reports a write that the device applies after %i ms as %s', async (delayMs, outcome) => {
  const { writeValue, slave, clock } = await connectRegisterWriter();
  const registers = slave.holdingRegisters;
  registers.addWritable(0, [200], (address, word) =>
    clock.setTimer(() => registers.setValues(address, [word]), delayMs),
  );

  expect((await writeValue('21.5')).outcome).toBe(outcome);
});

it('accepts a command that the device clears', async () => {
  const { writeValue, slave } = await connectRegisterWriter({ role: 'command' });
  slave.holdingRegisters.writeValues = () => true;

  expect((await writeValue('1')).outcome).toBe('accepted');
});

it('does not read a write-only register back', async () => {
  const { writer, profile, fakeClock, getSentFunctionCodes } = await connectRegisterWriter();
  const register = { ...profile.registers[0], address: 7, readMode: 'never' };

  const write = await fakeClock.runUntilSettled(writer.writeRegister(profile, register, '1'));

  expect(write.outcome).toBe('accepted');
  expect(getSentFunctionCodes()).toEqual([6]);
});

describe.each([
  ['acknowledge', 0x05],
  ['gateway target failed to respond', 0x0b],
])('after the exception "%s" to a write that took effect', (_name, exceptionCode) => {
  async function writeWithException() {
    const fixture = await connectRegisterWriter();
    fixture.bus.faults.replaceNextResponse(() => [appendCrc([1, 0x86, exceptionCode])]);
    return { ...fixture, write: await fixture.writeValue('21.5') };
  }

  it('reports the read-back, and no rejection', async () => {
    const { write } = await writeWithException();

    expect(write.outcome).toBe('unconfirmed');
    expect(describeWrite(write).message).toMatch(/may or may not .* now reads 21.5 °C\.$/);
  });

  it('records the write as unconfirmed', async () => {
    const { write } = await writeWithException();

    expect(createWriteRecord(write.request, write.result, 0).outcome).toBe('unconfirmed');
  });

  it('expires the old value, whoever sent the write', async () => {
    const { bus, fakeClock, requestQueue, readingFeed } = await connectRegisterWriter();
    bus.faults.replaceNextResponse(() => [appendCrc([1, 0x86, exceptionCode])]);

    await fakeClock.runUntilSettled(
      requestQueue.send({ slaveId: 1, fc: 6, address: 0, quantity: 1, values: [215] }),
    );

    expect(readingFeed.readings.getEntry('r0').isLive).toBe(false);
  });
});
