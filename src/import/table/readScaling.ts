import { Big } from 'big.js';

import type { RegisterDef } from '../../models/schema/register';
import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { quoteCell } from '../cells/cellText';
import { parseNumberCell } from '../cells/numberCell';
import { findMentionedScale } from '../cells/remarkCell';
import { applyScaleMode, parseScaleCell, splitUnitCell, type UnitCell } from '../cells/scaleCell';
import { parseValueLabelsCell } from '../cells/valueLabelsCell';
import { isProblem, type RowProblem } from '../importSource';
import type { RowFormat } from './readFormat';
import { requireChoice, type RowReader } from './RowReader';

const IDENTITY_FORMULAS = ['', 'x', '1'];

export type RowScaling = Pick<RegisterDef, 'scale' | 'offset' | 'unit' | 'valueLabels'>;

/** source is the field that cell comes from; a remark counts as a unit. */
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
  const isUnambiguous =
    isMultiplier ||
    (source === 'unit'
      ? Math.abs(number) <= 1 || !/[x×*]/i.test(cell)
      : number === 1 && !row.conventions.mayHaveExponents);
  // scaleMode describes the scale column, if there is one, and a unit may mean the opposite.
  if (!isUnambiguous && source === 'unit' && row.view.hasColumn('scale')) {
    return ['', '1'].includes(row.getCell('scale'))
      ? { reason: `The scale ${quoteCell(cell)} could multiply or divide` }
      : { scale: 1 };
  }
  const mode = isUnambiguous ? 'multiply' : row.getChoice('scaleMode', cell);
  if (!mode) {
    return requireChoice('scaleMode');
  }
  const scale = applyScaleMode(number, mode);
  return Number.isFinite(scale) && scale !== 0
    ? { scale }
    : { reason: `The scale cannot be ${quoteCell(cell)}` };
}

/** Some files list a register's states where others have its unit. */
function readUnit(row: RowReader): UnitCell & Partial<RowScaling> {
  const cell = row.getCell('unit');
  if (cell.startsWith("'")) {
    return { unit: unescapeSpreadsheetText(cell) };
  }
  const valueLabels = parseValueLabelsCell(cell);
  return valueLabels ? { unit: '', valueLabels } : splitUnitCell(cell);
}

/** A resolution such as "0.1 V" may repeat the row's unit, or supply it. */
function splitScaleColumn(row: RowReader, unit: string): UnitCell {
  const cell = row.getCell('scale');
  const parts = /^\d.*\D$/.test(cell) ? splitUnitCell(cell) : null;
  return parts?.scaleText && (unit === '' || unit === parts.unit)
    ? parts
    : { unit, scaleText: cell };
}

/** An integer without a scale cell may have its scale in its label or in a remark. Choosing no scale column turns this off. */
function findScaleInRemarks(
  row: RowReader,
  { dataType, typeScale = 1 }: RowFormat,
): string | undefined {
  const hasScale = row.getCell('scale') !== '' || typeScale !== 1;
  if (hasScale || row.view.columns.scale === null || !dataType.includes('int')) {
    return undefined;
  }
  return row.view.getRemarks(row.index).map(findMentionedScale).find(Boolean);
}

export function readScaling(row: RowReader, format: RowFormat): RowScaling | RowProblem {
  const formula = row.getCell('formula');
  if (!IDENTITY_FORMULAS.includes(formula)) {
    return { reason: `It needs a further calculation, ${quoteCell(formula)}` };
  }
  const { unit, scaleText, valueLabels } = readUnit(row);
  const scaleCell = splitScaleColumn(row, unit);
  const column = readScale(row, scaleCell.scaleText, 'scale');
  const unitScale = readScale(row, scaleText ?? findScaleInRemarks(row, format), 'unit');
  if (isProblem(column)) {
    return column;
  }
  if (isProblem(unitScale)) {
    return unitScale;
  }
  if (column.scale !== 1 && unitScale.scale !== 1 && column.scale !== unitScale.scale) {
    return { reason: `The scale is ${column.scale}, but the unit says ${unitScale.scale}` };
  }
  const offsetCell = row.getCell('offset');
  const offset = offsetCell
    ? parseNumberCell(offsetCell, row.conventions.decimalSeparator)
    : { value: 0 };
  if (offset.error !== undefined) {
    return { reason: `The offset ${offset.error}` };
  }
  const { typeScale = 1 } = format;
  const scale = column.scale === 1 ? unitScale.scale : column.scale;
  return {
    scale: typeScale === 1 ? scale : new Big(scale).times(typeScale).toNumber(),
    offset: offset.value,
    unit: scaleCell.unit,
    valueLabels:
      parseValueLabelsCell(unescapeSpreadsheetText(row.getCell('valueLabels'))) ??
      valueLabels ??
      {},
  };
}
