import { isBitFunctionCode } from '../../modbus/pdu/request';
import { isIntegerType } from '../../modbus/values/dataTypes';
import { isNumericRegister, type RegisterDef } from '../../models/schema/register';
import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { scaleDecimal } from '../../models/values/registerValue';
import { quoteCell } from '../cells/cellText';
import { findMentionedScale } from '../cells/remarkCell';
import { applyScaleMode, FIXED_POINT_PATTERN, parseScaleCell } from '../cells/scaleCell';
import { findUnitBeforeRange, type UnitCell } from '../cells/unitCell';
import type { RowFormat } from './readFormat';
import type { RowLocation } from './readLocation';
import { findRangeUnit, readRangeScaling } from './readRange';
import { readScaleFactorAddress } from './readScaleFactor';
import { readScaleStates } from './readText';
import { RowReader } from './RowReader';

export type RowScaling = Pick<RegisterDef, 'scale' | 'offset' | 'unit' | 'scaleFactorAddress'> &
  Partial<Pick<RegisterDef, 'decimalCount'>>;
export type RowValue = RowLocation & RowFormat & RowScaling;

/** The units of codes and durations, such as "min", which have no decimals. */
const COUNT_UNIT_PATTERN = /^(m?s|sec|min|h|d)?$/i;
/** For a float, such a column may describe only the display, as may the 0.1 of the unit "0.1 V". */
const RESOLUTION_HEADER_PATTERN = /resolution|auflosung|precision|decimal/;
/** "ENUM", "Duration" and "UTF8". */
const FORMAT_NAME_PATTERN = /^[^\d*/×÷]{2,}\d?$/;
/** The operator of "x10", which vendors write for both directions. */
const TIMES_PATTERN = /[x×*]/i;
/** A number with a unit, such as "0.1 V". */
const QUANTITY_PATTERN = /^\d.*\D$/;

/** In a column that has FIX2, a word such as ENUM or Duration names a format without decimals. */
function isUnscaledFormatName(row: RowReader, cell: string): boolean {
  return (
    FORMAT_NAME_PATTERN.test(cell) &&
    (COUNT_UNIT_PATTERN.test(row.getCell('unit')) || /^raw$/i.test(cell)) &&
    (row.view.getSample('scale')?.values ?? []).some((value) => FIXED_POINT_PATTERN.test(value))
  );
}

/** source is the field that cell comes from; a remark counts as a unit. */
function readScale(row: RowReader, cell: string | undefined, source: 'scale' | 'unit'): number {
  if (!cell) {
    return 1;
  }
  const { value, error } = parseScaleCell(cell, row.requireDecimalSeparator(cell));
  if (error !== undefined) {
    if (!isUnscaledFormatName(row, cell)) {
      row.addWarning('scale', `The scale ${quoteCell(cell)} is not a number`);
    }
    return 1;
  }
  const { number, isMultiplier } = value;
  const isUnambiguous =
    isMultiplier ||
    (source === 'unit'
      ? Math.abs(number) <= 1 || !TIMES_PATTERN.test(cell)
      : number === 1 && !mayHaveExponents(row));
  // scaleMode describes the scale column, if there is one, and a unit may mean the opposite.
  if (!isUnambiguous && source === 'unit' && row.view.hasColumn('scale')) {
    if (['', '1'].includes(row.getCell('scale'))) {
      row.addWarning('scale', `The scale ${quoteCell(cell)} could multiply or divide`);
    }
    return 1;
  }
  const mode = isUnambiguous ? 'multiply' : row.requireChoice('scaleMode', cell);
  const scale = applyScaleMode(number, mode);
  if (Number.isFinite(scale) && scale !== 0) {
    return scale;
  }
  row.addWarning('scale', `The scale cannot be ${quoteCell(cell)}`);
  return 1;
}

/** In a column of exponents or decimal counts, even a 1 changes the value. */
function mayHaveExponents({ view, choices }: RowReader): boolean {
  return (
    view.mayHaveExponents || choices.scaleMode === 'exponent' || choices.scaleMode === 'decimals'
  );
}

function readUnit(row: RowReader): UnitCell {
  const text = row.getText('unit');
  return text.startsWith("'")
    ? { unit: unescapeSpreadsheetText(text) }
    : (row.view.parseUnit(text) ?? findUnitBeforeRange(text) ?? { unit: '' });
}

/** A resolution such as "0.1 V" may repeat the row's unit, or supply it. A list of states is no scale. */
function splitScaleColumn(row: RowReader, unit: string): UnitCell {
  const cell = readScaleStates(row) ? '' : row.getCell('scale');
  const parts = QUANTITY_PATTERN.test(cell) ? row.view.parseUnit(cell) : null;
  return parts?.scaleText && (unit === '' || unit === parts.unit)
    ? parts
    : { unit, scaleText: cell };
}

function readOffset(row: RowReader, scale: number): number {
  const cell = row.getCell('offset');
  const { value = 0, error } = cell ? row.parseNumber(cell) : {};
  if (error) {
    row.addWarning('offset', `The offset ${error}`);
  } else if (value !== 0 && scale !== 1 && !row.view.isSharedCsv) {
    row.addWarning(
      'offset',
      `The offset ${quoteCell(cell)} is added after the scale; some devices add it before`,
    );
  }
  return value;
}

/** An integer without a scale cell may have its scale in its label or in a remark. Choosing no scale column turns this off. */
function findScaleInRemarks(
  row: RowReader,
  { dataType, typeScale = 1 }: RowFormat,
): string | undefined {
  const hasScale = row.getCell('scale') !== '' || typeScale !== 1;
  if (hasScale || row.view.columns.scale === null || !isIntegerType(dataType)) {
    return undefined;
  }
  return [row.getCell('label'), ...row.getRemarks()].map(findMentionedScale).find(Boolean);
}

/** A raw range beside a scaled one gives the scaling of a row that states none, and must agree with any other. */
function applyRanges(row: RowReader, scaling: RowScaling): RowScaling {
  const rangeScaling = readRangeScaling(row, scaling.unit);
  const { scale, offset } = rangeScaling ?? scaling;
  const hasOtherScale =
    scale !== scaling.scale && (scaling.scale !== 1 || row.getCell('scale') !== '');
  if (hasOtherScale || (offset !== scaling.offset && scaling.offset !== 0)) {
    row.addWarning(
      'scale',
      `Its two ranges give the scale ${scale} and the offset ${offset} instead`,
    );
    return scaling;
  }
  return { ...scaling, ...rangeScaling };
}

export function readScaling(row: RowReader, location: RowLocation, format: RowFormat): RowScaling {
  const { isSharedCsv } = row.view;
  const isNumeric = isNumericRegister(format);
  const unitCell = readUnit(row);
  const scaleFactorAddress = isNumeric ? readScaleFactorAddress(row, location) : null;
  const isReference = scaleFactorAddress !== null && !row.getCell('scaleFactorAddress');
  const { unit, scaleText } = splitScaleColumn(row, unitCell.unit);
  const columnScale = isReference ? 1 : readScale(row, scaleText, 'scale');
  const unitScale = readScale(row, unitCell.scaleText ?? findScaleInRemarks(row, format), 'unit');
  if (columnScale !== 1 && unitScale !== 1 && columnScale !== unitScale) {
    row.addWarning('scale', `The scale is ${columnScale}, but the unit says ${unitScale}`);
  }
  if (unitCell.mayBeState) {
    row.addWarning('scale', `${quoteCell(row.getCell('unit'))} is read as a scale and a unit`);
  }
  const statedScale = columnScale === 1 ? unitScale : columnScale;
  const { typeScale = 1 } = format;
  const scale =
    typeScale === 1
      ? statedScale
      : scaleDecimal(statedScale, { scale: typeScale, offset: 0 }).toNumber();
  const scaling = applyRanges(row, {
    scale,
    offset: readOffset(row, scale),
    unit: unit || findRangeUnit(row.getCell('range')),
    scaleFactorAddress,
  });
  if (isSharedCsv || scaleFactorAddress !== null) {
    return scaling;
  }
  if (!isNumeric) {
    if (isBitFunctionCode(location.fc) && (scale !== 1 || scaling.offset !== 0)) {
      const cell = scale === 1 ? row.getCell('offset') : scaleText || row.getCell('unit');
      row.addWarning('coil', `It is on or off, but the row scales it with ${quoteCell(cell)}`);
    }
    return { ...scaling, scale: 1, offset: 0 };
  }
  const isResolution =
    columnScale === 1
      ? unitScale < 1 && row.getCell('unit').startsWith('0')
      : RESOLUTION_HEADER_PATTERN.test(row.view.getHeaderKeyword('scale'));
  if (isResolution && !isIntegerType(format.dataType)) {
    const cell = row.getCell(columnScale === 1 ? 'unit' : 'scale');
    row.addWarning('scale', `A float rarely needs scaling, so ${quoteCell(cell)} is not applied`);
    return { ...scaling, scale: 1 };
  }
  return scaling;
}
