import isEqual from 'fast-deep-equal';

import type { RegisterDef } from '../models/schema/register';
import {
  validateRegister,
  type ImportedRow,
  type RegisterRow,
  type RowWarning,
  type SkippedRow,
} from './importSource';

/** What the user has decided about single rows. */
export interface RowReview {
  /** The edited fields by line. The other fields still follow the choices. */
  edits: ReadonlyMap<number, Partial<RegisterDef>>;
  acceptedWarningIds: ReadonlySet<string>;
}

export const EMPTY_REVIEW: RowReview = { edits: new Map(), acceptedWarningIds: new Set() };

/** A row to check, with the first of its warnings that the user has not accepted. */
export type WarningRow = RegisterRow & { warning: RowWarning };

export interface ClassifiedRows {
  registerRows: RegisterRow[];
  warningRows: WarningRow[];
  skippedRows: SkippedRow[];
}

/** Another answer can give a row a different warning of the same cause, which the user has not seen. */
function getWarningId(line: number, { reason }: RowWarning): string {
  return `${line} ${reason}`;
}

/** The file's limits may be raw, in which case another scale would allow writes beyond them. */
function checkEditedScale(register: RegisterDef, edit: Partial<RegisterDef>): RowWarning[] {
  const { isWritable, scale, offset, minValue, maxValue } = { ...register, ...edit };
  const limit = maxValue ?? minValue;
  const isRescaled = scale !== register.scale || offset !== register.offset;
  return isWritable && isRescaled && limit !== null && !('minValue' in edit || 'maxValue' in edit)
    ? [{ cause: 'limits', reason: `You changed its scale. Is its write limit still ${limit}?` }]
    : [];
}

function applyEdit(row: ImportedRow, edit: Partial<RegisterDef>): ImportedRow {
  const { line, label, slaveId, warnings = [] } = row;
  const { register, arrayAddressCount }: Partial<RegisterRow> = row;
  // An edit from before an answer skipped the row has only some fields, so it cannot replace the row.
  if (register === undefined && edit.id === undefined) {
    return row;
  }
  return {
    line,
    label,
    slaveId,
    warnings: register ? [...warnings, ...checkEditedScale(register, edit)] : warnings,
    arrayAddressCount,
    ...validateRegister({ ...register, ...edit }),
  };
}

export function classifyRows(rows: ImportedRow[], review = EMPTY_REVIEW): ClassifiedRows {
  const classifiedRows: ClassifiedRows = { registerRows: [], warningRows: [], skippedRows: [] };
  for (const convertedRow of rows) {
    const edit = review.edits.get(convertedRow.line);
    const row = edit ? applyEdit(convertedRow, edit) : convertedRow;
    const warning = row.warnings?.find(
      (candidate) => !review.acceptedWarningIds.has(getWarningId(row.line, candidate)),
    );
    if (!('register' in row)) {
      classifiedRows.skippedRows.push(row);
    } else if (warning) {
      classifiedRows.warningRows.push({ ...row, warning });
    } else {
      classifiedRows.registerRows.push(row);
    }
  }
  return classifiedRows;
}

export function acceptWarnings(
  review: RowReview,
  rows: Pick<WarningRow, 'line' | 'warning'>[],
): RowReview {
  const ids = rows.map(({ line, warning }) => getWarningId(line, warning));
  return { ...review, acceptedWarningIds: new Set([...review.acceptedWarningIds, ...ids]) };
}

/** Returns the fields in which register differs from row; all of them for a skipped row. */
export function findChangedFields(row: ImportedRow, register: RegisterDef): Partial<RegisterDef> {
  const previousFields: Record<string, unknown> = 'register' in row ? row.register : {};
  return Object.fromEntries(
    Object.entries(register).filter(([field, value]) => !isEqual(value, previousFields[field])),
  );
}

/** Applies changes to each of rows, and accepts the warning that each was shown with. */
export function editRows(
  review: RowReview,
  rows: (ImportedRow & { warning?: RowWarning })[],
  changes: Partial<RegisterDef>,
): RowReview {
  const edits = new Map(review.edits);
  rows.forEach(({ line }) => edits.set(line, { ...edits.get(line), ...changes }));
  return acceptWarnings(
    { ...review, edits },
    rows.flatMap(({ line, warning }) => (warning ? { line, warning } : [])),
  );
}
