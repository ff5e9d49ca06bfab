import { containsAddress } from '../modbus/pdu/addressRange';
import { ADDRESS_COUNT } from '../modbus/pdu/limits';
import { getRegisterCount } from '../modbus/values/dataTypes';
import { describeSchemaError } from '../models/schema/json';
import type { Profile } from '../models/schema/profile';
import { registerSchema, type RegisterDef } from '../models/schema/register';
import type { ChoiceDependency, ChoiceName, ImportChoices } from './choices';
import type { Table } from './layout/parseTable';
import type { Answer, Question } from './questions/question';

/** Why a row gives no register, in the user's words. */
export interface RowProblem {
  reason: string;
  missingChoice?: ChoiceName;
  /** Set if the register of another row includes this row. */
  isJoined?: boolean;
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
  | 'remark'
  | 'cell'
  | 'sign'
  | 'limits'
  | 'choice'
  | 'reserved';

/** Why a row's register may be wrong. The register is imported only if the user accepts it. */
export interface RowWarning {
  cause: WarningCause;
  /** In the user's words, with the cell that it concerns. */
  reason: string;
  /** The possible readings of the row, each of which settles the warning. */
  answers?: Answer[];
}

interface RowOrigin {
  /** In a JSON file, the position in "registers", from 1. */
  line: number;
  label: string;
  /** The row's own slave ID, which a skipped row keeps when the user completes it. */
  slaveId?: number;
  dependencies?: ChoiceDependency[];
  warnings?: RowWarning[];
}

export interface RowRegister {
  register: RegisterDef;
  /** Set for an array, whose first element is register: the number of addresses that it spans. */
  arrayAddressCount?: number;
}

export type RowResult = RowRegister | RowProblem;
export type RegisterRow = RowOrigin & RowRegister;
export type SkippedRow = RowOrigin & RowProblem;
export type ImportedRow = RegisterRow | SkippedRow;

/** What a row states, including what its conversion drops because the row is skipped or a bit. */
export interface StatedRow extends Pick<RowRegister, 'arrayAddressCount'> {
  fields: Partial<RegisterDef>;
  warnings: RowWarning[];
  /** The first question for which fields has a placeholder, in the user's words. */
  openQuestion?: string;
}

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
  readStatedRow?: (line: number) => StatedRow | undefined;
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

/** Returns those of fields that are valid register fields, each taken alone. */
export function pickValidFields(fields: object): Partial<RegisterDef> {
  const values = new Map(Object.entries(fields));
  return Object.fromEntries(
    Object.entries(registerSchema.shape).flatMap(([name, schema]) => {
      const result = schema.safeParse(values.get(name));
      return values.has(name) && result.success ? [[name, result.data]] : [];
    }),
  );
}

function countRowRegisters({ register, arrayAddressCount = 0 }: RowRegister): number {
  const addressCount = Math.min(arrayAddressCount, ADDRESS_COUNT - register.address);
  return Math.max(1, Math.floor(addressCount / getRegisterCount(register)));
}

export function countRegisters(rows: RowRegister[]): number {
  return rows.reduce((count, row) => count + countRowRegisters(row), 0);
}

/** Skips an array that contains its own scaleFactorAddress, as validateRegister checks only its first element. */
export function validateArrayRow(row: ImportedRow): ImportedRow {
  if (!('register' in row) || row.register.scaleFactorAddress === null) {
    return row;
  }
  const { register, ...origin } = row;
  const quantity = countRowRegisters(row) * getRegisterCount(register);
  return containsAddress({ address: register.address, quantity }, row.register.scaleFactorAddress)
    ? { ...origin, reason: 'Its scale factor address is that of one of its own values' }
    : row;
}

/** Returns the row's register or, for an array, one numbered register per element. */
export function listRowRegisters(row: RowRegister): RegisterDef[] {
  const { register } = row;
  const length = countRowRegisters(row);
  return length === 1
    ? [register]
    : Array.from({ length }, (_, index) => ({
        ...register,
        id: `${register.id}-${index + 1}`,
        label: `${register.label} ${index + 1}`,
        address: register.address + index * getRegisterCount(register),
      }));
}

export function convertAllRows({ rowCount, convertRow }: RowConverter): ImportedRow[] {
  return Array.from({ length: rowCount }, (_, index) => convertRow(index));
}
