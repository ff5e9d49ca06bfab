import { formatRegisterValue, getScaledValue } from './registerValue';

const UINT16 = { dataType: 'uint16', wordOrder: 'AB_CD' };

it.each([
  ['25.3', { dataType: 'int16', scale: 0.1 }, [253]],
  ['25.0', { scale: 0.1 }, [250]],
  ['-52.5', { dataType: 'int16', scale: 0.1, offset: -40 }, [0xff83]],
  ['0.0', { scale: -0.1 }, [0]],
  ['230.1', { dataType: 'float32' }, [0x4366, 0x199a]],
  ['23.01', { dataType: 'float32', scale: 0.1 }, [0x4366, 0x199a]],
  ['16777215', { dataType: 'float32' }, [0x4b7f, 0xffff]],
  ['NaN', { dataType: 'float32', scale: 0.1 }, [0x7fc0, 0]],
  ['-Infinity', { dataType: 'float32' }, [0xff80, 0]],
  ['18446744073709551615', { dataType: 'uint64' }, [0xffff, 0xffff, 0xffff, 0xffff]],
  ['18446744073709551.615', { dataType: 'uint64', scale: 0.001 }, [0xffff, 0xffff, 0xffff, 0xffff]],
  ['5', { bitOffset: 4, bitCount: 3 }, [0xffdf]],
  ['3', { dataType: 'int16', bitOffset: 14, bitCount: 2 }, [0xc000]],
  ['Running', { bitOffset: 1, bitCount: 1, valueLabels: { 1: 'Running' } }, [2]],
  ['7', { valueLabels: { 1: 'Running' } }, [7]],
  ['ON', { dataType: 'bool' }, [1]],
  [
    'constructor',
    { dataType: 'string', valueLabels: {} },
    [0x636f, 0x6e73, 0x7472, 0x7563, 0x746f, 0x7200],
  ],
])('shows %s for %j', (expected, format, words) => {
  expect(formatRegisterValue({ ...UINT16, ...format }, words)).toBe(expected);
});

it('scales without binary rounding noise', () => {
  expect(getScaledValue({ ...UINT16, scale: 0.1 }, [3])).toBe(0.3);
});
