import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createForegroundServiceFixture } from '../native/createForegroundServiceFixture';
import { recordEvents } from '../native/recordEvents';

const FIRST = { title: 'Listening', text: 'CH340' };
const SECOND = { title: 'Recording', text: 'FTDI' };

function createFakeSubject() {
  const { fakeClock: clock, lifecycle, foregroundService: service } = createFakePlatform();
  return {
    clock,
    lifecycle,
    service,
    crashes: [],
    setStartDenied: (isStartDenied) => (service.isStartDenied = isStartDenied),
    getNotification: () => service.notification,
    pressNotification: () => service.pressNotification(),
  };
}

function createNativeSubject(startFailure) {
  const { clock, lifecycle, service, android } = createForegroundServiceFixture();
  return {
    clock,
    lifecycle,
    service,
    crashes: android.crashes,
    setStartDenied: (isStartDenied) => (android.startFailure = isStartDenied ? startFailure : null),
    getNotification: ({ notification } = android) =>
      notification && { title: notification.taskTitle, text: notification.taskDesc },
    pressNotification: () => android.pressNotification(),
  };
}

describe.each([
  ['FakeForegroundService', createFakeSubject],
  ['NativeForegroundService, where a refusal rejects', () => createNativeSubject('rejected')],
  ['NativeForegroundService, where a refusal is silent', () => createNativeSubject('silent')],
])('%s', (_name, createSubject) => {
  let subject;
  const startService = (notification = FIRST) =>
    subject.clock.runUntilSettled(subject.service.start(notification));

  beforeEach(() => {
    subject = createSubject();
  });

  afterEach(() => expect(subject.crashes).toEqual([]));

  it('shows its notification by the time that start() resolves', async () => {
    expect(await startService()).toBe(true);
    expect(subject.getNotification()).toEqual(FIRST);
  });

  it('changes its notification', async () => {
    await startService();
    await subject.service.updateNotification(SECOND);
    expect(subject.getNotification()).toEqual(SECOND);
  });

  it('can stop as soon as it has started', async () => {
    await startService();
    await subject.service.stop();
    expect(subject.getNotification()).toBeNull();
  });

  it('starts again after a stop', async () => {
    await startService();
    await subject.service.stop();
    expect(await startService(SECOND)).toBe(true);
    await subject.clock.advanceTime(60_000);
    expect(subject.getNotification()).toEqual(SECOND);
  });

  it('shows no notification for an update after a stop', async () => {
    await startService();
    await subject.service.stop();
    await subject.service.updateNotification(SECOND);
    expect(subject.getNotification()).toBeNull();
  });

  it('reports a denial', async () => {
    subject.setStartDenied(true);
    expect(await startService()).toBe(false);
  });

  it('ignores an update after a denial', async () => {
    subject.setStartDenied(true);
    await startService();
    await subject.service.updateNotification(SECOND);
    expect(subject.getNotification()).toBeNull();
  });

  it('starts after an earlier denial', async () => {
    subject.setStartDenied(true);
    await startService();
    subject.setStartDenied(false);
    expect(await startService()).toBe(true);
  });

  it('waits for the foreground before it starts', async () => {
    subject.lifecycle.enterBackground();
    const result = subject.service.start(FIRST);
    await subject.clock.advanceTime(60_000);
    expect(subject.getNotification()).toBeNull();

    subject.lifecycle.enterForeground();
    expect(await subject.clock.runUntilSettled(result)).toBe(true);
  });

  it('reports a tap on its notification, also after an update', async () => {
    const events = recordEvents(subject.service, ['notificationPress']);
    await startService();
    await subject.service.updateNotification(SECOND);
    subject.pressNotification();
    expect(events).toEqual([['notificationPress']]);
  });
});
