import { buildProfile } from '../../../test/helpers/data/profiles';
import { SlaveMemory } from './SlaveMemory';
import { planValueChange, setValueTexts } from './valueChange';

function setValues(entries, quantity = 1) {
  const memory = new SlaveMemory(buildProfile(entries.map(([fields]) => fields)));
  const texts = new Map(
    memory.profile.registers.map((register, index) => [register, entries[index][1]]),
  );
  const errors = [...setValueTexts(memory, texts).values()];
  return { errors, words: memory.readWords({ slaveId: 1, fc: 3, address: 0, quantity }) };
}

it.each([
  [{ dataType: 'int16', scale: 0.1 }, '-12.5', [0xff83]],
  [{ scale: 0.01 }, '1.250', [125]],
  [{ maxValue: 10 }, '11', [11]],
  [{ dataType: 'float32', wordOrder: 'CD_AB' }, '231.6', [39322, 17255]],
  [{ dataType: 'float32' }, '231.60000001', [17255, 39322]],
  [{ dataType: 'string', registerCount: 2, wordOrder: 'CD_AB' }, '1.5', [0x312e, 0x3500]],
  [{ dataType: 'string', registerCount: 2, wordOrder: 'BA_DC' }, 'ABC', [0x4241, 0x0043]],
])('encodes a register %j with the value %s', (fields, text, words) => {
  expect(setValues([[fields, text]], words.length)).toEqual({ errors: [], words });
});

it.each([
  [{}, '70000', 'The uint16 range is 0 to 65535'],
  [{ dataType: 'float32' }, '1e39', 'This number is too large for float32'],
  [{ dataType: 'float32' }, '', 'Enter a number'],
  [
    { dataType: 'float32' },
    '0xFFC00000',
    'For float32, hex could mean the number or its bits. Enter a decimal number.',
  ],
  [{ dataType: 'string', registerCount: 1 }, 'ABC', 'At most 2 characters fit'],
])('rejects for a register %j the value %j', (fields, text, error) => {
  expect(setValues([[fields, text]])).toEqual({ errors: [error], words: [0] });
});

it('combines a word and its bit fields, in any order', () => {
  const entries = [
    [{ bitOffset: 0, bitCount: 1 }, '1'],
    [{}, '256'],
    [{ bitOffset: 4, bitCount: 2 }, '2'],
  ];

  expect(setValues(entries).words).toEqual([0x121]);
});

it('sets a listed exponent before the values that use it', () => {
  const entries = [
    [{ scaleFactorAddress: 1 }, '230.5'],
    [{ address: 1, dataType: 'int16' }, '-2'],
  ];

  expect(setValues(entries, 2).words).toEqual([23050, 0xfffe]);
});

it('chooses an unlisted exponent that can represent every value that shares it', () => {
  const entries = [
    [{ scaleFactorAddress: 2 }, '230'],
    [{ address: 1, scaleFactorAddress: 2 }, '1.25'],
  ];

  expect(setValues(entries, 3).words).toEqual([23000, 125, 0xfffe]);
});

describe('a value with an unlisted exponent', () => {
  function planAtExponent(text: string, exponent: number, fields = {}) {
    const memory = new SlaveMemory(buildProfile([{ scaleFactorAddress: 1, ...fields }]));
    const [register] = memory.profile.registers;
    memory.setSample(register, { raw: [0], exponent });
    return planValueChange(memory, register, text);
  }

  it.each([
    ['1.500', 'Write 1500 or 1.5'],
    [
      '0x0906',
      'With a scale or offset, hex could mean the number or its bits. Enter a decimal number.',
    ],
  ])('rejects the ambiguous text %s', (text, error) => {
    expect(planAtExponent(text, -1)).toEqual({ error });
  });

  it('accepts a sentinel pattern while the exponent is invalid', () => {
    const fields = { dataType: 'int16', sentinelLabels: { 32768: 'Not implemented' } };

    const [{ sample }] = planAtExponent('0x8000', -32768, fields).value;

    expect(sample).toEqual({ raw: [0x8000], exponent: -32768 });
  });
});
