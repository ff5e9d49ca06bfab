import type { DeviceReader } from '../../../devices/recognition/deviceReads';
import type { SelfDescription } from '../../../devices/recognition/selfDescription';
import {
  createReadRequest,
  getEndAddress,
  getSlaveRangeKey,
  type TableRange,
} from '../../../modbus/pdu/addressRange';
import { createDeviceIdRequest } from '../../../modbus/pdu/checkRequests';
import { ADDRESS_COUNT, MAX_READ_REGISTER_COUNT } from '../../../modbus/pdu/limits';
import { SERVER_ID_FUNCTION_CODE } from '../../../modbus/pdu/request';
import { isSilence, type ModbusResult } from '../../../modbus/pdu/result';
import { PROBE_READS } from '../../../models/discovery/scanPlan';
import { readDeviceIdentification } from '../../bus/readDeviceIdentification';
import type { BusLock } from '../../bus/RequestQueue';
import type { ScanContext } from '../ScanRunner';

/** As in a device scan, a slave that has not answered yet is taken to answer within this time. */
const INITIAL_TIMEOUT_MS = 150;
/** The silence before a request that an Eastron meter needs, the longest among the templates. */
const LONG_GAP_MS = 60;
/** One request that is answered only when repeated can be a lost frame; this many show a need for a gap. */
const MISSED_REQUEST_LIMIT = 2;
const MAX_ATTEMPT_COUNT = 3;
/** Read Device ID code 2, which adds the product and model names to the basic objects. */
const REGULAR_ID_CODE = 2;

/**
 * Sends about 100 requests to an unknown slave, most of which it does not support. It learns how
 * fast the slave is, so that one which ignores such requests does not cost a full timeout for each.
 */
export class RecognitionReader implements DeviceReader {
  private readonly wordsByRange = new Map<string, number[] | null>();
  /** The longest time to a response, without its wire time. null until the first response. */
  private maxLatencyMs: number | null = null;
  private ignoresRequests = false;
  private wasLastRequestAnswered = false;
  private missedRequestCount = 0;

  constructor(
    private readonly context: ScanContext,
    readonly slaveId: number,
  ) {}

  hasAnswered(): boolean {
    return this.maxLatencyMs !== null;
  }

  /** Returns the silence that the slave has turned out to need before a request. */
  getGapMs(): number {
    return this.missedRequestCount >= MISSED_REQUEST_LIMIT ? LONG_GAP_MS : 0;
  }

  /** Sends the probes of a device scan with the full timeout, since a found device answers one. */
  async measureLatency(): Promise<void> {
    for (const read of PROBE_READS) {
      if (!this.hasAnswered()) {
        this.ignoresRequests = false;
        await this.readRange({ ...read, quantity: 1 });
      }
    }
  }

  async readRange(range: TableRange): Promise<number[] | null> {
    const request = createReadRequest(this.slaveId, range);
    const key = getSlaveRangeKey(request);
    const isValid =
      range.quantity <= MAX_READ_REGISTER_COUNT && getEndAddress(range) <= ADDRESS_COUNT;
    if (isValid && !this.wordsByRange.has(key)) {
      const result = await this.sendRequest(request);
      this.wordsByRange.set(key, result.status === 'ok' ? result.data : null);
    }
    return this.wordsByRange.get(key) ?? null;
  }

  async readSelfDescription(): Promise<SelfDescription> {
    const { slaveId, sendRequest } = this;
    const basicRequest = createDeviceIdRequest(slaveId);
    const basic = await readDeviceIdentification(sendRequest, basicRequest);
    const regularRequest = { ...basicRequest, readDeviceIdCode: REGULAR_ID_CODE };
    const regular =
      basic.objects.length > 0
        ? await readDeviceIdentification(sendRequest, regularRequest)
        : basic;
    const objectsById = new Map(
      [...basic.objects, ...regular.objects].map((object) => [object.id, object]),
    );
    const result = await sendRequest({
      slaveId,
      fc: 'custom',
      functionCode: SERVER_ID_FUNCTION_CODE,
      data: [],
    });
    return {
      objects: [...objectsById.values()],
      serverId: Uint8Array.from(result.status === 'ok' ? result.data.slice(1) : []),
    };
  }

  /** Repeats request after a corrupt response, and after a silence that may not be a rejection. */
  private readonly sendRequest: BusLock['send'] = async (request) => {
    const { lock, signal } = this.context;
    for (let attemptCount = 1; ; attemptCount++) {
      const isSilenceExpected = this.ignoresRequests && !this.wasLastRequestAnswered;
      const isRepeatAfterSilence = attemptCount > 1 && !this.wasLastRequestAnswered;
      const options = { signal, timeoutMs: this.getTimeoutMs(), gapMs: this.getGapMs() };
      const result = await lock.send(request, options);
      this.recordResult(result);
      if (!('diagnosis' in result)) {
        this.missedRequestCount += Number(isRepeatAfterSilence);
        return result;
      }
      if ((isSilenceExpected && isSilence(result)) || attemptCount === MAX_ATTEMPT_COUNT) {
        return result;
      }
    }
  };

  /** undefined selects the full timeout of the settings. */
  private getTimeoutMs(): number | undefined {
    const { silenceMs } = this.context.connection.getTiming();
    const { maxLatencyMs } = this;
    if (!this.ignoresRequests) {
      return undefined;
    }
    return maxLatencyMs === null
      ? Math.max(INITIAL_TIMEOUT_MS, silenceMs)
      : maxLatencyMs + Math.max(maxLatencyMs, silenceMs);
  }

  private recordResult(result: ModbusResult): void {
    this.wasLastRequestAnswered = !isSilence(result);
    this.ignoresRequests ||= isSilence(result);
    if ('rttMs' in result) {
      const wireTimeMs = result.frame.length * this.context.connection.getTiming().characterTimeMs;
      this.maxLatencyMs = Math.max(this.maxLatencyMs ?? 0, result.rttMs - wireTimeMs);
    }
  }
}
