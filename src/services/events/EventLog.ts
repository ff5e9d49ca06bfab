import { getSlaveRangeKey } from '../../modbus/pdu/addressRange';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import { getBusConfig } from '../../models/connection/connectionState';
import { EventList, type EventChange } from '../../models/events/EventList';
import {
  getSubjectKey,
  type EventDetails,
  type MonitorEvent,
} from '../../models/events/monitorEvent';
import { describeMasterWrite } from '../../models/listen/observedValues';
import { findAlarm, type Alarm } from '../../models/monitor/alarm';
import { getDisplayedReading, type RegisterReading } from '../../models/monitor/reading';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type { AddressNotation } from '../../models/text/address';
import { describeRequest } from '../../models/text/describeRequest';
import { describeOutcome } from '../../models/text/describeResult';
import { FRAMING_NAMES } from '../../models/text/frameText';
import { formatValueWithUnit, getQualifiedName } from '../../models/values/registerDisplay';
import { getBlockRange, getWrittenBlock } from '../../models/values/valueBlock';
import { EventEmitter } from '../../platform/EventSource';
import { AscendingClock } from '../AscendingClock';
import { trackWriteTimes } from '../bus/trackWriteTimes';
import type { MonitorServices } from '../BusServices';
import type { AlarmTracker } from '../readings/AlarmTracker';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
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
  private readonly detectors = new Map<number, SlaveEventDetector>();
  /** By register ID, the epoch time of the latest reading that was in alarm. */
  private readonly lastAlarmTimesMs = new Map<string, number>();
  /** By range key, the values of another master's latest write. */
  private readonly writtenValues = new Map<string, number[]>();
  /** By subject key. */
  private readonly ongoingDetails = new Map<string, EventDetails>();
  private readonly getWriteTimeMs: (request: ModbusRequest) => number;
  /** The serial settings at the start of the list, or at its latest change of them. */
  private configText = '';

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
    feed.on('write', (request, result) => this.addWrite(request, result));
    feed.on('pause', (reason, ageMs) => {
      this.flushMissedResponses();
      // Nothing is known about a slave during a pause, so that time is no part of its outage.
      this.interruptEvents(({ kind }) => kind === 'outage' || kind === 'pause', ageMs);
      this.updateDetectors();
      this.publishChange({ phase: 'started', details: { kind: 'pause', reason }, ageMs });
    });
    feed.on('resume', (reason) => {
      this.updateDetectors();
      this.publishChange({ phase: 'ended', details: { kind: 'pause', reason } });
      // The user may have reconnected at other serial settings.
      this.addConfigChange();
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
      this.updateDetectors();
    });
    services.connection.on('configChange', () => this.addConfigChange());
    this.getWriteTimeMs = trackWriteTimes(services.requestQueue, () =>
      this.eventClock.readEpochMs(),
    );
    alarmTracker.on('crossing', (...crossing) => this.addCrossing(...crossing));
    alarmTracker.on('alarmReading', (registerId) =>
      this.lastAlarmTimesMs.set(registerId, this.eventClock.readEpochMs()),
    );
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
        const valueText = this.formatAlarmValue(details.registerId, details.alarm);
        return { ...details, valueText: valueText ?? details.valueText };
      }
      return details.kind === 'outage' ? { ...details, cause: 'notAnswering' } : details;
    });
  }

  /** These changes apply only if the list ends before the next request to their slave does. */
  listUnknownStateStarts(): EventChange[] {
    return [...this.detectors.values()].flatMap(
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
      return this.detectors.get(details.slaveId)?.getLastMissMs();
    }
    return details.kind === 'alarm' ? this.lastAlarmTimesMs.get(details.registerId) : undefined;
  }

  /** Returns the latest value of registerId, or null if that value does not raise alarm. */
  private formatAlarmValue(registerId: string, alarm: Alarm): string | null {
    const register = this.feed.getProfile()?.registers.find(({ id }) => id === registerId);
    const reading = getDisplayedReading(this.feed.readings.getEntry(registerId).reading);
    return register && reading && findAlarm(register, reading) === alarm
      ? formatValueWithUnit(register, reading)
      : null;
  }

  private resetList(profile: Profile): void {
    this.eventClock.unsubscribe();
    this.eventClock = new AscendingClock(this.services);
    this.eventList = new EventList(this.eventClock.readEpochMs());
    this.detectors.clear();
    this.lastAlarmTimesMs.clear();
    this.writtenValues.clear();
    this.configText = this.describeConfig();
    this.applyProfile(profile);
    this.listStore.resetState([]);
  }

  /** A slave that is no longer read cannot end its outage or its pause with an answer. */
  private applyProfile(profile: Profile): void {
    const registers = profile.registers.filter(isReadableRegister);
    this.slaveIds = new Set(listSlaveIds({ ...profile, registers }));
    this.interruptEvents((details) => 'slaveId' in details && !this.slaveIds.has(details.slaveId));
    this.updateDetectors();
  }

  private updateDetectors(): void {
    const isRunning = this.feed.getState().status === 'running';
    this.detectors.forEach((detector, slaveId) => {
      const isPaused = this.ongoingDetails.has(getSubjectKey(createSlavePause(slaveId)));
      detector.setMonitored(isRunning && !isPaused && this.slaveIds.has(slaveId));
    });
  }

  private describeConfig(): string {
    const state = this.services.connection.getState();
    return state.transport === 'usb'
      ? formatBusConfig(getBusConfig(state))
      : FRAMING_NAMES[state.framing];
  }

  private addConfigChange(): void {
    const configText = this.describeConfig();
    if (this.feed.getActiveId() !== null && configText !== this.configText) {
      this.configText = configText;
      this.publishChange({ phase: 'instant', details: { kind: 'configChange', configText } });
    }
  }

  private addWrite(request: ModbusRequest, result: ModbusResult): void {
    this.publishChange({
      phase: 'instant',
      ageMs: this.eventClock.readEpochMs() - this.getWriteTimeMs(request),
      details: {
        kind: 'write',
        slaveId: request.slaveId,
        requestText: this.describeWrite(request),
        outcomeText: describeOutcome(result).title,
      },
    });
  }

  private describeWrite(request: ModbusRequest): string {
    const profile = this.feed.getProfile();
    const block = getWrittenBlock(request);
    if (this.feed.getState().source === 'poller' || profile === null || block === null) {
      return describeRequest(request, this.getNotation());
    }
    const key = getSlaveRangeKey(getBlockRange(block));
    const previousValues = this.writtenValues.get(key) ?? [];
    this.writtenValues.set(key, block.values);
    return describeMasterWrite(profile, block, previousValues, this.getNotation());
  }

  private addCrossing(
    register: RegisterDef,
    reading: RegisterReading,
    alarm: Alarm | null,
    previous: Alarm | null,
  ): void {
    const details = {
      kind: 'alarm',
      registerId: register.id,
      registerName: getQualifiedName(register, this.getNotation()),
      valueText: formatValueWithUnit(register, reading),
    } as const;
    if (previous !== null) {
      const phase = alarm === null ? 'ended' : 'interrupted';
      this.publishChange({ phase, details: { ...details, alarm: previous } });
    }
    if (alarm !== null) {
      this.publishChange({ phase: 'started', details: { ...details, alarm } });
    }
  }

  private flushMissedResponses(): void {
    this.detectors.forEach((detector) => detector.flushMissedResponses());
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
      this.detectors.get(slaveId) ??
      new SlaveEventDetector(this.eventClock, slaveId, (change) => this.publishChange(change));
    this.detectors.set(slaveId, detector);
    return detector;
  }

  private getNotation(): AddressNotation {
    return this.services.savedData.settings.getState().addressNotation;
  }
}
