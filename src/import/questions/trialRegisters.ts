import { getRegisterCount } from '../../modbus/values/dataTypes';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import { setChoice, type ChoiceName, type ImportChoices } from '../choices';
import { isProblem, type RowConverter } from '../importSource';
import { classifyRows, type RowReview } from '../review';
import type { Answer, Question } from './question';
import { QUESTION_TEXTS } from './questionTexts';

const TRIAL_ROW_COUNT = 3;
/** Every answer to these reads the same values. */
const UNTESTABLE_CHOICES: ChoiceName[] = ['limitBasis', 'lengthUnit', 'namedAccess'];
/** While one of these is open, a row that depends on it has no known value in its unit. */
const VALUE_CHOICES: ChoiceName[] = [
  'dataType',
  'typeDefinitions',
  'decimalSeparator',
  'scaleMode',
];

interface TrialSource {
  converter: RowConverter;
  review: RowReview;
}

interface TrialRow {
  register: RegisterDef;
  /** False if the row has a warning that review does not accept, or needs one of VALUE_CHOICES. */
  isResolved: boolean;
}

export function supportsTrial({ name, rowIndices }: Question): boolean {
  return rowIndices.length > 0 && !UNTESTABLE_CHOICES.includes(name);
}

/** A conversion reports only the first open choice, so each gets its placeholder in turn. */
function needsValueChoice(converter: RowConverter, index: number, choices: ImportChoices): boolean {
  const { dependencies = [] } = converter.convertRow(index, choices);
  const dependency = dependencies.find(({ value }) => value === undefined);
  if (!dependency) {
    return false;
  }
  const [placeholder] = QUESTION_TEXTS[dependency.name].answers;
  return (
    VALUE_CHOICES.includes(dependency.name) ||
    needsValueChoice(converter, index, setChoice(choices, dependency, placeholder.value))
  );
}

/** Returns the row at index under choices, with the edits of review, unless it is skipped or write-only. */
function convertTrialRow(
  { converter, review }: TrialSource,
  index: number,
  choices: ImportChoices,
): TrialRow | undefined {
  const convertedRow = converter.convertRow(index, choices);
  if (isProblem(convertedRow)) {
    return undefined;
  }
  const { registerRows, warningRows } = classifyRows([convertedRow], review, {
    ...converter,
    choices,
  });
  const [row] = [...registerRows, ...warningRows];
  const isResolved = warningRows.length === 0 && !needsValueChoice(converter, index, choices);
  return row && isReadableRegister(row.register)
    ? { register: row.register, isResolved }
    : undefined;
}

function removeScaling(register: RegisterDef): RegisterDef {
  return {
    ...register,
    label: `${register.label} (raw)`,
    scale: 1,
    offset: 0,
    scaleFactorAddress: null,
    decimalCount: null,
    unit: '',
    valueLabels: {},
  };
}

function convertRows(
  source: TrialSource,
  rowIndices: number[],
  choices: ImportChoices,
): RegisterDef[] {
  return rowIndices
    .flatMap((index) => convertTrialRow(source, index, choices) ?? [])
    .map(({ register, isResolved }) => (isResolved ? register : removeScaling(register)));
}

/**
 * Prefers the rows that an answer resolves. Among those, it prefers rows with a unit, whose values
 * can be recognised, and of one register, which need no word order.
 */
export function selectTrialRows(source: TrialSource, { rowIndices, answers }: Question): number[] {
  const { choices } = source.converter;
  const units = new Set(['']);
  return rowIndices
    .map((index) => {
      const register = convertTrialRow(source, index, choices)?.register;
      if (!register) {
        return { index, isResolved: false, score: 0 };
      }
      const isResolved = answers.some(
        ({ applyTo }) => convertTrialRow(source, index, applyTo(choices))?.isResolved,
      );
      const traits = [register.unit, !units.has(register.unit), getRegisterCount(register) === 1];
      units.add(register.unit);
      return { index, isResolved, score: 1 + traits.filter(Boolean).length };
    })
    .sort(
      (first, second) =>
        Number(second.isResolved) - Number(first.isResolved) ||
        second.score - first.score ||
        first.index - second.index,
    )
    .slice(0, TRIAL_ROW_COUNT)
    .map(({ index }) => index);
}

/**
 * Returns the sets of registers to read for one answer, until a set is readable. While the table is
 * still open, the holding registers are followed by the input registers.
 */
export function listTrialRegisters(
  source: TrialSource,
  rowIndices: number[],
  answer: Answer,
): RegisterDef[][] {
  const choices = answer.applyTo(source.converter.choices);
  const registers = convertRows(source, rowIndices, choices);
  const inputRegisters = convertRows(source, rowIndices, { fc: 4, ...choices });
  const dependsOnTable = registers.some(({ fc }, index) => fc !== inputRegisters[index]?.fc);
  return dependsOnTable ? [registers, inputRegisters] : [registers];
}
