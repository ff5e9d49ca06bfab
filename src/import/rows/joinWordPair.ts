import type { RegisterDef } from '../../models/schema/register';
import { isProblem, validateRegister, type RowRegister, type RowResult } from '../importSource';
import { findTypedWordPair, findWordPair } from './findWordPair';
import type { RowReader } from './RowReader';

function isWholeWord({ register, arrayAddressCount }: RowRegister): boolean {
  const { dataType, bitOffset, wordOrder } = register;
  return (
    dataType.endsWith('int16') && bitOffset === null && wordOrder === 'AB_CD' && !arrayAddressCount
  );
}

function hasScaleOrUnit({ scale, unit }: RegisterDef): boolean {
  return scale !== 1 || unit !== '';
}

/** Either row may state the unit and scale alone. The result is read-only, as the rows' write limits do not apply to it. */
function joinRegisters(label: string, high: RegisterDef, low: RegisterDef): RowResult {
  const { scale, offset, unit } = hasScaleOrUnit(low) ? low : high;
  return validateRegister({
    id: (high.address < low.address ? high : low).id,
    label,
    fc: low.fc,
    slaveId: low.slaveId,
    address: Math.min(high.address, low.address),
    dataType: high.dataType === 'int16' ? 'int32' : 'uint32',
    wordOrder: high.address < low.address ? 'AB_CD' : 'CD_AB',
    scale,
    offset,
    unit,
    scaleFactorAddress: low.scaleFactorAddress,
    group: low.group,
  });
}

function describeJoinedRow(firstLine: number): RowResult {
  return { reason: `It is imported with line ${firstLine}, as one 32-bit value`, isJoined: true };
}

/** Converts row with convertCells. If it is one half of a 32-bit value, the half with the lower address gives the whole value. */
export function joinWordPair(
  row: RowReader,
  convertCells: (row: RowReader) => RowResult,
): RowResult {
  const previousRow = row.getAddressStep(-1) === 1 && row.getOtherRow(row.index - 1);
  if (previousRow && findTypedWordPair(previousRow)) {
    return describeJoinedRow(previousRow.source.line);
  }
  const result = convertCells(row);
  if (isProblem(result)) {
    return result;
  }
  const typedPair = findTypedWordPair(row);
  if (typedPair) {
    return { ...result, register: { ...result.register, label: typedPair.name } };
  }
  // A row that states its word order, as those of a shared CSV do, describes a whole value.
  if (!isWholeWord(result) || row.getCell('wordOrder')) {
    return result;
  }
  const pair = findWordPair(row);
  if (!pair) {
    return result;
  }
  const { otherRow, name, isHigh } = pair;
  const other = convertCells(otherRow);
  if (isProblem(other)) {
    return other;
  }
  const otherLine = row.view.rows[otherRow.index].line;
  const [high, low] = isHigh
    ? [result.register, other.register]
    : [other.register, result.register];
  const scales = [high, low].filter(hasScaleOrUnit).map(({ scale }) => scale);
  if (!isWholeWord(other) || new Set(scales).size > 1) {
    return { reason: `Its other half, on line ${otherLine}, has another type or scale` };
  }
  return result.register.address < other.register.address
    ? joinRegisters(name, high, low)
    : describeJoinedRow(otherLine);
}
