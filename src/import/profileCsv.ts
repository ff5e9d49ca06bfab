import { unparse } from 'papaparse';

import type { RegisterDef } from '../models/schema/register';
import { TABLE_NAMES } from '../models/text/address';
import { BYTE_ORDER_MARK, escapeSpreadsheetText } from '../models/text/spreadsheetText';
import { splitUnitCell } from './cells/scaleCell';
import { formatValueLabelsCell, parseValueLabelsCell } from './cells/valueLabelsCell';

/** Import takes a cell with a leading apostrophe verbatim, so text that it would alter gets one too. */
function formatText(text: string, isAlteredByImport: boolean): string {
  return isAlteredByImport || text !== text.trim() ? `'${text}` : escapeSpreadsheetText(text);
}

function formatUnit(unit: string): string {
  return formatText(unit, splitUnitCell(unit).unit !== unit || parseValueLabelsCell(unit) !== null);
}

/** The address is first, so that a label such as "#1" cannot make its row a comment. */
const COLUMNS: Record<string, (register: RegisterDef) => string | number | null> = {
  'Address (0-based)': ({ address }) => address,
  Table: ({ fc }) => TABLE_NAMES[fc],
  Label: ({ label }) => formatText(label, label === ''),
  'Data type': ({ dataType }) => dataType,
  'Word order': ({ wordOrder }) => wordOrder,
  Multiplier: ({ scale }) => scale,
  'Value offset': ({ offset }) => offset,
  Unit: ({ unit }) => formatUnit(unit),
  'Slave ID': ({ slaveId }) => slaveId,
  'Register count': ({ registerCount }) => registerCount,
  'Bit offset': ({ bitOffset }) => bitOffset,
  'Bit count': ({ bitCount }) => bitCount,
  'Value labels': ({ valueLabels }) => escapeSpreadsheetText(formatValueLabelsCell(valueLabels)),
  Access: ({ isWritable }) => (isWritable ? 'RW' : 'R'),
  'Write function': ({ writeFc }) => writeFc,
  'Minimum (scaled)': ({ minValue }) => minValue,
  'Maximum (scaled)': ({ maxValue }) => maxValue,
  'Alarm low (scaled)': ({ alarmLow }) => alarmLow,
  'Alarm high (scaled)': ({ alarmHigh }) => alarmHigh,
};

/** Returns a table that imports back to the same registers, with no choice left open. */
export function formatProfileCsv(registers: RegisterDef[]): string {
  const formatters = Object.values(COLUMNS);
  const rows = registers.map((register) => formatters.map((formatCell) => formatCell(register)));
  return `${BYTE_ORDER_MARK}${unparse([Object.keys(COLUMNS), ...rows])}\r\n`;
}
