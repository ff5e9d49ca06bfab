import { z } from 'zod';

import { MAX_REGISTER_VALUE } from '../../modbus/pdu/limits';
import { createIntegerSchema } from './range';

const storedValueSchema = z.object({
  registerId: z.string(),
  /** raw and exponent apply while the register still has this key. After an edit, text does. */
  formatKey: z.string(),
  raw: z.array(createIntegerSchema({ min: 0, max: MAX_REGISTER_VALUE })),
  exponent: z.number().int().optional(),
  /** The value in engineering units, or null if raw is no measurement. */
  text: z.string().nullable(),
});
export type StoredValue = z.infer<typeof storedValueSchema>;

/** What the phone answers when it acts as a device. id is that of the profile. */
export const slaveValuesSchema = z.object({
  id: z.string().min(1),
  values: z.array(storedValueSchema),
});
export type SlaveValues = z.infer<typeof slaveValuesSchema>;
