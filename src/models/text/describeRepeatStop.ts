import type { CancelReason } from '../../modbus/pdu/result';

/** Why a repeat ended without a tap on Stop. */
export type RepeatStopCause = CancelReason | 'screenLeft';

/** The texts are in the past tense, so that each stays true after its cause has ended. */
const CAUSE_TEXTS: Record<RepeatStopCause, string> = {
  // A change of the serial settings is the only abort that the sender did not ask for. It
  // precedes the adapter's answer, which can be a rejection.
  aborted: 'you chose other serial settings',
  disconnected: 'the connection closed',
  locked: 'a scan, Listen or Act as device started',
  background: 'the app went to the background',
  otherMaster: 'another master was using the bus',
  screenLeft: 'you left this screen',
};

export function describeRepeatStop(cause: RepeatStopCause): string {
  return `Repeat stopped: ${CAUSE_TEXTS[cause]}.`;
}
