import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { convertAllRows, listRowRegisters, type SkippedRow } from '../../src/import/importSource';
import { MAX_IMPORT_SIZE_MB } from '../../src/import/limits';
import { openImportFile } from '../../src/import/parseImportFile';
import type { Question } from '../../src/import/questions/question';
import { classifyRows } from '../../src/import/review';
import { findFileSizeError } from '../../src/models/text/fileSize';
import { printJsonLine } from './commandLine';
import { formatFlag, parseImportFlags } from './importFlags';

function describeProblem({ reason, missingChoice, dependencies }: SkippedRow): string {
  if (missingChoice === 'columns') {
    return `${reason} (${formatFlag('columns')} or ${formatFlag('dismissedColumns')})`;
  }
  return missingChoice
    ? `${reason} (${formatFlag(missingChoice, dependencies?.at(-1)?.key)})`
    : reason;
}

/** Lists the values of --sheet or --encoding. */
function describeFileQuestion({ name, prompt, answers }: Question): string {
  const lines = answers.map(({ applyTo, hint }) => `--${name} "${applyTo({})[name]}": ${hint}`);
  return [prompt, ...lines].join('\n');
}

/** Names the first row for each missing choice. */
function describeFailedImport(skippedRows: SkippedRow[]): string {
  const lines = [...new Set(skippedRows.map(({ missingChoice }) => missingChoice))]
    .flatMap((name) => skippedRows.find(({ missingChoice }) => missingChoice === name) ?? [])
    .map((row) => `line ${row.line}: ${describeProblem(row)}`);
  return ['No row can be imported.', ...lines].join('\n');
}

/** Prints the rows of the import preview. Rejects if the file has rows and all are skipped. */
export async function runImportCommand(args: string[]): Promise<void> {
  const { path, choices } = parseImportFlags(args);
  const sizeError = findFileSizeError((await stat(path)).size, MAX_IMPORT_SIZE_MB);
  if (sizeError) {
    throw new Error(sizeError);
  }
  const file = { name: basename(path), bytes: await readFile(path) };
  const { value: source, error } = await openImportFile(file);
  if (error !== undefined) {
    throw new Error(error);
  }
  const converter = source.createConverter(choices);
  if (converter.table === null && converter.fileQuestions.length > 0) {
    throw new Error(describeFileQuestion(converter.fileQuestions[0]));
  }
  const { registerRows, warningRows, skippedRows } = classifyRows(convertAllRows(converter));
  const omittedRows = [
    ...skippedRows,
    ...warningRows.map(({ line, label, warning }) => ({
      line,
      label,
      reason: `To check: ${warning.reason}`,
    })),
  ].sort((first, second) => first.line - second.line);
  if (registerRows.length === 0 && omittedRows.length > 0) {
    throw new Error(describeFailedImport(omittedRows));
  }
  printJsonLine({
    registers: registerRows.flatMap(listRowRegisters).map((register) => ({
      ...register,
      id: undefined,
      slaveId: converter.commonSlaveId ?? register.slaveId,
    })),
    skippedRows: omittedRows.map((row) => ({ line: row.line, reason: describeProblem(row) })),
  });
}
