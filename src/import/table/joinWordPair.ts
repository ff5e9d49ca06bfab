import type { RegisterDef } from '../../models/schema/register';
import { isProblem, validateRegister, type RowResult } from '../importSource';
import type { RowReader } from './RowReader';

/** A label such as "Energy high word" or "Power L". */
interface HalfLabel {
  /** The label without its mark. */
  name: string;
  isHigh: boolean;
  /** False for a bare "high" or "L", which also distinguishes two limits. */
  hasWordMark: boolean;
}

/** Captures the name, the mark if it means high, and a suffix such as "word". */
const HALF_LABEL_PATTERN =
  /^(.{1,80}?)(?:[\s_,([-]+|(?=[高低]))(?:(high|hi|h|upper|ms[wb]|höherwertig|poids fort|parte alta|高)|low|lo|l|lower|ls[wb]|niederwertig|poids faible|parte ba(?:ss|j|ix)a|低)[\s_-]?(word|register|16.?(?:bits?|位)|[字位])?[)\]）]?$/i;
const LIMIT_PATTERN = /alarm|limit|thresh|warn|set.?point|trip|range|报警/i;
const LEADING_MARK_PATTERN = /^((?:high|low) word) of (.+)/i;
const CAMEL_CASE_MARK_PATTERN = /([a-z\d])((Hi|High|Lo|Low)(Word)?)$/;
/** The end of MSW, LSW, MSB or LSB. */
const SIGNIFICANCE_MARK_PATTERN = /s[wb]\W?$/i;

function parseHalfLabel(label: string): HalfLabel | null {
  // "High word of count" and "CountHi" become "count High word" and "Count Hi".
  const text = label
    .replace(LEADING_MARK_PATTERN, '$2 $1')
    .replace(CAMEL_CASE_MARK_PATTERN, '$1 $2');
  const [, name, highMark, wordMark] = HALF_LABEL_PATTERN.exec(text) ?? [];
  if (name === undefined) {
    return null;
  }
  const hasWordMark = wordMark !== undefined || SIGNIFICANCE_MARK_PATTERN.test(label);
  return hasWordMark || !LIMIT_PATTERN.test(name)
    ? { name, isHigh: highMark !== undefined, hasWordMark }
    : null;
}

/** Returns the adjacent row, at an adjacent address, whose label names the other half. */
function findOtherHalf(row: RowReader, half: HalfLabel): RowReader | undefined {
  return [-1, 1]
    .filter((indexOffset) => Math.abs(row.getAddressStep(Math.min(indexOffset, 0))) === 1)
    .map((indexOffset) => row.getOtherRow(row.index + indexOffset))
    .find((otherRow) => {
      const otherHalf = parseHalfLabel(otherRow.getCell('label'));
      return otherHalf?.name === half.name && otherHalf.isHigh !== half.isHigh;
    });
}

function isWholeWord({ dataType, bitOffset, wordOrder }: RegisterDef): boolean {
  return dataType.endsWith('int16') && bitOffset === null && wordOrder === 'AB_CD';
}

function hasScaleOrUnit({ scale, unit }: RegisterDef): boolean {
  return scale !== 1 || unit !== '';
}

/** Either row may state the unit and scale alone. The result is read-only, as the rows' write limits do not apply to it. */
function joinRegisters(label: string, high: RegisterDef, low: RegisterDef): RowResult {
  const { scale, offset, unit } = hasScaleOrUnit(low) ? low : high;
  return validateRegister({
    id: (high.address < low.address ? high : low).id,
    label,
    fc: low.fc,
    slaveId: low.slaveId,
    address: Math.min(high.address, low.address),
    dataType: high.dataType === 'int16' ? 'int32' : 'uint32',
    wordOrder: high.address < low.address ? 'AB_CD' : 'CD_AB',
    scale,
    offset,
    unit,
    scaleFactorAddress: low.scaleFactorAddress,
    group: low.group,
  });
}

/** Converts row with convertCells. If it is one half of a 32-bit value, the half with the lower address gives the whole value. */
export function joinWordPair(
  row: RowReader,
  convertCells: (row: RowReader) => RowResult,
): RowResult {
  const result = convertCells(row);
  const label = row.getCell('label');
  // A row that states its word order, as those of a shared CSV do, describes a whole value.
  const half = row.getCell('wordOrder') ? null : parseHalfLabel(label);
  const otherRow = half && findOtherHalf(row, half);
  if (!otherRow || isProblem(result) || !isWholeWord(result.register)) {
    return result;
  }
  if (row.requireChoice(half.hasWordMark ? 'namedWordPairing' : 'wordPairing', label) !== 'join') {
    return result;
  }
  const other = convertCells(otherRow);
  if (isProblem(other)) {
    return other;
  }
  const otherLine = row.view.rows[otherRow.index].line;
  const [high, low] = half.isHigh
    ? [result.register, other.register]
    : [other.register, result.register];
  const scales = [high, low].filter(hasScaleOrUnit).map(({ scale }) => scale);
  if (!isWholeWord(other.register) || new Set(scales).size > 1) {
    return { reason: `Its other half, on line ${otherLine}, has another type or scale` };
  }
  return result.register.address < other.register.address
    ? joinRegisters(half.name, high, low)
    : { reason: `It is imported with line ${otherLine}, as one 32-bit value` };
}
