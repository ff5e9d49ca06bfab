import { quickMessageSchema, type QuickStep } from '../../../src/models/schema/quickMessage';

/** Returns a valid message whose ID is its name. */
export function createMessage(name: string, steps: Partial<QuickStep>[]) {
  return quickMessageSchema.parse({
    id: name,
    name,
    kind: steps[0].modbus ? 'modbus' : 'raw',
    order: 0,
    steps: steps.map((step) => ({
      payloadHex: null,
      text: null,
      modbus: null,
      delayAfterMs: 0,
      ...step,
    })),
  });
}
