import { isIntegerType } from '../../modbus/values/dataTypes';
import { parseValueLabelKey } from '../../models/profiles/registerLabels';
import type { RegisterDef, ValueLabels } from '../../models/schema/register';
import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { isBlankCell, quoteCell } from '../cells/cellText';
import { isProse } from '../cells/unitCell';
import { parseValueLabelsCell, splitLabelCell, splitLabelEntries } from '../cells/valueLabelsCell';
import type { Field } from '../columns/columnNames';
import { RowReader } from './RowReader';

const MAX_REMARK_LENGTH = 2000;
/** A decimal or hex number, or a code such as "12 04". */
const NUMBER_PATTERN = /^([-+]?\d*([., ]\d+)*\.?|(0x|\d)[\dA-F]+H?)$/i;
/** "x" and "✓". */
const CHECK_MARK_PATTERN = /^[xX✓✔√●•]$/;

/** Returns the unit cell if it holds a remark or a list of states instead of a unit. */
export function readUnitRemark(row: RowReader): string {
  const text = row.getText('unit');
  return row.view.parseUnit(text) ? '' : text;
}

/** Returns the scale cell if it lists states. A list with numbers, such as "0=4 mA, 4095=20 mA", is a scale. */
export function readScaleStates(row: RowReader): string {
  const text = row.getText('scale');
  const labels = NUMBER_PATTERN.test(text) ? [] : Object.values(parseValueLabelsCell(text) ?? {});
  return labels.length > 1 && !/\d/.test(labels.join()) ? text : '';
}

function readUnusedCells({ view, source }: RowReader): string[] {
  return view.remarkIndices.map((columnIndex) => source.cells[columnIndex] ?? '');
}

/** Returns the row's free text, wherever it is. A number is no remark, and a check mark stands for its header. */
export function readRemarks(row: RowReader): string[] {
  const { table, remarkIndices, notes } = row.view;
  const unusedCells = readUnusedCells(row).map((cell, index) =>
    CHECK_MARK_PATTERN.test(cell) ? (table.header[remarkIndices[index]] ?? '') : cell,
  );
  return [row.getText('description'), row.getText('range'), row.getText('valueLabels')]
    .concat(readUnitRemark(row), unusedCells, notes.rowRemarks.get(row.source) ?? [])
    .filter((cell) => cell !== '' && !NUMBER_PATTERN.test(cell))
    .map((cell) => cell.slice(0, MAX_REMARK_LENGTH));
}

export function readLabels(row: RowReader, field: Field): ValueLabels | null {
  const text = row.getText(field);
  return text ? parseValueLabelsCell(unescapeSpreadsheetText(text)) : null;
}

/** Vendors list a register's states in any of these cells. */
function findValueLabelsCell(row: RowReader): string {
  const cells = [
    unescapeSpreadsheetText(row.getText('valueLabels')),
    readUnitRemark(row),
    readScaleStates(row),
    row.getText('range'),
    unescapeSpreadsheetText(row.getText('description')),
    splitLabelCell(row.getText('label')).listText,
  ];
  return cells.filter(Boolean).find(parseValueLabelsCell) ?? '';
}

/** Returns register with its value labels keyed as in the editor, where 0x12 is 12 in BCD. */
export function decodeValueLabels(row: RowReader, register: RegisterDef): RegisterDef {
  if (!isIntegerType(register.dataType) || Object.keys(register.valueLabels).length === 0) {
    return register;
  }
  const valueLabels: ValueLabels = {};
  for (const [text, label] of splitLabelEntries(findValueLabelsCell(row))) {
    const { value: key } = parseValueLabelKey(text, register);
    if (key === undefined || key in valueLabels) {
      row.addWarning('cell', `The value ${quoteCell(text)} is unclear, so its label is left out`);
    } else {
      valueLabels[key] = String(label);
    }
  }
  return { ...register, valueLabels };
}

export function readText(
  row: RowReader,
): Pick<RegisterDef, 'valueLabels' | 'group' | 'description'> {
  const { view, index } = row;
  const group = unescapeSpreadsheetText(row.getText('group'));
  const description = unescapeSpreadsheetText(row.getText('description'));
  if (view.isSharedCsv) {
    return { valueLabels: readLabels(row, 'valueLabels') ?? {}, group, description };
  }
  const labelsCell = findValueLabelsCell(row);
  const otherCells = [row.getText('range'), row.getText('valueLabels')].concat(
    readUnusedCells(row),
  );
  const remarks = [description, readUnitRemark(row)]
    .concat(otherCells.filter(isProse))
    .filter(
      (cell) =>
        !isBlankCell(cell) &&
        cell !== labelsCell &&
        cell !== group &&
        !view.labels[index].includes(cell),
    );
  return {
    valueLabels: parseValueLabelsCell(labelsCell) ?? {},
    // The title of a file's only section is the title of the file.
    group: group || (view.sections.length > 1 ? row.source.section.group : ''),
    description: [...new Set(remarks)].join('\n').slice(0, MAX_REMARK_LENGTH),
  };
}
