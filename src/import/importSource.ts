import { describeSchemaError } from '../models/schema/json';
import type { Profile } from '../models/schema/profile';
import { registerSchema, type RegisterDef } from '../models/schema/register';
import type { ChoiceName, ImportChoices } from './choices';
import type { Table } from './table/parseTable';

/** Why a row gives no register, in the user's words. */
export interface RowProblem {
  reason: string;
  missingChoice?: ChoiceName;
}

interface RowOrigin {
  /** In a JSON file, the position in "registers", from 1. */
  line: number;
  label: string;
  /** For each choice that the row depends on, the cell that the choice interprets. */
  choiceCells?: Partial<Record<ChoiceName, string>>;
}

export type RowResult = { register: RegisterDef } | RowProblem;
export type RegisterRow = RowOrigin & { register: RegisterDef };
export type SkippedRow = RowOrigin & RowProblem;
export type ImportedRow = RegisterRow | SkippedRow;

export interface RowConverter {
  /** The choices that the file determines, overridden by the user's. */
  choices: ImportChoices;
  /** trialChoices replaces choices for this one call. */
  convertRow: (index: number, trialChoices?: ImportChoices) => ImportedRow;
}

/** A parsed file. Its rows are converted one at a time, so that a screen can spread the work. */
export interface ImportSource {
  /** Without registers. */
  profile: Profile;
  rowCount: number;
  /** null for JSON, which leaves nothing to choose. */
  table: Table | null;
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

export function convertAllRows(source: ImportSource, userChoices: ImportChoices): ImportedRow[] {
  const { convertRow } = source.createConverter(userChoices);
  return Array.from({ length: source.rowCount }, (_, index) => convertRow(index));
}
