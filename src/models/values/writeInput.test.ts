import { createRegister } from '../schema/register';
import { getBitChoices, getValueChoices, parseWriteInput } from './writeInput';

const SLAVE_ID = { role: 'slaveId', dataType: 'float32' };
const PARITY = { role: 'parity', dataType: 'float32', valueLabels: { 0: '8N1', 1: '8E1' } };

function buildRegister(fields) {
  return createRegister({ id: 'r0', ...fields });
}

it.each([
  ['2', SLAVE_ID, [0x4000, 0]],
  ['255', { role: 'slaveId', maxValue: 255 }, [255]],
  ['1', PARITY, [0x3f80, 0]],
  ['19200', { role: 'baudRate' }, [19200]],
])('accepts %s for %j', (text, fields, words) => {
  expect(parseWriteInput(text, buildRegister(fields))).toEqual({ value: words });
});

it.each([
  ['1.5', SLAVE_ID, 'Enter a whole number'],
  ['0', { ...SLAVE_ID, minValue: 0 }, 'The minimum is 1'],
  ['248', SLAVE_ID, 'The maximum is 247'],
  ['7.5', PARITY, 'Choose one of 8N1, 8E1'],
  ['9600', { role: 'baudRate', valueLabels: { 2: '9600' } }, 'Choose one of 9600'],
  ['1', { scaleFactorAddress: 1 }, 'The device gives no valid scale factor for this value'],
])('rejects %s for %j', (text, fields, error) => {
  expect(parseWriteInput(text, buildRegister(fields))).toEqual({ error });
});

it.each([
  ['960', { role: 'baudRate' }, [9600], /^Choose one of 1200, /],
  ['19200', { role: 'baudRate' }, [2], /^The device holds a code/],
  ['2', { role: 'baudRate' }, [9600], /^Choose one of 1200, /],
  ['19200', { role: 'baudRate', readMode: 'never' }, [], /value labels first$/],
  ['7', { role: 'parity' }, [0], /value labels first$/],
])('rejects %s for %j without labels while it holds %j', (text, fields, raw, errorPattern) => {
  expect(parseWriteInput(text, buildRegister(fields), { raw }).error).toMatch(errorPattern);
});

it('accepts a code for a baud rate without labels while it holds a code', () => {
  const register = buildRegister({ role: 'baudRate' });

  expect(parseWriteInput('2', register, { raw: [0] })).toEqual({ value: [2] });
});

it('scales the value of a choice by the exponent', () => {
  const register = buildRegister({ scaleFactorAddress: 1, valueLabels: { 1000: 'Full' } });

  expect(getValueChoices(register, -1)).toEqual([{ label: 'Full', value: '100.0' }]);
});

it.each([undefined, -32768, 32767])('has no choices for the exponent %s', (exponent) => {
  const register = buildRegister({ scaleFactorAddress: 1, valueLabels: { 1000: 'Full' } });

  expect(getValueChoices(register, exponent)).toEqual([]);
});

it('offers a float label whose key has three decimals', () => {
  const register = buildRegister({ dataType: 'float32', valueLabels: { 1.234: 'Default' } });

  expect(getValueChoices(register)).toEqual([{ label: 'Default', value: '1.2340' }]);
});

describe('a write of a labelled bit', () => {
  function writeBit(fields, text, currentWord) {
    const register = buildRegister({ displayFormat: 'bits', bitLabels: { 3: 'Jog' }, ...fields });
    return parseWriteInput(text, getBitChoices(register)[0].value, { raw: [currentWord] });
  }

  it.each([
    [{ maxValue: 9 }, '1', 2, 'The whole value would be 0x000A. The maximum is 9'],
    [{ minValue: 1 }, '0', 8, 'The whole value would be 0x0000. The minimum is 1'],
    [
      { dataType: 'bcd16' },
      '1',
      2,
      'The whole value would be 0x000A. This is not a valid BCD 16 value',
    ],
  ])('is rejected for %j', (fields, text, currentWord, error) => {
    expect(writeBit(fields, text, currentWord)).toEqual({ error });
  });

  it('is accepted on the limit of the whole value', () => {
    expect(writeBit({ maxValue: 10 }, '1', 2)).toEqual({ value: [10] });
  });

  it('does not take the other bits from a sentinel', () => {
    expect(writeBit({ sentinelLabels: { 65535: 'Offline' } }, '0', 0xffff)).toEqual({
      error: 'The device gives no value for the other bits',
    });
  });
});
