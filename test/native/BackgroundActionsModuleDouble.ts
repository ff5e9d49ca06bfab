import { AppRegistry, Linking } from 'react-native';

import appConfig from '../../app.json';

/**
 * The native module of react-native-background-actions 4.1.0 and its Android service, on a manifest
 * as plugins/withForegroundService.js writes it. Whatever would crash the app is added to crashes.
 */
export class BackgroundActionsModuleDouble {
  /** The options of the visible notification. */
  notification = null;
  crashes = [];
  /** 'rejected' by startForegroundService, or 'silent' inside the service. */
  startFailure = null;
  rejectsUpdates = false;
  startDelayMs = 50;
  pendingTaskCount = 0;
  private isServiceStarting = false;
  private readonly taskProviders = new Map();

  readonly nativeModule = {
    start: async (options) => {
      this.stopService();
      if (`${options.taskIcon.type}/${options.taskIcon.name}` !== 'drawable/notification_icon') {
        throw new Error('Task icon not found');
      }
      if (this.startFailure === 'rejected' || !this.lifecycle.isInForeground()) {
        throw new Error('startForegroundService() not allowed');
      }
      this.isServiceStarting = true;
      this.clock.setTimer(() => this.runService(options), this.startDelayMs);
    },
    stop: async () => this.stopService(),
    // It posts the notification even if no service runs. Only the patched stop() then removes it.
    updateNotification: async (options) => {
      if (this.rejectsUpdates) throw new Error('NotificationManager.notify() failed');
      this.notification = options;
    },
  };

  constructor(
    private readonly clock,
    private readonly lifecycle,
  ) {
    jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation((name, provider) => this.taskProviders.set(name, provider));
  }

  pressNotification() {
    const url = this.notification.linkingURI;
    const [, listener] = Linking.addEventListener.mock.lastCall;
    if (url.startsWith(`${appConfig.expo.scheme}://`)) listener({ url });
  }

  private async runService(options) {
    this.isServiceStarting = false;
    if (this.startFailure === 'silent') return;
    if (String(options.foregroundServiceType) !== 'connectedDevice') {
      this.crashes.push('the service type is not the one in the manifest');
    }
    this.notification = options;
    this.pendingTaskCount++;
    await this.taskProviders.get(options.taskName)()();
    this.pendingTaskCount--;
  }

  private stopService() {
    if (this.isServiceStarting) this.crashes.push('the service stopped before startForeground()');
    this.notification = null;
  }
}
