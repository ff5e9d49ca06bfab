import { EventList, type EventChange } from '../../models/events/EventList';
import {
  getSubjectKey,
  type EventDetails,
  type MonitorEvent,
} from '../../models/events/monitorEvent';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { isReadableRegister } from '../../models/schema/register';
import { EventEmitter } from '../../platform/EventSource';
import { AscendingClock } from '../AscendingClock';
import type { MonitorServices } from '../BusServices';
import type { AlarmTracker } from '../readings/AlarmTracker';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { AlarmEventDetector } from './AlarmEventDetector';
import { detectConfigChanges } from './detectConfigChanges';
import type { DetectorContext } from './DetectorContext';
import { detectWrites } from './detectWrites';
import { SlaveEventDetector } from './SlaveEventDetector';

/** An event whose end is known more exactly than this has one duration, and not two bounds. */
const MIN_UNCERTAIN_MS = 1500;

function createSlavePause(slaveId: number): EventDetails {
  return { kind: 'pause', reason: 'masterSilent', slaveId };
}

/** Lists what has changed since the feed started. Its change event lets a recording keep a list of its own. */
export class EventLog extends EventEmitter<{ change(change: EventChange): void }> {
  private readonly listStore: ThrottledStore<MonitorEvent[]>;
  /** The events of the feed's profile, oldest first, at most 100 ms behind. They stay after a stop. */
  readonly list: ReadableStore<MonitorEvent[]>;

  private eventList = new EventList(0);
  private eventClock: AscendingClock;
  /** The slaves that the profile reads. */
  private slaveIds = new Set<number | null | undefined>();
  private readonly slaveDetectors = new Map<number, SlaveEventDetector>();
  private readonly alarmDetector: AlarmEventDetector;
  /** By subject key. */
  private readonly ongoingDetails = new Map<string, EventDetails>();

  constructor(
    private readonly services: Pick<
      MonitorServices,
      'clock' | 'connection' | 'lifecycle' | 'requestQueue' | 'savedData'
    >,
    private readonly feed: ReadingFeed,
    alarmTracker: AlarmTracker,
  ) {
    super();
    this.eventClock = new AscendingClock(services);
    this.list = this.listStore = new ThrottledStore<MonitorEvent[]>(services.clock, []);
    feed.on('start', (profile) => this.resetList(profile));
    feed.on('profileChange', (profile) => this.applyProfile(profile));
    feed.on('result', (slaveId, result, ageMs) =>
      this.getOrCreateDetector(slaveId).addResult(result, ageMs),
    );
    feed.on('uncertainResponse', (slaveId) => this.getOrCreateDetector(slaveId).markAnswer());
    feed.on('flush', () => this.flushMissedResponses());
    feed.on('healthChange', (slaveId, status, previous) =>
      this.getOrCreateDetector(slaveId).setHealth(status, previous),
    );
    feed.on('pause', (reason, ageMs) => {
      this.flushMissedResponses();
      // Nothing is known about a slave during a pause, so that time is no part of its outage.
      this.interruptEvents(({ kind }) => kind === 'outage' || kind === 'pause', ageMs);
      this.updateSlaveDetectors();
      this.publishChange({ phase: 'started', details: { kind: 'pause', reason }, ageMs });
    });
    feed.on('resume', (reason) => {
      this.updateSlaveDetectors();
      this.publishChange({ phase: 'ended', details: { kind: 'pause', reason } });
    });
    feed.on('slavePause', (slaveId, isPaused, ageMs) => {
      const detector = this.getOrCreateDetector(slaveId);
      if (isPaused) {
        detector.flushMissedResponses();
      }
      detector.setMonitored(!isPaused);
      const details = createSlavePause(slaveId);
      this.publishChange({ phase: isPaused ? 'started' : 'ended', details, ageMs });
    });
    feed.on('stop', () => {
      this.flushMissedResponses();
      this.interruptEvents(() => true);
      this.updateSlaveDetectors();
    });
    const context: DetectorContext = {
      feed,
      readEpochMs: () => this.eventClock.readEpochMs(),
      getNotation: () => services.savedData.settings.getState().addressNotation,
      publishChange: (change) => this.publishChange(change),
    };
    detectWrites(context, services.requestQueue);
    detectConfigChanges(context, services.connection);
    this.alarmDetector = new AlarmEventDetector(context, alarmTracker);
    alarmTracker.on('interruption', (registerId, ageMs) =>
      this.interruptEvents(
        (details) => details.kind === 'alarm' && details.registerId === registerId,
        ageMs,
      ),
    );
  }

  /** Describes the ongoing events as they are now, for a list that starts now. */
  listOngoingDetails(): EventDetails[] {
    return [...this.ongoingDetails.values()].map((details) => {
      if (details.kind === 'alarm') {
        const valueText = this.alarmDetector.formatAlarmValue(details.registerId, details.alarm);
        return { ...details, valueText: valueText ?? details.valueText };
      }
      return details.kind === 'outage' ? { ...details, cause: 'notAnswering' } : details;
    });
  }

  /** These changes apply only if the list ends before the next request to their slave does. */
  listUnknownStateStarts(): EventChange[] {
    return [...this.slaveDetectors.values()].flatMap(
      (detector) => detector.createUnknownStateStart() ?? [],
    );
  }

  /** Returns the changes that close the ongoing events of a list that ended ageMs ago. */
  listInterruptions(ageMs = 0): EventChange[] {
    const starts = this.listUnknownStateStarts();
    const interruptions = [
      ...this.ongoingDetails.values(),
      ...starts.map(({ details }) => details),
    ].map((details) => this.addUncertainTime({ phase: 'interrupted', details, ageMs }));
    return [...starts, ...interruptions];
  }

  /** An outage or an alarm may have ended at any time since the last read that showed it. */
  private addUncertainTime(change: EventChange): EventChange {
    const timeMs = this.eventClock.readEpochMs() - (change.ageMs ?? 0);
    const uncertainMs = Math.round(timeMs - (this.findLastEvidenceMs(change.details) ?? timeMs));
    return uncertainMs < MIN_UNCERTAIN_MS ? change : { ...change, uncertainMs };
  }

  private findLastEvidenceMs(details: EventDetails): number | undefined {
    if (details.kind === 'outage' && details.slaveId !== null) {
      return this.slaveDetectors.get(details.slaveId)?.getLastMissMs();
    }
    return details.kind === 'alarm'
      ? this.alarmDetector.findLastAlarmMs(details.registerId)
      : undefined;
  }

  private resetList(profile: Profile): void {
    this.eventClock.unsubscribe();
    this.eventClock = new AscendingClock(this.services);
    this.eventList = new EventList(this.eventClock.readEpochMs());
    this.slaveDetectors.clear();
    this.applyProfile(profile);
    this.listStore.resetState([]);
  }

  /** A slave that is no longer read cannot end its outage or its pause with an answer. */
  private applyProfile(profile: Profile): void {
    const registers = profile.registers.filter(isReadableRegister);
    this.slaveIds = new Set(listSlaveIds({ ...profile, registers }));
    this.interruptEvents((details) => 'slaveId' in details && !this.slaveIds.has(details.slaveId));
    this.updateSlaveDetectors();
  }

  private updateSlaveDetectors(): void {
    const isRunning = this.feed.getState().status === 'running';
    this.slaveDetectors.forEach((detector, slaveId) => {
      const isPaused = this.ongoingDetails.has(getSubjectKey(createSlavePause(slaveId)));
      detector.setMonitored(isRunning && !isPaused && this.slaveIds.has(slaveId));
    });
  }

  private flushMissedResponses(): void {
    this.slaveDetectors.forEach((detector) => detector.flushMissedResponses());
  }

  private interruptEvents(isSelected: (details: EventDetails) => boolean, ageMs = 0): void {
    this.listInterruptions(ageMs)
      .filter(({ details }) => isSelected(details))
      .forEach((change) => this.publishChange(change));
  }

  private publishChange(reportedChange: EventChange): void {
    const change = this.addUncertainTime(reportedChange);
    if (!this.eventList.applyChange(change, this.eventClock.readEpochMs())) {
      return;
    }
    const key = getSubjectKey(change.details);
    if (change.phase === 'started') {
      this.ongoingDetails.set(key, change.details);
    } else {
      this.ongoingDetails.delete(key);
    }
    this.events.emit('change', change);
    this.listStore.deferChange(() => this.eventList.getEvents());
  }

  private getOrCreateDetector(slaveId: number): SlaveEventDetector {
    const detector =
      this.slaveDetectors.get(slaveId) ??
      new SlaveEventDetector(this.eventClock, slaveId, (change) => this.publishChange(change));
    this.slaveDetectors.set(slaveId, detector);
    return detector;
  }
}
