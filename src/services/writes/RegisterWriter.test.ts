import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { startPolling } from '../../../test/helpers/services/polling';
import { appendCrc } from '../../modbus/framing/crc';
import { describeWrite } from '../../models/monitor/describeWrite';
import { createWriteRecord } from '../../models/report/writeRecord';
import { RegisterWriter } from './RegisterWriter';

/** Polls a setpoint of 20.0 °C once. */
async function createFixture(registerFields = {}, otherRegisters = [], slaveOptions = {}) {
  const slave = createSimpleSlave(1, slaveOptions);
  slave.holdingRegisters.setValues(0, [200]);
  const register = { scale: 0.1, unit: '°C', isWritable: true, ...registerFields };
  const fixture = await startPolling([register, ...otherRegisters], [slave], { pollMs: 60000 });
  const { readingFeed, profile, fakeClock, bus } = fixture;
  const writer = new RegisterWriter(fixture, readingFeed);
  await fixture.runCycles();
  return {
    ...fixture,
    slave,
    writer,
    writeValue: (text, signal?) =>
      fakeClock.runUntilSettled(writer.writeRegister(profile, profile.registers[0], text, signal)),
    getSentFunctionCodes: () =>
      bus
        .getRequests()
        .slice(1)
        .map(({ bytes }) => bytes[1]),
  };
}

it.each([
  [{}, [6, 3]],
  [{ writeFc: 16 }, [16, 3]],
  [{ dataType: 'uint32' }, [16, 3]],
  [{ fc: 1, dataType: 'bool' }, [5, 1]],
  [{ fc: 1, dataType: 'bool', writeFc: 15 }, [15, 1]],
])('for %j, writes and reads back with function codes %j', async (fields, expected) => {
  const { writeValue, getSentFunctionCodes } = await createFixture(fields);

  expect((await writeValue('1')).outcome).toBe('written');
  expect(getSentFunctionCodes()).toEqual(expected);
});

it('reads no other register if the read-back equals the written value', async () => {
  const { writeValue, requests } = await createFixture({}, [1]);

  await writeValue('21.5');

  expect(requests.slice(1)).toEqual(['1:0+1', '1:0+1']);
});

it('reports a read-back that differs', async () => {
  const { writeValue, slave } = await createFixture();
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
    const { writeValue, slave, getSentFunctionCodes } = await createFixture({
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
  const { writeValue, bus, getSentFunctionCodes } = await createFixture();
  bus.faults.dropNextResponse();

  await writeValue('21.5');

  expect(getSentFunctionCodes()).toEqual([6, 3]);
});

it('reports that an unanswered write may have taken effect', async () => {
  const { writeValue, bus } = await createFixture();
  bus.faults.dropNextResponse();

  const { message } = describeWrite(await writeValue('21.5'));

  expect(message).toMatch(/^The write may or may not have taken effect.*now reads 21.5 °C.$/);
});

it('reports no success if the read-back fails', async () => {
  const { writeValue, slave } = await createFixture();
  slave.holdingRegisters.getValues = () => null;

  expect(describeWrite(await writeValue('21.5')).title).toBe('Written, but not read back');
});

it('neither sends nor lists a write that is cancelled while it waits', async () => {
  const { writeValue, getSentFunctionCodes } = await createFixture();
  const controller = new AbortController();

  const write = writeValue('21.5', controller.signal);
  controller.abort();
  await write;

  expect(getSentFunctionCodes()).toEqual([]);
});

it('writes a register of a profile that is not saved', async () => {
  const { writer, fakeClock, slave } = await createFixture();
  const other = buildProfile([{ address: 7, isWritable: true }], { id: 'other' });

  await fakeClock.runUntilSettled(writer.writeRegister(other, other.registers[0], '42'));

  expect(slave.holdingRegisters.getValue(7)).toBe(42);
});

it.each([
  [1500, 'written'],
  [3000, 'differs'],
])('reports a write that the device applies after %i ms as %s', async (delayMs, outcome) => {
  const { writeValue, slave, clock } = await createFixture();
  const registers = slave.holdingRegisters;
  registers.addWritable(0, [200], (address, word) =>
    clock.setTimer(() => registers.setValues(address, [word]), delayMs),
  );

  expect((await writeValue('21.5')).outcome).toBe(outcome);
});

it('accepts a command that the device clears', async () => {
  const { writeValue, slave } = await createFixture({ role: 'command' });
  slave.holdingRegisters.writeValues = () => true;

  expect((await writeValue('1')).outcome).toBe('accepted');
});

it('does not read a write-only register back', async () => {
  const { writer, profile, fakeClock, getSentFunctionCodes } = await createFixture();
  const register = { ...profile.registers[0], address: 7, readMode: 'never' };

  const write = await fakeClock.runUntilSettled(writer.writeRegister(profile, register, '1'));

  expect(write.outcome).toBe('accepted');
  expect(getSentFunctionCodes()).toEqual([6]);
});

describe('a register with a scale factor', () => {
  const FIELDS = { scale: 1, scaleFactorAddress: 1 };

  it('is written with the current exponent of the device', async () => {
    const { writeValue, slave } = await createFixture(FIELDS);
    slave.holdingRegisters.setValues(1, [-2]);

    await writeValue('245');

    expect(slave.holdingRegisters.getValue(0)).toBe(24500);
  });

  it('is not written if the exponent is not implemented', async () => {
    const { writeValue, slave } = await createFixture(FIELDS);
    slave.holdingRegisters.setValues(1, [0x8000]);

    expect((await writeValue('245')).outcome).toBe('invalidValue');
    expect(slave.holdingRegisters.getValue(0)).toBe(200);
  });

  it('is never read with an exponent that changes before the read of its value', async () => {
    const { writer, profile, fakeClock, requestQueue, slave } = await createFixture(FIELDS);
    slave.holdingRegisters.setValues(0, [245, 0]);
    requestQueue.on('result', () => slave.holdingRegisters.setValues(0, [2450, -1]));

    const result = await fakeClock.runUntilSettled(
      writer.readRegister(profile, profile.registers[0]),
    );

    expect(result.sample).toEqual({ raw: [2450], exponent: -1 });
  });

  it('is confirmed if the device stores the value with another exponent', async () => {
    const { writeValue, slave } = await createFixture(FIELDS);
    const registers = slave.holdingRegisters;
    registers.setValues(1, [0]);
    registers.addWritable(0, [200], (_address, word) => registers.setValues(0, [10 * word, -1]));

    expect((await writeValue('245')).outcome).toBe('written');
  });
});

describe('a bit field', () => {
  const FIELDS = { scale: 1, bitOffset: 4, bitCount: 2 };

  it('preserves the current values of the other bits', async () => {
    const { writeValue, slave } = await createFixture(FIELDS);
    slave.holdingRegisters.setValues(0, [0xff1f]);

    await writeValue('2');

    expect(slave.holdingRegisters.getValue(0)).toBe(0xff2f);
  });

  it('has no other request between its read and its write', async () => {
    const { writeValue, requestQueue, getSentFunctionCodes } = await createFixture(FIELDS);

    const write = writeValue('2');
    void requestQueue.send({ slaveId: 1, fc: 4, address: 0, quantity: 1, values: null });
    await write;

    expect(getSentFunctionCodes()).toEqual([3, 6, 4, 3]);
  });

  it('preserves a bit that changes during the check of one-register reads', async () => {
    const { writeValue, requestQueue, slave } = await createFixture(FIELDS, [10]);
    requestQueue.on('transmit', (_, { address }) => {
      if (address === 10) {
        slave.holdingRegisters.setValues(0, [0x8000]);
      }
    });

    await writeValue('2');

    expect(slave.holdingRegisters.getValue(0)).toBe(0x8020);
  });

  it('is not written if the read fails', async () => {
    const { writeValue, bus, getSentFunctionCodes } = await createFixture(FIELDS);
    bus.faults.corruptNextCrc();

    expect((await writeValue('2')).outcome).toBe('readFailed');
    expect(getSentFunctionCodes()).toEqual([3]);
  });

  it('is not written if it is cancelled during the read', async () => {
    const { writeValue, requestQueue, getSentFunctionCodes } = await createFixture(FIELDS);
    const controller = new AbortController();
    requestQueue.on('transmit', () => controller.abort());

    expect((await writeValue('2', controller.signal)).outcome).toBe('cancelled');
    expect(getSentFunctionCodes()).not.toContain(6);
  });

  it('is confirmed although the device changes another bit', async () => {
    const { writeValue, slave } = await createFixture(FIELDS);
    const registers = slave.holdingRegisters;
    registers.addWritable(0, [200], (address, word) =>
      registers.setValues(address, [word | 0x8000]),
    );

    expect((await writeValue('2')).outcome).toBe('written');
  });
});

describe('on a meter that answers every one-register read with a constant', () => {
  const METER_OPTIONS = { requiresEvenAddressAndCount: true, singleRegisterValue: 0x70 };
  const BIT_FIELDS = { scale: 1, bitOffset: 0, bitCount: 1 };

  it('takes the other bits of a bit field from its listed pair', async () => {
    const { writeValue, slave } = await createFixture(BIT_FIELDS, [1], METER_OPTIONS);

    await writeValue('1');

    expect(slave.holdingRegisters.getValue(0)).toBe(201);
  });

  it.each([
    ['a pair', { address: 10, dataType: 'uint32' }],
    ['one register', 10],
  ])('does not write a bit field whose pair is unlisted, beside %s', async (_, otherRegister) => {
    const { writeValue, slave } = await createFixture(BIT_FIELDS, [otherRegister], METER_OPTIONS);

    expect(await writeValue('1')).toMatchObject({
      outcome: 'readFailed',
      result: { diagnosis: { cause: 'constantResponse' } },
    });
    expect(slave.holdingRegisters.getValue(0)).toBe(200);
  });

  it.each([
    [1, 'written'],
    [10, 'notReadBack'],
  ])('with address %d listed too, ends a write as %s', async (otherAddress, outcome) => {
    const { writeValue } = await createFixture({}, [otherAddress], METER_OPTIONS);

    expect((await writeValue('21.5')).outcome).toBe(outcome);
  });
});

describe.each([
  ['acknowledge', 0x05],
  ['gateway target failed to respond', 0x0b],
])('after the exception "%s" to a write that took effect', (_name, exceptionCode) => {
  async function writeWithException() {
    const fixture = await createFixture();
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
    const { bus, fakeClock, requestQueue, readingFeed } = await createFixture();
    bus.faults.replaceNextResponse(() => [appendCrc([1, 0x86, exceptionCode])]);

    await fakeClock.runUntilSettled(
      requestQueue.send({ slaveId: 1, fc: 6, address: 0, quantity: 1, values: [215] }),
    );

    expect(readingFeed.readings.getEntry('r0').isLive).toBe(false);
  });
});

it('reads the old value of a read-once register, which may have changed since its reading', async () => {
  const { writeValue, slave } = await createFixture({ readMode: 'once' });
  slave.holdingRegisters.setValues(0, [300]);

  expect((await writeValue('21.5')).oldSample).toEqual({ raw: [300] });
});
