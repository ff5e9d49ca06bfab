import { z } from 'zod';

import { MAX_REGISTER_VALUE } from '../../modbus/pdu/limits';
import { READ_FUNCTION_CODES } from '../../modbus/pdu/request';
import { createIntegerSchema } from './range';
import { ADDRESS_RANGE, storedSlaveIdSchema } from './register';

const valueLocationSchema = z.object({
  slaveId: storedSlaveIdSchema.nullable(),
  fc: z.literal(READ_FUNCTION_CODES),
  address: createIntegerSchema(ADDRESS_RANGE),
  scaleFactorAddress: createIntegerSchema(ADDRESS_RANGE).nullable(),
});
export type ValueLocation = z.infer<typeof valueLocationSchema>;

const wordsSchema = z.array(createIntegerSchema({ min: 0, max: MAX_REGISTER_VALUE }));

const storedValueSchema = z.object({
  registerId: z.string(),
  /** raw and exponent apply while the register still has this key. After an edit, text or location does. */
  formatKey: z.string(),
  /** It is empty if only exponent has been set. */
  raw: wordsSchema,
  exponent: z.number().int().optional(),
  /** The value in engineering units, or null unless it is a measurement that the user entered. */
  text: z.string().nullable(),
  /** The unit of text, and the scale and offset that gave it. */
  scaling: z.object({ unit: z.string(), scale: z.number(), offset: z.number() }).optional(),
  /** The bits of raw that hold text. It is absent unless the register is a bit field. */
  fieldMask: wordsSchema.optional(),
  /** Where raw and exponent stay after an edit, unless there is a text that still fits. */
  location: valueLocationSchema.optional(),
});
export type StoredValue = z.infer<typeof storedValueSchema>;

/** What the phone answers when it acts as a device. id is that of the profile. */
export const slaveValuesSchema = z.object({
  id: z.string().min(1),
  values: z.array(storedValueSchema),
});
export type SlaveValues = z.infer<typeof slaveValuesSchema>;
