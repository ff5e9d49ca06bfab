import { decodeResponse } from '../../modbus/pdu/decodeResponse';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { isSameFrame, type EncodedRequest } from '../../modbus/pdu/matchResponse';
import { isReadOnlyRequest } from '../../modbus/pdu/request';
import type {
  CancelledResult,
  CancelReason,
  ModbusResult,
  SentResult,
} from '../../modbus/pdu/result';
import type { BusLine } from './BusLine';

/** The time that slaves get to carry out a broadcast. */
const BROADCAST_TURNAROUND_MS = 100;

const DISCONNECTED_RESULT: CancelledResult = {
  status: 'cancelled',
  reason: 'disconnected',
  wasTransmitted: true,
};

export interface RunOptions {
  timeoutMs: number;
  gapMs: number;
  /** Consulted immediately before each transmission. */
  getCancelReason: () => CancelReason | null;
}

export type WriteResult = SentResult | CancelledResult;

/** Runs writeBytes unless the job has been cancelled. */
export async function runWrite(
  writeBytes: () => Promise<boolean>,
  reason: CancelReason | null,
): Promise<WriteResult> {
  if (reason !== null) {
    return { status: 'cancelled', reason, wasTransmitted: false };
  }
  return (await writeBytes()) ? { status: 'sent' } : DISCONNECTED_RESULT;
}

async function runBroadcast(
  line: BusLine,
  { request, frame }: EncodedRequest,
  options: RunOptions,
): Promise<WriteResult> {
  await line.waitForSilence(options.gapMs);
  const result = await runWrite(
    () => line.writeWithoutResponse(frame, request, 0),
    options.getCancelReason(),
  );
  await line.waitForGap(BROADCAST_TURNAROUND_MS);
  return result;
}

/**
 * Transmits a request and returns its result. A read whose response could belong to an earlier
 * request is transmitted again; a write never is.
 */
export async function runRequest(
  line: BusLine,
  encoded: EncodedRequest,
  options: RunOptions,
): Promise<ModbusResult> {
  const { request } = encoded;
  if (request.slaveId === BROADCAST_SLAVE_ID) {
    return runBroadcast(line, encoded, options);
  }
  const discardedFrames: Uint8Array[] = [];
  while (true) {
    await line.waitForSilence(options.gapMs);
    const reason = options.getCancelReason();
    if (reason !== null) {
      return { status: 'cancelled', reason, wasTransmitted: discardedFrames.length > 0 };
    }
    const outcome = await line.runExchange(encoded, options.timeoutMs);
    if (outcome.status === 'disconnected') {
      return DISCONNECTED_RESULT;
    }
    if (outcome.status !== 'received') {
      // Timers stop in the background, so a failure that spans it proves nothing about the slave.
      return options.getCancelReason() === 'background'
        ? { status: 'cancelled', reason: 'background', wasTransmitted: true }
        : outcome;
    }
    if (outcome.ambiguityWaitMs === null) {
      discardedFrames
        .filter((frame) => isSameFrame(frame, outcome.frame))
        .forEach(() => line.unansweredRequests.confirmResponse(encoded));
      return decodeResponse(request, outcome.frame, outcome.rttMs);
    }
    const ownResponse = await line.waitForOwnResponse(encoded, outcome.ambiguityWaitMs);
    if (!isReadOnlyRequest(request)) {
      // The two responses may be in either order, so they must agree or repeat the written value.
      const isDecided =
        ownResponse !== null &&
        (isSameFrame(ownResponse, outcome.frame) || isSameFrame(ownResponse, encoded.frame));
      return isDecided
        ? decodeResponse(request, ownResponse, outcome.rttMs)
        : { status: 'timeout', diagnosis: { cause: 'ambiguousResponse' } };
    }
    discardedFrames.push(outcome.frame);
  }
}
