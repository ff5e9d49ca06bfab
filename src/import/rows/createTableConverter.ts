import { parseSlaveId } from '../../models/schema/slaveId';
import { YES_PATTERN } from '../cells/accessCell';
import { quoteCell } from '../cells/cellText';
import { RESERVED_SOURCE } from '../cells/remarkCell';
import { checkUnreadCells } from '../checks/checkUnreadCells';
import type { ChoiceDependency, ImportChoices } from '../choices';
import { listUnusedColumns } from '../columns/unusedColumns';
import {
  getRowId,
  isProblem,
  validateRegister,
  type RowConverter,
  type RowProblem,
  type RowResult,
} from '../importSource';
import { countFilledCells } from '../layout/header';
import type { Table } from '../layout/parseTable';
import { createColumnQuestion } from '../questions/fileQuestions';
import { inferChoices } from '../questions/inferChoices';
import { QUESTION_TEXTS } from '../questions/questionTexts';
import { TableView } from '../sections/TableView';
import { joinWordPair } from './joinWordPair';
import { readBitField } from './readBitField';
import { readFormat } from './readFormat';
import { readLocation } from './readLocation';
import { readLimit } from './readRange';
import { readScaling } from './readScaling';
import { readLabels, readText } from './readText';
import { readWriting } from './readWriting';
import { RowReader } from './RowReader';

const RESERVED_PATTERN = new RegExp(`^[\\d ]*${RESERVED_SOURCE}[\\d [\\]]*($| [-–] )`, 'i');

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
  const { cells, address } = view.rows[row.index];
  const label = row.getCell('label');
  const names = label && view.parseType(row.getCell('dataType')) ? [label] : cells;
  if (!view.isSharedCsv && names.some((name) => RESERVED_PATTERN.test(name))) {
    return 'It is reserved';
  }
  const isBare = address && view.hasColumn('label') && countFilledCells({ cells }) === 1;
  return isBare ? 'It has nothing but an address' : undefined;
}

function findCommonSlaveId(view: TableView): number | undefined {
  const cells = new Set(view.getValues('slaveId'));
  const hasGap = view.rows.some(({ address }, index) => address && !view.getText(index, 'slaveId'));
  return cells.size === 1 && !hasGap ? parseSlaveId([...cells][0], true).value : undefined;
}

function convertCells(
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
  const value = { ...location, ...format, ...readScaling(row, location, format) };
  const result = validateRegister({
    id: getRowId(row.view.rows[row.index].line),
    label: row.view.labels[row.index],
    slaveId: slaveId === commonSlaveId ? null : slaveId,
    ...value,
    ...readText(row),
    ...readWriting(row, value),
    ...readDisplayFields(row),
  });
  if (!isProblem(result) && !row.view.isSharedCsv) {
    checkUnreadCells(row, result.register);
  }
  return { ...result, arrayAddressCount: format.arrayAddressCount };
}

function describeOpenChoice({ name, cell }: ChoiceDependency): RowProblem {
  return { reason: QUESTION_TEXTS[name].formatPrompt(quoteCell(cell)), missingChoice: name };
}

/** userChoices must not hold undefined values, as they would replace the inferred choices. */
export function createTableConverter(table: Table, userChoices: ImportChoices): RowConverter {
  const columns = { ...table.detectedColumns, ...userChoices.columns };
  const view = new TableView(table, columns, userChoices.dismissedColumns ?? []);
  const choices = { ...inferChoices(view, userChoices), columns: view.columns };
  const commonSlaveId = findCommonSlaveId(view);
  const openColumns = listUnusedColumns(table, view.columns, userChoices)
    .filter(({ candidateFields }) => candidateFields.length > 0)
    .map((column, position, allColumns) => {
      const laterIndices = allColumns.slice(position + 1).map(({ index }) => index);
      return { ...column, question: createColumnQuestion(table, columns, column, laterIndices) };
    });

  function findColumnProblem(cells: string[]): RowProblem | undefined {
    // A table cell may be merged, so its column also affects the rows in which it is empty.
    const reason = view.hasColumn('address')
      ? openColumns.find(
          ({ index, candidateFields }) => cells[index] || candidateFields[0] === 'fc',
        )?.question.prompt
      : 'Choose the column that holds the address';
    return reason ? { reason, missingChoice: 'columns' } : undefined;
  }

  return {
    choices,
    fileQuestions: openColumns.map(({ question }) => question),
    table,
    commonSlaveId,
    rowCount: view.rows.length,
    convertRow(index, trialChoices) {
      const { line, cells, defect } = view.rows[index];
      const isTrial = trialChoices !== undefined;
      const row = new RowReader(view, trialChoices ?? choices, index);
      const result = defect
        ? { reason: defect }
        : (findColumnProblem(cells) ??
          joinWordPair(row, (wordRow) => convertCells(wordRow, commonSlaveId, isTrial)));
      const openDependency = isTrial ? undefined : row.findOpenDependency();
      return {
        line,
        label: view.labels[index],
        dependencies: row.dependencies,
        warnings: row.warnings,
        ...(openDependency ? describeOpenChoice(openDependency) : result),
      };
    },
  };
}
