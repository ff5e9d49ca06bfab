import { createRegister } from '../../models/schema/register';
import { getRowId, isProblem, pickValidFields, type StatedRow } from '../importSource';
import { checkRegister, describeOpenChoice, readValueFields } from './convertCells';
import { readBitField } from './readBitField';
import { readFormat } from './readFormat';
import { readLocation } from './readLocation';
import { readSectionTable, readStatedTable } from './readTable';
import { RowReader } from './RowReader';

/** The register table with the same access as each table. It can have every type and scale. */
const REGISTER_TABLES = { 1: 3, 2: 4, 3: 3, 4: 4 } as const;

/** Returns the fields in row's cells, even if they disagree or row has no valid address. */
export function readStatedRow(row: RowReader): StatedRow {
  const bitField = readBitField(row);
  const result = readLocation(row, bitField !== null);
  const location = isProblem(result)
    ? { fc: readStatedTable(row) ?? readSectionTable(row, bitField !== null) }
    : result;
  const registerLocation = { address: 0, ...location, fc: REGISTER_TABLES[location.fc] };
  const hasInvalidBitField = bitField !== null && isProblem(bitField);
  const format = readFormat(row, registerLocation, hasInvalidBitField ? null : bitField);
  if (isProblem(format)) {
    // Without the choices that skip its type, row is read with a placeholder type.
    const { dataType, typeDefinitions, ...otherChoices } = row.choices;
    return dataType || typeDefinitions
      ? readStatedRow(new RowReader(row.view, otherChoices, row.index))
      : { fields: pickValidFields(location), warnings: row.warnings };
  }
  const { address, ...fields } = pickValidFields(readValueFields(row, registerLocation, format));
  const { valueLabels } = checkRegister(row, {
    ...createRegister({ id: getRowId(row.source.line), label: row.view.labels[row.index] }),
    ...fields,
  });
  const openDependency = row.findOpenDependency();
  return {
    fields: {
      ...fields,
      valueLabels,
      ...pickValidFields(location),
      // Without bitOffset, a write would replace the other bits of the register.
      ...(hasInvalidBitField && { isWritable: false }),
    },
    arrayAddressCount: format.arrayAddressCount,
    warnings: row.warnings,
    openQuestion: openDependency && describeOpenChoice(openDependency).reason,
  };
}
