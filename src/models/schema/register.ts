import { z } from 'zod';

import { containsAddress, type TableRange } from '../../modbus/pdu/addressRange';
import {
  ADDRESS_COUNT,
  MAX_ADDRESS,
  MAX_READ_REGISTER_COUNT,
  MAX_RESERVED_SLAVE_ID,
  MIN_SLAVE_ID,
} from '../../modbus/pdu/limits';
import {
  isBitFunctionCode,
  READ_FUNCTION_CODES,
  WRITE_FUNCTION_CODES,
} from '../../modbus/pdu/request';
import { CODECS } from '../../modbus/values/codecs';
import {
  DATA_TYPES,
  getRegisterCount,
  isIntegerType,
  WORD_ORDERS,
} from '../../modbus/values/dataTypes';
import { createIntegerSchema, type Range } from './range';

export const ADDRESS_RANGE: Range = { min: 0, max: MAX_ADDRESS };
export const REGISTER_COUNT_RANGE: Range = { min: 1, max: MAX_READ_REGISTER_COUNT };
export const BIT_OFFSET_RANGE: Range = { min: 0, max: 63 };
export const BIT_COUNT_RANGE: Range = { min: 1, max: 64 };
export const DECIMAL_COUNT_RANGE: Range = { min: 0, max: 10 };

const DISPLAY_FORMATS = ['decimal', 'hex', 'bits'] as const;
/** once is for identity and settings, and never for write-only registers. */
export const READ_MODES = ['cycle', 'once', 'never'] as const;
export const REGISTER_ROLES = ['slaveId', 'baudRate', 'parity', 'serialNumber', 'command'] as const;
export type ReadMode = (typeof READ_MODES)[number];
export type RegisterRole = (typeof REGISTER_ROLES)[number];

/** Stored data may hold a reserved ID whatever the settings allow in forms. */
export const storedSlaveIdSchema = createIntegerSchema({
  min: MIN_SLAVE_ID,
  max: MAX_RESERVED_SLAVE_ID,
});

const optionalLimitSchema = z.number().nullable().default(null);
const labelsSchema = z.record(z.string(), z.string()).default({});

const registerFieldsSchema = z.object({
  id: z.string().min(1),
  label: z.string(),
  fc: z.literal(READ_FUNCTION_CODES),
  address: createIntegerSchema(ADDRESS_RANGE),
  dataType: z.enum(DATA_TYPES),
  wordOrder: z.enum(WORD_ORDERS),
  scale: z.number(),
  offset: z.number(),
  unit: z.string(),
  /** null: the profile's slave ID. */
  slaveId: storedSlaveIdSchema.nullable().default(null),
  /** The length of a string; null for other types. */
  registerCount: createIntegerSchema(REGISTER_COUNT_RANGE).nullable().default(null),
  /** A bit field of an integer; bit 0 is the least significant. Both are null or neither is. */
  bitOffset: createIntegerSchema(BIT_OFFSET_RANGE).nullable().default(null),
  bitCount: createIntegerSchema(BIT_COUNT_RANGE).nullable().default(null),
  /** Keyed by the decimal raw value: after the bit field, before scale and offset. */
  valueLabels: labelsSchema,
  /** The raw values that are no measurement, keyed as valueLabels is: { "-32768": "No sensor" }. */
  sentinelLabels: labelsSchema,
  /** An int16 exponent in the same slave and table: value = raw × 10^exponent × scale + offset. */
  scaleFactorAddress: createIntegerSchema(ADDRESS_RANGE).nullable().default(null),
  /** null: the decimals of the scale, or about five significant digits for a float. */
  decimalCount: createIntegerSchema(DECIMAL_COUNT_RANGE).nullable().default(null),
  /** hex and bits show the bits of an integer type, without scale and offset. */
  displayFormat: z.enum(DISPLAY_FORMATS).default('decimal'),
  /** Keyed by the decimal bit index. In a bit field, bit 0 is the field's lowest bit. */
  bitLabels: labelsSchema,
  group: z.string().default(''),
  description: z.string().default(''),
  /** A starred register is read in every cycle, and listed first. */
  isStarred: z.boolean().default(false),
  readMode: z.enum(READ_MODES).default('cycle'),
  /** What the register means to the device. A write to a command starts an action. */
  role: z.enum(REGISTER_ROLES).nullable().default(null),
  isWritable: z.boolean().default(false),
  /** null: FC05 for a coil, FC06 for one register, FC16 for several. */
  writeFc: z.literal(WRITE_FUNCTION_CODES).nullable().default(null),
  /** The write limits and alarm limits are scaled values. */
  minValue: optionalLimitSchema,
  maxValue: optionalLimitSchema,
  alarmLow: optionalLimitSchema,
  alarmHigh: optionalLimitSchema,
});
export type RegisterDef = z.infer<typeof registerFieldsSchema>;
export type ValueLabels = RegisterDef['valueLabels'];

/** Returns the addresses of the register's value, without that of its exponent. */
export function getRegisterRange(register: RegisterDef): TableRange {
  return { fc: register.fc, address: register.address, quantity: getRegisterCount(register) };
}

export function isReadableRegister({ readMode }: RegisterDef): boolean {
  return readMode !== 'never';
}

export function isNumericRegister({ dataType }: Pick<RegisterDef, 'dataType'>): boolean {
  const { kind } = CODECS[dataType];
  return kind === 'integer' || kind === 'float';
}

export function supportsBitField({ dataType }: Pick<RegisterDef, 'dataType'>): boolean {
  const codec = CODECS[dataType];
  return codec.kind === 'integer' && codec.fieldEncoding !== null;
}

/** Only an integer can be shown as hex or bits. */
export function showsBitPattern({
  dataType,
  displayFormat = 'decimal',
}: Pick<RegisterDef, 'dataType'> & Partial<Pick<RegisterDef, 'displayFormat'>>): boolean {
  return displayFormat !== 'decimal' && isIntegerType(dataType);
}

function hasValidBitField(register: RegisterDef): boolean {
  const { bitOffset, bitCount } = register;
  if (bitOffset === null || bitCount === null) {
    return bitOffset === bitCount;
  }
  return supportsBitField(register) && bitOffset + bitCount <= 16 * getRegisterCount(register);
}

export function hasValidWriteFc(register: RegisterDef): boolean {
  const { fc, writeFc } = register;
  if (writeFc === null) {
    return true;
  }
  return (
    isBitFunctionCode(writeFc) === isBitFunctionCode(fc) &&
    (writeFc !== 6 || getRegisterCount(register) === 1)
  );
}

function hasValidScaleFactorAddress(register: RegisterDef): boolean {
  const { scaleFactorAddress } = register;
  return (
    scaleFactorAddress === null ||
    (isNumericRegister(register) &&
      !containsAddress(getRegisterRange(register), scaleFactorAddress))
  );
}

function isAscending(low: number | null, high: number | null): boolean {
  return low === null || high === null || low <= high;
}

type WriteSupportFields = Pick<RegisterDef, 'fc' | 'dataType' | 'bitOffset'> &
  Partial<Pick<RegisterDef, 'readMode'>>;

/** Returns, in the user's words, why register cannot be made writable, or null if it can. */
export function findReadOnlyReason({
  fc,
  dataType,
  bitOffset,
  readMode,
}: WriteSupportFields): string | null {
  if (fc !== 1 && fc !== 3) {
    return 'Only coils and holding registers can be written';
  }
  if (dataType === 'string') {
    return 'Text cannot be written';
  }
  return bitOffset !== null && readMode === 'never'
    ? 'Some bits of a register can be written only if it can be read'
    : null;
}

export function supportsWriting(register: WriteSupportFields): boolean {
  return findReadOnlyReason(register) === null;
}

/** The messages are shown to the user, at the field that path names. */
export const registerSchema = registerFieldsSchema
  .refine((register) => register.address + getRegisterCount(register) <= ADDRESS_COUNT, {
    path: ['address'],
    error: `This type would run past the last address, ${MAX_ADDRESS}`,
  })
  .refine((register) => !isBitFunctionCode(register.fc) || register.dataType === 'bool', {
    path: ['dataType'],
    error: 'Coils and discrete inputs can only be bool',
  })
  .refine((register) => register.dataType !== 'string' || register.registerCount !== null, {
    path: ['registerCount'],
    error: 'Text needs a length in registers',
  })
  .refine((register) => register.scale !== 0, { path: ['scale'], error: 'The scale cannot be 0' })
  .refine(hasValidScaleFactorAddress, {
    path: ['scaleFactorAddress'],
    error: 'A scale factor belongs to a number, and lies in another register',
  })
  .refine(hasValidBitField, {
    path: ['bitCount'],
    error: 'The bits must lie inside an integer value',
  })
  .refine((register) => !register.isWritable || supportsWriting(register), {
    path: ['isWritable'],
    error: ({ input }) => findReadOnlyReason(input as RegisterDef),
  })
  .refine(hasValidWriteFc, {
    path: ['writeFc'],
    error: 'This function code cannot write this type',
  })
  .refine((register) => isAscending(register.minValue, register.maxValue), {
    path: ['maxValue'],
    error: 'The maximum is below the minimum',
  })
  .refine((register) => isAscending(register.alarmLow, register.alarmHigh), {
    path: ['alarmHigh'],
    error: 'The high limit is below the low limit',
  })
  // A bit has no bytes to swap. With another order, ON would be encoded as 256.
  .overwrite((register): RegisterDef =>
    isBitFunctionCode(register.fc) ? { ...register, wordOrder: 'AB_CD' } : register,
  );

/** Returns a valid register: a uint16 holding register at address 0, except for fields. */
export function createRegister(
  fields: Partial<RegisterDef> & Pick<RegisterDef, 'id'>,
): RegisterDef {
  return registerSchema.parse({
    label: '',
    fc: 3,
    address: 0,
    dataType: 'uint16',
    wordOrder: 'AB_CD',
    scale: 1,
    offset: 0,
    unit: '',
    ...fields,
  });
}
