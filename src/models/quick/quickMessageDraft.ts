import { DEFAULT_DISPLAY_FORMAT } from '../builder/displayFormat';
import {
  createRequestDraft,
  DEFAULT_REQUEST_DRAFT,
  parseRequestDraft,
  type RequestDraft,
} from '../builder/requestDraft';
import { createId } from '../schema/id';
import { LINE_ENDING_TEXT, type LineEnding } from '../schema/lineEnding';
import type { QuickMessage, QuickStep } from '../schema/quickMessage';
import type { Settings } from '../schema/settings';
import { formatHex } from '../text/hex';
import type { ParseResult } from '../text/parseResult';
import { encodeRawPayload, type RawPayload } from '../text/rawPayload';
import { MAX_STEP_COUNT, STEP_LIMIT_MESSAGE } from './messageLimits';

/** Holds the fields of both kinds. The message's kind decides which are saved. */
export interface StepDraft {
  /** Identifies the step while steps are reordered. It is not stored. */
  key: string;
  inputMode: Settings['inputMode'];
  payloadText: string;
  lineEnding: LineEnding;
  request: RequestDraft;
  /** NaN while its text is invalid. */
  delayAfterMs: number;
}

export interface MessageDraft extends Pick<
  QuickMessage,
  'id' | 'name' | 'kind' | 'needsConfirmation'
> {
  steps: StepDraft[];
}

/** What a new message starts with: a request of the Builder, or a line of the Terminal. */
export interface FirstStep {
  requestDraft?: RequestDraft;
  rawPayload?: RawPayload;
}

const DEFAULT_STEP_DRAFT: Omit<StepDraft, 'key'> = {
  inputMode: 'hex',
  payloadText: '',
  lineEnding: 'none',
  request: DEFAULT_REQUEST_DRAFT,
  delayAfterMs: 0,
};

export function createStepDraft(fields: Partial<StepDraft> = {}): StepDraft {
  return { ...DEFAULT_STEP_DRAFT, ...fields, key: createId() };
}

/** Returns a blank step with the input mode, line ending and slave ID of previous. */
export function createNextStepDraft({ inputMode, lineEnding, request }: StepDraft): StepDraft {
  return createStepDraft({
    inputMode,
    lineEnding,
    request: { ...DEFAULT_REQUEST_DRAFT, slaveId: request.slaveId },
  });
}

/** A step has no CRC suffix, so a CRC becomes part of its payload. */
function createRawStepDraft(payload: RawPayload): StepDraft {
  const { inputMode, text, suffix } = payload;
  if (suffix !== 'crc') {
    return createStepDraft({ inputMode, payloadText: text, lineEnding: suffix });
  }
  const bytes = encodeRawPayload(payload).value;
  return createStepDraft({ payloadText: bytes ? formatHex(bytes) : text });
}

/** Returns a message of one step, which is raw and blank unless firstStep gives its content. */
export function createNewMessageDraft(name: string, firstStep: FirstStep = {}): MessageDraft {
  const { requestDraft, rawPayload } = firstStep;
  const step = rawPayload
    ? createRawStepDraft(rawPayload)
    : createStepDraft({ request: requestDraft ?? DEFAULT_REQUEST_DRAFT });
  const kind = requestDraft ? 'modbus' : 'raw';
  return { id: createId(), name, kind, needsConfirmation: false, steps: [step] };
}

export function createMessageDraft(message: QuickMessage): MessageDraft {
  const { id, name, kind, needsConfirmation } = message;
  const steps = message.steps.map((step) => {
    const { payloadHex, text, modbus, writeFormat, displayFormat = DEFAULT_DISPLAY_FORMAT } = step;
    return createStepDraft({
      inputMode: text === null ? 'hex' : 'text',
      payloadText: text ?? payloadHex ?? '',
      request: modbus
        ? { ...createRequestDraft(modbus, writeFormat), displayFormat }
        : DEFAULT_REQUEST_DRAFT,
      lineEnding: step.lineEnding,
      delayAfterMs: step.delayAfterMs,
    });
  });
  return { id, name, kind, needsConfirmation, steps };
}

export function encodeStepPayload({
  inputMode,
  payloadText,
  lineEnding,
}: StepDraft): ParseResult<Uint8Array> {
  return encodeRawPayload({ inputMode, text: payloadText, suffix: lineEnding });
}

/** Drafts are immutable. Without this cache, a keystroke would parse every payload of the message twice. */
const payloadFieldsByDraft = new WeakMap<StepDraft, Pick<QuickStep, 'payloadHex' | 'text'>>();

function parsePayloadFields(draft: StepDraft): Pick<QuickStep, 'payloadHex' | 'text'> | null {
  const cachedFields = payloadFieldsByDraft.get(draft);
  if (cachedFields) {
    return cachedFields;
  }
  const bytes = encodeStepPayload(draft).value;
  if (!bytes?.length) {
    return null;
  }
  const payloadLength = bytes.length - LINE_ENDING_TEXT[draft.lineEnding].length;
  const fields =
    draft.inputMode === 'text'
      ? { payloadHex: null, text: draft.payloadText }
      : { payloadHex: formatHex(bytes.subarray(0, payloadLength)), text: null };
  payloadFieldsByDraft.set(draft, fields);
  return fields;
}

/** Returns null while a field is invalid or the step has no bytes. */
export function parseStepDraft(
  draft: StepDraft,
  kind: QuickMessage['kind'],
  allowsReservedIds: boolean,
): QuickStep | null {
  const { lineEnding, delayAfterMs } = draft;
  if (Number.isNaN(delayAfterMs)) {
    return null;
  }
  const step = { payloadHex: null, text: null, modbus: null, lineEnding, delayAfterMs };
  if (kind === 'modbus') {
    const { request: modbus } = parseRequestDraft(draft.request, allowsReservedIds);
    const { writeFormat, displayFormat } = draft.request;
    return modbus && { ...step, modbus, lineEnding: 'none', writeFormat, displayFormat };
  }
  const payloadFields = parsePayloadFields(draft);
  return payloadFields && { ...step, ...payloadFields };
}

/** Returns the message, or what the user must do before it can be saved. */
export function parseMessageDraft(
  draft: MessageDraft,
  allowsReservedIds: boolean,
): ParseResult<Omit<QuickMessage, 'order'>> {
  const name = draft.name.trim();
  if (name === '') {
    return { error: 'Enter a name' };
  }
  if (draft.steps.length > MAX_STEP_COUNT) {
    return { error: STEP_LIMIT_MESSAGE };
  }
  const steps = draft.steps.map((step) => parseStepDraft(step, draft.kind, allowsReservedIds));
  return steps.every((step) => step !== null)
    ? { value: { ...draft, name, steps } }
    : { error: `Complete step ${steps.indexOf(null) + 1}` };
}
