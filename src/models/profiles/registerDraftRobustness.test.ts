import * as fc from 'fast-check';

import { FIELD_ARBITRARIES, registerArbitrary } from '../../../test/helpers/data/registerArbitrary';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { registerSchema } from '../schema/register';
import { ADDRESS_NOTATIONS } from '../schema/settings';
import { formatValueWithUnit } from '../values/registerDisplay';
import {
  getBitChoices,
  getInitialValueText,
  getValueChoices,
  parseWriteInput,
} from '../values/writeInput';
import { describeRegister } from './describeRegister';
import { applyDraftChanges, finishRegister, resolveDraft } from './registerDraft';
import { LABEL_FIELDS } from './registerLabels';

/** The form reports NaN for each of these while its text is empty or invalid. */
const NUMBER_FIELDS = [
  'address',
  'registerCount',
  'scale',
  'offset',
  'slaveId',
  'bitOffset',
  'bitCount',
  'scaleFactorAddress',
  'decimalCount',
  'minValue',
  'maxValue',
  'alarmLow',
  'alarmHigh',
];

const numberText = fc.oneof(
  fc.integer({ min: -2, max: 20 }).map(String),
  fc.double().map(String),
  fc.bigInt({ min: 0n, max: 2n ** 65n }).map((value) => `0x${value.toString(16)}`),
  fc.constantFrom(
    '',
    '-',
    '.',
    '5.',
    ',5',
    '1.000',
    '1e',
    '1e999',
    '1e-999',
    '0x',
    '0xFF',
    '0x8000',
  ),
);
const labelText = fc
  .array(fc.tuple(numberText, fc.constantFrom(' = On', ' = On', ': Off,', ' =')), { maxLength: 2 })
  .map((lines) => lines.map((parts) => parts.join('')).join('\n'));
const fieldChange = fc.oneof(
  ...Object.entries(FIELD_ARBITRARIES).map(([field, value]) => fc.record({ [field]: value })),
  ...NUMBER_FIELDS.map((field) => fc.constant({ [field]: NaN })),
  fc.record({ bitOffset: fc.nat(63), bitCount: fc.integer({ min: 1, max: 64 }) }),
  fc.constant({ scale: 0 }),
);
const editArbitrary = fc.record({
  initialDraft: registerArbitrary,
  isNew: fc.boolean(),
  changes: fc.array(fieldChange, { maxLength: 6 }),
  labelTexts: fc.dictionary(fc.constantFrom(...LABEL_FIELDS), labelText, { maxKeys: 2 }),
});
const sampledRegisterArbitrary = fc
  .tuple(
    registerArbitrary,
    fc.infiniteStream(fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 0x7f80, 0x8000, 0xffff))),
    fc.option(fc.integer({ min: -11, max: 11 }), { nil: undefined }),
  )
  .map(([register, words, exponent]) => ({
    register,
    sample: { raw: [...words.take(getRegisterCount(register))], exponent },
  }));

function resolveEdit({ initialDraft, isNew, changes, labelTexts }) {
  const draft = changes.reduce(
    (previous, change) => applyDraftChanges(previous, change, initialDraft),
    initialDraft,
  );
  return resolveDraft(draft, labelTexts, isNew ? null : initialDraft);
}

function checkProperty(...args) {
  fc.assert(fc.property(...args), { numRuns: 300 });
}

it('resolves any form state to errors, or to a register that can be saved and listed', () => {
  checkProperty(editArbitrary, fc.constantFrom(...ADDRESS_NOTATIONS), (edit, notation) => {
    const { register, errors } = resolveEdit(edit);
    fc.pre(Object.keys(errors).length === 0);

    const savedRegister = registerSchema.parse(finishRegister(register, null, 'Default'));

    expect(describeRegister({ ...savedRegister, unit: '' }, notation)).not.toMatch(/NaN|null/);
  });
});

it('formats any sample of any register', () => {
  const precisions = fc.constantFrom('rounded', 'exact');
  checkProperty(sampledRegisterArbitrary, precisions, ({ register, sample }, precision) => {
    expect(() => formatValueWithUnit(register, sample, precision)).not.toThrow();
  });
});

it('previews or rejects any text in the write dialog', () => {
  checkProperty(sampledRegisterArbitrary, numberText, ({ register, sample }, typedText) => {
    for (const target of [register, ...getBitChoices(register).map(({ value }) => value)]) {
      const choiceTexts = getValueChoices(target, sample.exponent).map(({ value }) => value);
      for (const text of [typedText, getInitialValueText(target, sample), ...choiceTexts]) {
        const raw = parseWriteInput(text, target, sample).value ?? sample.raw;

        expect(raw).toHaveLength(getRegisterCount(register));
        expect(() => formatValueWithUnit(target, { ...sample, raw }, 'exact')).not.toThrow();
      }
    }
  });
});
