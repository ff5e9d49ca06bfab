import { supportsWriting, type RegisterDef } from '../../models/schema/register';
import { getSlaveIdRange } from '../../models/schema/slaveId';
import { parseInteger } from '../../models/text/numberText';
import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { isWritableCell } from '../cells/accessCell';
import { quoteCell } from '../cells/cellText';
import { parseNumberCell } from '../cells/numberCell';
import { parseFunctionCodes } from '../cells/tableCell';
import type { ImportChoices } from '../choices';
import {
  getRowId,
  isProblem,
  validateRegister,
  type RowConverter,
  type RowResult,
} from '../importSource';
import type { Field } from './columnNames';
import { inferChoices } from './inferChoices';
import { inferConventions } from './inferConventions';
import { joinWordPair } from './joinWordPair';
import type { Table } from './parseTable';
import { readFormat } from './readFormat';
import { readLocation } from './readLocation';
import { readScaling, type RowScaling } from './readScaling';
import { RowReader } from './RowReader';
import { TableView } from './TableView';

function readLimit(row: RowReader, field: Field): number | null {
  const cell = row.getCell(field);
  return cell ? (parseNumberCell(cell, row.conventions.decimalSeparator).value ?? null) : null;
}

/** Vendors give limits either raw or scaled, so they are kept only where the header says which, or both are equal. */
function readWriteLimits(
  row: RowReader,
  { scale, offset }: RowScaling,
  isWritable: boolean,
): Partial<RegisterDef> {
  const isScaled = /scaled/.test(row.view.getHeaderKeyword('minValue'));
  if (!isScaled && !(isWritable && scale === 1 && offset === 0)) {
    return {};
  }
  const [minValue, maxValue] = [readLimit(row, 'minValue'), readLimit(row, 'maxValue')];
  return isScaled || (minValue ?? -Infinity) < (maxValue ?? Infinity) ? { minValue, maxValue } : {};
}

function convertCells(row: RowReader, id: string, label: string): RowResult {
  const location = readLocation(row);
  if (isProblem(location)) {
    return location;
  }
  const format = readFormat(row, location);
  if (isProblem(format)) {
    return format;
  }
  const scaling = readScaling(row, format);
  if (isProblem(scaling)) {
    return scaling;
  }
  const { fc, address } = location;
  const writeCodes = [...location.writeCodes, ...parseFunctionCodes(row.getCell('writeFc'))];
  const access = row.getCell('access');
  const isWritable =
    supportsWriting({ fc, dataType: format.dataType, bitOffset: format.bitOffset ?? null }) &&
    (access ? isWritableCell(access, row.view.getHeaderKeyword('access')) : writeCodes.length > 0);
  const slaveIdCell = row.getCell('slaveId');
  const slaveId = slaveIdCell ? parseInteger(slaveIdCell, getSlaveIdRange(true)).value : null;
  if (slaveId === undefined) {
    return { reason: `The slave ID ${quoteCell(slaveIdCell)} is not valid` };
  }
  return validateRegister({
    id,
    label,
    fc,
    address,
    ...format,
    ...scaling,
    slaveId,
    isWritable,
    writeFc: writeCodes.length === 1 ? writeCodes[0] : null,
    ...readWriteLimits(row, scaling, isWritable),
    alarmLow: readLimit(row, 'alarmLow'),
    alarmHigh: readLimit(row, 'alarmHigh'),
  });
}

/** userChoices must not hold undefined values, as they would replace the inferred choices. */
export function createTableConverter(table: Table, userChoices: ImportChoices): RowConverter {
  const columns = { ...table.detectedColumns, ...userChoices.columns };
  const view = new TableView(table, columns);
  const choices = { ...inferChoices(view), ...userChoices, columns };
  const conventions = inferConventions(view, choices.radix === 'hex');
  choices.textLengthUnit ??= conventions.textLengthUnit;
  conventions.mayHaveExponents ||=
    choices.scaleMode === 'exponent' || choices.scaleMode === 'decimals';
  return {
    choices,
    convertRow(index, trialChoices) {
      const { line, cells, defect } = table.rows[index];
      const row = new RowReader(view, conventions, trialChoices ?? choices, index);
      const fallbackLabel = view.addresses[index] ? `Register ${row.getCell('address')}` : cells[0];
      const label = unescapeSpreadsheetText(view.getText(index, 'label') || fallbackLabel);
      const result = defect
        ? { reason: defect }
        : joinWordPair(row, (wordRow) => convertCells(wordRow, getRowId(line), label));
      return { line, label, choiceCells: row.choiceCells, ...result };
    },
  };
}
