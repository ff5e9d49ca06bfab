import type { RegisterDef } from '../models/schema/register';
import type { AddressNotation } from '../models/text/address';
import { quoteCell, shortenCell } from './cells/cellText';
import type { ImportChoices } from './choices';
import type { ImportedRow, RowConverter } from './importSource';
import { QUESTIONS, type Answer, type Question } from './questions';

/** A question that some row of the file depends on. */
export interface AskedQuestion {
  question: Question;
  /** undefined until the choice is made. */
  currentAnswer: Answer | undefined;
  prompt: string;
  exampleIndex: number;
  /** Such as "Line 2, Voltage". */
  exampleName: string;
}

export interface UnknownType {
  /** The key in typeMeanings. */
  key: string;
  name: string;
  rowCount: number;
}

/** Fills the other undefined choices while one answer is tried on the example row. Never saved. */
const TRIAL_CHOICES: ImportChoices = {
  radix: 'hex',
  addressing: 'zero-based',
  fc: 3,
  dataType: 'uint16',
  textLengthUnit: 'registers',
  wordOrder: 'AB_CD',
  wordPairing: 'separate',
  scaleMode: 'ignore',
};

export function listQuestions(rows: ImportedRow[], choices: ImportChoices): AskedQuestion[] {
  return QUESTIONS.flatMap((question) => {
    const { name, answers, formatPrompt } = question;
    const exampleIndex = rows.findIndex(({ choiceCells }) => choiceCells?.[name] !== undefined);
    if (exampleIndex < 0) {
      return [];
    }
    const exampleRow = rows[exampleIndex];
    return {
      question,
      currentAnswer: answers.find(({ choice }) => choice[name] === choices[name]),
      prompt: formatPrompt(quoteCell(exampleRow.choiceCells?.[name] ?? '')),
      exampleIndex,
      exampleName: `Line ${exampleRow.line}, ${shortenCell(exampleRow.label)}`,
    };
  });
}

/** Returns what answer does to the example row. */
export function describeAnswer(
  converter: RowConverter,
  { question, exampleIndex }: AskedQuestion,
  answer: Answer,
  notation: AddressNotation,
): string | undefined {
  if (!question.describeEffect) {
    return answer.hint;
  }
  const definedChoices = Object.entries(converter.choices).filter(
    ([, value]) => value !== undefined,
  );
  const choices = { ...TRIAL_CHOICES, ...Object.fromEntries(definedChoices), ...answer.choice };
  const typeName = converter.convertRow(exampleIndex, choices).choiceCells?.typeMeanings ?? '';
  const typeMeanings = new Map([
    [typeName.toLowerCase(), { dataType: 'uint16', scale: 1 } as const],
    ...(choices.typeMeanings ?? []),
  ]);
  const row = converter.convertRow(exampleIndex, { ...choices, typeMeanings });
  return 'register' in row ? question.describeEffect(row.register, notation, answer) : row.reason;
}

/** Returns the type names that need a meaning, the most frequent first. */
export function listUnknownTypes(rows: ImportedRow[]): UnknownType[] {
  const types = new Map<string, UnknownType>();
  for (const { choiceCells } of rows) {
    const name = choiceCells?.typeMeanings;
    if (name !== undefined) {
      const key = name.toLowerCase();
      types.set(key, { key, name, rowCount: (types.get(key)?.rowCount ?? 0) + 1 });
    }
  }
  return [...types.values()].sort((first, second) => second.rowCount - first.rowCount);
}

/** Returns the slave ID that every register names, or null. */
export function findCommonSlaveId(registers: RegisterDef[]): number | null {
  const slaveId = registers[0]?.slaveId ?? null;
  return registers.every((register) => register.slaveId === slaveId) ? slaveId : null;
}
