import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { createLinkRows } from '../../models/report/linkRows';
import { countTotals } from '../../models/report/report';
import { captureReport } from './captureReport';

const SETPOINT = { label: 'Setpoint', scale: 0.1, unit: '°C', isWritable: true };
const WRITE_REQUEST = { slaveId: 1, fc: 6, address: 0, quantity: null, values: [215] };

/** Polls a setpoint of 20.0 °C once. */
async function createFixture() {
  const services = await startMonitorServices([SETPOINT], { pollMs: 60000 });
  const { platform, profile, registerWriter, requestQueue, writeHistoryStore } = services;
  const runTask = (task) => platform.fakeClock.runUntilSettled(task);
  await services.pollWords(200);
  return {
    ...services,
    runTask,
    writeValue: (text, device = profile) =>
      runTask(registerWriter.writeRegister(device, device.registers[0], text)),
    sendRequest: (fields = {}) => runTask(requestQueue.send({ ...WRITE_REQUEST, ...fields })),
    getRecords: (profileId = profile.id) => writeHistoryStore.getHistory(profileId).records,
  };
}

it('records a register write once, with its old, new and read-back values', async () => {
  const { writeValue, getRecords } = await createFixture();

  await writeValue('21.5');

  expect(getRecords()).toMatchObject([
    { oldText: '20.0 °C', newText: '21.5 °C', readBackText: '21.5 °C', outcome: 'written' },
  ]);
});

it('keeps a write and its slave after an edit of the slave ID and a new start', async () => {
  const { writeValue, getRecords, poller, profile, savedData } = await createFixture();
  await writeValue('21.5');

  poller.stop();
  savedData.profiles.setState([{ ...profile, slaveId: 2 }]);
  poller.start(profile.id);

  expect(getRecords()).toMatchObject([{ slaveId: 1 }]);
});

it('records a register write to a slave that the saved profile does not list', async () => {
  const { writeValue, getRecords, profile } = await createFixture();

  await writeValue('21.5', { ...profile, slaveId: 2 });

  expect(getRecords()).toMatchObject([{ slaveId: 2, oldText: null, outcome: 'written' }]);
});

it('records no old value from a reading that is not live', async () => {
  const { writeValue, getRecords, poller } = await createFixture();
  poller.stop();

  await writeValue('21.5');

  expect(getRecords()).toMatchObject([{ oldText: null, outcome: 'written' }]);
});

it.each([
  ['a whole register', {}, { label: 'Setpoint', newText: '21.5 °C', outcome: 'accepted' }],
  ['more than a register', { fc: 16, values: [1, 2] }, { newText: '1, 2 (raw)' }],
  ['an address outside the profile', { address: 9 }, { label: '', newText: '215 (raw)' }],
  ['a coil', { fc: 5, values: [1] }, { target: { fc: 1, address: 0 }, newText: 'ON' }],
  ['FC23', { fc: 23, quantity: 1, writeAddress: 4 }, { target: { fc: 3, address: 4 } }],
  ['a broadcast', { slaveId: 0 }, { slaveId: 0, outcome: 'broadcast' }],
  ['a vendor function', { fc: 'custom', functionCode: 0x42, data: [] }, { label: 'Function 0x42' }],
])('records a request for %s', async (_name, fields, expectedRecord) => {
  const { sendRequest, getRecords } = await createFixture();

  await sendRequest(fields);

  expect(getRecords()).toMatchObject([expectedRecord]);
});

it.each([
  ['a write to a slave of no profile', { slaveId: 2 }],
  ['Report Server ID', { fc: 'custom', functionCode: 17, data: [] }],
])('does not record %s', async (_name, fields) => {
  const { sendRequest, getRecords } = await createFixture();

  await sendRequest(fields);

  expect(getRecords()).toEqual([]);
});

it('does not record a write that was cancelled before its transmission', async () => {
  const { runTask, getRecords, requestQueue } = await createFixture();
  const controller = new AbortController();

  const result = requestQueue.send(WRITE_REQUEST, { signal: controller.signal });
  controller.abort();

  expect(await runTask(result)).toMatchObject({ wasTransmitted: false });
  expect(getRecords()).toEqual([]);
});

it('records a typed frame', async () => {
  const { runTask, requestQueue, getRecords } = await createFixture();

  await runTask(requestQueue.sendRaw(Uint8Array.of(1, 6, 0, 0, 0, 1, 0x48, 0x0a)));

  expect(getRecords()).toMatchObject([{ newText: '0.1 °C', outcome: 'accepted' }]);
});

it('records a write that an unplug interrupts as unconfirmed', async () => {
  const { writeValue, getRecords, platform, requestQueue } = await createFixture();
  requestQueue.on('transmit', () =>
    platform.fakeClock.setTimer(() => platform.serialPort.unplugAdapter(), 1),
  );

  await writeValue('21.5');

  expect(getRecords()).toMatchObject([{ outcome: 'unconfirmed', errorText: 'Interrupted' }]);
});

it('records an unanswered write of the old value as unconfirmed', async () => {
  const { writeValue, getRecords, slaves, requestQueue } = await createFixture();
  slaves[0].isSilent = true;
  requestQueue.on('result', () => (slaves[0].isSilent = false));

  await writeValue('20');

  expect(getRecords()).toMatchObject([{ outcome: 'unconfirmed', readBackText: '20.0 °C' }]);
});

it('counts rejected and unanswered writes as failures and as link errors', async () => {
  const services = await createFixture();
  await services.sendRequest();
  await services.sendRequest({ fc: 'custom', functionCode: 0x42, data: [] });
  services.slaves[0].isSilent = true;
  await services.sendRequest();

  const report = captureReport(services, services.profile);

  expect(countTotals(report)).toMatchObject({ written: 1, fail: 2 });
  expect(createLinkRows(report)).toMatchObject([
    {
      readCount: 1,
      writeCount: 3,
      successCount: 2,
      errorCount: 2,
      causes: ['1 × Exception 01, illegal function (write)', '1 × No response (write)'],
    },
  ]);
});

describe('with another profile of the same slave ID', () => {
  async function createProfiles() {
    const services = await createFixture();
    const { profile, savedData, getRecords, writeHistoryStore: store } = services;
    const profiles = [profile, { ...profile, id: 'otherSite' }];
    savedData.profiles.setState(profiles);
    return {
      ...services,
      getCounts: () => profiles.map(({ id }) => getRecords(id).length),
      getUnassignedCounts: () => profiles.map((item) => store.listUnassignedRecords(item).length),
      assignOldestRecord: (isIncluded) =>
        store.assignRecords(
          profile,
          new Map([[store.listUnassignedRecords(profile)[0].ts, isIncluded]]),
        ),
    };
  }

  async function sendWithoutPolling(fields = {}) {
    const services = await createProfiles();
    services.poller.stop();
    await services.sendRequest(fields);
    return services;
  }

  it('assigns a request to the polled profile only', async () => {
    const { sendRequest, getCounts, getUnassignedCounts } = await createProfiles();

    await sendRequest();

    expect(getCounts()).toEqual([1, 0]);
    expect(getUnassignedCounts()).toEqual([0, 0]);
  });

  it('leaves a request unassigned once polling has stopped', async () => {
    const { getCounts, getUnassignedCounts } = await sendWithoutPolling();

    expect(getCounts()).toEqual([0, 0]);
    expect(getUnassignedCounts()).toEqual([1, 1]);
  });

  it('does not offer an unassigned write to another slave', async () => {
    const { getUnassignedCounts } = await sendWithoutPolling({ slaveId: 2 });

    expect(getUnassignedCounts()).toEqual([0, 0]);
  });

  it('no longer offers an included write to any profile', async () => {
    const { assignOldestRecord, getUnassignedCounts } = await sendWithoutPolling();

    assignOldestRecord(true);

    expect(getUnassignedCounts()).toEqual([0, 0]);
  });

  it('still offers an excluded write to the other profile', async () => {
    const { assignOldestRecord, getCounts, getUnassignedCounts } = await sendWithoutPolling();

    assignOldestRecord(false);

    expect(getCounts()).toEqual([0, 0]);
    expect(getUnassignedCounts()).toEqual([0, 1]);
  });

  it('lists an included write before the later ones', async () => {
    const { assignOldestRecord, writeValue, getRecords } = await sendWithoutPolling();
    await writeValue('23');

    assignOldestRecord(true);

    expect(getRecords()).toMatchObject([{ newText: '21.5 °C' }, { newText: '23.0 °C' }]);
  });

  it('lists an included write after one that preceded its last repetition', async () => {
    const { assignOldestRecord, writeValue, sendRequest, getRecords } = await sendWithoutPolling();
    await writeValue('23');
    await sendRequest();

    assignOldestRecord(true);

    expect(getRecords()).toMatchObject([{ newText: '23.0 °C' }, { newText: '21.5 °C', count: 2 }]);
  });
});

it('saves a series of writes twice: after the first, and on entering the background', async () => {
  const { sendRequest, savedData, lifecycle } = await createFixture();
  const savedCounts = [];
  savedData.writeHistories.subscribe(() =>
    savedCounts.push(savedData.writeHistories.getState()[0].records[0].count),
  );

  for (let index = 0; index < 20; index++) {
    await sendRequest();
  }
  lifecycle.enterBackground();

  expect(savedCounts).toEqual([1, 20]);
});

it('deletes the history with its profile', async () => {
  const { sendRequest, savedData } = await createFixture();
  await sendRequest();

  savedData.profiles.setState([]);

  expect(savedData.writeHistories.getState()).toEqual([]);
});

it('dates a write at its transmission, although the background delays its result', async () => {
  const { clock, platform, requestQueue, slaves, getRecords } = await createFixture();
  await platform.fakeClock.advanceTime(1000);
  const expectedTs = clock.getEpochMs();
  slaves[0].isSilent = true;

  void requestQueue.send(WRITE_REQUEST);
  await platform.fakeClock.advanceTime(100);
  platform.lifecycle.enterBackground();
  await platform.fakeClock.advanceTime(600_000);
  platform.lifecycle.enterForeground();
  await platform.fakeClock.advanceTime(3000);

  expect(getRecords()).toMatchObject([{ ts: expectedTs }]);
});
