import type { AddressNotation } from '../../models/text/address';
import { formatCount } from '../../models/text/countText';
import { quoteCell, shortenCell } from '../cells/cellText';
import { setChoice, type ChoiceDependency } from '../choices';
import type { ImportedRow, RowConverter } from '../importSource';
import type { Answer, Question } from './question';
import { QUESTION_TEXTS, type QuestionText } from './questionTexts';

const MAX_EXAMPLE_ROW_COUNT = 30;

/** The rows that depend on one choice, or on one key of a keyed choice. */
export interface ChoiceUsage extends ChoiceDependency {
  firstRow: ImportedRow;
  rowIndices: number[];
  rowCount: number;
}

/** Returns the usages in the order in which they are asked. */
export function listChoiceUsages(rows: ImportedRow[]): ChoiceUsage[] {
  const usages = new Map<string, ChoiceUsage>();
  rows.forEach((row, index) => {
    for (const dependency of row.dependencies ?? []) {
      const id = getQuestionId(dependency);
      const usage = usages.get(id) ?? { ...dependency, firstRow: row, rowIndices: [], rowCount: 0 };
      usages.set(id, usage);
      if (++usage.rowCount <= MAX_EXAMPLE_ROW_COUNT) {
        usage.rowIndices.push(index);
      }
    }
  });
  return Object.keys(QUESTION_TEXTS).flatMap((name) =>
    [...usages.values()].filter((usage) => usage.name === name),
  );
}

function getQuestionId({ name, key }: ChoiceDependency): string {
  return key === undefined ? name : `${name} ${key}`;
}

export function createRowQuestion(usage: ChoiceUsage): Question {
  const { name, firstRow, rowIndices, rowCount, suggestedValue } = usage;
  const text: QuestionText<unknown> = QUESTION_TEXTS[name];
  const answers = text.answers.map(({ value, label, hint }): Answer => ({
    label,
    hint: value === suggestedValue ? `${hint}. The file hints at this.` : hint,
    applyTo: (choices) => setChoice(choices, usage, value),
  }));
  const otherRows = rowCount > 1 ? `, and ${formatCount(rowCount - 1, 'more row')}` : '';
  return {
    id: getQuestionId(usage),
    name,
    title: text.formatTitle(quoteCell(usage.cell)),
    prompt: text.formatPrompt(quoteCell(usage.cell)),
    detail: `For line ${firstRow.line}, ${shortenCell(firstRow.label)}${otherRows}.`,
    answers,
    currentAnswer: answers[text.answers.findIndex(({ value }) => value === usage.value)],
    rowIndices,
    describeEffect: text.describeEffect,
  };
}

/** Returns a section's question with answers that apply to every section whose table is open. */
export function extendToAllSections(question: Question): Question {
  const answers = QUESTION_TEXTS.fc.answers.map(({ value }, index): Answer => ({
    ...question.answers[index],
    applyTo: (choices) => ({ ...choices, fc: value }),
  }));
  return { ...question, answers };
}

/** Returns what answer does to the first row that depends on it. */
export function describeAnswer(
  converter: RowConverter,
  { describeEffect, rowIndices }: Question,
  answer: Answer,
  notation: AddressNotation,
): string | undefined {
  if (!describeEffect) {
    return answer.hint;
  }
  const choices = answer.applyTo(converter.choices);
  const row = converter.convertRow(rowIndices[0], choices);
  return 'register' in row ? describeEffect(row.register, notation, choices) : row.reason;
}
