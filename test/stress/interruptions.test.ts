import { dropLink } from './actions';
import { getHeldResources, getIdleResources, SETTLE_DURATION_MS } from './heldResources';
import { OPERATIONS } from './operations';
import { createStressContext } from './stressContext';

/** Before, during and after the first exchange, and within later ones. */
const INTERRUPTION_POINTS = [
  ...[0, 3, 12, 24, 31, 130, 940, 2800].map((timeMs) => ({ transport: 'usb', timeMs })),
  ...[0, 40, 1600].map((timeMs) => ({ transport: 'ble', timeMs })),
];

const DISCONNECTIONS = {
  'an unplug': dropLink,
  'an unplug and an immediate Reconnect': (context) => {
    dropLink(context);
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

describe.each(OPERATIONS)('$name', (operation) => {
  const { start, stop, continuesAfterBackground, waitsForReconnect } = operation;
  const interruptions = Object.entries({
    'a change of adapter': ({ connectAdapter }) => connectAdapter('cp2102'),
    ...(!waitsForReconnect && DISCONNECTIONS),
    ...(!continuesAfterBackground && { 'the background': suspendAndResumeApp }),
    ...(stop && { Stop: (context) => void stop(context) }),
  });

  it.each(interruptions)('ends idle and transmits nothing after %s', async (_name, interrupt) => {
    for (const point of INTERRUPTION_POINTS) {
      const context = await createStressContext(point.transport);
      const { connection, countWrites, fakeClock, otherMaster, serialPort, wireChecker } = context;
      const idleResources = getIdleResources(context);
      // The second call is the second tap of a double tap.
      const completion = Promise.all([start(context), start(context)]);
      await fakeClock.advanceTime(point.timeMs);
      otherMaster.stopPolling();
      const writeCount = countWrites();

      await interrupt(context);
      await fakeClock.advanceTime(SETTLE_DURATION_MS);

      expect({
        ...point,
        ...(await getHeldResources(context)),
        baudRate: (serialPort.config ?? connection.getState().config).baudRate,
        writeCount: countWrites(),
        violations: wireChecker.violations,
      }).toEqual({ ...point, ...idleResources, baudRate: 9600, writeCount, violations: [] });
      await fakeClock.runUntilSettled(completion, 0);
    }
  });
});

it.each([
  ['an unplug', 'paused'],
  ['an unplug in the background', 'paused'],
  ['an unplug and an immediate Reconnect', 'running'],
  ['Disconnect and an immediate Reconnect', 'running'],
])('after %s, a recording is %s, and Stop then leaves the app idle', async (name, status) => {
  const { start, stop } = OPERATIONS.find((operation) => operation.name === 'a recording');
  for (const point of INTERRUPTION_POINTS) {
    const context = await createStressContext(point.transport);
    const idleResources = getIdleResources(context);
    start(context);
    await context.fakeClock.advanceTime(point.timeMs);

    await DISCONNECTIONS[name](context);
    const writeCount = context.countWrites();
    await context.fakeClock.advanceTime(2000);

    expect({
      ...point,
      status: context.readingFeed.getState().status,
      hasTransmitted: context.countWrites() > writeCount,
      recordings: await context.recordingStorage.listRecordings(),
    }).toMatchObject({
      ...point,
      status,
      hasTransmitted: status === 'running',
      recordings: [{ isOpen: true }],
    });

    stop(context);
    await context.fakeClock.advanceTime(SETTLE_DURATION_MS);
    expect(await getHeldResources(context)).toEqual(idleResources);
  }
});
