import { CRC_LENGTH, hasValidCrc } from '../../modbus/framing/crc';
import {
  getRtuRequestLength,
  getRtuResponseLength,
  MAX_RTU_FRAME_LENGTH,
  MIN_RTU_FRAME_LENGTH,
} from '../../modbus/framing/rtu';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { Message } from '../../modbus/pdu/message';
import { concatBytes } from '../../modbus/pdu/packing';
import type { LinkTiming } from '../connection/linkTiming';

/** The slave ID, function code and byte count precede the data of any frame. */
const MIN_DATA_OFFSET = 3;
const MAX_BUFFER_LENGTH = 2 * MAX_RTU_FRAME_LENGTH;

/**
 * Finds a request at the end of the received bytes. After noise, and for a function code of unknown
 * length, FrameSplitter decides only after the transport's silence, which is too late for a response.
 */
export class RtuRequestLocator {
  /** The bytes since the last valid frame or the last silence. */
  private buffer: Uint8Array = new Uint8Array(0);
  /** One per byte of buffer: true if a frame gap preceded it. */
  private followsGap: boolean[] = [];
  private lastChunkAtMs = -Infinity;

  constructor(
    private readonly slaveIds: number[],
    private readonly timing: LinkTiming,
  ) {}

  addChunk(chunk: Uint8Array, timeMs: number): void {
    const pauseMs = timeMs - this.lastChunkAtMs;
    this.lastChunkAtMs = timeMs;
    this.keepLastBytes(pauseMs >= this.timing.silenceMs ? 0 : MAX_BUFFER_LENGTH);
    this.followsGap[this.buffer.length] = pauseMs >= this.timing.frameGapMs;
    this.buffer = concatBytes(this.buffer, chunk);
  }

  keepLastBytes(byteCount: number): void {
    const start = Math.max(0, this.buffer.length - byteCount);
    this.buffer = this.buffer.subarray(start);
    this.followsGap = this.followsGap.slice(start);
  }

  /** Returns the broadcast, or the frame for one of slaveIds, that ends with the last byte, or null. */
  findRequest(): { bytes: Uint8Array; message: Message } | null {
    const { buffer } = this;
    const isFrameArriving = this.startsWithIncompleteFrame();
    const lastGapIndex = this.followsGap.lastIndexOf(true);
    for (let start = 0; start <= buffer.length - MIN_RTU_FRAME_LENGTH; start++) {
      // The data of a frame that is still arriving can look like a request. A gap before the request,
      // and none inside it, shows that the frame was truncated instead.
      const mayBeData = isFrameArriving && start >= MIN_DATA_OFFSET && start !== lastGapIndex;
      if (!mayBeData && this.canStartRequest(start) && hasValidCrc(buffer, start)) {
        const bytes = buffer.slice(start);
        return { bytes, message: { slaveId: bytes[0], pdu: bytes.subarray(1, -CRC_LENGTH) } };
      }
    }
    return null;
  }

  /**
   * A CRC alone passes by chance too often, so the declared length or a frame gap must confirm start.
   * Zeros are common in data, so a broadcast needs the length.
   */
  private canStartRequest(start: number): boolean {
    const slaveId = this.buffer[start];
    const length = this.buffer.length - start;
    const declaredLength = getRtuRequestLength(this.buffer, start) ?? 0;
    if (!this.slaveIds.includes(slaveId)) {
      return slaveId === BROADCAST_SLAVE_ID && length === declaredLength;
    }
    const isDelimited = start === 0 || this.followsGap[start];
    return length === declaredLength || (length > declaredLength && isDelimited);
  }

  private startsWithIncompleteFrame(): boolean {
    const { buffer } = this;
    const lengths = [getRtuRequestLength(buffer, 0), getRtuResponseLength(buffer, 0)].filter(
      (length) => length !== null,
    );
    return (
      lengths.some((length) => length > buffer.length) &&
      !lengths.some((length) => length <= buffer.length && hasValidCrc(buffer, 0, length))
    );
  }
}
