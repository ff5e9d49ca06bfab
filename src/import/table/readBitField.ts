import { parseBitCell, type BitRange } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import { findMentionedBits } from '../cells/remarkCell';
import type { RowProblem } from '../importSource';
import { hasBoolType } from './readTable';
import type { RowReader } from './RowReader';

/** Returns the bits that the bit column, the address, the type or the label of a shared register names. */
export function readBitField(row: RowReader): BitRange | RowProblem | null {
  const { view, index } = row;
  const cell = row.getCell('bit');
  if (cell !== '') {
    const bitField = parseBitCell(cell);
    return bitField
      ? { ...bitField, bitCount: Number(row.getCell('bitCount') || bitField.bitCount) }
      : { reason: `The bit ${quoteCell(cell)} is not understood` };
  }
  const addressBit = view.rows[index].address?.bit;
  const isFormattedNumber = addressBit === 0 && !view.hasBitAddresses && !hasBoolType(row);
  const bit =
    (isFormattedNumber ? undefined : addressBit) ?? view.parseType(row.getCell('dataType'))?.bit;
  if (bit !== undefined) {
    return { bitOffset: bit, bitCount: 1 };
  }
  return !view.hasColumn('bit') && row.findAdjacentRows(0).length > 0
    ? findMentionedBits(row.getCell('label'))
    : null;
}
