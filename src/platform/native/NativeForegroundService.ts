import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import type { ServiceNotification } from '../../models/background/backgroundActivity';
import type { AppLifecycle } from '../AppLifecycle';
import type { Clock } from '../Clock';
import { EventEmitter } from '../EventSource';
import type { ForegroundService, ForegroundServiceEvents } from '../ForegroundService';
import { waitForForeground } from './waitForCompletion';

const ANDROID_13_API_LEVEL = 33;
/** A denial inside the service is silent, so only a timeout detects it. */
const START_TIMEOUT_MS = 5000;
/** app.json declares the scheme. */
const NOTIFICATION_URL = 'twinlead://running';

/**
 * The library runs a headless task in the service, and React Native fires timers in the background
 * while such a task is pending. The library's start() resolves before the service exists, and its
 * isRunning() is only a flag: entry into the task is the one proof that the service runs.
 */
export class NativeForegroundService
  extends EventEmitter<ForegroundServiceEvents>
  implements ForegroundService
{
  private isRunning = false;
  private hasRequestedPermission = false;
  /** Set while start() waits for the task. */
  private onTaskEntry: (() => void) | null = null;

  constructor(
    private readonly lifecycle: AppLifecycle,
    private readonly clock: Clock,
  ) {
    super();
    Linking.addEventListener('url', ({ url }) => {
      if (url === NOTIFICATION_URL) this.events.emit('notificationPress');
    });
  }

  async start(notification: ServiceNotification): Promise<boolean> {
    try {
      await this.requestNotificationPermission();
      // Android 12 and later deny a start from the background.
      await waitForForeground(this.lifecycle);
      const [hasEnteredTask] = await Promise.all([
        this.waitForTaskEntry(),
        this.requestService(notification),
      ]);
      this.isRunning = hasEnteredTask;
    } catch {
      this.isRunning = false;
    }
    this.onTaskEntry = null;
    return this.isRunning;
  }

  async updateNotification({ title, text }: ServiceNotification): Promise<void> {
    if (this.isRunning) {
      // After a failure the old text stays, and the service keeps running.
      await BackgroundService.updateNotification({ taskTitle: title, taskDesc: text }).catch(
        () => undefined,
      );
    }
  }

  async stop(): Promise<void> {
    // Android crashes an app that stops a foreground service before it has shown its notification.
    if (this.isRunning) {
      this.isRunning = false;
      await BackgroundService.stop();
    }
  }

  async wasLaunchedByNotification(): Promise<boolean> {
    return (await Linking.getInitialURL()) === NOTIFICATION_URL;
  }

  /** Asks once per process, because even a request that Android denies unseen pauses the app. */
  private async requestNotificationPermission(): Promise<void> {
    if (Number(Platform.Version) >= ANDROID_13_API_LEVEL && !this.hasRequestedPermission) {
      this.hasRequestedPermission = true;
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
  }

  private requestService({ title, text }: ServiceNotification): Promise<void> {
    return BackgroundService.start(() => this.runTask(), {
      taskName: 'Twinlead',
      taskTitle: title,
      taskDesc: text,
      // plugins/withForegroundService.js adds the icon and declares the same service type.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['connectedDevice'],
      linkingURI: NOTIFICATION_URL,
    });
  }

  private waitForTaskEntry(): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimer = this.clock.setTimer(() => resolve(false), START_TIMEOUT_MS);
      this.onTaskEntry = () => {
        cancelTimer();
        resolve(true);
      };
    });
  }

  /** It must never reject, since the library would then leave the service running. */
  private runTask(): Promise<void> {
    if (this.onTaskEntry === null) {
      // start() has timed out. The library stops the service when its task resolves.
      return Promise.resolve();
    }
    this.onTaskEntry();
    // The library's stop() ends the headless task without waiting for this promise.
    return new Promise(() => {});
  }
}
