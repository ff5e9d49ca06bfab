import {
  playTraffic,
  READ_0,
  READ_1,
  repeatSteps,
  startListening,
  startProfileListener,
  VALUE_7,
  VALUE_9,
} from '../../../test/helpers/services/listening';

const READ_0_AND_1 = '01 03 00 00 00 02';
const WRITE_0 = '01 06 00 00 00 05';

describe('a register', () => {
  it('is not assembled from words of two reads', async () => {
    const { receiveTraffic, getEntry } = await startProfileListener({ dataType: 'uint32' });

    await receiveTraffic(...repeatSteps(3, READ_0, VALUE_7, READ_1, VALUE_9, 900));

    expect(getEntry()).toMatchObject({ reading: null, unreadCause: 'partlyRequested' });
  });

  it('is scaled by an exponent in the same response', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener({ scaleFactorAddress: 1 });

    await receiveTraffic(READ_0_AND_1, '01 03 04 00 FD FF FF');

    expect(getLiveValues()).toEqual([25.3]);
  });

  it('is marked while the master reads only other tables, addresses or slaves', async () => {
    const { receiveTraffic, readingFeed } = await startProfileListener(
      0,
      1,
      { fc: 4 },
      { slaveId: 2 },
    );

    await receiveTraffic(READ_0, VALUE_7);

    expect([...readingFeed.readings.unrequestedIds.getState()]).toEqual(['r1', 'r2', 'r3']);
  });
});

describe('an exponent in another request', () => {
  const EXPONENT_MINUS_1 = '01 03 02 FF FF';
  const READ_VALUE = [READ_0, 20, VALUE_7];
  const READ_EXPONENT = [READ_1, 20, EXPONENT_MINUS_1];

  it.each([
    ['after', [...READ_VALUE, ...READ_EXPONENT]],
    ['before', [...READ_EXPONENT, ...READ_VALUE]],
  ])('applies if it is read directly %s the value', async (_, steps) => {
    const { receiveTraffic, getEntry } = await startProfileListener({ scaleFactorAddress: 1 });

    await receiveTraffic(...repeatSteps(3, ...steps, 10_000));

    expect(getEntry()).toMatchObject({ reading: { value: 0.7 }, isLive: true });
    expect(getEntry().unreadCause).toBeUndefined();
  });

  it('is not applied to a value from before it changed', async () => {
    const { receiveTraffic, readingFeed } = await startProfileListener({ scaleFactorAddress: 1 });
    const values = new Set();
    readingFeed.on('readings', (readings) => readings.forEach(({ value }) => values.add(value)));

    await receiveTraffic(...repeatSteps(3, ...READ_VALUE, ...READ_EXPONENT, 900));
    await receiveTraffic(...READ_VALUE, READ_1, 20, '01 03 02 00 00');

    expect([...values]).toEqual([0.7]);
  });

  it.each([
    ['it is read only once', [...READ_EXPONENT, ...repeatSteps(3, ...READ_VALUE, 900)]],
    ['the value is 20 s old', [...READ_EXPONENT, ...READ_VALUE, 20_000, ...READ_EXPONENT]],
    [
      'the value is written in between',
      repeatSteps(3, ...READ_VALUE, WRITE_0, WRITE_0, ...READ_EXPONENT, 900),
    ],
  ])('yields no reading if %s', async (_, steps) => {
    const { receiveTraffic, getEntry } = await startProfileListener({ scaleFactorAddress: 1 });

    await receiveTraffic(...steps);

    expect(getEntry()).toMatchObject({ reading: null, unreadCause: 'partlyRequested' });
  });
});

describe('a value', () => {
  it('stops being live when the master stops polling', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);

    await receiveTraffic(READ_0, VALUE_7, ...repeatSteps(6, READ_1, VALUE_9, 1000));

    expect(getLiveValues()).toEqual([null, 9]);
  });

  it('stays live between the reads of a slow master', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0);

    await receiveTraffic(...repeatSteps(2, READ_0, VALUE_7, 30_000));

    expect(getLiveValues()).toEqual([7]);
  });

  it('from before the profile was chosen is shown, but not as live', async () => {
    const { platform, readingFeed, startListener } = await startListening([0]);
    await playTraffic(platform, [READ_0, VALUE_7, 500]);

    await startListener();

    expect(readingFeed.readings.getEntry('r0')).toMatchObject({
      reading: { value: 7 },
      isLive: false,
    });
  });

  it.each([
    ['a write', [WRITE_0, WRITE_0], [null, 9]],
    ['a broadcast', ['00 06 00 00 00 05'], [null, 9]],
    ['a rejected write', [WRITE_0, '01 86 03'], [7, 9]],
    [
      'an FC23 that writes it and reads the adjacent register',
      ['01 17 00 01 00 01 00 00 00 01 02 00 05', '01 17 02 00 0A'],
      [null, 10],
    ],
    [
      'an FC23 that writes and reads it',
      ['01 17 00 00 00 01 00 00 00 01 02 00 05', '01 17 02 00 04'],
      [4, 9],
    ],
  ])('is live only if it is known after %s', async (_, steps, expectedValues) => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);

    await receiveTraffic(READ_0, VALUE_7, READ_1, VALUE_9, ...steps);

    expect(getLiveValues()).toEqual(expectedValues);
  });

  it('fails after three unanswered reads, and not after one', async () => {
    const { receiveTraffic, getEntry } = await startProfileListener(0);

    await receiveTraffic(READ_0, VALUE_7, ...repeatSteps(2, READ_0, 300));
    expect(getEntry()).toMatchObject({ reading: { status: 'ok' }, isLive: true });

    await receiveTraffic(...repeatSteps(2, READ_0, 300));
    expect(getEntry().reading.status).toBe('timeout');
  });
});

it('reports a write that the master repeats in every cycle once', async () => {
  const { receiveTraffic, readingFeed } = await startProfileListener(0);
  const writtenValues = [];
  readingFeed.on('write', ({ values }) => writtenValues.push(values));

  await receiveTraffic(...repeatSteps(3, WRITE_0, WRITE_0, 500), '00 06 00 00 00 06');

  expect(writtenValues).toEqual([[5], [6]]);
});

it.each([
  ['a write of another value to a part of it', '01 06 00 00 00 00', [[1, 50], [0], [1, 50]]],
  ['a broadcast of another value', '00 06 00 00 00 00', [[1, 50], [0], [1, 50]]],
  ['a write of the same value', '01 06 00 01 00 32', [[1, 50], [50]]],
  ['a write to another address', '01 06 00 02 00 00', [[1, 50], [0]]],
])('reports a repeated block write only if it undoes %s', async (_, otherWrite, expectedValues) => {
  const { receiveTraffic, readingFeed } = await startProfileListener(0, 1);
  const blockWrite = ['01 10 00 00 00 02 04 00 01 00 32', '01 10 00 00 00 02', 5000];
  const writtenValues = [];
  readingFeed.on('write', ({ values }) => writtenValues.push(values));

  await receiveTraffic(...blockWrite, otherWrite, otherWrite, 5000, ...blockWrite);

  expect(writtenValues).toEqual(expectedValues);
});

it('reports the first write after the traffic is cleared', async () => {
  const { receiveTraffic, readingFeed, sniffer } = await startProfileListener(0);
  const writtenValues = [];
  readingFeed.on('write', ({ values }) => writtenValues.push(values));
  await receiveTraffic(WRITE_0, WRITE_0);

  sniffer.clearTraffic();
  await receiveTraffic(...repeatSteps(2, '01 06 00 00 00 06'));

  expect(writtenValues).toEqual([[5], [6]]);
});

it('reports a write that the master was already repeating when the profile was chosen', async () => {
  const { platform, readingFeed, startListener } = await startListening([0]);
  const handleWrite = jest.fn();
  readingFeed.on('write', handleWrite);
  await playTraffic(platform, [WRITE_0, WRITE_0, 500]);

  await startListener();
  await playTraffic(platform, repeatSteps(2, WRITE_0, WRITE_0, 500));

  expect(handleWrite).toHaveBeenCalledTimes(1);
});

it('ends a cycle at the master’s last read of it, and counts a retry as part of it', async () => {
  const { receiveTraffic, readingFeed } = await startProfileListener(0, 1);
  const cycles = [];
  readingFeed.on('cycle', (readings, ageMs) =>
    cycles.push([readings.size, Math.round(ageMs / 1000)]),
  );

  await receiveTraffic(READ_0, VALUE_7, READ_1, 300, READ_1, VALUE_9, 3000, READ_0, VALUE_7);

  expect(cycles).toEqual([[2, 3]]);
});

it.each([
  ['Listen stops', ({ sniffer }) => sniffer.stop()],
  ['the adapter is unplugged', ({ platform }) => platform.serialPort.unplugAdapter()],
])('stops, with no timer left, when %s', async (_, interrupt) => {
  const services = await startProfileListener(0);
  await services.receiveTraffic(READ_0, VALUE_7);

  await interrupt(services);
  await services.receiveTraffic();

  expect(services.readingFeed.getActiveId()).toBeNull();
  expect(services.platform.clock.getPendingTimerCount()).toBe(0);
});
