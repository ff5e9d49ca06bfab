import { DATA_TYPES, getRegisterCount } from '../modbus/values/dataTypes';
import type { RegisterDef } from '../models/schema/register';
import { formatAddress, TABLE_NAMES, type AddressNotation } from '../models/text/address';
import { formatCount } from '../models/text/countText';
import { formatScaledValue } from '../models/values/registerValue';
import type { ChoiceName, ImportChoices } from './choices';

export interface Answer {
  label: string;
  choice: ImportChoices;
  hint?: string;
}

/** How the preview asks for one choice. */
export interface Question {
  name: Exclude<ChoiceName, 'columns' | 'typeMeanings'>;
  title: string;
  /** cell is quoted, and from the example row. */
  formatPrompt: (cell: string) => string;
  answers: Answer[];
  /** Describes the example row's register under one answer. */
  describeEffect?: (register: RegisterDef, notation: AddressNotation, answer: Answer) => string;
}

const EXAMPLE_RAW_VALUE = 250;

function describeAddressEffect(
  register: RegisterDef,
  notation: AddressNotation,
  answer: Answer,
): string {
  const noun = answer.choice.addressing === 'modicon' ? TABLE_NAMES[register.fc] : 'address';
  // A Modicon reference would only repeat the question.
  const wireNotation = notation === 'modicon' ? 'zeroBased' : notation;
  return `Reads ${noun} ${formatAddress(register, wireNotation)}`;
}

function describeScaleEffect({ scale, offset, unit }: RegisterDef): string {
  const format = { dataType: 'uint16', wordOrder: 'AB_CD', scale, offset } as const;
  return `Raw ${EXAMPLE_RAW_VALUE} shows as ${formatScaledValue(format, [EXAMPLE_RAW_VALUE])} ${unit}`.trim();
}

/** In the order in which a row needs the choices. */
export const QUESTIONS: Question[] = [
  {
    name: 'radix',
    title: 'Address digits',
    formatPrompt: (cell) => `Is the address ${cell} decimal or hex?`,
    answers: [
      { label: 'Decimal', choice: { radix: 'decimal' } },
      { label: 'Hex', choice: { radix: 'hex' } },
    ],
    describeEffect: describeAddressEffect,
  },
  {
    name: 'addressing',
    title: 'Addressing',
    formatPrompt: (cell) => `What does the address ${cell} mean?`,
    answers: [
      { label: '0-based', choice: { addressing: 'zero-based' } },
      { label: '1-based', choice: { addressing: 'one-based' } },
      { label: 'Modicon', choice: { addressing: 'modicon' } },
    ],
    describeEffect: describeAddressEffect,
  },
  {
    name: 'fc',
    title: 'Table',
    formatPrompt: () => 'Which table holds the rows that name none?',
    answers: [
      { label: 'Holding registers', choice: { fc: 3 }, hint: 'Function 03, the most common' },
      { label: 'Input registers', choice: { fc: 4 }, hint: 'Function 04, common on meters' },
      { label: 'Coils', choice: { fc: 1 }, hint: 'Function 01' },
      { label: 'Discrete inputs', choice: { fc: 2 }, hint: 'Function 02' },
    ],
  },
  {
    name: 'dataType',
    title: 'Type',
    formatPrompt: () => 'What is the type of the rows that state none?',
    answers: [
      ...DATA_TYPES.filter((dataType) => dataType !== 'bool' && dataType !== 'string').map(
        (dataType) => ({ label: dataType, choice: { dataType } }),
      ),
      { label: 'Leave them out', choice: { dataType: 'skip' } },
    ],
  },
  {
    name: 'textLengthUnit',
    title: 'Text length',
    formatPrompt: (cell) => `What does the number in ${cell} count?`,
    answers: [
      { label: 'Registers', choice: { textLengthUnit: 'registers' } },
      { label: 'Characters', choice: { textLengthUnit: 'characters' } },
    ],
    describeEffect: (register) => `Reads ${formatCount(getRegisterCount(register), 'register')}`,
  },
  {
    name: 'wordOrder',
    title: 'Word order',
    formatPrompt: (cell) => `In which order does the device send ${cell} values?`,
    answers: [
      { label: 'AB CD', choice: { wordOrder: 'AB_CD' }, hint: 'High word first, the most common' },
      { label: 'CD AB', choice: { wordOrder: 'CD_AB' }, hint: 'Low word first' },
      { label: 'BA DC', choice: { wordOrder: 'BA_DC' }, hint: 'High word first, bytes swapped' },
      { label: 'DC BA', choice: { wordOrder: 'DC_BA' }, hint: 'Low word first, bytes swapped' },
    ],
  },
  {
    name: 'wordPairing',
    title: 'High and low rows',
    formatPrompt: (cell) => `Is ${cell} one half of a 32-bit value?`,
    answers: [
      { label: 'One value', choice: { wordPairing: 'join' }, hint: 'Joins each high and low row' },
      { label: 'Two values', choice: { wordPairing: 'separate' }, hint: 'Keeps both rows' },
    ],
  },
  {
    name: 'scaleMode',
    title: 'Scale',
    formatPrompt: (cell) => `What does the scale ${cell} do?`,
    answers: [
      { label: 'Multiplies', choice: { scaleMode: 'multiply' } },
      { label: 'Divides', choice: { scaleMode: 'divide' } },
      { label: 'Is a power of ten', choice: { scaleMode: 'exponent' } },
      { label: 'Counts decimals', choice: { scaleMode: 'decimals' } },
      { label: 'Nothing', choice: { scaleMode: 'ignore' } },
    ],
    describeEffect: describeScaleEffect,
  },
];
