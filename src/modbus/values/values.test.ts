import { assert, bigInt, double, float, integer, property } from 'fast-check';

import valueVectors from '../../../test/fixtures/valueVectors.json';
import { WORD_ORDERS } from './dataTypes';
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

const VALUES_BY_TYPE = {
  uint16: integer({ min: 0, max: 65535 }),
  int16: integer({ min: -32768, max: 32767 }),
  uint32: integer({ min: 0, max: 2 ** 32 - 1 }),
  int32: integer(),
  float32: float(),
  uint64: bigInt(0n, (1n << 64n) - 1n),
  int64: bigInt(-(1n << 63n), (1n << 63n) - 1n),
  float64: double(),
};

describe.each(WORD_ORDERS)('in order %s', (order) => {
  it.each(Object.keys(VALUES_BY_TYPE))('decoding an encoded %s returns the value', (dataType) => {
    assert(
      property(VALUES_BY_TYPE[dataType], (value) => {
        expect(decodeValue(encodeValue(value, dataType, order), dataType, order)).toBe(value);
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
