import type { CheckPurpose, FrameClass } from '../bus/trafficEvents';
import { describeResponse } from '../text/describeRequest';
import type { LogEntry } from './logEntry';

/** The line before a request that the user did not send. */
export const CHECK_NOTES: Record<CheckPurpose, string> = {
  echoCheck: 'Extra read, to tell the adapter’s echo from a response',
  resynchronization: 'Extra read, to rule out a late response to an earlier request',
};

/** Returns the summary beside the bytes of a received frame. */
export function describeFrame(
  frame: Exclude<FrameClass, { kind: 'noise' }>,
): Pick<LogEntry, 'note' | 'isWarning'> {
  switch (frame.kind) {
    case 'response':
      return {
        note: describeResponse(frame.request, frame.result),
        isWarning: frame.result.status === 'exception',
      };
    case 'echo':
      return { note: 'Echo' };
    case 'possibleEcho':
      return { note: 'Response or echo' };
    case 'lateResponse': {
      const lateness = frame.lateByMs === null ? '' : `${frame.lateByMs} ms `;
      return {
        note: `Slave ${frame.request.slaveId} answered ${lateness}after the timeout`,
        isWarning: true,
      };
    }
    case 'ambiguousResponse':
      return { note: 'Response that may belong to an earlier request', isWarning: true };
    case 'foreign':
      // It can be another master's write, and can arrive while no request is outstanding.
      return {
        note: `Ignored: this frame with slave ID ${frame.message.slaveId} answers no request from the app`,
        isWarning: true,
      };
  }
}
