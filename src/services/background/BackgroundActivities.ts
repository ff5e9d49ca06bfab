import isEqual from 'fast-deep-equal';

import {
  createNotification,
  type BackgroundActivity,
  type ServiceNotification,
} from '../../models/background/backgroundActivity';
import type { Platform } from '../../platform/Platform';
import { AscendingClock } from '../AscendingClock';
import type { Connection } from '../connection/Connection';
import { keepAwakeWhile } from '../keepAwakeWhile';
import { Store, type ReadableStore } from '../Store';
import { Heartbeat } from './Heartbeat';

/** After a longer suspension, the service is no longer relied on. */
const MAX_HEARTBEAT_GAP_MS = 15_000;

export type BackgroundProblem =
  { cause: 'denied' } | { cause: 'suspended'; startEpochMs: number; endEpochMs: number };

interface BackgroundState {
  /** unreliable: the service was started, but Android has since suspended the app in spite of it. */
  status: 'stopped' | 'starting' | 'running' | 'unreliable' | 'denied';
  /** Set until the user dismisses it. */
  problem: BackgroundProblem | null;
}

/**
 * Runs the foreground service while any activity needs the background. Whenever the service cannot
 * be relied on, it keeps the screen on instead and reports the problem.
 */
export class BackgroundActivities {
  private readonly store = new Store<BackgroundState>({ status: 'stopped', problem: null });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly activityGetters: (() => BackgroundActivity | null)[] = [];
  /** What the service should show; null if it should not run. */
  private notification: ServiceNotification | null = null;
  /** Calls of the service must not overlap, so each waits for this. */
  private pendingCall = Promise.resolve();
  private readonly epochClock: AscendingClock;
  private heartbeat: Heartbeat | null = null;

  constructor(
    private readonly platform: Pick<
      Platform,
      'clock' | 'display' | 'foregroundService' | 'lifecycle'
    >,
    private readonly connection: Connection,
  ) {
    this.epochClock = new AscendingClock(platform);
    connection.subscribe(() => this.updateService());
    keepAwakeWhile(
      platform.display,
      this,
      ({ status }) => status !== 'stopped' && status !== 'running',
    );
  }

  /**
   * Declares a need for the background while getActivity returns an activity for the state of store.
   * The notification names the activities in the order of registration, and leads to the first.
   */
  registerActivity<State>(
    store: ReadableStore<State>,
    getActivity: (state: State) => BackgroundActivity | null,
  ): void {
    this.activityGetters.push(() => getActivity(store.getState()));
    store.subscribe(() => this.updateService());
  }

  getActivities(): BackgroundActivity[] {
    return this.activityGetters.flatMap((getActivity) => getActivity() ?? []);
  }

  /** True if timers can be expected to fire in the background. */
  isServiceRunning(): boolean {
    const { status } = this.getState();
    return status === 'running' || status === 'unreliable';
  }

  dismissProblem(): void {
    this.store.updateState({ problem: null });
  }

  /** Starts, updates or stops the service. A change of a registered store calls it. */
  updateService(): void {
    const activities = this.getActivities();
    const device = {
      name: this.connection.getState().name,
      isConnected: this.connection.isConnected(),
    };
    const notification = activities.length > 0 ? createNotification(activities, device) : null;
    if (!isEqual(notification, this.notification)) {
      this.notification = notification;
      this.pendingCall = this.pendingCall.then(() => this.applyNotification());
    }
  }

  private applyNotification(): Promise<void> {
    if (this.notification === null) {
      return this.stopService();
    }
    // A denied service is not tried again here, because a start must follow a tap, not an unplug.
    return this.getState().status === 'stopped'
      ? this.startService(this.notification)
      : this.platform.foregroundService.updateNotification(this.notification);
  }

  private async startService(notification: ServiceNotification): Promise<void> {
    const { clock, foregroundService } = this.platform;
    this.store.updateState({ status: 'starting' });
    if (await foregroundService.start(notification)) {
      this.store.setState({ status: 'running', problem: null });
      this.heartbeat = new Heartbeat(clock, this.epochClock, MAX_HEARTBEAT_GAP_MS, (gapMs) =>
        this.reportSuspension(gapMs),
      );
    } else {
      // The denial is not reported if every activity has ended in the meantime.
      this.store.setState({
        status: 'denied',
        problem: this.notification && { cause: 'denied' },
      });
    }
  }

  private stopService(): Promise<void> {
    this.heartbeat?.stop();
    this.store.updateState({ status: 'stopped' });
    return this.platform.foregroundService.stop();
  }

  private reportSuspension(durationMs: number): void {
    const endEpochMs = this.platform.clock.getEpochMs();
    this.store.setState({
      status: 'unreliable',
      problem: { cause: 'suspended', startEpochMs: endEpochMs - durationMs, endEpochMs },
    });
  }
}
