import { appendCrc, CRC_LENGTH } from '../../src/modbus/framing/crc';
import { MAX_SLAVE_ID } from '../../src/modbus/pdu/limits';

interface ResponseFault {
  /** Replaces the slave's turnaround time. */
  delayMs?: number;
  /** The slave answers with this exception and does not execute the request. */
  exceptionCode?: number;
  /** Returns the frames to transmit in place of response. */
  replaceResponse?(response: Uint8Array): Uint8Array[];
}

/** Each call queues a fault for one response of any slave; several calls affect consecutive responses. */
export class FaultInjector {
  /** While true, every port receives the bytes that it transmits. */
  hasEcho = false;
  /** While true, no slave receives a request, as with a cut cable. */
  isSilent = false;
  private readonly pendingFaults: ResponseFault[] = [];

  /** Flips a data bit, so that a master that skips the CRC check reads a wrong value. */
  corruptNextCrc(): void {
    this.replaceNextResponse((response) => [flipLastDataBit(response)]);
  }

  /** The response starts delayMs after the end of the request. */
  delayNextResponse(delayMs: number): void {
    this.pendingFaults.push({ delayMs });
  }

  /** The slave still executes the request. */
  dropNextResponse(): void {
    this.replaceNextResponse(() => []);
  }

  /** Keeps the first byteCount bytes; a negative byteCount counts from the end. */
  truncateNextResponse(byteCount = -CRC_LENGTH): void {
    this.replaceNextResponse((response) => [response.slice(0, byteCount)]);
  }

  rejectNextRequest(exceptionCode: number): void {
    this.pendingFaults.push({ exceptionCode });
  }

  addLeadingNoise(noise = [0x00, 0xff]): void {
    this.replaceNextResponse((response) => [Uint8Array.of(...noise, ...response)]);
  }

  addTrailingByte(byte = 0x00): void {
    this.replaceNextResponse((response) => [Uint8Array.of(...response, byte)]);
  }

  /** Precedes the response with a valid frame of the same shape from the next slave ID. */
  sendOtherSlaveFrameFirst(): void {
    this.replaceNextResponse((response) => {
      const otherSlaveId = (response[0] % MAX_SLAVE_ID) + 1;
      const pdu = flipLastDataBit(response).subarray(1, -CRC_LENGTH);
      return [appendCrc([otherSlaveId, ...pdu]), response];
    });
  }

  replaceNextResponse(replaceResponse: (response: Uint8Array) => Uint8Array[]): void {
    this.pendingFaults.push({ replaceResponse });
  }

  takeNextFault(): ResponseFault {
    return this.pendingFaults.shift() ?? {};
  }
}

function flipLastDataBit(frame: Uint8Array): Uint8Array {
  const lastDataIndex = frame.length - CRC_LENGTH - 1;
  return frame.map((byte, index) => (index === lastDataIndex ? byte ^ 1 : byte));
}
