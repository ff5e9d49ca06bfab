import { latin1toString } from '@exodus/bytes/single-byte.js';
import isEqual from 'fast-deep-equal';

import type { ModbusRequest } from '../../modbus/pdu/request';
import { isUnconfirmed, type ModbusResult } from '../../modbus/pdu/result';
import type { CheckPurpose, ReceivedFrame } from '../../models/bus/trafficEvents';
import { describeTransition } from '../../models/connection/connectionErrorText';
import { getBusConfig, type ConnectionState } from '../../models/connection/connectionState';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import { CHECK_NOTES, describeFrame } from '../../models/terminal/describeTraffic';
import type { LogEntry, LogLink } from '../../models/terminal/logEntry';
import { describeResponse } from '../../models/text/describeRequest';
import { describeResult } from '../../models/text/describeResult';
import type { Clock } from '../../platform/Clock';
import { EventEmitter, type Unsubscribe } from '../../platform/EventSource';
import type { BusServices } from '../BusServices';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { limitLineLength, LineAssembler } from './LineAssembler';

/** Entries over the limit are removed in batches, because each removal copies the array. */
const TRIM_BATCH_LENGTH = 256;

interface TrafficLogEvents {
  /** A line is complete. Unlike a change of the state, it is raised at once, for every line. */
  entry(entry: LogEntry): void;
}

function getLogLink(connectionState: ConnectionState): LogLink | undefined {
  const { state, transport, name } = connectionState;
  if (state !== 'connected') {
    return undefined;
  }
  return transport === 'usb'
    ? { device: `${name} (USB)`, serialSettings: formatBusConfig(getBusConfig(connectionState)) }
    : { device: `${name} (BLE)`, serialSettings: '' };
}

/** Records all traffic at once, and notifies at most every 100 ms. Its state is the entries, oldest first. */
export class TrafficLog
  extends EventEmitter<TrafficLogEvents>
  implements ReadableStore<readonly LogEntry[]>
{
  private readonly clock: Clock;
  private readonly assembler: LineAssembler;
  private readonly store: ThrottledStore<readonly LogEntry[]>;
  private entries: LogEntry[] = [];
  private logLimit = DEFAULT_SETTINGS.logLimit;
  private nextId = 0;
  private link: LogLink | undefined;
  /** The request whose response has been logged since the last transmission. */
  private answeredRequest: ModbusRequest | null = null;
  private lastAdvice: string | null = null;

  constructor({ clock, connection, requestQueue }: BusServices) {
    super();
    this.clock = clock;
    this.store = new ThrottledStore<readonly LogEntry[]>(clock, []);
    this.assembler = new LineAssembler((line) => this.addEntry({ ...line, dir: 'rx' }));

    this.link = getLogLink(connection.getState());
    connection.subscribe(() => this.setLink(getLogLink(connection.getState())));
    connection.on('transition', (transition, state) =>
      this.addInfo(describeTransition(transition, state)),
    );
    requestQueue.on('transmit', (...details) => this.addTransmission(...details));
    requestQueue.on('receive', (frame) =>
      this.addReception(frame, connection.getTiming().silenceMs),
    );
    requestQueue.on('result', (request, result) => this.addResult(request, result));
  }

  getState = (): readonly LogEntry[] => this.store.getState();

  subscribe = (listener: () => void): Unsubscribe => this.store.subscribe(listener);

  /** Unlike getState, includes what was recorded since the last notification. */
  getEntries(): LogEntry[] {
    const openLine = this.assembler.getOpenLine();
    if (openLine === null) {
      return this.entries.slice(-this.logLimit);
    }
    const entries = this.entries.slice(1 - this.logLimit);
    entries.push({ ...openLine, dir: 'rx', id: this.nextId, link: this.link });
    return entries;
  }

  applySettings({ logLimit }: Pick<Settings, 'logLimit'>): void {
    if (logLimit !== this.logLimit) {
      this.entries = this.entries.slice(-Math.min(logLimit, this.logLimit));
      this.logLimit = logLimit;
      this.store.resetState(this.getEntries());
    }
  }

  addInfo(text: string): void {
    this.addNote(text, false);
  }

  /** Completes the newest line if a silence has ended it, which otherwise waits for the next entry. */
  endIdleLine(): void {
    this.assembler.endIdleLine(this.clock.getMonotonicMs());
  }

  clear(): void {
    this.assembler.endLine();
    this.entries = [];
    this.lastAdvice = null;
    this.store.resetState(this.getEntries());
  }

  /** An incomplete line ends first, because its bytes arrived on the previous link. */
  private setLink(link: LogLink | undefined): void {
    if (!isEqual(link, this.link)) {
      this.assembler.endLine();
      this.link = link;
    }
  }

  private addNote(note: string, isWarning: boolean): void {
    this.assembler.endLine();
    this.addEntry({ ts: this.clock.getEpochMs(), dir: 'info', bytes: '', note, isWarning });
  }

  private addTransmission(
    bytes: Uint8Array,
    request: ModbusRequest | null,
    purpose?: CheckPurpose,
  ): void {
    if (purpose !== undefined) {
      this.addInfo(CHECK_NOTES[purpose]);
    }
    this.answeredRequest = null;
    this.assembler.endLine();
    const ts = this.clock.getEpochMs();
    let remainingBytes = latin1toString(bytes);
    while (remainingBytes !== '') {
      // A Modbus frame stays on one line, with its summary.
      const lineBytes = request ? remainingBytes : limitLineLength(remainingBytes);
      this.addEntry({ ts, dir: 'tx', bytes: lineBytes, request: request ?? undefined });
      remainingBytes = remainingBytes.slice(lineBytes.length);
    }
  }

  private addReception(frame: ReceivedFrame, silenceMs: number): void {
    const { startMs, endMs } = frame;
    const ts = this.clock.getEpochMs() - Math.round(this.clock.getMonotonicMs() - startMs);
    const bytes = latin1toString(frame.bytes);
    if (frame.kind === 'noise') {
      this.assembler.addChunk({ ts, bytes, startMs, endMs }, silenceMs);
      this.store.deferChange(() => this.getEntries());
      return;
    }
    if (frame.kind === 'response') {
      this.answeredRequest = frame.request;
    }
    this.assembler.endLine();
    this.addEntry({ ts, dir: 'rx', bytes, ...describeFrame(frame) });
  }

  private addResult(request: ModbusRequest, result: ModbusResult): void {
    if ('frame' in result && request !== this.answeredRequest) {
      // The response was still ambiguous when its bytes were logged.
      this.addNote(describeResponse(request, result), result.status === 'exception');
    } else if (isUnconfirmed(result)) {
      const { title, advice } = describeResult(request, result);
      // Polling would repeat the same advice after every request.
      const suffix = advice === this.lastAdvice ? '' : `. ${advice}`;
      this.lastAdvice = advice;
      this.addNote(`Slave ${request.slaveId}: ${title}${suffix}`, true);
    }
  }

  private addEntry(fields: Omit<LogEntry, 'id'>): void {
    const entry = { ...fields, id: this.nextId, link: this.link };
    this.nextId++;
    this.entries.push(entry);
    this.events.emit('entry', entry);
    if (this.entries.length >= this.logLimit + TRIM_BATCH_LENGTH) {
      this.entries = this.entries.slice(-this.logLimit);
    }
    this.store.deferChange(() => this.getEntries());
  }
}
