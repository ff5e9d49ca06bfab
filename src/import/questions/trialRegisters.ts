import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { RegisterDef } from '../../models/schema/register';
import type { ChoiceName, ImportChoices } from '../choices';
import type { RowConverter } from '../importSource';
import type { Answer, Question } from './question';

const TRIAL_ROW_COUNT = 3;
/** Every answer to these reads the same values. */
const UNTESTABLE_CHOICES: ChoiceName[] = ['limitBasis', 'lengthUnit', 'namedAccess'];

export function supportsTrial({ name, rowIndices }: Question): boolean {
  return rowIndices.length > 0 && !UNTESTABLE_CHOICES.includes(name);
}

function convertRows(
  converter: RowConverter,
  rowIndices: number[],
  choices: ImportChoices,
): RegisterDef[] {
  return rowIndices
    .map((index) => converter.convertRow(index, choices))
    .flatMap((row) => ('register' in row && row.register.readMode !== 'never' ? row.register : []));
}

/** Prefers rows with a unit, whose values can be recognised, and of one register, which need no word order. */
export function selectTrialRows(converter: RowConverter, { rowIndices }: Question): number[] {
  const units = new Set(['']);
  return rowIndices
    .map((index) => {
      const [register] = convertRows(converter, [index], converter.choices);
      if (!register) {
        return { index, score: 0 };
      }
      const traits = [register.unit, !units.has(register.unit), getRegisterCount(register) === 1];
      units.add(register.unit);
      return { index, score: 1 + traits.filter(Boolean).length };
    })
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .slice(0, TRIAL_ROW_COUNT)
    .map(({ index }) => index);
}

/**
 * Returns the sets of registers to read for one answer, until a set is readable. While the table is
 * still open, the holding registers are followed by the input registers.
 */
export function listTrialRegisters(
  converter: RowConverter,
  rowIndices: number[],
  answer: Answer,
): RegisterDef[][] {
  const choices = answer.applyTo(converter.choices);
  const registers = convertRows(converter, rowIndices, choices);
  const inputRegisters = convertRows(converter, rowIndices, { fc: 4, ...choices });
  const dependsOnTable = registers.some(({ fc }, index) => fc !== inputRegisters[index]?.fc);
  return dependsOnTable ? [registers, inputRegisters] : [registers];
}
