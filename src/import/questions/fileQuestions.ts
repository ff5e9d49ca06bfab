import { formatCount } from '../../models/text/countText';
import { shortenCell } from '../cells/cellText';
import type { ImportChoices } from '../choices';
import { FIELD_NAMES, type Columns, type Field } from '../columns/columnNames';
import { formatColumnName, formatSampleCells, type UnusedColumn } from '../columns/unusedColumns';
import { ENCODING_NAMES } from '../formats/encodings';
import type { Table } from '../layout/parseTable';
import type { Answer, Question } from './question';

/** With this many more columns to ask about, as for the defaults of each country, one answer can dismiss them all. */
const MIN_BULK_DISMISS_COUNT = 10;

export function createEncodingQuestion(
  exampleLines: Map<string, string>,
  currentEncoding: string | undefined,
): Question {
  const answers = [...exampleLines].map(([encoding, line]): Answer => ({
    label: ENCODING_NAMES[encoding] ?? encoding.toUpperCase(),
    hint: line,
    applyTo: (choices) => ({ ...choices, encoding }),
  }));
  return {
    id: 'encoding',
    name: 'encoding',
    title: 'Character set',
    prompt: 'Which line is spelled correctly?',
    detail: 'The file does not say which character set it uses.',
    answers,
    currentAnswer: answers[[...exampleLines.keys()].indexOf(currentEncoding ?? '')],
    rowIndices: [],
  };
}

/** An answer discards the other choices, which describe the previous sheet. */
export function createSheetQuestion(tables: Table[], currentSheet: string | undefined): Question {
  const answers = tables.map(({ sheetName = '', rows, header }) => ({
    label: sheetName,
    hint: [formatCount(rows.length, 'row'), ...header.filter(Boolean)]
      .join(' · ')
      .replace(/\s+/g, ' '),
    applyTo: () => ({ sheet: sheetName }),
  }));
  return {
    id: 'sheet',
    name: 'sheet',
    title: 'Sheet',
    prompt: 'Which sheet lists the registers?',
    detail: 'To add another sheet, import the file again and choose this profile under Add to.',
    answers,
    currentAnswer: answers.find(({ label }) => label === currentSheet),
    rowIndices: [],
  };
}

/** Returns choices in which field is read from the column at index, or from none. */
export function assignColumn(
  choices: ImportChoices,
  field: Field,
  index: number | null,
): ImportChoices {
  return { ...choices, columns: { ...choices.columns, [field]: index } };
}

export function dismissColumn(choices: ImportChoices, index: number): ImportChoices {
  return { ...choices, dismissedColumns: [...(choices.dismissedColumns ?? []), index] };
}

/** Asks about an unused column that could change how its rows are read. laterIndices are the open columns after it. */
export function createColumnQuestion(
  table: Table,
  columns: Columns,
  { index, candidateFields }: UnusedColumn,
  laterIndices: number[] = [],
): Question {
  const columnName = formatColumnName(table, index);
  const base = { id: `column ${index}`, name: 'columns' as const, rowIndices: [] };
  const [firstField] = candidateFields;
  const assignedIndex = columns[firstField];
  if (candidateFields.length === 1 && typeof assignedIndex === 'number') {
    return {
      ...base,
      title: `${FIELD_NAMES[firstField]} column`,
      prompt: `Which column gives the ${FIELD_NAMES[firstField].toLowerCase()}: “${formatColumnName(table, assignedIndex)}” or “${columnName}”?`,
      detail: 'Both could, and they differ.',
      answers: [assignedIndex, index].map((columnIndex) => ({
        label: formatColumnName(table, columnIndex),
        hint: formatSampleCells(table, columnIndex),
        applyTo: (choices) => assignColumn(choices, firstField, columnIndex),
      })),
    };
  }
  // Dismissing a column that tells repeated labels apart also takes it out of those labels.
  const fields = candidateFields.concat(columns.labelDetail === index ? 'labelDetail' : []);
  const fieldAnswers = fields.map((field): Answer => {
    const otherIndex = columns[field];
    return {
      label: FIELD_NAMES[field],
      hint:
        typeof otherIndex === 'number' && otherIndex !== index
          ? `Instead of “${formatColumnName(table, otherIndex)}”`
          : undefined,
      applyTo: (choices) => assignColumn(choices, field, index),
    };
  });
  const dismissAnswer: Answer = {
    label: 'Not needed',
    hint: 'It does not change how the values are read',
    applyTo: (choices) => dismissColumn(choices, index),
  };
  const dismissAllAnswer: Answer = {
    label: `Not needed, nor the ${laterIndices.length} after it`,
    hint: shortenCell(laterIndices.map((other) => formatColumnName(table, other)).join(' · ')),
    applyTo: (choices) => [index, ...laterIndices].reduce(dismissColumn, choices),
  };
  const bulkAnswers = laterIndices.length < MIN_BULK_DISMISS_COUNT ? [] : [dismissAllAnswer];
  return {
    ...base,
    title: columnName,
    prompt: `What does “${columnName}” tell about a register?`,
    detail: `This column holds ${formatSampleCells(table, index)}.`,
    answers: [...fieldAnswers, dismissAnswer, ...bulkAnswers],
  };
}
