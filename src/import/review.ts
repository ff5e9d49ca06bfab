import isEqual from 'fast-deep-equal';

import { isBitFunctionCode } from '../modbus/pdu/request';
import { deriveWordOrder } from '../models/profiles/registerDraft';
import type { RegisterDef } from '../models/schema/register';
import {
  validateArrayRow,
  validateRegister,
  type ImportedRow,
  type RegisterRow,
  type RowConverter,
  type RowWarning,
  type SkippedRow,
} from './importSource';

/** What the user has decided about single rows. */
export interface RowReview {
  /** The edited fields by line. The other fields still follow the choices. */
  edits: ReadonlyMap<number, Partial<RegisterDef>>;
  /** By line, what the editor returned for a skipped row. It gives the fields that the row does not state. */
  completedRegisters: ReadonlyMap<number, RegisterDef>;
  acceptedWarningIds: ReadonlySet<string>;
}

export const EMPTY_REVIEW: RowReview = {
  edits: new Map(),
  completedRegisters: new Map(),
  acceptedWarningIds: new Set(),
};

/** The fields that the conversion of a coil or a discrete input drops, besides dataType. */
const NUMBER_FIELDS = [
  'wordOrder',
  'registerCount',
  'bitOffset',
  'bitCount',
  'scale',
  'scaleFactorAddress',
  'offset',
  'unit',
  'minValue',
  'maxValue',
] as const;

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
  const { isWritable, scale, offset } = { ...register, ...edit };
  const isRescaled = (value: number): boolean =>
    offset !== register.offset || (scale !== register.scale && value !== offset);
  const limit = (['maxValue', 'minValue'] as const)
    .flatMap((field) => (field in edit ? [] : (register[field] ?? [])))
    .find(isRescaled);
  return isWritable && limit !== undefined
    ? [{ cause: 'limits', reason: `You changed its scale. Is its write limit still ${limit}?` }]
    : [];
}

/** Returns register, which is a bit, with the fields that it has in a register table. Its fc stays. */
export function addNumberFields(
  register: RegisterDef,
  statedFields: Partial<RegisterDef> = {},
): RegisterDef {
  const fields = { ...register, ...statedFields };
  return {
    ...register,
    ...Object.fromEntries(NUMBER_FIELDS.map((field) => [field, fields[field]])),
    dataType: fields.dataType === 'bool' ? 'uint16' : fields.dataType,
  };
}

export function leavesBitTable({ fc }: RegisterDef, edit: Partial<RegisterDef> = {}): boolean {
  return isBitFunctionCode(fc) && !isBitFunctionCode(edit.fc ?? fc);
}

/** Reads row again from the file if review completes it or moves it out of a bit table. */
function rereadRow(row: ImportedRow, review: RowReview, converter?: RowConverter): ImportedRow {
  const { line, label, slaveId, warnings = [] } = row;
  const isSkipped = !('register' in row);
  const register = isSkipped ? review.completedRegisters.get(line) : row.register;
  if (!register || !(isSkipped || leavesBitTable(register, review.edits.get(line)))) {
    return row;
  }
  const statedRow = converter?.readStatedRow?.(line);
  // The editor has shown the placeholders of a skipped row, but Edit all can move a row unseen.
  const choiceWarnings: RowWarning[] =
    !isSkipped && statedRow?.openQuestion
      ? [{ cause: 'choice', reason: statedRow.openQuestion }]
      : [];
  return {
    line,
    label,
    slaveId,
    warnings: [...warnings, ...(statedRow?.warnings ?? []), ...choiceWarnings],
    arrayAddressCount: statedRow?.arrayAddressCount,
    register: isSkipped
      ? { ...register, label, slaveId: slaveId ?? null, ...statedRow?.fields }
      : addNumberFields(register, statedRow?.fields),
  };
}

/** Returns register with the word order that the choices of converter give it as a dataType. */
export function adaptWordOrder(
  register: RegisterDef,
  { dataType }: Partial<RegisterDef>,
  converter?: RowConverter,
): RegisterDef {
  return {
    ...register,
    wordOrder: deriveWordOrder(register, dataType, converter?.choices.wordOrder),
  };
}

/** Returns the row to which the edit of row applies. */
function getUneditedRow(
  row: ImportedRow,
  review: RowReview,
  converter?: RowConverter,
): ImportedRow {
  const edit = review.edits.get(row.line);
  const baseRow = rereadRow(row, review, converter);
  return edit && 'register' in baseRow
    ? { ...baseRow, register: adaptWordOrder(baseRow.register, edit, converter) }
    : baseRow;
}

function applyEdit(row: ImportedRow, edit?: Partial<RegisterDef>): ImportedRow {
  if (!edit || !('register' in row)) {
    return row;
  }
  const { register, warnings = [], ...origin } = row;
  return {
    ...origin,
    warnings: [...warnings, ...checkEditedScale(register, edit)],
    ...validateRegister({ ...register, ...edit }),
  };
}

export function classifyRows(
  rows: ImportedRow[],
  review = EMPTY_REVIEW,
  converter?: RowConverter,
): ClassifiedRows {
  const classifiedRows: ClassifiedRows = { registerRows: [], warningRows: [], skippedRows: [] };
  for (const convertedRow of rows) {
    const uneditedRow = getUneditedRow(convertedRow, review, converter);
    const row = validateArrayRow(applyEdit(uneditedRow, review.edits.get(convertedRow.line)));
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

/** Returns the fields in which register differs from previousFields. */
export function findChangedFields(
  previousFields: Record<string, unknown>,
  register: RegisterDef,
): Partial<RegisterDef> {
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

/** Extends the edit of each of rows by the fields in which it still differs from its entry in registersByLine. */
export function extendEdits(
  review: RowReview,
  rows: ImportedRow[],
  converter: RowConverter,
  registersByLine: ReadonlyMap<number, RegisterDef>,
): RowReview {
  const edits = new Map(review.edits);
  for (const row of rows) {
    const expectedRegister = registersByLine.get(row.line);
    if (expectedRegister) {
      const { register }: Partial<RegisterRow> = getUneditedRow(row, review, converter);
      const edit = edits.get(row.line);
      edits.set(row.line, {
        ...edit,
        ...findChangedFields({ ...register, ...edit }, expectedRegister),
      });
    }
  }
  return { ...review, edits };
}
