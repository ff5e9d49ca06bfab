import type { ServiceNotification } from '../models/background/backgroundActivity';
import type { EventSource } from './EventSource';

export interface ForegroundServiceEvents {
  /** The user tapped the notification while the app's Android activity existed. */
  notificationPress(): void;
}

/**
 * Android's foreground service, which keeps the process and its timers running in the background.
 * Some phones end it regardless, and nothing reports that. Calls must not overlap, and never reject.
 */
export interface ForegroundService extends EventSource<ForegroundServiceEvents> {
  /**
   * Asks for the notification permission, which the service does not depend on, and waits for the
   * foreground. Resolves to true once the service runs, or to false if Android denies it.
   */
  start(notification: ServiceNotification): Promise<boolean>;
  /** Does nothing unless start() has succeeded. */
  updateNotification(notification: ServiceNotification): Promise<void>;
  /** Does nothing unless start() has succeeded. */
  stop(): Promise<void>;
  /** True if a tap on the notification created the current Android activity, which raises no event. */
  wasLaunchedByNotification(): Promise<boolean>;
}
