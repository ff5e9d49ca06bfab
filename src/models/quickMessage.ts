import { z } from 'zod';

import { lineEndingSchema } from './lineEnding';
import { modbusRequestSchema } from './modbusRequest';
import { createIntegerSchema, type Range } from './range';

export const STEP_DELAY_RANGE_MS: Range = { min: 0, max: 60000 };

const quickStepSchema = z
  .object({
    payloadHex: z.string().nullable(),
    text: z.string().nullable(),
    modbus: modbusRequestSchema.nullable(),
    /** Counted from the transmission of this step. */
    delayAfterMs: createIntegerSchema(STEP_DELAY_RANGE_MS),
    lineEnding: lineEndingSchema.default('none'),
  })
  .refine(
    ({ payloadHex, text, modbus }) =>
      [payloadHex, text, modbus].filter((payload) => payload !== null).length === 1,
    {
      error: 'A step needs exactly one of payloadHex, text and modbus',
    },
  );
export type QuickStep = z.infer<typeof quickStepSchema>;

export const quickMessageSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  kind: z.enum(['raw', 'modbus']),
  steps: z.array(quickStepSchema).min(1),
  order: z.number().int(),
});
export type QuickMessage = z.infer<typeof quickMessageSchema>;
