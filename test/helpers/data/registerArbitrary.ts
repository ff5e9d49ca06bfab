import * as fc from 'fast-check';

import { READ_FUNCTION_CODES, WRITE_FUNCTION_CODES } from '../../../src/modbus/pdu/request';
import { DATA_TYPES, WORD_ORDERS } from '../../../src/modbus/values/dataTypes';
import {
  createRegister,
  READ_MODES,
  REGISTER_ROLES,
  registerSchema,
  type RegisterDef,
} from '../../../src/models/schema/register';

const text = fc.oneof(
  fc.string(),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
  // These resemble the syntax of the editor's fields, and then that of a CSV register table.
  fc.constantFrom('', ' Padded ', 'Auto, 2 = day only', 'Two\nlines', 'Holding register 0'),
  fc.constantFrom('-', 'n/a', '0.1V', '# 1', '0=a; 1=b', 'Address', 'Coil', 'u16', 'a;1;b'),
);
const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const labelKey = fc.oneof(fc.integer({ min: -70, max: 70 }), fc.integer()).map(String);
const labels = fc.dictionary(labelKey, text, { noNullPrototype: true });
const createOptionalInteger = (min, max) => fc.option(fc.integer({ min, max }), { freq: 2 });

export const FIELD_ARBITRARIES = {
  id: fc.constant('register'),
  label: text,
  fc: fc.constantFrom(...READ_FUNCTION_CODES, 3, 3),
  address: fc.integer({ min: 0, max: 65535 }),
  dataType: fc.constantFrom(...DATA_TYPES),
  wordOrder: fc.constantFrom(...WORD_ORDERS),
  scale: fc.oneof(number, fc.constantFrom(1, -1, 10, 1.234)),
  offset: number,
  unit: text,
  slaveId: createOptionalInteger(1, 255),
  registerCount: createOptionalInteger(1, 125),
  bitOffset: createOptionalInteger(0, 15),
  bitCount: createOptionalInteger(1, 8),
  valueLabels: labels,
  sentinelLabels: labels,
  scaleFactorAddress: createOptionalInteger(0, 65535),
  decimalCount: createOptionalInteger(0, 10),
  displayFormat: fc.constantFrom('decimal', 'hex', 'bits'),
  bitLabels: labels,
  group: text,
  description: text,
  isStarred: fc.boolean(),
  readMode: fc.constantFrom(...READ_MODES),
  role: fc.constantFrom(null, ...REGISTER_ROLES),
  isWritable: fc.boolean(),
  writeFc: fc.constantFrom(null, ...WRITE_FUNCTION_CODES),
  minValue: fc.option(number),
  maxValue: fc.option(number),
  alarmLow: fc.option(number),
  alarmHigh: fc.option(number),
};

const DEFAULT_REGISTER = createRegister({ id: 'default' });
const REPAIRS_BY_FIELD = {
  dataType: { dataType: 'bool' },
  registerCount: { registerCount: 1 },
  bitCount: { bitOffset: null, bitCount: null },
};

/** Resets each field that the schema rejects, and keeps the rest, even where it has no effect. */
function repairRegister(fields): RegisterDef {
  const { data, error } = registerSchema.safeParse(fields);
  const field = error?.issues[0].path[0];
  return field === undefined
    ? data
    : repairRegister({ ...fields, [field]: DEFAULT_REGISTER[field], ...REPAIRS_BY_FIELD[field] });
}

/** Any register that the app may load from a file. */
export const registerArbitrary = fc.record(FIELD_ARBITRARIES).map(repairRegister);
