import type { RegisterDef } from '../../models/schema/register';
import { isProblem } from '../importSource';
import { readBitField } from './readBitField';
import { readFormat } from './readFormat';
import type { RowLocation } from './readLocation';
import { readScaling } from './readScaling';
import { readSectionTable, readStatedTable } from './readTable';
import type { RowReader } from './RowReader';

/** A holding register can have every type and scale. */
const PLACEHOLDER_LOCATION: RowLocation = { fc: 3, address: 0 };

/** Returns the table, type and scaling in row's cells, even if they disagree or row has no valid address. */
export function readStatedFields(row: RowReader): Partial<RegisterDef> {
  const bitField = readBitField(row);
  const fc = readStatedTable(row) ?? readSectionTable(row, bitField !== null);
  const format =
    bitField && isProblem(bitField) ? bitField : readFormat(row, PLACEHOLDER_LOCATION, bitField);
  if (isProblem(format)) {
    return { fc };
  }
  const { dataType, wordOrder, registerCount = null, bitOffset = null, bitCount = null } = format;
  const { scale, offset, unit } = readScaling(row, PLACEHOLDER_LOCATION, format);
  return { fc, dataType, wordOrder, registerCount, bitOffset, bitCount, scale, offset, unit };
}
