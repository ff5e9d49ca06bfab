import type { ServiceNotification } from '../../src/models/background/backgroundActivity';
import { EventEmitter } from '../../src/platform/EventSource';
import type {
  ForegroundService,
  ForegroundServiceEvents,
} from '../../src/platform/ForegroundService';
import { waitForForeground } from '../../src/platform/native/waitForCompletion';
import type { FakeAppLifecycle } from './FakeAppLifecycle';

export class FakeForegroundService
  extends EventEmitter<ForegroundServiceEvents>
  implements ForegroundService
{
  /** null unless the service runs. */
  notification: ServiceNotification | null = null;
  isStartDenied = false;
  /** The result of wasLaunchedByNotification(). */
  hasLaunchedActivity = false;
  private isStarting = false;

  constructor(private readonly lifecycle: FakeAppLifecycle) {
    super();
  }

  async start(notification: ServiceNotification): Promise<boolean> {
    this.assertNoPendingCall();
    this.isStarting = true;
    await waitForForeground(this.lifecycle);
    this.isStarting = false;
    this.notification = this.isStartDenied ? null : notification;
    return this.isRunning();
  }

  async updateNotification(notification: ServiceNotification): Promise<void> {
    this.assertNoPendingCall();
    this.notification &&= notification;
  }

  async stop(): Promise<void> {
    this.assertNoPendingCall();
    this.notification = null;
  }

  async wasLaunchedByNotification(): Promise<boolean> {
    return this.hasLaunchedActivity;
  }

  isRunning(): boolean {
    return this.notification !== null;
  }

  /** Ends the service without telling the app, as a phone's battery manager does. */
  killService(): void {
    this.notification = null;
  }

  pressNotification(): void {
    if (this.isRunning()) {
      // Android delivers the intent before it resumes the activity.
      this.events.emit('notificationPress');
      this.lifecycle.enterForeground();
    }
  }

  private assertNoPendingCall(): void {
    if (this.isStarting) {
      throw new Error('calls must not overlap, but start() is pending');
    }
  }
}
