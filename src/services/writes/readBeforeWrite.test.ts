import { connectRegisterWriter } from '../../../test/helpers/services/writing';

describe('a register with a scale factor', () => {
  const FIELDS = { scale: 1, scaleFactorAddress: 1 };

  it('is written with the current exponent of the device', async () => {
    const { writeValue, slave } = await connectRegisterWriter(FIELDS);
    slave.holdingRegisters.setValues(1, [-2]);

    await writeValue('245');

    expect(slave.holdingRegisters.getValue(0)).toBe(24500);
  });

  it('is not written if the exponent is not implemented', async () => {
    const { writeValue, slave } = await connectRegisterWriter(FIELDS);
    slave.holdingRegisters.setValues(1, [0x8000]);

    expect((await writeValue('245')).outcome).toBe('invalidValue');
    expect(slave.holdingRegisters.getValue(0)).toBe(200);
  });

  it('is never read with an exponent that changes before the read of its value', async () => {
    const { writer, profile, fakeClock, requestQueue, slave } = await connectRegisterWriter(FIELDS);
    slave.holdingRegisters.setValues(0, [245, 0]);
    requestQueue.on('result', () => slave.holdingRegisters.setValues(0, [2450, -1]));

    const result = await fakeClock.runUntilSettled(
      writer.readRegister(profile, profile.registers[0]),
    );

    expect(result.sample).toEqual({ raw: [2450], exponent: -1 });
  });

  it('is confirmed if the device stores the value with another exponent', async () => {
    const { writeValue, slave } = await connectRegisterWriter(FIELDS);
    const registers = slave.holdingRegisters;
    registers.setValues(1, [0]);
    registers.addWritable(0, [200], (_address, word) => registers.setValues(0, [10 * word, -1]));

    expect((await writeValue('245')).outcome).toBe('written');
  });

  it('is confirmed if the device stores a 64-bit value with another exponent', async () => {
    const fields = { ...FIELDS, dataType: 'uint64', scaleFactorAddress: 4 };
    const { writeValue, slave } = await connectRegisterWriter(fields);
    const registers = slave.holdingRegisters;
    registers.setValues(4, [0]);
    registers.addWritable(3, [0], (_address, word) => registers.setValues(3, [10 * word, -1]));

    expect((await writeValue('245')).outcome).toBe('written');
  });
});

describe('a bit field', () => {
  const FIELDS = { scale: 1, bitOffset: 4, bitCount: 2 };

  it('preserves the current values of the other bits', async () => {
    const { writeValue, slave } = await connectRegisterWriter(FIELDS);
    slave.holdingRegisters.setValues(0, [0xff1f]);

    await writeValue('2');

    expect(slave.holdingRegisters.getValue(0)).toBe(0xff2f);
  });

  it('has no other request between its read and its write', async () => {
    const { writeValue, requestQueue, getSentFunctionCodes } = await connectRegisterWriter(FIELDS);

    const write = writeValue('2');
    void requestQueue.send({ slaveId: 1, fc: 4, address: 0, quantity: 1, values: null });
    await write;

    expect(getSentFunctionCodes()).toEqual([3, 6, 4, 3]);
  });

  it('preserves a bit that changes during the check of one-register reads', async () => {
    const { writeValue, requestQueue, slave } = await connectRegisterWriter(FIELDS, [10, 11]);
    requestQueue.on('transmit', (_, { address }) => {
      if (address === 10) {
        slave.holdingRegisters.setValues(0, [0x8000]);
      }
    });

    await writeValue('2');

    expect(slave.holdingRegisters.getValue(0)).toBe(0x8020);
  });

  it('is written although the only other register holds the same word', async () => {
    const { writeValue, slave } = await connectRegisterWriter(FIELDS, [10]);
    slave.holdingRegisters.setValues(10, [200]);

    expect((await writeValue('2')).outcome).toBe('written');
  });

  it('is not written if the read fails', async () => {
    const { writeValue, bus, getSentFunctionCodes } = await connectRegisterWriter(FIELDS);
    bus.faults.corruptNextCrc();

    expect((await writeValue('2')).outcome).toBe('readFailed');
    expect(getSentFunctionCodes()).toEqual([3]);
  });

  it('is not written if it is cancelled during the read', async () => {
    const { writeValue, requestQueue, getSentFunctionCodes } = await connectRegisterWriter(FIELDS);
    const controller = new AbortController();
    requestQueue.on('transmit', () => controller.abort());

    expect((await writeValue('2', controller.signal)).outcome).toBe('cancelled');
    expect(getSentFunctionCodes()).not.toContain(6);
  });

  it('is confirmed although the device changes another bit', async () => {
    const { writeValue, slave } = await connectRegisterWriter(FIELDS);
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
  const OTHER_PAIR = { address: 10, dataType: 'uint32' };

  it('takes the other bits of a bit field from its listed pair', async () => {
    const { writeValue, slave } = await connectRegisterWriter(BIT_FIELDS, [1], METER_OPTIONS);

    await writeValue('1');

    expect(slave.holdingRegisters.getValue(0)).toBe(201);
  });

  it('does not write a bit field whose pair is unlisted', async () => {
    const { writeValue, slave } = await connectRegisterWriter(
      BIT_FIELDS,
      [OTHER_PAIR],
      METER_OPTIONS,
    );

    expect(await writeValue('1')).toMatchObject({
      outcome: 'readFailed',
      result: { diagnosis: { cause: 'constantResponse' } },
    });
    expect(slave.holdingRegisters.getValue(0)).toBe(200);
  });

  it.each([
    ['its own pair', 'written', 1],
    ['another pair', 'notReadBack', OTHER_PAIR],
  ])('with %s listed, ends a write as %s', async (_, outcome, otherRegister) => {
    const { writeValue } = await connectRegisterWriter({}, [otherRegister], METER_OPTIONS);

    expect((await writeValue('21.5')).outcome).toBe(outcome);
  });
});

it('reads the old value of a read-once register, which may have changed since its reading', async () => {
  const { writeValue, slave } = await connectRegisterWriter({ readMode: 'once' });
  slave.holdingRegisters.setValues(0, [300]);

  expect((await writeValue('21.5')).oldSample).toEqual({ raw: [300] });
});

it('does not read the old value again within 3 s of its poll', async () => {
  const { writeValue, fakeClock, getSentFunctionCodes } = await connectRegisterWriter();
  await fakeClock.advanceTime(2500);

  await writeValue('21.5');

  expect(getSentFunctionCodes()).toEqual([6, 3]);
});

it('reads the old value again more than 3 s after its poll', async () => {
  const { writeValue, fakeClock, slave } = await connectRegisterWriter();
  await fakeClock.advanceTime(3500);
  slave.holdingRegisters.setValues(0, [300]);

  expect((await writeValue('21.5')).oldSample).toEqual({ raw: [300] });
});

it('writes without an old value if the read of an outdated one fails', async () => {
  const { writeValue, fakeClock, bus } = await connectRegisterWriter();
  await fakeClock.advanceTime(3500);
  bus.faults.corruptNextCrc();

  expect(await writeValue('21.5')).toMatchObject({ outcome: 'written', oldSample: null });
});
