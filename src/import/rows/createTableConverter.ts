import { parseSlaveId } from '../../models/schema/slaveId';
import type { ImportChoices } from '../choices';
import { listUnusedColumns } from '../columns/unusedColumns';
import type { RowConverter, RowProblem } from '../importSource';
import type { Table } from '../layout/parseTable';
import { createColumnQuestion } from '../questions/fileQuestions';
import { inferChoices } from '../questions/inferChoices';
import { TableView } from '../sections/TableView';
import { convertCells, describeOpenChoice } from './convertCells';
import { joinWordPair } from './joinWordPair';
import { readStatedRow } from './readStatedRow';
import { RowReader } from './RowReader';

function findCommonSlaveId(view: TableView): number | undefined {
  const cells = new Set(view.getValues('slaveId'));
  const hasGap = view.rows.some(({ address }, index) => address && !view.getText(index, 'slaveId'));
  return cells.size === 1 && !hasGap ? parseSlaveId([...cells][0], true).value : undefined;
}

/** userChoices must not hold undefined values, as they would replace the inferred choices. */
export function createTableConverter(table: Table, userChoices: ImportChoices): RowConverter {
  const columns = { ...table.detectedColumns, ...userChoices.columns };
  const view = new TableView(table, columns, userChoices.dismissedColumns ?? []);
  const choices = { ...inferChoices(view, userChoices), columns: view.columns };
  const commonSlaveId = findCommonSlaveId(view);
  const indicesByLine = new Map(view.rows.map(({ line }, index) => [line, index]));
  const openColumns = listUnusedColumns(table, view.columns, userChoices)
    .filter(({ candidateFields }) => candidateFields.length > 0)
    .map((column, position, allColumns) => {
      const laterIndices = allColumns.slice(position + 1).map(({ index }) => index);
      return {
        ...column,
        question: createColumnQuestion(table, view.columns, column, laterIndices),
      };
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
      const slaveIdCell = commonSlaveId === undefined ? row.getCell('slaveId') : '';
      return {
        line,
        label: view.labels[index],
        slaveId: slaveIdCell ? parseSlaveId(slaveIdCell, true).value : undefined,
        dependencies: row.dependencies,
        warnings: row.warnings,
        ...(openDependency ? describeOpenChoice(openDependency) : result),
      };
    },
    readStatedRow(line) {
      const index = indicesByLine.get(line);
      return index === undefined || view.rows[index].defect
        ? undefined
        : readStatedRow(new RowReader(view, choices, index));
    },
  };
}
