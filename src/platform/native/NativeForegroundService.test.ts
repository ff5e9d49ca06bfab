import { Linking } from 'react-native';

import { createForegroundServiceFixture } from '../../../test/native/createForegroundServiceFixture';

function startService({ clock, service }) {
  return clock.runUntilSettled(service.start({ title: 'Listening', text: 'CH340' }));
}

it('keeps a headless task pending from start to stop', async () => {
  const fixture = createForegroundServiceFixture();
  await startService(fixture);
  await fixture.clock.advanceTime(60_000);
  expect(fixture.android.pendingTaskCount).toBe(1);

  await fixture.clock.runUntilSettled(fixture.service.stop());
  expect(fixture.android.pendingTaskCount).toBe(0);
});

it('ends a service that starts after the timeout, but not before it runs', async () => {
  const fixture = createForegroundServiceFixture();
  fixture.android.startDelayMs = 8000;

  expect(await startService(fixture)).toBe(false);
  await fixture.service.stop();
  await fixture.clock.advanceTime(8000);

  expect(fixture.android).toMatchObject({ crashes: [], notification: null, pendingTaskCount: 0 });
});

it.each([
  [32, []],
  [33, [['android.permission.POST_NOTIFICATIONS']]],
])('on API %d, two starts request %j', async (apiLevel, expectedCalls) => {
  const fixture = createForegroundServiceFixture({ apiLevel });
  await startService(fixture);
  await fixture.service.stop();
  await startService(fixture);
  expect(fixture.requestPermission.mock.calls).toEqual(expectedCalls);
});

it('runs without the notification permission', async () => {
  const fixture = createForegroundServiceFixture();
  fixture.requestPermission.mockResolvedValue('denied');
  expect(await startService(fixture)).toBe(true);
});

it('recognises an Android activity that its notification launched', async () => {
  const fixture = createForegroundServiceFixture();
  await startService(fixture);
  expect(await fixture.service.wasLaunchedByNotification()).toBe(false);

  Linking.getInitialURL.mockResolvedValueOnce(fixture.android.notification.linkingURI);
  expect(await fixture.service.wasLaunchedByNotification()).toBe(true);
});

it('resolves although Android rejects an update of the notification', async () => {
  const fixture = createForegroundServiceFixture();
  await startService(fixture);
  fixture.android.rejectsUpdates = true;

  const update = fixture.service.updateNotification({ title: 'Recording', text: 'CH340' });

  await expect(update).resolves.toBeUndefined();
});
