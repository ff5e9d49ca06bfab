import { SecondMaster } from '../../../dev/simulator/SecondMaster';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { READ_REQUEST } from '../../../test/helpers/data/requests';
import { startRecording, stopAndReadRecording } from '../../../test/helpers/services/recording';
import { getDefaultControlLines } from '../../models/connection/usbDevice';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';
import { Repeater } from '../bus/Repeater';

const WRITE = { slaveId: 1, fc: 6, address: 0, quantity: 1, values: [99] };

/** Ends with three rows, half a second after the last. Each row has the value 10. */
async function recordThreeRows(options = {}) {
  const services = await startRecording([0], {}, options);
  const { platform, connection, slaves } = services;
  const advanceTime = (durationMs) => platform.fakeClock.advanceTime(durationMs);

  async function connectAdapter(index, config = DEFAULT_SERIAL_CONFIG) {
    const device = (await platform.serialPort.listDevices())[index];
    await platform.fakeClock.runUntilSettled(
      connection.connectUsb(device, config, getDefaultControlLines(device)),
    );
  }

  async function stopAndRead() {
    const { cells, eventTexts } = await stopAndReadRecording(services);
    return { cells, eventTexts };
  }

  slaves[0].holdingRegisters.setValues(0, [10]);
  await advanceTime(2500);
  return { ...services, slave: slaves[0], advanceTime, connectAdapter, stopAndRead };
}

describe('in the background', () => {
  it('continues recording, with no gap', async () => {
    const { lifecycle, advanceTime, stopAndRead } = await recordThreeRows();
    // A request is outstanding at this moment.
    await advanceTime(510);

    lifecycle.enterBackground();
    await advanceTime(59_500);

    expect(await stopAndRead()).toEqual({ cells: Array(63).fill('10'), eventTexts: [] });
  });

  it.each([
    ['a write', (queue) => queue.send(WRITE)],
    ['a read of another sender', (queue) => queue.send(READ_REQUEST)],
    ['raw bytes', (queue) => queue.sendRaw(Uint8Array.of(1))],
    ['a transaction', (queue) => queue.runTransaction((send) => send(WRITE))],
  ])('rejects %s', async (_name, send) => {
    const { lifecycle, requestQueue } = await recordThreeRows();
    lifecycle.enterBackground();
    expect(await send(requestQueue)).toMatchObject({ reason: 'background', wasTransmitted: false });
  });

  it('rejects a write even from the background reader', async () => {
    const { lifecycle, requestQueue, advanceTime } = await recordThreeRows();
    const { signal } = new AbortController();
    lifecycle.enterBackground();

    requestQueue.setBackgroundReader(signal);
    const pendingResult = requestQueue.send(WRITE, { signal });
    await advanceTime(1000);

    expect(await pendingResult).toMatchObject({ reason: 'background' });
  });

  it.each([
    ['recognition', ({ deviceRecognizer }) => deviceRecognizer.start(1)],
    ['acting as a device', ({ slaveServer }) => slaveServer.start('boiler')],
  ])('does not start %s, and continues recording', async (_name, startTool) => {
    const services = await recordThreeRows();
    services.lifecycle.enterBackground();

    await startTool(services);

    expect(services.requestQueue.lockPurpose.getState()).toBeNull();
    expect(services.recorder.getState().isRecording).toBe(true);
  });

  it('stops a Repeat', async () => {
    const services = await recordThreeRows();
    const repeater = new Repeater(services);
    repeater.start((signal) => services.requestQueue.send(READ_REQUEST, { signal }), 1000);

    services.lifecycle.enterBackground();

    expect(repeater.getState()).toBe(false);
  });

  it('stops the service and the reads when the disk is full', async () => {
    const { lifecycle, platform, readingFeed, advanceTime } = await recordThreeRows();
    lifecycle.enterBackground();

    platform.recordingFiles.isDiskFull = true;
    await advanceTime(3000);

    expect(platform.foregroundService.notification).toBeNull();
    expect(readingFeed.getState().pauseReason).toBe('background');
  });
});

it.each([
  ['Paused in the background. Resumed after 10 min 0 s', true],
  [
    expect.stringMatching(/^App suspended, or clock set forward. Resumed after 10 min [01] s$/),
    false,
  ],
])('marks the gap as %s if the service is denied (%s) or killed', async (text, isServiceDenied) => {
  const { lifecycle, platform, advanceTime, stopAndRead } = await recordThreeRows({
    isServiceDenied,
  });
  lifecycle.enterBackground();

  platform.foregroundService.killService();
  await advanceTime(600_000);
  lifecycle.enterForeground();
  await advanceTime(500);

  expect(await stopAndRead()).toEqual({ cells: ['10', '10', '10', '', '10'], eventTexts: [text] });
});

it('marks a suspension that ends with a dropped adapter', async () => {
  const { lifecycle, platform, advanceTime, stopAndRead } = await recordThreeRows();
  lifecycle.enterBackground();
  platform.foregroundService.killService();
  await advanceTime(30_000);

  platform.serialPort.unplugAdapter();
  await advanceTime(5000);

  expect((await stopAndRead()).eventTexts).toEqual([
    'App suspended, or clock set forward. Resumed after 30 s',
    'Disconnected. For at least 5 s',
  ]);
});

describe('after a dropped adapter', () => {
  let services;

  beforeEach(async () => {
    services = await recordThreeRows();
    services.platform.serialPort.unplugAdapter();
    await services.advanceTime(1000);
    services.platform.serialPort.replugAdapter();
    await services.advanceTime(29_000);
  });

  it('changes the notification, and does not reconnect automatically', () => {
    expect(services.platform.foregroundService.notification.title).toBe('CH340 is disconnected');
    expect(services.connection.isConnected()).toBe(false);
  });

  it('resumes the same recording on Reconnect, with the gap marked', async () => {
    await services.platform.fakeClock.runUntilSettled(services.connection.reconnect());
    await services.advanceTime(500);

    expect(await services.stopAndRead()).toEqual({
      cells: ['10', '10', '10', '', '10'],
      eventTexts: ['Disconnected. Reconnected after 30 s'],
    });
  });

  it('records a reconnection at other serial settings as a change of them', async () => {
    await services.connectAdapter(0, { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 });

    expect((await services.stopAndRead()).eventTexts).toContain(
      'Serial settings changed to 19200 8N1. On this phone',
    );
  });

  it('ends, and sends nothing, if another adapter connects', async () => {
    const handleTransmit = jest.fn();
    services.requestQueue.on('transmit', handleTransmit);

    await services.connectAdapter(1);
    await services.advanceTime(2000);

    expect(services.recorder.getState().endReason).toBe('disconnected');
    expect(handleTransmit).not.toHaveBeenCalled();
  });

  it('stops polling and the service when the recording is ended', async () => {
    await services.stopAndRead();

    expect(services.readingFeed.getState().status).toBe('stopped');
    expect(services.platform.foregroundService.notification).toBeNull();
  });
});

it('saves a pause for another master as an event, and resumes when that master stops', async () => {
  const { platform, lifecycle, advanceTime, stopAndRead } = await recordThreeRows();
  const secondMaster = new SecondMaster(platform.fakeClock, platform.bus, DEFAULT_SERIAL_CONFIG, [
    { ...READ_REQUEST, slaveId: 37 },
  ]);
  lifecycle.enterBackground();

  secondMaster.startPolling();
  await advanceTime(10_000);
  secondMaster.stopPolling();
  await advanceTime(120_000);

  const { cells, eventTexts } = await stopAndRead();
  expect(eventTexts).toContainEqual(expect.stringMatching(/^Paused for another master. Resumed/));
  expect(cells.join()).toMatch(/^10,10,10,(,10)+$/);
});

it('says in the notification that it is paused for another master', async () => {
  const { platform, lifecycle, advanceTime } = await recordThreeRows();
  const requests = [{ ...READ_REQUEST, slaveId: 37 }];
  lifecycle.enterBackground();

  new SecondMaster(
    platform.fakeClock,
    platform.bus,
    DEFAULT_SERIAL_CONFIG,
    requests,
  ).startPolling();
  await advanceTime(10_000);

  expect(platform.foregroundService.notification.text).toBe(
    'Paused for another master. Tap to open.',
  );
});

it('starts with an outage that is already ongoing', async () => {
  const { slave, recorder, advanceTime, stopAndRead } = await recordThreeRows();
  recorder.stop();
  slave.isSilent = true;
  await advanceTime(10_000);

  recorder.start('zeroBased');
  await advanceTime(5000);

  expect((await stopAndRead()).eventTexts).toEqual(['Slave 1 did not answer. For at least 5 s']);
});

it('records a change of the serial settings as an event', async () => {
  const { connection, platform, stopAndRead } = await recordThreeRows();

  await platform.fakeClock.runUntilSettled(
    connection.setConfig({ ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 }),
  );

  expect((await stopAndRead()).eventTexts).toEqual([
    'Serial settings changed to 19200 8N1. On this phone',
  ]);
});

it('shows the new name of a renamed profile in the notification', async () => {
  const { savedData, platform, advanceTime } = await recordThreeRows();

  savedData.profiles.setState([buildProfile([0], { name: 'Chiller' })]);
  await advanceTime(0);

  expect(platform.foregroundService.notification.title).toBe('Recording Chiller');
});
