import * as fc from 'fast-check';

import { encodeRequestFrame } from '../../modbus/framing/framing';
import { WORD_ORDERS } from '../../modbus/values/dataTypes';
import { formatHex } from '../text/hex';
import { createRequestDraft, DEFAULT_REQUEST_DRAFT, parseRequestDraft } from './requestDraft';
import { writeFormatSchema } from './writeValues';

const INT16 = { dataType: 'int16', wordOrder: 'AB_CD' };
const FLOAT32 = { dataType: 'float32', wordOrder: 'AB_CD' };

function parseFields(fields) {
  return parseRequestDraft({ ...DEFAULT_REQUEST_DRAFT, ...fields }, true);
}

function formatWithoutCrc(request) {
  return formatHex(encodeRequestFrame(request, 'rtu').bytes.subarray(0, -2));
}

describe.each([
  [{ fc: 1, quantityText: '2000' }, '01 01 00 00 07 D0'],
  [{ fc: 4, address: 65535 }, '01 04 FF FF 00 01'],
  [{ fc: 5, isCoilOn: true }, '01 05 00 00 FF 00'],
  [{ fc: 6, slaveId: 0, writeFormat: INT16, valueTexts: ['-5'] }, '00 06 00 00 FF FB'],
  [{ fc: 16, writeFormat: FLOAT32, valueTexts: ['2.0'] }, '01 10 00 00 00 02 04 40 00 00 00'],
  [{ fc: 15, address: 19, coilsText: '1011 0011, 10' }, '01 0F 00 13 00 0A 02 CD 01'],
  [
    { fc: 23, address: 14, readAddress: 3, quantityText: '6', valueTexts: ['255'] },
    '01 17 00 03 00 06 00 0E 00 01 02 00 FF',
  ],
  [{ fc: 43, readDeviceIdCode: 4, objectId: 2 }, '01 2B 0E 04 02'],
  [{ fc: 'custom', slaveId: 248, functionCode: 0x42 }, 'F8 42'],
  [{ fc: 'custom', functionCode: 8, dataHex: '0000a537' }, '01 08 00 00 A5 37'],
])('the draft %j', (fields, expected) => {
  it(`encodes as ${expected}`, () => {
    expect(formatWithoutCrc(parseFields(fields).request)).toBe(expected);
  });

  it('restores a draft that encodes to the same frame', () => {
    const draft = createRequestDraft(parseFields(fields).request);

    expect(formatWithoutCrc(parseRequestDraft(draft, true).request)).toBe(expected);
  });
});

it.each([
  ['quantity', 'The maximum is 2000', { fc: 2, quantityText: '2001' }],
  ['quantity', 'The minimum is 1', { quantityText: '0' }],
  ['quantity', 'This runs past the last address, 65535', { address: 65535, quantityText: '2' }],
  [
    'values',
    'This runs past the last address, 65535',
    { fc: 16, address: 65535, writeFormat: FLOAT32 },
  ],
  [
    'values',
    'The maximum is 123 registers; this list has 124',
    { fc: 16, writeFormat: FLOAT32, valueTexts: Array(62).fill('1') },
  ],
  [
    'values',
    'The maximum is 121 registers; this list has 122',
    { fc: 23, valueTexts: Array(122).fill('1') },
  ],
  [
    'values',
    'The maximum is 1968 coils; this list has 1969',
    { fc: 15, coilsText: '1'.repeat(1969) },
  ],
  ['values', 'Enter 1 (ON) or 0 (OFF) for each coil', { fc: 15, coilsText: '1 2' }],
  [
    'values',
    'Function 06 writes one register. Use function 16 for float32.',
    { fc: 6, writeFormat: FLOAT32 },
  ],
  ['values', 'Correct value 2', { fc: 16, valueTexts: ['1', '-5', '3'] }],
  ['values', 'Invalid hex', { fc: 'custom', dataHex: '1 3' }],
  ['values', 'The maximum is 252 bytes', { fc: 'custom', dataHex: '00'.repeat(253) }],
  ['fc', 'Slave ID 0 is a broadcast, which can only write', { slaveId: 0 }],
])('reports at %s: %s', (field, error, fields) => {
  expect(parseFields(fields)).toEqual({ request: null, errors: { [field]: error } });
});

it('has no request while its only value is invalid', () => {
  expect(parseFields({ fc: 6, valueTexts: ['-5'] }).request).toBeNull();
});

it('does not convert a register value to a coil state', () => {
  expect(parseFields({ fc: 5, valueTexts: ['1'] }).request.values).toEqual([0]);
});

it('ignores invalid fields that the function code does not use', () => {
  const { request } = parseFields({ valueTexts: ['x'], dataHex: 'x', readAddress: NaN });

  expect(formatWithoutCrc(request)).toBe('01 03 00 00 00 01');
});

it('round-trips any words in any format, including NaN, -0 and an incomplete value', () => {
  const word = fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 0x8000, 0x7fc0, 0xffff));
  const formats = fc.record({
    dataType: fc.constantFrom(...writeFormatSchema.shape.dataType.options),
    wordOrder: fc.constantFrom(...WORD_ORDERS),
  });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), formats, (values, format) => {
      const draft = createRequestDraft({ slaveId: 1, fc: 16, address: 0, values }, format);

      expect(parseRequestDraft(draft, true).request.values).toEqual(values);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('pads a saved float with three decimals, which its field would reject as ambiguous', () => {
  const request = { slaveId: 1, fc: 16, address: 0, quantity: 2, values: [0x3f90, 0] };

  expect(createRequestDraft(request, FLOAT32).valueTexts).toEqual(['1.1250']);
});
