import { unparse } from 'papaparse';

import { getSlaveId, type Profile } from '../../models/schema/profile';
import type { RegisterDef, ValueLabels } from '../../models/schema/register';
import { TABLE_NAMES } from '../../models/text/address';
import { BYTE_ORDER_MARK, escapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { parseUnitCell } from '../cells/unitCell';
import { formatValueLabelsCell } from '../cells/valueLabelsCell';

/** Import takes a cell with a leading apostrophe verbatim, so text that it would alter gets one too. */
function formatText(text: string, isAlteredByImport: boolean): string {
  return isAlteredByImport || text !== text.trim() ? `'${text}` : escapeSpreadsheetText(text);
}

function formatUnit(unit: string): string {
  return formatText(unit, parseUnitCell(unit)?.unit !== unit);
}

function formatLabels(labels: ValueLabels): string {
  return escapeSpreadsheetText(formatValueLabelsCell(labels));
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
  'Value labels': ({ valueLabels }) => formatLabels(valueLabels),
  Access: ({ isWritable }) => (isWritable ? 'RW' : 'R'),
  'Write function': ({ writeFc }) => writeFc,
  'Minimum (scaled)': ({ minValue }) => minValue,
  'Maximum (scaled)': ({ maxValue }) => maxValue,
  'Alarm low (scaled)': ({ alarmLow }) => alarmLow,
  'Alarm high (scaled)': ({ alarmHigh }) => alarmHigh,
  'Scale factor address': ({ scaleFactorAddress }) => scaleFactorAddress,
  'Unavailable codes': ({ sentinelLabels }) => formatLabels(sentinelLabels),
  'Decimals shown': ({ decimalCount }) => decimalCount,
  'Shown as': ({ displayFormat }) => displayFormat,
  'Bit labels': ({ bitLabels }) => formatLabels(bitLabels),
  'Read mode': ({ readMode }) => readMode,
  'Register role': ({ role }) => role,
  Starred: ({ isStarred }) => (isStarred ? 'yes' : ''),
  Group: ({ group }) => formatText(group, false),
  Description: ({ description }) => formatText(description, false),
};

/** Returns a table that imports back to the same registers, each with its slave ID, and leaves no choice open. */
export function formatProfileCsv(profile: Pick<Profile, 'slaveId' | 'registers'>): string {
  const formatters = Object.values(COLUMNS);
  const rows = profile.registers
    .map((register) => ({ ...register, slaveId: getSlaveId(profile, register) }))
    .map((register) => formatters.map((formatCell) => formatCell(register)));
  return `${BYTE_ORDER_MARK}${unparse([Object.keys(COLUMNS), ...rows])}\r\n`;
}
