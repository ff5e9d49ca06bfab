import { describeSchemaError } from '../models/schema/json';
import type { Profile } from '../models/schema/profile';
import { registerSchema, type RegisterDef } from '../models/schema/register';
import type { ChoiceDependency, ChoiceName, ImportChoices } from './choices';
import type { Question } from './questions/question';
import type { Table } from './table/parseTable';

/** Why a row gives no register, in the user's words. */
export interface RowProblem {
  reason: string;
  missingChoice?: ChoiceName;
}

export type WarningCause =
  | 'length'
  | 'overlap'
  | 'coil'
  | 'section'
  | 'scale'
  | 'scaleFactor'
  | 'offset'
  | 'arithmetic'
  | 'sign'
  | 'limits';

/** Why a row's register may be wrong. The register is imported only if the user accepts it. */
export interface RowWarning {
  cause: WarningCause;
  /** In the user's words, with the cell that it concerns. */
  reason: string;
}

interface RowOrigin {
  /** In a JSON file, the position in "registers", from 1. */
  line: number;
  label: string;
  dependencies?: ChoiceDependency[];
  warnings?: RowWarning[];
}

export type RowResult = { register: RegisterDef } | RowProblem;
export type RegisterRow = RowOrigin & { register: RegisterDef };
export type SkippedRow = RowOrigin & RowProblem;
export type ImportedRow = RegisterRow | SkippedRow;

/** A file under one set of choices. Its rows are converted one at a time, so that a screen can spread the work. */
export interface RowConverter {
  /** The choices that the file determines, overridden by the user's. */
  choices: ImportChoices;
  /** The questions about the sheet, the encoding and the columns. */
  fileQuestions: Question[];
  /** null for JSON, and while the sheet or the encoding is open. */
  table: Table | null;
  /** The slave ID that a table repeats in every row. It becomes the profile's, where one field changes it. */
  commonSlaveId?: number;
  rowCount: number;
  /** trialChoices replaces choices for this call, and each open choice gets a placeholder value. */
  convertRow: (index: number, trialChoices?: ImportChoices) => ImportedRow;
}

/** A parsed file. */
export interface ImportSource {
  /** Without registers. */
  profile: Profile;
  /** Only a shared profile can say whether its device speaks RTU or ASCII. */
  statesFraming?: boolean;
  createConverter: (userChoices: ImportChoices) => RowConverter;
}

export function isProblem(result: object): result is RowProblem {
  return 'reason' in result;
}

/** Returns the register ID for the row on line. */
export function getRowId(line: number): string {
  return `row-${line}`;
}

export function validateRegister(fields: unknown): RowResult {
  const result = registerSchema.safeParse(fields);
  return result.success ? { register: result.data } : { reason: describeSchemaError(result.error) };
}

export function convertAllRows({ rowCount, convertRow }: RowConverter): ImportedRow[] {
  return Array.from({ length: rowCount }, (_, index) => convertRow(index));
}
