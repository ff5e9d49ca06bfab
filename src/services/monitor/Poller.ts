import { getDeviceKey } from '../../models/connection/connectionState';
import type { PauseReason } from '../../models/events/monitorEvent';
import type { StopReason } from '../../models/monitor/feedState';
import type { MonitorServices } from '../BusServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { PollSession } from './PollSession';

/** What polling outlasts. A recording needs both; other polling has neither. */
interface PollPolicy {
  /** A disconnection pauses polling until the user reconnects the same device, instead of stopping it. */
  waitsForReconnect: boolean;
  /** Polling goes on in the background instead of pausing. Timers must run there. */
  runsInBackground: boolean;
}

/** Feeds a ReadingFeed by polling. A bus lock stops it, and its policy decides what else does. */
export class Poller {
  /** null unless the feed is running or paused with this poller as its source. */
  private session: PollSession | null = null;
  /** null unless cycles are running. */
  private controller: AbortController | null = null;
  private policy: PollPolicy = { waitsForReconnect: false, runsInBackground: false };
  private deviceKey = '';

  constructor(
    private readonly services: MonitorServices,
    private readonly feed: ReadingFeed,
  ) {
    const { connection, lifecycle, requestQueue } = services;
    requestQueue.on('interrupted', (reason) => {
      if (reason === 'locked' || reason === 'otherMaster') {
        this.stop(reason);
      } else {
        this.applyConditions();
      }
    });
    requestQueue.otherMasterGuard.subscribe(() => this.applyConditions());
    lifecycle.on('foreground', () => this.applyConditions());
    connection.subscribe(() => {
      if (connection.isConnected() && feed.getState().pauseReason === 'disconnected') {
        this.resumeAfterReconnect();
      }
    });
    connection.on('configChange', () => {
      this.replaceSession();
      this.restartCycles();
    });
    feed.on('profileChange', (profile) => {
      // A restart discards the row of the cycle in progress, and its uncounted timeouts.
      if (!this.session?.canFinishCycle(profile)) {
        this.restartCycles();
      }
    });
    feed.on('resume', (reason) => {
      // The interrupted cycle would mix readings from before and after the pause.
      if (reason === 'suspended' || reason === 'otherMaster') {
        this.restartCycles();
      }
    });
    feed.on('stop', () => {
      this.session = null;
      this.stopCycles();
    });
  }

  /** Stops any other profile. Does nothing if this one is being polled, is empty, or the bus is unavailable. */
  start(profileId: string): void {
    const { connection, requestQueue, savedData } = this.services;
    const profile = savedData.profiles.getState().find(({ id }) => id === profileId);
    const isBusAvailable = connection.isConnected() && requestQueue.lockPurpose.getState() === null;
    if (!isBusAvailable || !profile?.registers.length || this.feed.getActiveId() === profileId) {
      return;
    }
    this.feed.start(profile, 'poller', (register) => this.session?.getPeriodMs(register) ?? 0);
    this.session = new PollSession(this.services, this.feed, profile);
    this.deviceKey = getDeviceKey(connection.getState());
    this.applyConditions();
  }

  stop(reason: StopReason = 'requested'): void {
    if (this.session !== null) {
      this.feed.stop(reason);
    }
  }

  setPolicy(policy: PollPolicy): void {
    this.policy = policy;
    this.applyConditions();
  }

  /** If this profile is being polled, starts a cycle now and reads the registers whose readMode is once again. */
  refreshReadings(profileId: string): void {
    if (this.session !== null && this.feed.getActiveId() === profileId) {
      this.feed.expireValues(({ readMode }) => readMode === 'once');
      this.restartCycles();
    }
  }

  private findPauseReason(): PauseReason | null {
    const { connection, lifecycle, requestQueue } = this.services;
    if (!connection.isConnected()) {
      return 'disconnected';
    }
    if (!lifecycle.isInForeground() && !this.policy.runsInBackground) {
      return 'background';
    }
    return requestQueue.otherMasterGuard.getState() === null ? null : 'otherMaster';
  }

  /** Stops, pauses or runs the cycles, as the present conditions require. */
  private applyConditions(): void {
    const profile = this.feed.getProfile();
    const pauseReason = this.findPauseReason();
    if (pauseReason === 'disconnected' && !this.policy.waitsForReconnect) {
      this.stop('disconnected');
    }
    if (this.session === null || profile === null) {
      return;
    }
    this.feed.setPauseReason(pauseReason);
    // For another master the queue holds the request. Aborting that would withdraw its question.
    if (pauseReason !== null && pauseReason !== 'otherMaster') {
      this.stopCycles();
      return;
    }
    const isRunning = this.controller !== null;
    const { signal } = (this.controller ??= new AbortController());
    this.services.requestQueue.setBackgroundReader(this.policy.runsInBackground ? signal : null);
    if (!isRunning) {
      void this.session.runCycles(profile, signal);
    }
  }

  private resumeAfterReconnect(): void {
    if (getDeviceKey(this.services.connection.getState()) === this.deviceKey) {
      this.replaceSession();
      this.applyConditions();
    } else {
      this.stop('disconnected');
    }
  }

  /** After a reconnection or at other serial settings, a slave ID can belong to another device. */
  private replaceSession(): void {
    const profile = this.feed.getProfile();
    if (this.session !== null && profile !== null) {
      this.session = new PollSession(this.services, this.feed, profile);
    }
  }

  private stopCycles(): void {
    this.controller?.abort();
    this.controller = null;
  }

  private restartCycles(): void {
    this.stopCycles();
    this.applyConditions();
  }
}
