import { assert, bigInt, double, float, integer, property } from 'fast-check';

import valueVectors from '../../../test/fixtures/valueVectors.json';
import { DATA_TYPES, getRegisterCount, WORD_ORDERS } from './dataTypes';
import { decodeValue, encodeValue } from './values';

/** JSON holds 64-bit integers, NaN, the infinities and -0 as strings. */
function parseExpected({ dataType, expected }) {
  if (dataType === 'string') {
    return expected;
  }
  return dataType.endsWith('int64') ? BigInt(expected) : Number(expected);
}

it.each(valueVectors)('decodes $dataType $order $registers as $expected', (vector) => {
  expect(decodeValue(vector.registers, vector.dataType, vector.order)).toBe(parseExpected(vector));
});

describe.each([
  ['bcd16', 'AB_CD', [0x1234], 1234],
  ['bcd32', 'CD_AB', [0x5678, 0x1234], 12345678],
  ['signMagnitude16', 'AB_CD', [0x807d], -125],
  ['signMagnitude32', 'AB_CD', [0x8001, 0x0000], -65536],
  ['mod10k32', 'AB_CD', [1234, 5678], 12345678],
  ['uint48', 'AB_CD', [0x8000, 0x0000, 0x0001], 140737488355329],
  ['int48', 'DC_BA', [0xfeff, 0xffff, 0xffff], -2],
])('%s %s %j', (dataType, order, words, value) => {
  it(`decodes as ${value}`, () => expect(decodeValue(words, dataType, order)).toBe(value));
  it(`encodes ${value}`, () => expect(encodeValue(value, dataType, order)).toEqual(words));
});

it.each([
  ['bcd16', [0x12a4]],
  ['bcd32', [0x0000, 0x01e3]],
  ['mod10k32', [1, 10000]],
])('decodes the invalid %s pattern %j as NaN', (dataType, words) => {
  expect(decodeValue(words, dataType, 'AB_CD')).toBeNaN();
});

it('decodes the negative zero of sign-magnitude as 0', () => {
  expect(decodeValue([0x8000], 'signMagnitude16', 'AB_CD')).toBe(0);
});

/** The ranges are literals, so that they also check the limits in the codec table. */
const VALUES_BY_TYPE = {
  bool: integer({ min: 0, max: 1 }),
  uint16: integer({ min: 0, max: 65535 }),
  int16: integer({ min: -32768, max: 32767 }),
  uint32: integer({ min: 0, max: 2 ** 32 - 1 }),
  int32: integer(),
  float32: float(),
  uint64: bigInt(0n, (1n << 64n) - 1n),
  int64: bigInt(-(1n << 63n), (1n << 63n) - 1n),
  float64: double(),
  uint48: integer({ min: 0, max: 2 ** 48 - 1 }),
  int48: integer({ min: -(2 ** 47), max: 2 ** 47 - 1 }),
  bcd16: integer({ min: 0, max: 9999 }),
  bcd32: integer({ min: 0, max: 99_999_999 }),
  signMagnitude16: integer({ min: -32767, max: 32767 }),
  signMagnitude32: integer({ min: 1 - 2 ** 31, max: 2 ** 31 - 1 }),
  mod10k32: integer({ min: 0, max: 655_359_999 }),
};

const ENCODABLE_TYPES = DATA_TYPES.filter((dataType) => dataType !== 'string');

describe.each(WORD_ORDERS)('in order %s', (order) => {
  it.each(ENCODABLE_TYPES)('decoding an encoded %s returns the value', (dataType) => {
    assert(
      property(VALUES_BY_TYPE[dataType], (value) => {
        const words = encodeValue(value, dataType, order);

        expect(words).toHaveLength(getRegisterCount({ dataType }));
        expect(decodeValue(words, dataType, order)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

it('encodes the float 2.0 as 16384, 0', () => {
  expect(encodeValue(2, 'float32', 'AB_CD')).toEqual([16384, 0]);
});

it('throws instead of wrapping a value outside the type', () => {
  expect(() => encodeValue(-1, 'uint16', 'AB_CD')).toThrow(
    'a uint16 value must be in 0..65535, received -1',
  );
});
