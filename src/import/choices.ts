import type { ReadFunctionCode } from '../modbus/pdu/request';
import type { DataType, WordOrder } from '../modbus/values/dataTypes';
import type { Columns } from './table/columnNames';

export const ADDRESSINGS = ['zero-based', 'one-based', 'modicon'] as const;
export const RADIXES = ['decimal', 'hex'] as const;
/** For a scale cell of n, the raw value is multiplied by n, 1/n, 10^n, 10^-n or 1. */
export const SCALE_MODES = ['multiply', 'divide', 'exponent', 'decimals', 'ignore'] as const;
export const WORD_PAIRINGS = ['join', 'separate'] as const;
export const TEXT_LENGTH_UNITS = ['registers', 'characters'] as const;

export type ScaleMode = (typeof SCALE_MODES)[number];

/** What a type name of the vendor's own stands for. */
export interface TypeMeaning {
  dataType: DataType | 'skip';
  scale: number;
}

/** The parameters that a table may not determine. A row that needs an undefined choice is skipped. */
export interface ImportChoices {
  columns?: Columns;
  addressing?: (typeof ADDRESSINGS)[number];
  /** Of addresses without 0x or h. */
  radix?: (typeof RADIXES)[number];
  /** fc, dataType and wordOrder apply only to rows that state none. */
  fc?: ReadFunctionCode;
  dataType?: TypeMeaning['dataType'];
  wordOrder?: WordOrder;
  /** Whether adjacent rows such as "Power H" and "Power L" are one 32-bit value. */
  wordPairing?: (typeof WORD_PAIRINGS)[number];
  scaleMode?: ScaleMode;
  /** What the 8 of string[8] counts. */
  textLengthUnit?: (typeof TEXT_LENGTH_UNITS)[number];
  /** Keyed by the lower-case type cell. */
  typeMeanings?: ReadonlyMap<string, TypeMeaning>;
}

export type ChoiceName = keyof ImportChoices;
