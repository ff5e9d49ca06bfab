import type { ReadFunctionCode } from '../modbus/pdu/request';
import type { DataType, WordOrder } from '../modbus/values/dataTypes';
import type { Columns } from './columns/columnNames';

/** The data type and scale that a vendor's own type name stands for. */
export interface TypeDefinition {
  dataType: DataType | 'skip';
  scale: number;
}

/** The choices that have one value for a whole table. */
export interface ScalarChoices {
  /** Applies to addresses without 0x or h. */
  radix: 'decimal' | 'hex';
  addressing: 'zero-based' | 'one-based' | 'modicon' | 'modicon-zero-based';
  /** Needed only if addressing is modicon and the file has a reference such as 40000. */
  firstReference: 40000 | 40001;
  /** The addressing of the plain addresses in a file of Modicon references. */
  shortAddressing: 'zero-based' | 'one-based';
  /** fc, dataType and wordOrder apply only to rows that state none. */
  fc: ReadFunctionCode;
  dataType: TypeDefinition['dataType'];
  wordOrder: WordOrder;
  lengthUnit: 'registers' | 'bytes' | 'bits';
  /** What the 8 of string[8] counts. */
  textLengthUnit: 'registers' | 'characters';
  /** Whether adjacent rows such as "Power H" and "Power L" are one 32-bit value. */
  wordPairing: 'join' | 'separate';
  /** The same for rows that name the word, such as "Power MSW" and "Power LSW". */
  namedWordPairing: 'join' | 'separate';
  decimalSeparator: 'point' | 'comma';
  /** For a scale cell of n, the raw value is multiplied by n, 1/n, 10^n, 10^-n or 1. */
  scaleMode: 'multiply' | 'divide' | 'exponent' | 'decimals' | 'ignore';
  limitBasis: 'scaled' | 'raw';
}

/** The choices that have one value per key. The key is the cell in lower case, unless stated. */
export interface KeyedChoices {
  /** Keyed by the line on which the section starts. It overrides fc. */
  sectionTables: ReadFunctionCode;
  /** For the cells of the table column that are not understood. */
  namedTables: ReadFunctionCode;
  /** For bool rows that state no table. A register is in the table of the row's section. */
  boolTables: 1 | 2 | 'register';
  typeDefinitions: TypeDefinition;
  /** Keyed by line, for a length that does not fit the type: several values, or one of either size. */
  lengthReadings: 'array' | 'length' | 'type';
  /** For the cells of the word order and access columns that are not understood. */
  namedOrders: WordOrder;
  namedAccess: 'read-only' | 'writable';
  /** For rows that may be halves. Keyed by the words in which their labels differ, as in "hoog/laag". */
  otherWordPairs: 'high-first' | 'low-first' | 'separate';
}

export type KeyedChoiceMaps = {
  [Name in keyof KeyedChoices]?: ReadonlyMap<string, KeyedChoices[Name]>;
};

/** The parameters that a file may not determine. A row that needs an undefined choice is skipped. */
export interface ImportChoices extends Partial<ScalarChoices>, KeyedChoiceMaps {
  sheet?: string;
  encoding?: string;
  columns?: Columns;
  /** The indices of the unused columns that the user has declared irrelevant. */
  dismissedColumns?: readonly number[];
}

export type ChoiceName = keyof ImportChoices;
export type RowChoices = ScalarChoices & KeyedChoices;

/** One use of a choice in the conversion of a row. */
export interface ChoiceDependency {
  name: keyof RowChoices;
  /** Set for a keyed choice. */
  key?: string;
  /** The text that the choice interprets. */
  cell: string;
  /** undefined if the choice is still open. */
  value: unknown;
  /** The value that the file hints at without settling it. */
  suggestedValue?: unknown;
}

/** Returns choices with one choice, or one key of a keyed choice, set to value. */
export function setChoice(
  choices: ImportChoices,
  { name, key }: Pick<ChoiceDependency, 'name' | 'key'>,
  value: unknown,
): ImportChoices {
  if (key === undefined) {
    return { ...choices, [name]: value };
  }
  const entries = choices[name as keyof KeyedChoices];
  return { ...choices, [name]: new Map<string, unknown>(entries).set(key, value) };
}
