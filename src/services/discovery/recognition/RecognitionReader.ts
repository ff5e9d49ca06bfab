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
import { PROBE_READS } from '../../../models/discovery/scanPlan';
import { readDeviceIdentification } from '../../bus/readDeviceIdentification';
import type { RecognitionLink } from './RecognitionLink';

/** Read Device ID code 2, which adds the product and model names to the basic objects. */
const REGULAR_ID_CODE = 2;

/** Reads the registers and the identification of the slave that is being recognised. */
export class RecognitionReader implements DeviceReader {
  private readonly wordsByRange = new Map<string, number[] | null>();

  constructor(
    readonly link: RecognitionLink,
    readonly slaveId: number,
  ) {}

  /** Sends the probes of a device scan with the full timeout, since a found device answers one. */
  async measureLatency(): Promise<void> {
    for (const read of PROBE_READS) {
      if (!this.link.hasAnswered()) {
        this.link.resetTimeout();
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
      const result = await this.link.sendRequest(request);
      this.wordsByRange.set(key, result.status === 'ok' ? result.data : null);
    }
    return this.wordsByRange.get(key) ?? null;
  }

  async readSelfDescription(): Promise<SelfDescription> {
    const { slaveId } = this;
    const { sendRequest } = this.link;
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
}
