import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { startPolling } from '../../../test/pollingFixture';
import { describeWrite } from '../../models/monitor/registerWrite';
import { RegisterWriter } from './RegisterWriter';

/** Polls a setpoint of 20.0 °C once. */
async function createFixture(registerFields = {}) {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.setValues(0, [200]);
  const register = { scale: 0.1, unit: '°C', isWritable: true, ...registerFields };
  const fixture = await startPolling([register], [slave], { pollMs: 60000 });
  const { poller, profile, fakeClock, bus } = fixture;
  const writer = new RegisterWriter(fixture, poller);
  await fixture.runCycles();
  return {
    ...fixture,
    slave,
    writer,
    writeWords: (words, signal?) =>
      fakeClock.runUntilSettled(writer.writeRegister(profile, profile.registers[0], words, signal)),
    getSentFunctionCodes: () =>
      bus
        .getRequests()
        .slice(1)
        .map(({ bytes }) => bytes[1]),
  };
}

it.each([
  [{}, [1], [6, 3]],
  [{ writeFc: 16 }, [1], [16, 3]],
  [{ dataType: 'uint32' }, [1, 2], [16, 3]],
  [{ fc: 1, dataType: 'bool' }, [1], [5, 1]],
  [{ fc: 1, dataType: 'bool', writeFc: 15 }, [1], [15, 1]],
])('for %j, writes %j and reads back with function codes %j', async (fields, words, expected) => {
  const { writeWords, getSentFunctionCodes } = await createFixture(fields);

  expect((await writeWords(words)).readBack).toMatchObject({ status: 'ok', data: words });
  expect(getSentFunctionCodes()).toEqual(expected);
});

it('reports a read-back that differs', async () => {
  const { writeWords, slave } = await createFixture();
  slave.holdingRegisters.writeValues = () => true;

  expect(describeWrite(await writeWords([215]))).toMatchObject({
    severity: 'warning',
    message: 'It accepted 21.5 °C, but reads back 20.0 °C.',
  });
});

it('never repeats an unanswered write', async () => {
  const { writeWords, bus, getSentFunctionCodes } = await createFixture();
  bus.faults.dropNextResponse();

  await writeWords([215]);

  expect(getSentFunctionCodes()).toEqual([6, 3]);
});

it('reports that an unanswered write may have taken effect', async () => {
  const { writeWords, bus } = await createFixture();
  bus.faults.dropNextResponse();

  const { message } = describeWrite(await writeWords([215]));

  expect(message).toMatch(/^The write may or may not have taken effect.*now reads 21.5 °C.$/);
});

it('reports no success if the read-back fails', async () => {
  const { writeWords, slave } = await createFixture();
  slave.holdingRegisters.getValues = () => null;

  expect(describeWrite(await writeWords([215])).title).toBe('Written, but not read back');
});

it('neither sends nor lists a write that is cancelled while it waits', async () => {
  const { writeWords, writer, getSentFunctionCodes } = await createFixture();
  const controller = new AbortController();

  const write = writeWords([215], controller.signal);
  controller.abort();
  await write;

  expect(getSentFunctionCodes()).toEqual([]);
  expect(writer.writes.getState()).toEqual([]);
});

it('lists the old, new and read-back words, also after a stop', async () => {
  const { writeWords, writer, poller } = await createFixture();

  await writeWords([215]);
  poller.stop();

  expect(writer.writes.getState()).toMatchObject([
    { oldWords: [200], request: { values: [215] }, readBack: { data: [215] } },
  ]);
});

it('clears the list when polling starts again', async () => {
  const { writeWords, writer, poller, profile } = await createFixture();
  await writeWords([215]);
  poller.stop();

  poller.start(profile);

  expect(writer.writes.getState()).toEqual([]);
});
