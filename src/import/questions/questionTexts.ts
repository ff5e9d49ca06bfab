import { DATA_TYPES, getRegisterCount } from '../../modbus/values/dataTypes';
import type { RegisterDef } from '../../models/schema/register';
import { formatAddress, TABLE_NAMES, type AddressNotation } from '../../models/text/address';
import { formatCount } from '../../models/text/countText';
import { formatDataType } from '../../models/text/dataTypeText';
import { scaleDecimal } from '../../models/values/registerValue';
import type { ImportChoices, RowChoices } from '../choices';
import type { Question } from './question';

/** How the preview asks for one choice. */
export interface QuestionText<Value> extends Pick<Question, 'describeEffect'> {
  /** In both functions, cell is quoted and comes from the first row that needs the choice. */
  formatTitle: (cell: string) => string;
  formatPrompt: (cell: string) => string;
  /** The first one's value is also the placeholder while the choice is open. */
  answers: { value: Value; label: string; hint?: string }[];
}

const EXAMPLE_RAW_VALUE = 250;

const TABLE_ANSWERS: QuestionText<RowChoices['fc']>['answers'] = [
  { value: 3, label: 'Holding registers', hint: 'Function 03, the most common' },
  { value: 4, label: 'Input registers', hint: 'Function 04, common on meters' },
  { value: 1, label: 'Coils', hint: 'Function 01, outputs that you switch' },
  { value: 2, label: 'Discrete inputs', hint: 'Function 02, contacts that you only read' },
];

const WORD_ORDER_ANSWERS: QuestionText<RowChoices['wordOrder']>['answers'] = [
  { value: 'AB_CD', label: 'AB CD', hint: 'High word first, the most common' },
  { value: 'CD_AB', label: 'CD AB', hint: 'Low word first' },
  { value: 'BA_DC', label: 'BA DC', hint: 'High word first, bytes swapped' },
  { value: 'DC_BA', label: 'DC BA', hint: 'Low word first, bytes swapped' },
];

const WORD_PAIRING_TEXT: QuestionText<RowChoices['wordPairing']> = {
  formatTitle: () => 'High and low rows',
  formatPrompt: (cell) => `Is ${cell} one half of a 32-bit value?`,
  answers: [
    { value: 'join', label: 'One value', hint: 'Joins each high and low row' },
    { value: 'separate', label: 'Two values', hint: 'Keeps both rows' },
  ],
};

function describeAddressEffect(
  register: RegisterDef,
  notation: AddressNotation,
  { addressing }: ImportChoices,
): string {
  const noun = addressing?.startsWith('modicon') ? TABLE_NAMES[register.fc] : 'address';
  // A Modicon reference would only repeat the question.
  const wireNotation = notation === 'modicon' ? 'zeroBased' : notation;
  return `Reads ${noun} ${formatAddress(register, wireNotation)}`;
}

function describeLengthEffect(register: RegisterDef): string {
  return `Reads ${formatCount(getRegisterCount(register), 'register')}`;
}

function describeScaleEffect(register: RegisterDef): string {
  const value = scaleDecimal(EXAMPLE_RAW_VALUE, register).toNumber();
  return `Raw ${EXAMPLE_RAW_VALUE} shows as ${value} ${register.unit}`.trim();
}

function describeLimitEffect({ minValue, maxValue, unit }: RegisterDef): string {
  const limits = [minValue !== null && `from ${minValue}`, maxValue !== null && `to ${maxValue}`];
  return ['Allows writes', ...limits, unit].filter(Boolean).join(' ');
}

/** In the order in which they are asked. */
export const QUESTION_TEXTS: { [Name in keyof RowChoices]: QuestionText<RowChoices[Name]> } = {
  radix: {
    formatTitle: () => 'Address digits',
    formatPrompt: (cell) => `Is the address ${cell} decimal or hex?`,
    answers: [
      { value: 'hex', label: 'Hex' },
      { value: 'decimal', label: 'Decimal' },
    ],
    describeEffect: describeAddressEffect,
  },
  addressing: {
    formatTitle: () => 'Addressing',
    formatPrompt: (cell) => `What does the address ${cell} mean?`,
    answers: [
      { value: 'zero-based', label: '0-based' },
      { value: 'one-based', label: '1-based' },
      { value: 'modicon', label: 'Modicon' },
      { value: 'modicon-zero-based', label: 'From 40000' },
    ],
    describeEffect: describeAddressEffect,
  },
  firstReference: {
    formatTitle: () => 'First reference',
    formatPrompt: (cell) => `Modicon numbering has no ${cell}. Where does this device start?`,
    answers: [
      { value: 40000, label: 'At 30000 and 40000' },
      { value: 40001, label: 'At 30001 and 40001' },
    ],
    describeEffect: describeAddressEffect,
  },
  shortAddressing: {
    formatTitle: () => 'Short addresses',
    formatPrompt: (cell) => `${cell} is too short for Modicon. What does it mean?`,
    answers: [
      { value: 'zero-based', label: '0-based' },
      { value: 'one-based', label: '1-based' },
    ],
    describeEffect: describeAddressEffect,
  },
  fc: {
    formatTitle: () => 'Table',
    formatPrompt: () => 'Which kind of register does this file list?',
    answers: TABLE_ANSWERS,
  },
  sectionTables: {
    formatTitle: (cell) => `Table of ${cell}`,
    formatPrompt: (cell) => `Which kind of register is in the section ${cell}?`,
    answers: TABLE_ANSWERS,
  },
  namedTables: {
    formatTitle: (cell) => `Table ${cell}`,
    formatPrompt: (cell) => `Which kind of register is ${cell}?`,
    answers: TABLE_ANSWERS,
  },
  boolTables: {
    formatTitle: (cell) => `Table of ${cell} rows`,
    formatPrompt: (cell) => `Where does the device keep its on/off values, marked ${cell}?`,
    answers: [
      { value: 1, label: 'Coils', hint: TABLE_ANSWERS[2].hint },
      { value: 2, label: 'Discrete inputs', hint: TABLE_ANSWERS[3].hint },
      { value: 'register', label: 'Registers', hint: 'In the same table as its numbers' },
    ],
  },
  lengthUnit: {
    formatTitle: () => 'Length',
    formatPrompt: (cell) => `What does the length ${cell} count?`,
    answers: [
      { value: 'registers', label: 'Registers' },
      { value: 'bytes', label: 'Bytes' },
      { value: 'bits', label: 'Bits' },
    ],
  },
  dataType: {
    formatTitle: () => 'Type',
    formatPrompt: (cell) => `What kind of number is ${cell}?`,
    answers: [
      ...DATA_TYPES.filter((dataType) => dataType !== 'bool' && dataType !== 'string').map(
        (value) => ({ value, label: formatDataType(value) }),
      ),
      { value: 'skip', label: 'Leave them out' },
    ],
    describeEffect: describeLengthEffect,
  },
  // The preview has a form for these, so the one answer is only the placeholder.
  typeDefinitions: {
    formatTitle: (cell) => `Type ${cell}`,
    formatPrompt: (cell) => `The type ${cell} is not known`,
    answers: [{ value: { dataType: 'uint16', scale: 1 }, label: 'uint16' }],
  },
  lengthReadings: {
    formatTitle: (cell) => `Length of ${cell}`,
    formatPrompt: (cell) => `The length and the type of ${cell} disagree. What does it hold?`,
    answers: [
      { value: 'array', label: 'Several values', hint: 'As many of its type as fit its length' },
      { value: 'length', label: 'One value of its length' },
      { value: 'type', label: 'One value of its type' },
    ],
  },
  textLengthUnit: {
    formatTitle: () => 'Text length',
    formatPrompt: (cell) => `What does the number in ${cell} count?`,
    answers: [
      { value: 'registers', label: 'Registers' },
      { value: 'characters', label: 'Characters' },
    ],
    describeEffect: describeLengthEffect,
  },
  wordOrder: {
    formatTitle: () => 'Word order',
    formatPrompt: (cell) => `In which order does the device send ${cell} values?`,
    answers: WORD_ORDER_ANSWERS,
  },
  namedOrders: {
    formatTitle: (cell) => `Word order ${cell}`,
    formatPrompt: (cell) => `Which word order is ${cell}?`,
    answers: WORD_ORDER_ANSWERS,
  },
  wordPairing: WORD_PAIRING_TEXT,
  namedWordPairing: { ...WORD_PAIRING_TEXT, formatTitle: () => 'High and low words' },
  otherWordPairs: {
    formatTitle: (cell) => `Rows like ${cell}`,
    formatPrompt: (cell) => `Are ${cell} and the next row halves of one 32-bit value?`,
    answers: [
      { value: 'separate', label: 'Two values', hint: 'Keeps both rows' },
      { value: 'high-first', label: 'One value, high half first' },
      { value: 'low-first', label: 'One value, low half first' },
    ],
  },
  decimalSeparator: {
    formatTitle: () => 'Decimal mark',
    formatPrompt: (cell) => `Which decimal mark does the file use, as in ${cell}?`,
    answers: [
      { value: 'point', label: 'Point', hint: '1,000 is a thousand' },
      { value: 'comma', label: 'Comma', hint: '1.000 is a thousand' },
    ],
  },
  scaleMode: {
    formatTitle: () => 'Scale',
    formatPrompt: (cell) => `What does the scale ${cell} do?`,
    answers: [
      { value: 'multiply', label: 'Multiplies' },
      { value: 'divide', label: 'Divides' },
      { value: 'exponent', label: 'Is a power of ten' },
      { value: 'decimals', label: 'Counts decimals' },
      { value: 'ignore', label: 'Nothing' },
    ],
    describeEffect: describeScaleEffect,
  },
  namedAccess: {
    formatTitle: (cell) => `Access ${cell}`,
    formatPrompt: (cell) => `Can a register marked ${cell} be written?`,
    answers: [
      { value: 'read-only', label: 'Read-only' },
      { value: 'writable', label: 'Writable' },
    ],
  },
  limitBasis: {
    formatTitle: () => 'Min and Max',
    formatPrompt: (cell) => `Is the limit ${cell} the value that you see, or the raw number?`,
    answers: [
      { value: 'scaled', label: 'Scaled' },
      { value: 'raw', label: 'Raw' },
    ],
    describeEffect: describeLimitEffect,
  },
};
