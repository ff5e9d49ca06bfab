import type { ResponseScanner } from '../../modbus/framing/ResponseScanner';
import { isAddressedSlave } from '../../modbus/pdu/matchResponse';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { FailedResult } from '../../modbus/pdu/result';
import type { FrameClass } from './trafficEvents';

/** The line turnaround can add this many bytes of noise. More may be a corrupt frame. */
export const MAX_TURNAROUND_NOISE_LENGTH = 3;
/** A bus without bias resistors yields one of these whenever a driver turns off. */
export const TURNAROUND_BYTES = [0x00, 0xff];

/** Returns the most specific cause for an exchange that received frames, but not its response. */
export function diagnoseFailure(
  request: ModbusRequest,
  frames: FrameClass[],
  { defect, noiseByteCount }: ResponseScanner,
): FailedResult {
  const hasKind = (kind: FrameClass['kind']): boolean =>
    frames.some((frame) => frame.kind === kind);
  const slaveIds = frames.flatMap((frame) =>
    frame.kind === 'foreign' ? frame.message.slaveId : [],
  );
  if (defect !== null) {
    return { status: defect === 'truncated' ? 'timeout' : 'crc', diagnosis: { cause: defect } };
  }
  if (hasKind('ambiguousResponse')) {
    return { status: 'timeout', diagnosis: { cause: 'ambiguousResponse' } };
  }
  if (slaveIds.some((slaveId) => isAddressedSlave(request, slaveId))) {
    return { status: 'mismatch', diagnosis: { cause: 'mismatch' } };
  }
  if (slaveIds.length > 0) {
    return { status: 'timeout', diagnosis: { cause: 'otherSlave', slaveId: slaveIds[0] } };
  }
  const hasEcho = hasKind('echo') || hasKind('possibleEcho');
  if (noiseByteCount > (hasEcho ? MAX_TURNAROUND_NOISE_LENGTH : 0)) {
    return { status: 'timeout', diagnosis: { cause: 'unreadableBytes' } };
  }
  return { status: 'timeout', diagnosis: { cause: hasEcho ? 'echoOnly' : 'silence' } };
}
