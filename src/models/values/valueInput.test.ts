import * as fc from 'fast-check';

import { DATA_TYPES, getRegisterCount, WORD_ORDERS } from '../../modbus/values/dataTypes';
import { isNumericRegister } from '../schema/register';
import { formatScaledValue } from './registerValue';
import { parseValueInput } from './valueInput';

function parseInput(text, dataType, fields = {}) {
  return parseValueInput(text, { dataType, wordOrder: 'AB_CD', ...fields });
}

it.each([
  ['65535', 'uint16', {}, [0xffff]],
  ['0x1F', 'uint16', {}, [31]],
  ['-5', 'int16', {}, [0xfffb]],
  ['1', 'bool', { scale: 0.1 }, [1]],
  ['2.0', 'float32', {}, [0x4000, 0]],
  ['2,0', 'float32', { wordOrder: 'CD_AB' }, [0, 0x4000]],
  ['0.1', 'float32', {}, [0x3dcc, 0xcccd]],
  ['4294967296', 'float32', {}, [0x4f80, 0]],
  ['0', 'float32', { scale: -1 }, [0, 0]],
  ['5e-324', 'float64', {}, [0, 0, 0, 1]],
  ['0.3', 'float64', { scale: 0.1 }, [0x4008, 0, 0, 0]],
  ['9007199254740993', 'uint64', {}, [0x20, 0, 0, 1]],
  ['25.3', 'int16', { scale: 0.1 }, [253]],
  ['2.000', 'uint16', { scale: 0.001 }, [2000]],
  ['1.1250', 'float32', {}, [0x3f90, 0]],
  ['-39.9', 'uint16', { scale: 0.1, offset: -40 }, [1]],
  ['12.34', 'bcd16', { scale: 0.01 }, [0x1234]],
  ['-125', 'signMagnitude16', {}, [0x807d]],
  ['0x8001', 'int16', { displayFormat: 'hex', scale: 0.1 }, [0x8001]],
  ['50', 'uint16', { minValue: 50, maxValue: 50 }, [50]],
])('encodes %s as %s with %j', (text, dataType, fields, words) => {
  expect(parseInput(text, dataType, fields)).toEqual({ value: words });
});

it.each([
  ['', 'uint16', {}, 'Enter a number'],
  ['1,500', 'uint16', {}, 'Write 1500 or 1.5'],
  ['-5', 'uint16', {}, 'The uint16 range is 0 to 65535'],
  ['32768', 'int16', {}, 'The int16 range is -32768 to 32767'],
  ['1', 'uint16', { scale: -0.1 }, 'The uint16 range is -6553.5 to 0.0'],
  ['2.5', 'uint16', {}, 'The nearest possible values are 2 and 3'],
  ['-25.35', 'int16', { scale: 0.1 }, 'The nearest possible values are -25.4 and -25.3'],
  ['16777217', 'float32', {}, 'The nearest possible value is 16777216'],
  ['1.23400001', 'float32', {}, 'The nearest possible value is 1.2340'],
  ['2', 'float32', { maxValue: 1.125 }, 'The maximum is 1.1250'],
  ['1e-60', 'float32', {}, 'The nearest possible value is 0'],
  ['1e39', 'float32', {}, 'This number is too large for float32'],
  ['4.9', 'float32', { minValue: 5 }, 'The minimum is 5'],
  ['50.1', 'uint16', { scale: 0.1, maxValue: 50 }, 'The maximum is 50'],
  ['8', 'uint16', { bitOffset: 4, bitCount: 3 }, 'The 3-bit range is 0 to 7'],
  ['10000', 'bcd16', {}, 'The BCD 16 range is 0 to 9999'],
  ['0x10000', 'int16', { displayFormat: 'hex' }, 'The maximum is 0xFFFF'],
  [
    '0x3F800000',
    'float32',
    {},
    'For float32, hex could mean the number or its bits. Enter a decimal number.',
  ],
  [
    '0x1234',
    'bcd16',
    {},
    'For BCD 16, hex could mean the number or its bits. Enter a decimal number.',
  ],
  [
    '0x01F4',
    'uint16',
    { scale: 0.01 },
    'With a scale or offset, hex could mean the number or its bits. Enter a decimal number.',
  ],
  ['0x1A', 'bcd16', { displayFormat: 'hex' }, 'This is not a valid BCD 16 value'],
  ['0x10', 'uint16', { displayFormat: 'hex', maxValue: 15 }, 'The maximum is 15'],
  ['1', 'string', {}, 'Text is read-only'],
])('rejects "%s" as %s with %j', (text, dataType, fields, error) => {
  expect(parseInput(text, dataType, fields)).toEqual({ error });
});

it.each([
  ['2', { dataType: 'uint16', bitOffset: 4, bitCount: 3 }, [0xffff], [0xffaf]],
  ['1', { dataType: 'int16', bitOffset: 15, bitCount: 1 }, [0x0001], [0x8001]],
  [
    '3',
    { dataType: 'uint32', wordOrder: 'CD_AB', bitOffset: 15, bitCount: 2 },
    [5, 6],
    [0x8005, 7],
  ],
  ['-5', { dataType: 'signMagnitude16', bitOffset: 0, bitCount: 8 }, [0x1a00], [0x1a85]],
  ['59', { dataType: 'bcd16', bitOffset: 8, bitCount: 8 }, [0x1234], [0x5934]],
])('writes %s into the bit field %j, and keeps the other bits', (text, format, words, expected) => {
  expect(parseValueInput(text, { wordOrder: 'AB_CD', ...format }, words)).toEqual({
    value: expected,
  });
});

it('round-trips every displayed number through parsing and encoding', () => {
  const formats = fc.record({
    dataType: fc.constantFrom(...DATA_TYPES.filter((dataType) => isNumericRegister({ dataType }))),
    wordOrder: fc.constantFrom(...WORD_ORDERS),
    scale: fc.constantFrom(1, 0.1, -0.25, 3),
    offset: fc.constantFrom(0, -40),
  });
  const wordLists = fc.array(fc.nat(0xffff), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(formats, wordLists, (format, words) => {
      const text = formatScaledValue(format, words.slice(0, getRegisterCount(format)));
      fc.pre(!/NaN|Infinity/.test(text));

      expect(formatScaledValue(format, parseValueInput(text, format).value)).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['2.000', 'uint16', 'Write 2000 or 2'],
  ['1.234', 'float32', 'Write 1234 or 1.2340'],
  ['-1.500', 'float32', 'Write -1500 or -1.5'],
])('rejects the ambiguous point in "%s" as %s', (text, dataType, error) => {
  expect(parseInput(text, dataType)).toEqual({ error });
});
