import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { ObservedRange, TrafficEntry } from '../../models/discovery/busTraffic';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import type { MonitorServices } from '../BusServices';
import type { Sniffer } from '../discovery/sniffer/Sniffer';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { Store, type ReadableStore } from '../Store';
import { ListenSession } from './ListenSession';
import { MasterCycle } from './MasterCycle';
import { MasterSilenceDetector } from './MasterSilenceDetector';

interface ListenerServices extends MonitorServices {
  sniffer: Sniffer;
  recorder: ReadableStore<{ isRecording: boolean }>;
}

/** The profile that a slave was last shown as. */
interface ProfileAssignment {
  profileId: string;
  /** The monotonic time from which it applies. Earlier traffic may be that of another bus. */
  startMs: number;
}

/**
 * Feeds a ReadingFeed from another master's traffic. It runs only while the Sniffer does, whose bus
 * lock prevents every transmission. A disconnection stops it, or pauses it during a recording.
 */
export class ProfileListener {
  /** They last until the traffic is cleared. Broadcasts have the latest one. */
  readonly assignmentsBySlaveId = new Store<ReadonlyMap<number, ProfileAssignment>>(new Map());

  /** null unless the feed is running or paused with this listener as its source. */
  private session: ListenSession | null = null;
  /** The monotonic time from which traffic is decoded. */
  private trafficStartMs = 0;
  private readonly cycle: MasterCycle;
  private readonly silenceDetector: MasterSilenceDetector;

  constructor(
    private readonly services: ListenerServices,
    private readonly feed: ReadingFeed,
  ) {
    const { clock, connection, lifecycle, recorder, sniffer } = services;
    this.cycle = new MasterCycle(clock, feed);
    this.silenceDetector = new MasterSilenceDetector(services, feed, this.cycle);
    sniffer.on('traffic', (change) => {
      if (feed.getState().pauseReason !== 'disconnected') {
        this.session?.addTraffic(change);
      }
    });
    sniffer.on('clear', () => {
      this.assignmentsBySlaveId.setState(new Map());
      this.assignActiveProfile();
    });
    sniffer.subscribe(() => this.applyConditions());
    recorder.subscribe(() => this.applyConditions());
    connection.subscribe(() => this.applyConditions());
    lifecycle.on('foreground', () => this.applyConditions());
    connection.on('deviceChange', () => this.assignmentsBySlaveId.setState(new Map()));
    feed.on('profileChange', (profile, unchangedIds) => {
      if (this.session !== null) {
        this.session.exponentPairer.retainParts(unchangedIds);
        this.replaceSession(profile);
      }
    });
    feed.on('flush', () => this.cycle.flushCycles());
    feed.on('pause', () => this.cycle.discardCycles());
    feed.on('stop', () => {
      this.session = null;
      this.cycle.discardCycles();
    });
  }

  /**
   * Starts Listen too. Does nothing if this profile is being listened to, is empty, or the bus is
   * unavailable. Earlier runs of Listen may have been on another bus, so trafficStartMs defaults to
   * the start of this run.
   */
  async start(profileId: string, trafficStartMs?: number): Promise<void> {
    const { savedData, sniffer } = this.services;
    if (sniffer.getState().status === 'stopped') {
      await sniffer.start();
      sniffer.distrustFirstResponses();
    }
    const profile = savedData.profiles.getState().find(({ id }) => id === profileId);
    const isSniffing = sniffer.getState().status !== 'stopped';
    if (isSniffing && profile?.registers.length && this.feed.getActiveId() !== profileId) {
      this.trafficStartMs = trafficStartMs ?? sniffer.getState().startMs;
      this.feed.start(profile, 'listener', (register) => this.session?.getPeriodMs(register) ?? 0);
      this.replaceSession(profile);
      this.silenceDetector.start(this.listObservedRanges(profile));
      this.applyConditions();
    }
  }

  /** True if entry is recent enough to be decoded with the profile of the latest start. */
  includesEntry(entry: TrafficEntry | null): boolean {
    return entry !== null && entry.startMs >= this.trafficStartMs;
  }

  private async resumeAfterReconnect(): Promise<void> {
    const { sniffer } = this.services;
    await sniffer.start();
    sniffer.assumeMissedRequest();
    // The feed has stopped meanwhile if this is another adapter.
    if (this.session === null) {
      await sniffer.stop();
    }
  }

  private listObservedRanges(profile: Profile): ObservedRange[] {
    const slaveIds = listSlaveIds(profile);
    const { slaves } = this.services.sniffer.getState();
    return slaves
      .flatMap(({ slaveId, ranges }) => (slaveIds.includes(slaveId) ? ranges : []))
      .filter(({ latestEntry }) => this.includesEntry(latestEntry))
      .map((range) =>
        this.includesEntry(range.latestOkEntry) ? range : { ...range, latestOkEntry: null },
      );
  }

  private replaceSession(profile: Profile): void {
    this.session = new ListenSession(
      this.services.clock,
      this.feed,
      this.cycle,
      this.silenceDetector,
      profile,
      this.listObservedRanges(profile),
      this.session?.reportedEntryIds,
      this.session?.exponentPairer,
    );
    this.assignActiveProfile();
  }

  private assignActiveProfile(): void {
    const profile = this.feed.getProfile();
    if (this.session === null || profile === null) {
      return;
    }
    const assignments = new Map(this.assignmentsBySlaveId.getState());
    for (const slaveId of [BROADCAST_SLAVE_ID, ...listSlaveIds(profile)]) {
      const previous = assignments.get(slaveId);
      if (previous?.profileId !== profile.id || previous.startMs > this.trafficStartMs) {
        assignments.set(slaveId, { profileId: profile.id, startMs: this.trafficStartMs });
      }
    }
    this.assignmentsBySlaveId.setState(assignments);
  }

  /** Stops, pauses or resumes the feed, as the present conditions require. */
  private applyConditions(): void {
    const { connection, recorder, sniffer } = this.services;
    const { feed } = this;
    if (this.session === null) {
      return;
    }
    const { pauseReason } = feed.getState();
    const { status } = sniffer.getState();
    if (!connection.isConnected()) {
      if (recorder.getState().isRecording) {
        feed.requestFlush();
        feed.setPauseReason('disconnected');
      } else {
        feed.stop('disconnected');
      }
    } else if (status === 'stopped' && pauseReason === 'disconnected') {
      void this.resumeAfterReconnect();
    } else if (status === 'stopped') {
      feed.stop('requested');
    } else if (status === 'detecting') {
      feed.requestFlush();
      feed.setPauseReason('detectingSettings');
    } else if (pauseReason === 'disconnected' || pauseReason === 'detectingSettings') {
      feed.setPauseReason(null);
    }
  }
}
