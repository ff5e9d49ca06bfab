import type { ImportChoices } from '../../../src/import/choices';
import { convertAllRows, listRowRegisters } from '../../../src/import/importSource';
import { parseImportFile } from '../../../src/import/parseImportFile';
import { classifyRows } from '../../../src/import/review';

/** Runs a file through the importer. Throws if the file is rejected. */
export function importText(
  content: string | Uint8Array,
  choices: ImportChoices = {},
  fileName = 'map.csv',
) {
  const { value: source, error } = parseImportFile(Uint8Array.from(Buffer.from(content)), fileName);
  if (error !== undefined) {
    throw new Error(error);
  }
  const converter = source.createConverter(choices);
  const { registerRows, warningRows, skippedRows } = classifyRows(convertAllRows(converter));
  return {
    profile: source.profile,
    converter,
    registers: registerRows.flatMap(listRowRegisters),
    warningRows,
    skippedRows,
  };
}

/** Imports a table of one row, with a 0-based uint16 holding register unless cells say otherwise. Returns the register, the row to check or the skipped row. */
export function importRow(cells: Record<string, string>, choices: ImportChoices = {}) {
  const row = { Name: 'Flow', Address: '100', Type: 'uint16', ...cells };
  const text = [Object.keys(row), Object.values(row)].map((line) => line.join('\t')).join('\n');
  const { registers, warningRows, skippedRows } = importText(text, {
    addressing: 'zero-based',
    fc: 3,
    ...choices,
  });
  return registers[0] ?? warningRows[0] ?? skippedRows[0];
}
