import { quickMessageSchema, type QuickStep } from '../src/models/schema/quickMessage';

/** Reads the simulated sensor's temperature. */
export const READ_REQUEST = { slaveId: 1, fc: 3, address: 0, quantity: 1, values: null };
/** Switches the simulated board's first relay on. */
export const WRITE_REQUEST = { slaveId: 2, fc: 5, address: 0, quantity: null, values: [1] };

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
