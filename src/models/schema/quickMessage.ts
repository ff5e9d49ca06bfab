import { z } from 'zod';

import { decodeRequestFrame, type RequestFrame } from '../../modbus/framing/framing';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { displayFormatSchema } from '../builder/displayFormat';
import { writeFormatSchema } from '../builder/writeValues';
import { parseHex } from '../text/hex';
import type { ParseResult } from '../text/parseResult';
import { encodeRawPayload } from '../text/rawPayload';
import { lineEndingSchema } from './lineEnding';
import { modbusRequestSchema } from './modbusRequest';
import { createIntegerSchema, type Range } from './range';

export const STEP_DELAY_RANGE_MS: Range = { min: 0, max: 60000 };

const quickStepSchema = z
  .object({
    payloadHex: z
      .string()
      .refine((text) => parseHex(text) !== null, { error: 'Invalid hex' })
      .nullable(),
    text: z.string().nullable(),
    modbus: modbusRequestSchema.nullable(),
    /** The delay starts when this step is transmitted. */
    delayAfterMs: createIntegerSchema(STEP_DELAY_RANGE_MS),
    lineEnding: lineEndingSchema.default('none'),
    /** How the editor shows the values of modbus. It has no effect on the frame. */
    writeFormat: writeFormatSchema.optional(),
    /** How the registers of the response are shown. */
    displayFormat: displayFormatSchema.optional(),
  })
  .refine(
    ({ payloadHex, text, modbus }) =>
      [payloadHex, text, modbus].filter((payload) => payload !== null).length === 1,
    {
      error: 'A step needs exactly one of payloadHex, text and modbus',
    },
  );
export type QuickStep = z.infer<typeof quickStepSchema>;

export const quickMessageSchema = z
  .object({
    id: z.string().min(1),
    name: z.string(),
    kind: z.enum(['raw', 'modbus']),
    steps: z.array(quickStepSchema).min(1),
    /** If true, a tap asks before it sends the message. */
    needsConfirmation: z.boolean().default(false),
    order: z.number().int(),
  })
  .refine(
    ({ kind, steps }) => steps.every(({ modbus }) => (modbus !== null) === (kind === 'modbus')),
    { error: 'A step does not match the kind of its message' },
  );
export type QuickMessage = z.infer<typeof quickMessageSchema>;

/** Returns the bytes of a raw step. A step that release 1.0 stored can be too long to send. */
export function encodeRawStep({
  payloadHex,
  text,
  lineEnding,
}: QuickStep): ParseResult<Uint8Array> {
  return encodeRawPayload({
    inputMode: text === null ? 'hex' : 'text',
    text: text ?? payloadHex ?? '',
    suffix: lineEnding,
  });
}

/** Returns null unless step is raw and its bytes are a Modbus frame. */
export function decodeRawStep(step: QuickStep): RequestFrame | null {
  const bytes = step.modbus ? undefined : encodeRawStep(step).value;
  return bytes ? decodeRequestFrame(bytes) : null;
}

/** Returns the request of a Modbus step, or of a raw step whose bytes are a Modbus frame. */
export function getStepRequest(step: QuickStep): ModbusRequest | null {
  return step.modbus ?? decodeRawStep(step)?.request ?? null;
}
