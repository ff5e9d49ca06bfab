import { Big } from 'big.js';

import type { RegisterDef } from '../../register';
import { unescapeSpreadsheetText } from '../../spreadsheetText';
import { quoteCell } from '../cells/cellText';
import { parseNumberCell } from '../cells/numberCell';
import { applyScaleMode, parseScaleCell, splitUnitCell } from '../cells/scaleCell';
import { parseValueLabels } from '../cells/valueLabelsCell';
import { isProblem, type RowProblem } from '../importSource';
import { requireChoice, type RowReader } from './RowReader';

export type RowScaling = Pick<RegisterDef, 'scale' | 'offset' | 'unit' | 'valueLabels'>;

/** source is the field that cell comes from. */
function readScale(
  row: RowReader,
  cell: string | undefined,
  source: 'scale' | 'unit',
): { scale: number } | RowProblem {
  if (!cell) {
    return { scale: 1 };
  }
  const { value, error } = parseScaleCell(cell, row.conventions.decimalSeparator);
  if (error !== undefined) {
    return { reason: `The scale ${error}` };
  }
  const { number, isMultiplier } = value;
  const isSettled =
    source === 'unit'
      ? Math.abs(number) <= 1 || !/[x×*]/i.test(cell)
      : number === 1 && !row.conventions.mayHaveExponents;
  const mode = isMultiplier || isSettled ? 'multiply' : row.getChoice('scaleMode', cell);
  if (!mode) {
    return requireChoice('scaleMode');
  }
  const scale = applyScaleMode(number, mode);
  return Number.isFinite(scale) && scale !== 0
    ? { scale }
    : { reason: `The scale cannot be ${quoteCell(cell)}` };
}

/** Some files list a register's states where others have its unit. */
function readUnit(row: RowReader): ReturnType<typeof splitUnitCell> & Partial<RowScaling> {
  const cell = row.getCell('unit');
  if (cell.startsWith("'")) {
    return { unit: unescapeSpreadsheetText(cell) };
  }
  const valueLabels = parseValueLabels(cell);
  return valueLabels ? { unit: '', valueLabels } : splitUnitCell(cell);
}

/** A resolution such as "0.1 V" may repeat the row's unit, or supply it. */
function splitScaleColumn(row: RowReader, unit: string): ReturnType<typeof splitUnitCell> {
  const cell = row.getCell('scale');
  const parts = /^\d.*\D$/.test(cell) ? splitUnitCell(cell) : null;
  return parts?.scaleText && (unit === '' || unit === parts.unit)
    ? parts
    : { unit, scaleText: cell };
}

export function readScaling(row: RowReader, typeScale = 1): RowScaling | RowProblem {
  const formula = row.getCell('formula');
  if (!/^[x1]?$/.test(formula)) {
    return { reason: `It needs a further calculation, ${quoteCell(formula)}` };
  }
  const { unit, scaleText, valueLabels } = readUnit(row);
  const scaleCell = splitScaleColumn(row, unit);
  const column = readScale(row, scaleCell.scaleText, 'scale');
  const inUnit = readScale(row, scaleText, 'unit');
  if (isProblem(column)) {
    return column;
  }
  if (isProblem(inUnit)) {
    return inUnit;
  }
  if (column.scale !== 1 && inUnit.scale !== 1 && column.scale !== inUnit.scale) {
    return { reason: `The scale is ${column.scale}, but the unit says ${inUnit.scale}` };
  }
  const offsetCell = row.getCell('offset');
  const offset = offsetCell
    ? parseNumberCell(offsetCell, row.conventions.decimalSeparator)
    : { value: 0 };
  if (offset.error !== undefined) {
    return { reason: `The offset ${offset.error}` };
  }
  const scale = column.scale === 1 ? inUnit.scale : column.scale;
  return {
    scale: typeScale === 1 ? scale : new Big(scale).times(typeScale).toNumber(),
    offset: offset.value,
    unit: scaleCell.unit,
    valueLabels:
      parseValueLabels(unescapeSpreadsheetText(row.getCell('valueLabels'))) ?? valueLabels ?? {},
  };
}
