import { encodeValue } from '../../modbus/values/values';
import { createRegister } from '../schema/register';
import { formatValueWithUnit, getQualifiedName } from './registerDisplay';

const STATUS_WORD = { displayFormat: 'bits', bitLabels: { 0: 'Ready', 2: 'Running' } };

function formatSample(fields, sample, precision?) {
  return formatValueWithUnit(createRegister({ id: 'r0', unit: 'V', ...fields }), sample, precision);
}

function formatFloat32(value, fields = {}, precision?) {
  const raw = encodeValue(value, 'float32', 'AB_CD');
  return formatSample({ dataType: 'float32', ...fields }, { raw }, precision);
}

it.each([
  [229.52846, '229.53 V'],
  [229.50012, '229.50 V'],
  [0.0088520385, '0.0088520 V'],
  [1234567.9, '1234568 V'],
  [1.2345678e-7, '1.2346e-7 V'],
  [42.5, '42.5 V'],
  [0, '0 V'],
])('shows the float %d as %s by default', (value, expected) => {
  expect(formatFloat32(value)).toBe(expected);
});

it.each([
  [229.52846, 1, '229.5 V'],
  [230, 2, '230.00 V'],
  [-0.001, 2, '0.00 V'],
])('shows %d with %i decimals as %s', (value, decimalCount, expected) => {
  expect(formatFloat32(value, { decimalCount })).toBe(expected);
});

it('keeps every digit at exact precision', () => {
  expect(formatFloat32(229.52846, { decimalCount: 1 }, 'exact')).toBe('229.52846 V');
});

it.each([
  ['245.00 V', { scaleFactorAddress: 1 }, { raw: [24500], exponent: -2 }],
  ['Scale not read', { scaleFactorAddress: 1 }, { raw: [24500] }],
  [
    'No sensor',
    { dataType: 'int16', sentinelLabels: { '-32768': 'No sensor' } },
    { raw: [0x8000] },
  ],
  ['Infinite', { dataType: 'float32', decimalCount: 1 }, { raw: [0x7f80, 0] }],
  ['0x6681', { displayFormat: 'hex' }, { raw: [26241] }],
  [
    '0xFFFE0001',
    { displayFormat: 'hex', dataType: 'int32', wordOrder: 'CD_AB' },
    { raw: [1, 0xfffe] },
  ],
  ['0x0A', { displayFormat: 'hex', bitOffset: 8, bitCount: 8 }, { raw: [0x0aff] }],
  ['Stop', { displayFormat: 'hex', valueLabels: { 0x047e: 'Stop' } }, { raw: [0x047e] }],
  ['Ready, Running, Bit 9', STATUS_WORD, { raw: [0x0205] }],
  ['None', STATUS_WORD, { raw: [0] }],
])('shows %s for %j', (expected, fields, sample) => {
  expect(formatSample(fields, sample)).toBe(expected);
});

it.each([
  ['Temperature (slave 2)', 'Slave 2: Temperature'],
  ['Slave 2 holding register 5', 'Slave 2: Holding register 5'],
  ['Slave 2 input voltage', 'Slave 2 input voltage'],
  ['Pump of slave 2', 'Pump of slave 2'],
  ['Link to slave 20', 'Slave 2: Link to slave 20'],
])('includes the slave ID once for the label %s', (label, expectedName) => {
  const register = createRegister({ id: 'r0', slaveId: 2, label });
  expect(getQualifiedName(register, 'zeroBased')).toBe(expectedName);
});
