import { decodeRequestFrame, encodeRequestFrame, type Framing } from '../../modbus/framing/framing';
import { decodeCustomRequest } from '../../modbus/pdu/decodeRequest';
import { encodeRequest } from '../../modbus/pdu/encodeRequest';
import { areBytesEqual } from '../../modbus/pdu/packing';
import { findRequestError } from '../../modbus/pdu/validateRequest';
import { createRequestDraft, parseRequestDraft } from '../builder/requestDraft';
import { formatHex } from '../text/hex';
import {
  createStepDraft,
  encodeStepPayload,
  type MessageDraft,
  type StepDraft,
} from './quickMessageDraft';

export interface KindConversion {
  /** It lacks the steps that could not be converted. */
  draft: MessageDraft;
  /** Step numbers start at 1. */
  lostStepNumbers: number[];
}

/** Returns null unless the step is blank, or its bytes are a whole and valid request. */
function convertToModbus(step: StepDraft): StepDraft | null {
  const bytes = encodeStepPayload(step).value;
  if (bytes?.length === 0) {
    return step;
  }
  const frame = bytes && decodeRequestFrame(bytes);
  if (!frame || findRequestError(frame.request) !== null) {
    return null;
  }
  // A device can depend on bytes that the fields omit, such as the padding bits of FC15.
  const isLossless = areBytesEqual(encodeRequest(frame.request).pdu, frame.message.pdu);
  const exactRequest = isLossless ? frame.request : decodeCustomRequest(frame.message);
  const { writeFormat, displayFormat } = step.request;
  const request = { ...createRequestDraft(exactRequest, writeFormat), displayFormat };
  return parseRequestDraft(request, true).request && { ...step, request };
}

/** Returns null while a field of the request is invalid. */
function convertToRaw(step: StepDraft, framing: Framing): StepDraft | null {
  const { request } = parseRequestDraft(step.request, true);
  if (request === null) {
    return null;
  }
  const payloadText = formatHex(encodeRequestFrame(request, framing).bytes);
  return { ...step, inputMode: 'hex', payloadText, lineEnding: 'none' };
}

/** Converts a raw message to Modbus, or a Modbus message to raw frames in framing. */
export function convertMessageKind(draft: MessageDraft, framing: Framing): KindConversion {
  const kind = draft.kind === 'raw' ? 'modbus' : 'raw';
  const results = draft.steps.map((step) =>
    kind === 'modbus' ? convertToModbus(step) : convertToRaw(step, framing),
  );
  const steps = results.filter((step) => step !== null);
  return {
    draft: { ...draft, kind, steps: steps.length > 0 ? steps : [createStepDraft()] },
    lostStepNumbers: results.flatMap((step, index) => (step === null ? index + 1 : [])),
  };
}
