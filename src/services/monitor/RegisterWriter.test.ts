import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { startPolling } from '../../../test/pollingFixture';
import { describeWrite } from '../../models/monitor/describeWrite';
import { RegisterWriter } from './RegisterWriter';

/** Polls a setpoint of 20.0 °C once. */
async function createFixture(registerFields = {}) {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.setValues(0, [200]);
  const register = { scale: 0.1, unit: '°C', isWritable: true, ...registerFields };
  const fixture = await startPolling([register], [slave], { pollMs: 60000 });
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

it('reports a read-back that differs', async () => {
  const { writeValue, slave } = await createFixture();
  slave.holdingRegisters.writeValues = () => true;

  expect(describeWrite(await writeValue('21.5'))).toMatchObject({
    severity: 'warning',
    message: 'It accepted 21.5 °C, but reads back 20.0 °C.',
  });
});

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
  const { writeValue, writer, getSentFunctionCodes } = await createFixture();
  const controller = new AbortController();

  const write = writeValue('21.5', controller.signal);
  controller.abort();
  await write;

  expect(getSentFunctionCodes()).toEqual([]);
  expect(writer.writes.getState()).toEqual([]);
});

it('lists the old, new and read-back words, also after a stop', async () => {
  const { writeValue, writer, poller } = await createFixture();

  await writeValue('21.5');
  poller.stop();

  expect(writer.writes.getState()).toMatchObject([
    {
      outcome: 'written',
      oldSample: { raw: [200] },
      newSample: { raw: [215] },
      readBack: { sample: { raw: [215] } },
    },
  ]);
});

it('clears the list when polling starts again', async () => {
  const { writeValue, writer, poller, profile } = await createFixture();
  await writeValue('21.5');
  poller.stop();

  poller.start(profile.id);

  expect(writer.writes.getState()).toEqual([]);
});
