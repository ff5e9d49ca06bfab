import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { Connection } from '../connection/Connection';
import { Store } from '../Store';
import { BackgroundActivities } from './BackgroundActivities';

const RECORDING = { kind: 'recording', profileId: 'boiler', profileName: 'Boiler' };
const CAPTURE = { kind: 'capture' };

async function createFixture() {
  const platform = createFakePlatform();
  const connection = new Connection(platform);
  await connection.connectBle({ id: platform.simulator.bleModules.nus.id, name: 'Module' });
  const activities = new BackgroundActivities(platform, connection);
  const stores = [new Store(null), new Store(null)];
  stores.forEach((store) => activities.registerActivity(store, (activity) => activity));

  function setActivities(...values) {
    stores.forEach((store, index) => store.setState(values[index] ?? null));
    return platform.fakeClock.advanceTime(0);
  }
  return { ...platform, activities, setActivities };
}

it('lists every activity in one notification', async () => {
  const { foregroundService, setActivities } = await createFixture();
  await setActivities(null, CAPTURE);
  await setActivities(RECORDING, CAPTURE);
  expect(foregroundService.notification).toEqual({
    title: 'Recording Boiler · Capturing to a file',
    text: 'Connected to Module. Tap to open.',
  });
});

it('stops the service and its timer with the last activity', async () => {
  const { foregroundService, clock, setActivities } = await createFixture();
  await setActivities(RECORDING, CAPTURE);
  await setActivities(RECORDING);
  expect(foregroundService.isRunning()).toBe(true);

  await setActivities();
  expect(foregroundService.isRunning()).toBe(false);
  expect(clock.getPendingTimerCount()).toBe(0);
});

it('stops a service whose activity ended while it was starting', async () => {
  const { foregroundService, lifecycle, fakeClock, setActivities } = await createFixture();
  lifecycle.enterBackground();
  await setActivities(RECORDING);
  await setActivities();

  lifecycle.enterForeground();
  await fakeClock.advanceTime(0);

  expect(foregroundService.isRunning()).toBe(false);
});

it('changes the notification when the link drops', async () => {
  const { foregroundService, bleSerial, fakeClock, setActivities } = await createFixture();
  await setActivities(RECORDING);

  bleSerial.dropLink();
  await fakeClock.advanceTime(0);

  expect(foregroundService.notification).toEqual({
    title: 'Module is disconnected',
    text: 'Paused until you reconnect: Recording Boiler',
  });
});

it('reports no problem after hours in the background', async () => {
  const { activities, lifecycle, fakeClock, setActivities } = await createFixture();
  await setActivities(RECORDING);

  lifecycle.enterBackground();
  await fakeClock.advanceTime(8 * 3_600_000);
  lifecycle.enterForeground();

  expect(activities.getState()).toEqual({ status: 'running', problem: null });
});

it('keeps the screen on after a denial, until the last activity ends', async () => {
  const { foregroundService, display, setActivities } = await createFixture();
  foregroundService.isStartDenied = true;
  await setActivities(RECORDING);
  expect(display.isKeptAwake()).toBe(true);

  await setActivities();
  expect(display.isKeptAwake()).toBe(false);
});

it('reports a denial once for overlapping activities', async () => {
  const { foregroundService, activities, setActivities } = await createFixture();
  foregroundService.isStartDenied = true;
  await setActivities(RECORDING);
  expect(activities.getState().problem).toEqual({ cause: 'denied' });

  activities.dismissProblem();
  await setActivities(RECORDING, CAPTURE);
  expect(activities.getState()).toEqual({ status: 'denied', problem: null });
});

it('does not start a denied service again when the link drops', async () => {
  const { foregroundService, bleSerial, fakeClock, setActivities } = await createFixture();
  foregroundService.isStartDenied = true;
  await setActivities(RECORDING);
  foregroundService.isStartDenied = false;

  bleSerial.dropLink();
  await fakeClock.advanceTime(0);

  expect(foregroundService.isRunning()).toBe(false);
});

it('reports no suspension when the clock is set forward in the foreground', async () => {
  const { activities, fakeClock, setActivities } = await createFixture();
  await setActivities(RECORDING);

  fakeClock.setEpochMs(fakeClock.getEpochMs() + 3_600_000);
  await fakeClock.advanceTime(10_000);

  expect(activities.getState()).toEqual({ status: 'running', problem: null });
});
