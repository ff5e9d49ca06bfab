import type { ResponseScanner } from '../../modbus/framing/ResponseScanner';
import { MIN_FRAME_LENGTH } from '../../modbus/pdu/limits';
import { isAddressedSlave } from '../../modbus/pdu/matchResponse';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { FailedResult } from '../../modbus/pdu/result';

interface ReceptionSummary extends Pick<ResponseScanner, 'defect' | 'noiseByteCount'> {
  hasEcho: boolean;
  /** A valid frame that does not answer the request. */
  ignoredFrame: Uint8Array | null;
}

/** Returns the most specific cause for an exchange without a response. */
export function diagnoseFailure(
  request: ModbusRequest,
  { defect, hasEcho, noiseByteCount, ignoredFrame }: ReceptionSummary,
): FailedResult {
  if (defect === 'badCrc' || defect === 'swappedCrc') {
    return { status: 'crc', diagnosis: { cause: defect } };
  }
  if (defect === 'truncated') {
    return { status: 'timeout', diagnosis: { cause: defect } };
  }
  if (ignoredFrame !== null) {
    const slaveId = ignoredFrame[0];
    return isAddressedSlave(request, slaveId)
      ? { status: 'mismatch', diagnosis: { cause: 'mismatch' } }
      : { status: 'timeout', diagnosis: { cause: 'otherSlave', slaveId } };
  }
  // The line turnaround after an echo can add a few bytes of noise.
  if (hasEcho && noiseByteCount < MIN_FRAME_LENGTH) {
    return { status: 'timeout', diagnosis: { cause: 'echoOnly' } };
  }
  return {
    status: 'timeout',
    diagnosis: { cause: noiseByteCount > 0 ? 'unreadableBytes' : 'silence' },
  };
}
