import {
  createRequestDraft,
  DEFAULT_REQUEST_DRAFT,
  parseRequestDraft,
  type RequestDraft,
} from '../builder/requestDraft';
import { createId } from '../schema/id';
import type { LineEnding } from '../schema/lineEnding';
import type { QuickMessage, QuickStep } from '../schema/quickMessage';
import type { Settings } from '../schema/settings';
import { formatHex, parseHex } from '../text/hex';
import type { ParseResult } from '../text/parseResult';

/** Holds the fields of both kinds, so that changing a message's kind and back loses nothing. */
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

export interface MessageDraft extends Pick<QuickMessage, 'id' | 'name' | 'kind'> {
  steps: StepDraft[];
}

const DEFAULT_STEP_DRAFT: Omit<StepDraft, 'key'> = {
  inputMode: 'hex',
  payloadText: '',
  lineEnding: 'none',
  request: DEFAULT_REQUEST_DRAFT,
  delayAfterMs: 0,
};

function createStepDraft(fields: Partial<StepDraft>): StepDraft {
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

/** Returns a message of one step: Modbus if request is given, else raw and blank. */
export function createNewMessageDraft(name: string, request?: RequestDraft): MessageDraft {
  return {
    id: createId(),
    name,
    kind: request ? 'modbus' : 'raw',
    steps: [createStepDraft({ request: request ?? DEFAULT_REQUEST_DRAFT })],
  };
}

export function createMessageDraft({ id, name, kind, steps }: QuickMessage): MessageDraft {
  const stepDrafts = steps.map(
    ({ payloadHex, text, modbus, writeFormat, lineEnding, delayAfterMs }) =>
      createStepDraft({
        inputMode: text === null ? 'hex' : 'text',
        payloadText: text ?? payloadHex ?? '',
        request: modbus ? createRequestDraft(modbus, writeFormat) : DEFAULT_REQUEST_DRAFT,
        lineEnding,
        delayAfterMs,
      }),
  );
  return { id, name, kind, steps: stepDrafts };
}

/** Returns null while a field is invalid or the step has no bytes. */
export function parseStepDraft(draft: StepDraft, kind: QuickMessage['kind']): QuickStep | null {
  const { inputMode, payloadText, lineEnding, delayAfterMs } = draft;
  if (Number.isNaN(delayAfterMs)) {
    return null;
  }
  const step = { payloadHex: null, text: null, modbus: null, lineEnding, delayAfterMs };
  if (kind === 'modbus') {
    const { request: modbus } = parseRequestDraft(draft.request);
    return (
      modbus && { ...step, modbus, lineEnding: 'none', writeFormat: draft.request.writeFormat }
    );
  }
  if (inputMode === 'text') {
    return payloadText === '' && lineEnding === 'none' ? null : { ...step, text: payloadText };
  }
  const bytes = parseHex(payloadText);
  return bytes?.length ? { ...step, payloadHex: formatHex(bytes) } : null;
}

/** Returns the message, or what the user must do before it can be saved. */
export function parseMessageDraft(draft: MessageDraft): ParseResult<Omit<QuickMessage, 'order'>> {
  const name = draft.name.trim();
  if (name === '') {
    return { error: 'Enter a name' };
  }
  const steps = draft.steps.map((step) => parseStepDraft(step, draft.kind));
  return steps.every((step) => step !== null)
    ? { value: { ...draft, name, steps } }
    : { error: `Complete step ${steps.indexOf(null) + 1}` };
}
