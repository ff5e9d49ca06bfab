import type { MonitorServices, ReadingFeed, StopReason } from '../readings/ReadingFeed';
import { PollSession } from './PollSession';

/** Feeds a ReadingFeed by polling. A disconnection or a bus lock stops it, and the background pauses it. */
export class Poller {
  /** null unless the feed is running or paused with this poller as its source. */
  private session: PollSession | null = null;
  private controller: AbortController | null = null;

  constructor(
    private readonly services: MonitorServices,
    private readonly feed: ReadingFeed,
  ) {
    const { connection, lifecycle, requestQueue } = services;
    requestQueue.on('interrupted', (reason) => {
      if (reason === 'background') {
        this.setPaused(true);
      } else if (reason !== 'aborted') {
        this.stop(reason);
      }
    });
    lifecycle.on('foreground', () => this.setPaused(false));
    connection.on('configChange', () => {
      // At other serial settings, a slave ID can belong to another device.
      const profile = feed.getProfile();
      if (this.session !== null && profile !== null) {
        this.session = new PollSession(services, feed, profile);
        this.restartCycles();
      }
    });
    feed.on('profileChange', () => this.restartCycles());
    feed.on('stop', () => {
      this.session = null;
      this.controller?.abort();
    });
  }

  /** Stops any other profile. Does nothing if this one is being polled, is empty, or the bus is unavailable. */
  start(profileId: string): void {
    const { connection, requestQueue, lifecycle, savedData } = this.services;
    const profile = savedData.profiles.getState().find(({ id }) => id === profileId);
    const isBusAvailable = connection.isConnected() && requestQueue.lockPurpose.getState() === null;
    if (!isBusAvailable || !profile?.registers.length || this.feed.getActiveId() === profileId) {
      return;
    }
    this.feed.start(profile, (register) => this.session?.getPeriodMs(register) ?? 0);
    this.session = new PollSession(this.services, this.feed, profile);
    this.setPaused(!lifecycle.isInForeground());
  }

  stop(reason: StopReason = 'requested'): void {
    if (this.session !== null) {
      this.feed.stop(reason);
    }
  }

  /** If this profile is being polled, starts a cycle now and reads the registers whose readMode is once again. */
  refreshReadings(profileId: string): void {
    if (this.session !== null && this.feed.getActiveId() === profileId) {
      this.feed.expireValues(({ readMode }) => readMode === 'once');
      this.restartCycles();
    }
  }

  private setPaused(isPaused: boolean): void {
    if (this.session !== null) {
      this.feed.setPaused(isPaused);
      this.restartCycles();
    }
  }

  /** Ends the current cycle, and starts the next unless the feed is stopped or paused. */
  private restartCycles(): void {
    const profile = this.feed.getProfile();
    this.controller?.abort();
    if (profile !== null && this.feed.getState().status === 'running') {
      this.controller = new AbortController();
      void this.session?.runCycles(profile, this.controller.signal);
    }
  }
}
