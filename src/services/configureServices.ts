import { settingsSchema } from '../models/schema/settings';
import type { Services } from './createServices';
import { keepAwakeWhile } from './keepAwakeWhile';
import { configureUnattendedRecording } from './recording/configureUnattendedRecording';

function applySettings(services: Services): void {
  const settings = services.savedData.settings.getState();
  services.requestQueue.applySettings(settings);
  services.trafficLog.applySettings(settings);
  services.quickMessageRunner.applySettings(settings);
  services.alarmTracker.applySettings(settings);
}

/** A tool that stops with its screen keeps the display on through useScreenTask or useRepeater instead. */
function registerKeepAwakeConditions(services: Services): void {
  const { display } = services.platform;
  keepAwakeWhile(display, services.savedData.settings, ({ keepAwake }) => keepAwake);
  keepAwakeWhile(display, services.snapshotLoader, ({ status }) =>
    ['comparing', 'writing'].includes(status),
  );
  keepAwakeWhile(display, services.quickMessageRunner, (runs) => runs.some((run) => run.isRunning));
}

function registerBackgroundActivities({
  backgroundActivities,
  slaveServer,
  sniffer,
  logCapture,
}: Services): void {
  backgroundActivities.registerActivity(slaveServer, ({ status, profileId, slaveIds }) =>
    status === 'stopped' || profileId === null ? null : { kind: 'slave', profileId, slaveIds },
  );
  backgroundActivities.registerActivity(sniffer, ({ status }) =>
    status === 'stopped' ? null : { kind: 'listen' },
  );
  backgroundActivities.registerActivity(logCapture, ({ isCapturing }) =>
    isCapturing ? { kind: 'capture' } : null,
  );
}

/** Send anyway covers one tool, so it ends when polling starts or stops. */
function revokeConsentOnFeedChange({ requestQueue, readingFeed }: Services): void {
  const guard = requestQueue.otherMasterGuard;
  readingFeed.on('start', () => guard.revokeConsent());
  readingFeed.on('stop', () => guard.revokeConsent());
}

/**
 * A BLE module's settings are saved once it connects, by any button. Its framing entry marks it as
 * known to Restore. A choice of characteristics that cannot connect is never saved, because Change
 * characteristics is available only on an open connection.
 */
function saveConnectedBleSettings({ connection, savedData }: Services): void {
  connection.on('transition', (transition, state) => {
    const { transport, deviceId, framing, characteristicChoice } = state;
    if (transition !== 'connected' || transport !== 'ble') {
      return;
    }
    const settings = savedData.settings.getState();
    const framingByDevice = { [deviceId]: framing, ...settings.framingByDevice };
    const characteristicsByDevice = {
      ...settings.characteristicsByDevice,
      ...(characteristicChoice && { [deviceId]: characteristicChoice }),
    };
    savedData.settings.setState(
      settingsSchema.parse({ ...settings, framingByDevice, characteristicsByDevice }),
    );
  });
}

function trackServedProfile({ slaveServer, slaveValueStore }: Services): void {
  slaveServer.subscribe(() => {
    const { status, profileId } = slaveServer.getState();
    slaveValueStore.setServedProfile(status === 'stopped' ? null : profileId);
  });
}

/** Adds the subscriptions between services that do not know each other. */
export function configureServices(services: Services): void {
  const { lifecycle, savedData, storage } = services;
  registerKeepAwakeConditions(services);
  // The notification leads to the activity that registers first, which must be the recording.
  configureUnattendedRecording(services);
  registerBackgroundActivities(services);
  revokeConsentOnFeedChange(services);
  trackServedProfile(services);
  saveConnectedBleSettings(services);
  savedData.settings.subscribe(() => applySettings(services));
  // A failed save is repeated when the user returns from freeing storage.
  lifecycle.on('foreground', () => storage.saveChanges());
}
