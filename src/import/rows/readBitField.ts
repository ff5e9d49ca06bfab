import { parseBitCell, parseMaskCell, type BitRange } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import { findMentionedBits } from '../cells/remarkCell';
import { getTypeRegisterCount } from '../cells/typeCell';
import type { RowProblem } from '../importSource';
import { hasBoolType } from './readTable';
import { RowReader } from './RowReader';

const REGISTER_BIT_COUNT = 16;
/** A position of zero, as in "Word 0", selects the value at the row's own address. */
const ZERO_POSITION_PATTERN = /^word ?0$/i;

/** Returns null if the mask cell selects the whole value. Among hex masks, the value's width in bits does so too. */
function readMask(row: RowReader): BitRange | null {
  const cell = row.getCell('bitMask');
  const mask = parseMaskCell(cell);
  const bitWidth = REGISTER_BIT_COUNT * (getTypeRegisterCount(row.getType()) ?? 1);
  const isWidth =
    Number(cell) === bitWidth && row.view.getSample('bitMask')?.values.some(parseMaskCell);
  if (!mask && !isWidth && !ZERO_POSITION_PATTERN.test(cell)) {
    row.addWarning('cell', `The mask ${quoteCell(cell)} is not understood, so it is not applied`);
  }
  return mask?.bitCount === bitWidth && !hasBoolType(row) ? null : mask;
}

/** A type such as "bit3" usually gives a position, but "bit8" may be a width, and "bit16" is one. */
function readTypeBits(row: RowReader): BitRange | null {
  const cell = row.getCell('dataType');
  const bitField = row.getType() ? null : findMentionedBits(cell);
  if (!bitField || bitField.bitOffset >= REGISTER_BIT_COUNT) {
    return null;
  }
  row.addWarning(
    'cell',
    `${quoteCell(cell)} is read as a position in the register, not as a width`,
  );
  return bitField;
}

/** Returns the bits that the bit column, the address, the type, the mask, or the length or label of a shared register names. */
export function readBitField(row: RowReader): BitRange | RowProblem | null {
  const { view } = row;
  const cell = row.getCell('bit');
  if (cell !== '') {
    const bitField = parseBitCell(cell);
    return bitField
      ? { ...bitField, bitCount: Number(row.getCell('bitCount') || bitField.bitCount) }
      : { reason: `The bit ${quoteCell(cell)} is not understood` };
  }
  const addressBit = row.source.address?.bit;
  const isFormattedNumber = addressBit === 0 && !view.hasBitAddresses && !hasBoolType(row);
  const bit = (isFormattedNumber ? undefined : addressBit) ?? row.getType()?.bit;
  if (bit !== undefined) {
    return { bitOffset: bit, bitCount: 1 };
  }
  if (row.getCell('bitMask')) {
    return readMask(row);
  }
  const sharedBits =
    !view.hasColumn('bit') && row.findAdjacentRows(0).length > 0
      ? (findMentionedBits(row.getCell('length')) ?? findMentionedBits(row.getCell('label')))
      : null;
  return sharedBits ?? readTypeBits(row);
}
