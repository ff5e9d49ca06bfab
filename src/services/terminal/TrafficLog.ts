import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { createNanoEvents } from 'nanoevents';

import { decodeRequest } from '../../modbus/pdu/decodeRequest';
import type { EncodedRequest } from '../../modbus/pdu/matchResponse';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { isUnconfirmed, type ModbusResult } from '../../modbus/pdu/result';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import type { LogEntry } from '../../models/terminal/logEntry';
import { describeResponse } from '../../models/text/describeRequest';
import { describeResult } from '../../models/text/describeResult';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../platform/EventSource';
import type { BusServices } from '../BusServices';
import type { ReadableStore } from '../Store';
import { throttleNotification } from '../timers';
import { findRawResponse } from './findRawResponse';
import { limitLineLength, LineAssembler } from './LineAssembler';

/** Entries over the limit are removed in batches, because each removal copies the array. */
const TRIM_BATCH_LENGTH = 256;

/** Records all traffic at once, and notifies at most every 100 ms. Its state is the entries, oldest first. */
export class TrafficLog implements ReadableStore<readonly LogEntry[]> {
  private readonly events = createNanoEvents<{ change(): void }>();
  private readonly clock: Clock;
  private readonly assembler: LineAssembler;
  private readonly scheduleNotification: () => void;
  private entries: LogEntry[] = [];
  /** Built on demand, so that a log that no screen shows is never copied. */
  private snapshot: readonly LogEntry[] | null = null;
  private logLimit = DEFAULT_SETTINGS.logLimit;
  private nextId = 0;
  /** A request for which the queue may report no result, so the log finds the response itself. */
  private rawRequest: EncodedRequest | null = null;
  private lastAdvice: string | null = null;

  constructor({ clock, connection, requestQueue }: BusServices) {
    this.clock = clock;
    this.scheduleNotification = throttleNotification(clock, () => this.notifyListeners());
    this.assembler = new LineAssembler(clock, (line) => this.addEntry({ ...line, dir: 'rx' }));

    connection.on('info', (text) => this.addInfo(text));
    connection.on('data', (chunk) => {
      this.assembler.addChunk(latin1toString(chunk), connection.getTiming().silenceMs);
      this.detectRawResponse();
      this.scheduleNotification();
    });
    requestQueue.on('transmit', (frame, request) => {
      // Under a lock the request may be a probe, which has no result.
      const hasResult = request !== null && requestQueue.lockPurpose.getState() === null;
      this.addTransmission(frame, request ?? decodeRequest(frame) ?? undefined, hasResult);
    });
    requestQueue.on('result', (request, result) => this.addResult(request, result));
    // The queue raises these two inside the data event, before the log has received that chunk.
    requestQueue.on('ignoredFrame', (frame) => queueMicrotask(() => this.addIgnoredFrame(frame)));
    requestQueue.on('lateResponse', ({ slaveId }, lateByMs) =>
      queueMicrotask(() =>
        this.addNote(`Slave ${slaveId} answered ${lateByMs} ms after the timeout`, true),
      ),
    );
  }

  getState = (): readonly LogEntry[] => {
    this.snapshot ??= this.getEntries();
    return this.snapshot;
  };

  subscribe = (listener: () => void): Unsubscribe => this.events.on('change', listener);

  /** Unlike getState, includes what was recorded since the last notification. */
  getEntries(): LogEntry[] {
    const openLine = this.assembler.getOpenLine();
    if (openLine === null) {
      return this.entries.slice(-this.logLimit);
    }
    const entries = this.entries.slice(1 - this.logLimit);
    entries.push({ ...openLine, dir: 'rx', id: this.allocateId() });
    return entries;
  }

  applySettings({ logLimit }: Pick<Settings, 'logLimit'>): void {
    if (logLimit !== this.logLimit) {
      this.entries = this.entries.slice(-Math.min(logLimit, this.logLimit));
      this.logLimit = logLimit;
      this.notifyListeners();
    }
  }

  addInfo(text: string): void {
    this.addNote(text, false);
  }

  clear(): void {
    this.assembler.endLine();
    this.entries = [];
    this.lastAdvice = null;
    this.notifyListeners();
  }

  private addNote(note: string, isWarning: boolean): void {
    this.assembler.endLine();
    this.addEntry({ ts: this.clock.getEpochMs(), dir: 'info', bytes: '', note, isWarning });
  }

  private addTransmission(
    frame: Uint8Array,
    request: ModbusRequest | undefined,
    hasResult: boolean,
  ): void {
    this.rawRequest = request && !hasResult ? { request, frame } : null;
    this.assembler.endLine();
    this.assembler.setResponseDue(request !== undefined);
    this.addEntry({
      ts: this.clock.getEpochMs(),
      dir: 'tx',
      bytes: latin1toString(frame),
      request,
    });
  }

  private addResult(request: ModbusRequest, result: ModbusResult): void {
    if ('frame' in result) {
      this.assembler.extractFrame(latin1toString(result.frame), {
        note: describeResponse(request, result),
        isWarning: result.status === 'exception',
      });
    } else if (isUnconfirmed(result)) {
      const { title, advice } = describeResult(request, result);
      // Polling would repeat the same advice after every request.
      const suffix = advice === this.lastAdvice ? '' : `. ${advice}`;
      this.lastAdvice = advice;
      this.addNote(`Slave ${request.slaveId}: ${title}${suffix}`, true);
    }
    this.assembler.setResponseDue(false);
  }

  private addIgnoredFrame(frame: Uint8Array): void {
    this.assembler.extractFrame(latin1toString(frame), {
      note: `Ignored: this frame from slave ${frame[0]} does not answer the request`,
      isWarning: true,
    });
  }

  private detectRawResponse(): void {
    const { rawRequest } = this;
    if (rawRequest === null) {
      return;
    }
    const bytes = latin1fromString(this.assembler.getOpenLine()?.bytes ?? '');
    const response = findRawResponse(rawRequest, bytes);
    if (response !== 'incomplete') {
      this.rawRequest = null;
      this.addResult(rawRequest.request, response ?? { status: 'sent' });
    }
  }

  /** Adds several entries if entry.bytes does not fit on one line. */
  private addEntry(entry: Omit<LogEntry, 'id'>): void {
    let remainingBytes = entry.bytes;
    do {
      const bytes = limitLineLength(remainingBytes);
      this.entries.push({ ...entry, bytes, id: this.allocateId() });
      remainingBytes = remainingBytes.slice(bytes.length);
    } while (remainingBytes !== '');
    if (this.entries.length >= this.logLimit + TRIM_BATCH_LENGTH) {
      this.entries = this.entries.slice(-this.logLimit);
    }
    this.scheduleNotification();
  }

  private allocateId(): number {
    const id = this.nextId;
    this.nextId++;
    return id;
  }

  private notifyListeners(): void {
    this.snapshot = null;
    this.events.emit('change');
  }
}
