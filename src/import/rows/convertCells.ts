import type { RegisterDef } from '../../models/schema/register';
import { parseSlaveId } from '../../models/schema/slaveId';
import { YES_PATTERN } from '../cells/accessCell';
import { quoteCell } from '../cells/cellText';
import { RESERVED_NAME_PATTERN } from '../cells/remarkCell';
import { checkFormat } from '../checks/checkFormat';
import { checkOverlap } from '../checks/checkOverlap';
import { checkScaling } from '../checks/checkScaling';
import { checkUnreadCells } from '../checks/checkUnreadCells';
import type { ChoiceDependency } from '../choices';
import {
  getRowId,
  isProblem,
  validateRegister,
  type RowProblem,
  type RowResult,
} from '../importSource';
import { countFilledCells } from '../layout/header';
import { QUESTION_TEXTS } from '../questions/questionTexts';
import { readBitField } from './readBitField';
import { readFormat, type RowFormat } from './readFormat';
import { readLocation, type RowLocation } from './readLocation';
import { readLimit } from './readRange';
import { readScaling } from './readScaling';
import { decodeValueLabels, readLabels, readText } from './readText';
import { readWriting } from './readWriting';
import { RowReader } from './RowReader';

export function describeOpenChoice({ name, cell }: ChoiceDependency): RowProblem {
  return { reason: QUESTION_TEXTS[name].formatPrompt(quoteCell(cell)), missingChoice: name };
}

/** Reads the fields that the app's own CSV adds. The register's schema validates them. */
function readDisplayFields(row: RowReader): Record<string, unknown> {
  const decimalCount = row.getCell('decimalCount');
  return {
    alarmLow: readLimit(row, row.getCell('alarmLow'), ''),
    alarmHigh: readLimit(row, row.getCell('alarmHigh'), ''),
    sentinelLabels: readLabels(row, 'sentinelLabels') ?? {},
    bitLabels: readLabels(row, 'bitLabels') ?? {},
    ...(decimalCount && { decimalCount: Number(decimalCount) }),
    displayFormat: row.getCell('displayFormat').toLowerCase() || undefined,
    role: row.getCell('role') || null,
    isStarred: YES_PATTERN.test(row.getCell('isStarred').toLowerCase()),
  };
}

/** Returns why a row only fills a gap between the registers, if it does. */
function findUnusedReason(row: RowReader): string | undefined {
  const { view } = row;
  const { cells, address } = row.source;
  const label = row.getCell('label');
  const names = label && row.getType() ? [label] : cells;
  if (!view.isSharedCsv && names.some((name) => RESERVED_NAME_PATTERN.test(name))) {
    return 'It is reserved';
  }
  const isBare = address && view.hasColumn('label') && countFilledCells({ cells }) === 1;
  return isBare ? 'It has nothing but an address' : undefined;
}

/** Returns the unvalidated fields of row's register, except its ID, label and slave ID. */
export function readValueFields(
  row: RowReader,
  location: RowLocation,
  format: RowFormat,
): Record<string, unknown> {
  const value = { ...location, ...format, ...readScaling(row, location, format) };
  if (!row.view.isSharedCsv) {
    checkFormat(row, format);
    checkOverlap(row, format);
    checkScaling(row, value);
  }
  return { ...value, ...readText(row), ...readWriting(row, value), ...readDisplayFields(row) };
}

/** Returns register with its value labels decoded, and warns of the cells that it does not reflect. */
export function checkRegister(row: RowReader, register: RegisterDef): RegisterDef {
  if (row.view.isSharedCsv) {
    return register;
  }
  const decodedRegister = decodeValueLabels(row, register);
  checkUnreadCells(row, decodedRegister);
  return decodedRegister;
}

/** Runs the readers and the checks. Their order is also that in which the user sees the warnings. */
export function convertCells(
  row: RowReader,
  commonSlaveId: number | undefined,
  isTrial: boolean,
): RowResult {
  const unusedReason = findUnusedReason(row);
  if (unusedReason) {
    return { reason: unusedReason };
  }
  const bitField = readBitField(row);
  const location = readLocation(row, bitField !== null);
  if (isProblem(location)) {
    return location;
  }
  if (bitField && isProblem(bitField)) {
    return bitField;
  }
  const format = readFormat(row, location, bitField);
  if (isProblem(format)) {
    return format;
  }
  // The remaining steps take most of the time, and their result would be discarded.
  const openDependency = isTrial ? undefined : row.findOpenDependency();
  if (openDependency) {
    return describeOpenChoice(openDependency);
  }
  const slaveIdCell = row.getCell('slaveId');
  const slaveId = slaveIdCell ? parseSlaveId(slaveIdCell, true).value : null;
  if (slaveId === undefined) {
    return { reason: `The slave ID ${quoteCell(slaveIdCell)} is not valid` };
  }
  const result = validateRegister({
    id: getRowId(row.source.line),
    label: row.view.labels[row.index],
    slaveId: slaveId === commonSlaveId ? null : slaveId,
    ...readValueFields(row, location, format),
  });
  return isProblem(result)
    ? result
    : {
        register: checkRegister(row, result.register),
        arrayAddressCount: format.arrayAddressCount,
      };
}
