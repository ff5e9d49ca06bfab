import { createStressContext, OPERATIONS } from './operations';

/** Before, during and after the first exchange, and within later ones. */
const INTERRUPTION_TIMES_MS = { usb: [0, 3, 12, 24, 31, 130, 1010, 1600], ble: [0, 40, 1600] };
const SETTLE_DURATION_MS = 20_000;

const IDLE_STATE = {
  lockPurpose: null,
  timerCount: 0,
  isKeptAwake: false,
  baudRate: 9600,
  activeServices: [],
};

function dropLink({ serialPort, bleSerial }) {
  serialPort.unplugAdapter();
  bleSerial.dropLink();
}

const DISCONNECTIONS = {
  'an unplug': dropLink,
  'an unplug and an immediate Reconnect': (context) => {
    dropLink(context);
    context.serialPort.replugAdapter();
    return context.connection.reconnect();
  },
  'Disconnect and an immediate Reconnect': ({ connection }) =>
    Promise.all([connection.disconnect(), connection.reconnect()]),
  'an unplug in the background': async (context) => {
    context.lifecycle.enterBackground();
    await context.fakeClock.advanceTime(SETTLE_DURATION_MS);
    dropLink(context);
    context.lifecycle.enterForeground();
  },
};

async function suspendAndResumeApp({ fakeClock, lifecycle }) {
  lifecycle.enterBackground();
  await fakeClock.advanceTime(SETTLE_DURATION_MS);
  lifecycle.enterForeground();
}

async function getActivity(context) {
  const isActiveByService = {
    deviceScanner: context.deviceScanner.getState().status === 'running',
    registerScanner: context.registerScanner.getState().status === 'running',
    sniffer: context.sniffer.getState().status !== 'stopped',
    poller: context.readingFeed.getState().status !== 'stopped',
    readings: context.readingFeed.readings.getEntry('r0').isLive,
    alarmTracker: context.alarmTracker.alarmIds.getState().length > 0,
    recorder: context.recorder.getState().isRecording,
    recordingStorage: (await context.recordingStorage.listRecordings()).some((file) => file.isOpen),
    repeater: context.repeater.getState(),
    builderSender: context.builderSender.getState().isWaiting,
    quickMessageRunner: context.quickMessageRunner.getState().some((run) => run.isRunning),
  };
  return {
    lockPurpose: context.requestQueue.lockPurpose.getState(),
    timerCount: context.clock.getPendingTimerCount(),
    isKeptAwake: context.display.isKeptAwake(),
    baudRate: (context.serialPort.config ?? context.connection.getState().config).baudRate,
    activeServices: Object.keys(isActiveByService).filter((name) => isActiveByService[name]),
  };
}

function countListeners({ connection, requestQueue, lifecycle }) {
  return [connection, connection.store, requestQueue, lifecycle].flatMap(({ events }) =>
    Object.values(events.events).flat(),
  ).length;
}

describe.each(OPERATIONS)('$name', (operation) => {
  const { start, stop, continuesAfterBackground, waitsForReconnect } = operation;
  const interruptions = Object.entries({
    'a change of adapter': (context) => context.connectOtherAdapter(),
    ...(!waitsForReconnect && DISCONNECTIONS),
    ...(!continuesAfterBackground && { 'the background': suspendAndResumeApp }),
    ...(stop && { Stop: (context) => void stop(context) }),
  });

  it.each(interruptions)('ends idle and transmits nothing after %s', async (_name, interrupt) => {
    for (const [transport, timesMs] of Object.entries(INTERRUPTION_TIMES_MS)) {
      for (const timeMs of timesMs) {
        const context = await createStressContext(transport);
        const listenerCount = countListeners(context);
        // The second call is the second tap of a double tap.
        const completion = Promise.all([start(context), start(context)]);
        await context.fakeClock.advanceTime(timeMs);
        const writeCount = context.countWrites();

        await interrupt(context);
        await context.fakeClock.advanceTime(SETTLE_DURATION_MS);

        expect({
          transport,
          timeMs,
          ...(await getActivity(context)),
          listenerCount: countListeners(context),
          writeCount: context.countWrites(),
        }).toEqual({ transport, timeMs, ...IDLE_STATE, listenerCount, writeCount });
        await context.fakeClock.runUntilSettled(completion, 0);
      }
    }
  });
});

it.each([
  ['an unplug', 'paused'],
  ['an unplug in the background', 'paused'],
  ['an unplug and an immediate Reconnect', 'running'],
  ['Disconnect and an immediate Reconnect', 'running'],
])('after %s, a recording is %s, and Stop then leaves the app idle', async (name, status) => {
  const { start, stop } = OPERATIONS.find(({ waitsForReconnect }) => waitsForReconnect);
  for (const [transport, timesMs] of Object.entries(INTERRUPTION_TIMES_MS)) {
    for (const timeMs of timesMs) {
      const context = await createStressContext(transport);
      const listenerCount = countListeners(context);
      start(context);
      await context.fakeClock.advanceTime(timeMs);

      await DISCONNECTIONS[name](context);
      const writeCount = context.countWrites();
      await context.fakeClock.advanceTime(2000);

      expect({
        transport,
        timeMs,
        status: context.readingFeed.getState().status,
        hasTransmitted: context.countWrites() > writeCount,
        recordings: await context.recordingStorage.listRecordings(),
      }).toMatchObject({
        transport,
        timeMs,
        status,
        hasTransmitted: status === 'running',
        recordings: [{ isOpen: true }],
      });

      stop(context);
      await context.fakeClock.advanceTime(SETTLE_DURATION_MS);
      expect(await getActivity(context)).toEqual(IDLE_STATE);
      expect(countListeners(context)).toBe(listenerCount);
    }
  }
});
