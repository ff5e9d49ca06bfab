import { z } from 'zod';

import { MAX_RESERVED_SLAVE_ID } from '../../modbus/pdu/limits';
import { DATA_TYPES } from '../../modbus/values/dataTypes';
import { createIntegerSchema, type Range } from '../../models/schema/range';
import { REGISTER_COUNT_RANGE } from '../../models/schema/register';

// The keys that affect a reading, from SPEC.md of https://github.com/nobrega8/mbmap-library.

export const MBMAP_VERSION = 2;

const integerTextSchema = z.string().regex(/^(-?\d+|0x[\da-f]+)$/i);

/** Section 2.1: an integer may be written as decimal or hex text. */
function createFlexibleIntegerSchema(range: Range): z.ZodType<number> {
  return z
    .union([z.number(), integerTextSchema.transform(Number)])
    .pipe(createIntegerSchema(range));
}

const unsignedSchema = createFlexibleIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
const orderSchema = z.enum(['big', 'little']);

export const labelTableSchema = z
  .record(integerTextSchema, z.string().min(1))
  .transform((table) =>
    Object.fromEntries(Object.entries(table).map(([key, label]) => [String(BigInt(key)), label])),
  );

export const mbmapSchema = z.object({
  vendor: z.string().min(1),
  model: z.string().min(1),
  description: z.string().default(''),
  protocol: z.enum(['tcp', 'rtu', 'tcp+rtu']).optional(),
  unit_id: createFlexibleIntegerSchema({ min: 0, max: MAX_RESERVED_SLAVE_ID }).default(1),
  baudrate: unsignedSchema.optional(),
  parity: z.enum(['N', 'E', 'O']).optional(),
  databits: createFlexibleIntegerSchema({ min: 7, max: 8 }).default(8),
  stopbits: createFlexibleIntegerSchema({ min: 1, max: 2 }).default(1),
  byte_order: orderSchema.default('big'),
  word_order: orderSchema.default('big'),
  address_base: createFlexibleIntegerSchema({ min: 0, max: 1 }).default(0),
  max_read_registers: createFlexibleIntegerSchema(REGISTER_COUNT_RANGE).optional(),
  enums: z.record(z.string(), labelTableSchema).default({}),
  sentinels: z.partialRecord(z.enum(DATA_TYPES), labelTableSchema).default({}),
});
export type Mbmap = z.infer<typeof mbmapSchema>;

export const mbmapRegisterSchema = z.object({
  name: z.string().min(1),
  group: z.string().default(''),
  description: z.string().default(''),
  role: z.enum(['model', 'firmware', 'serial']).optional(),
  area: z.enum(['coil', 'discrete', 'input', 'holding']),
  address: unsignedSchema,
  type: z.enum(DATA_TYPES),
  length: unsignedSchema.optional(),
  bit: createFlexibleIntegerSchema({ min: 0, max: 15 }).optional(),
  bits: createFlexibleIntegerSchema({ min: 1, max: 16 }).optional(),
  scale: z.number().default(1),
  scale_factor: z.string().optional(),
  offset: z.number().default(0),
  unit: z.string().default(''),
  access: z.enum(['R', 'W', 'RW']).default('R'),
  byte_order: orderSchema.optional(),
  word_order: orderSchema.optional(),
  write_min: z.number().optional(),
  write_max: z.number().optional(),
  enum: z.union([z.string(), labelTableSchema]).optional(),
  firmware_min: z.string().optional(),
  firmware_max: z.string().optional(),
  read_alone: z.boolean().optional(),
  read_group: z.string().optional(),
  parts: z.array(z.unknown()).optional(),
});
export type MbmapRegister = z.infer<typeof mbmapRegisterSchema>;
