import { createRegister } from '../schema/register';
import { createSample, decodeSample } from './registerSample';

const SCALED = { dataType: 'int16', scaleFactorAddress: 10 };

function decodeWords(fields, words, exponentWord = null) {
  return decodeSample(createRegister({ id: 'r0', ...fields }), createSample(words, exponentWord));
}

it.each([
  [245, SCALED, [24500], 0xfffe],
  [2450000, SCALED, [24500], 2],
  [1.245, { ...SCALED, scale: 0.001, offset: 1 }, [24500], 0xfffe],
  [0.3, SCALED, [3], 0xffff],
  [-5, { dataType: 'signMagnitude16', bitOffset: 0, bitCount: 8 }, [0x1a85], null],
  [16, { dataType: 'bcd16', sentinelLabels: { 22: 'Fault' } }, [0x0016], null],
])('decodes %d for %j', (value, fields, words, exponentWord) => {
  expect(decodeWords(fields, words, exponentWord)).toEqual({ status: 'ok', value });
});

it.each([
  ['sentinel', { dataType: 'int32', sentinelLabels: { '-2147483648': 'None' } }, [0x8000, 0], null],
  ['sentinel', { dataType: 'int16', sentinelLabels: { 0x8000: 'None' } }, [0x8000], null],
  [
    'sentinel',
    { dataType: 'float32', sentinelLabels: { '-999.9': 'None' } },
    [0xc479, 0xf99a],
    null,
  ],
  [
    'sentinel',
    { dataType: 'float32', sentinelLabels: { 0x7f7fffff: 'None' } },
    [0x7f7f, 0xffff],
    null,
  ],
  [
    'sentinel',
    { dataType: 'float32', sentinelLabels: { '3.40282347e+38': 'None' } },
    [0x7f7f, 0xffff],
    null,
  ],
  [
    'sentinel',
    { dataType: 'float32', sentinelLabels: { 99999999: 'None' } },
    [0x4cbe, 0xbc20],
    null,
  ],
  ['sentinel', { bitOffset: 8, bitCount: 8, sentinelLabels: { 255: 'None' } }, [0xff01], null],
  ['sentinel', { ...SCALED, sentinelLabels: { '-32768': 'None' } }, [0x8000], 0x8000],
  ['sentinel', { dataType: 'signMagnitude16', sentinelLabels: { 0x8000: 'None' } }, [0x8000], null],
  ['sentinel', { dataType: 'bcd16', sentinelLabels: { 0x9999: 'None' } }, [0x9999], null],
  ['sentinel', { dataType: 'mod10k32', sentinelLabels: { 0x80000000: 'None' } }, [0x8000, 0], null],
  ['notANumber', { dataType: 'float32' }, [0x7fc0, 0], null],
  ['infinity', { dataType: 'float32', scale: 0.1 }, [0xff80, 0], null],
  ['infinity', { dataType: 'float64', scale: 10 }, [0x7fef, 0xffff, 0xffff, 0xffff], null],
  ['invalidPattern', { dataType: 'bcd16' }, [0xffff], null],
  ['missingExponent', SCALED, [24500], null],
  ['invalidExponent', SCALED, [24500], 11],
  ['invalidExponent', SCALED, [24500], 0x8000],
])('is unavailable with the cause %s for %j', (unavailableCause, fields, words, exponentWord) => {
  expect(decodeWords(fields, words, exponentWord)).toEqual({
    status: 'unavailable',
    value: null,
    unavailableCause,
  });
});
