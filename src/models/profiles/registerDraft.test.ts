import { createRegister } from '../schema/register';
import { createNextRegister, resolveDraft } from './registerDraft';

const BASE = createRegister({ id: 'a' });

it('starts the next register after the previous one, with its table and type', () => {
  const previous = { ...BASE, fc: 4, address: 6, dataType: 'float32' };

  expect(createNextRegister(previous)).toMatchObject({ fc: 4, address: 8, dataType: 'float32' });
});

it.each([
  [
    'a coil is an unscaled bool',
    { fc: 1, dataType: 'int16', scale: 0.1 },
    { dataType: 'bool', scale: 1 },
  ],
  [
    'an input register is not writable',
    { fc: 4, isWritable: true, minValue: 1 },
    { isWritable: false, minValue: null },
  ],
  [
    'a bit field that is never read is not writable',
    { bitOffset: 2, isWritable: true, readMode: 'never' },
    { bitCount: 1, isWritable: false },
  ],
  [
    'a float has no bit field',
    { dataType: 'float32', bitOffset: 2, bitCount: 1 },
    { bitOffset: null, bitCount: null },
  ],
  [
    'two registers are not written with FC06',
    { dataType: 'uint32', isWritable: true, writeFc: 6 },
    { writeFc: null },
  ],
  ['one register keeps FC06', { isWritable: true, writeFc: 6 }, { writeFc: 6 }],
  [
    'a float is shown as a decimal',
    { dataType: 'float32', displayFormat: 'bits', bitLabels: { 0: 'Ready' } },
    { displayFormat: 'decimal' },
  ],
  [
    'text has no scale factor',
    { dataType: 'string', scaleFactorAddress: 20 },
    { scaleFactorAddress: null },
  ],
])('normalizes so that %s', (_name, changes, expected) => {
  expect(resolveDraft({ ...BASE, ...changes }).register).toMatchObject(expected);
});

it.each([
  ['address', { dataType: 'float32', address: 65535 }],
  ['scale', { scale: 0 }],
  ['scaleFactorAddress', { dataType: 'uint32', scaleFactorAddress: 1 }],
  ['offset', { offset: NaN }],
  ['bitCount', { bitOffset: 15, bitCount: 2 }],
  ['alarmHigh', { alarmLow: 5, alarmHigh: 4 }],
])('reports an error at %s for %j', (field, changes) => {
  expect(Object.keys(resolveDraft({ ...BASE, ...changes }).errors)).toEqual([field]);
});

it('refuses a label for a bit that the value does not have', () => {
  const { errors } = resolveDraft(
    { ...BASE, displayFormat: 'bits' },
    { bitLabels: '0x80 = Fault' },
  );

  expect(errors).toEqual({ bitLabels: 'There is no bit 128. Number the bits from 0 to 15' });
});

it('ignores invalid text in a label field that is hidden', () => {
  expect(resolveDraft(BASE, { bitLabels: 'Fault' }).errors).toEqual({});
});
