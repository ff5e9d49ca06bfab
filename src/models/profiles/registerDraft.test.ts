import * as fc from 'fast-check';

import { FIELD_ARBITRARIES, registerArbitrary } from '../../../test/helpers/data/registerArbitrary';
import { createRegister } from '../schema/register';
import {
  applyDraftChanges,
  createNextRegister,
  finishRegister,
  resolveDraft,
} from './registerDraft';
import { formatValueLabels } from './valueLabelText';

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

it('rejects a label for a bit that the value does not have', () => {
  const { errors } = resolveDraft(
    { ...BASE, displayFormat: 'bits' },
    { bitLabels: '0x80 = Fault' },
  );

  expect(errors).toEqual({ bitLabels: 'There is no bit 128. Number the bits from 0 to 15' });
});

it('ignores invalid text in a label field that is hidden', () => {
  expect(resolveDraft(BASE, { bitLabels: 'Fault' }).errors).toEqual({});
});

/** Returns what Done gives, or the errors that disable it. */
function editRegister(original, changes = {}, labelTexts = {}) {
  const { register, errors } = resolveDraft(
    applyDraftChanges(original, changes),
    labelTexts,
    original,
  );
  return Object.keys(errors).length > 0 ? errors : finishRegister(register, original, 'Default');
}

describe('for any register', () => {
  const checkProperty = (predicate) =>
    fc.assert(fc.property(registerArbitrary, predicate), { numRuns: 500 });

  it('has an arbitrary for every field', () => {
    expect(Object.keys(FIELD_ARBITRARIES).sort()).toEqual(Object.keys(BASE).sort());
  });

  it('changes nothing on Done without an edit', () => {
    checkProperty((register) => {
      expect(editRegister(register)).toEqual(register);
    });
  });

  it('changes only the label on an edit of the label', () => {
    checkProperty((register) => {
      expect(editRegister(register, { label: 'Flow' })).toEqual({ ...register, label: 'Flow' });
    });
  });

  it('keeps the other value labels when one is added', () => {
    checkProperty(({ valueLabels: storedLabels }) => {
      // Every key of the arbitrary is an int32.
      const register = { ...BASE, dataType: 'int32', valueLabels: storedLabels };
      const valueLabels = `${formatValueLabels(register.valueLabels)}\n99 = Fault`;
      expect(editRegister(register, {}, { valueLabels }).valueLabels).toEqual({
        ...register.valueLabels,
        99: 'Fault',
      });
    });
  });
});

it.each([
  ['Holding register 0', 'Default'],
  ['Holding register 40001', 'Default'],
  ['Flow', 'Flow'],
])('changes the label %j to %j when the address changes', (label, expected) => {
  expect(editRegister({ ...BASE, label }, { address: 7 }).label).toBe(expected);
});

it('defaults to uint16 for a holding register after a coil', () => {
  const draft = createNextRegister({ ...BASE, fc: 1, dataType: 'bool' });

  expect(applyDraftChanges(draft, { fc: 3 }).dataType).toBe('uint16');
});

it.each([
  ['the length of a bit field', BASE, { bitCount: 4 }],
  ['an invalid write limit', BASE, { minValue: NaN }],
  ['the unit of a bool', { ...BASE, dataType: 'bool' }, { unit: 'V' }],
])('drops %s that was entered and then hidden again', (_name, original, changes) => {
  expect(editRegister(original, changes)).toEqual(original);
});

it.each(['valueLabels', 'sentinelLabels'])('rejects a fraction in %s of an integer', (field) => {
  const { errors } = resolveDraft({ ...BASE, scale: 0.1 }, { [field]: '6553.5 = No sensor' });

  expect(errors).toEqual({
    [field]: '6553.5 is not a whole number. Enter the raw value, before the scale',
  });
});

it.each([
  [{ displayFormat: 'bits', bitLabels: { 0: 'Ready' } }, 'displayFormat', 'decimal'],
  [{ decimalCount: 2 }, 'displayFormat', 'hex'],
  [{ isWritable: true, minValue: 5, maxValue: 50, writeFc: 16 }, 'isWritable', false],
])(
  'keeps %j through an edit that sets %s to %s and one that reverts it',
  (fields, field, value) => {
    const original = { ...BASE, ...fields };

    const editedRegister = editRegister(original, { [field]: value });

    expect(editRegister(editedRegister, { [field]: original[field] })).toEqual(original);
  },
);

it.each([
  [{}, '-1 = No sensor', '-1 cannot occur. The raw value runs from 0 to 65535'],
  [
    { bitOffset: 0, bitCount: 8 },
    '0xFFFF = No sensor',
    '65535 cannot occur. The raw value runs from 0 to 255',
  ],
])('for %j, rejects the sentinel %j', (fields, sentinelLabels, error) => {
  const { errors } = resolveDraft({ ...BASE, ...fields }, { sentinelLabels });

  expect(errors).toEqual({ sentinelLabels: error });
});

it('converts a value label’s bit pattern to the signed value', () => {
  const { register } = resolveDraft(
    { ...BASE, dataType: 'int16' },
    { valueLabels: '0xFFFF = Auto' },
  );

  expect(register.valueLabels).toEqual({ '-1': 'Auto' });
});

it('converts a stored value label to the signed value when the data type changes', () => {
  const original = { ...BASE, valueLabels: { 65535: 'Auto' } };

  expect(editRegister(original, { dataType: 'int16' }).valueLabels).toEqual({ '-1': 'Auto' });
});

it('removes the previous slave ID from a label that format 1 generated', () => {
  const original = { ...BASE, label: 'Level (slave 2)', slaveId: 2 };

  expect(editRegister(original, { slaveId: 3 }).label).toBe('Level');
});
