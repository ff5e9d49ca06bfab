import { replaceFullWidthCharacters, shortenCell } from '../cells/cellText';
import { getTypeRegisterCount } from '../cells/typeCell';
import { FIELDS } from '../columns/columnNames';
import { RowReader } from './RowReader';

/** A label such as "Energy high word" or "Power L". */
interface HalfLabel {
  /** The label without its mark. */
  name: string;
  isHigh: boolean;
  /** False for a bare "high" or "L", which also distinguishes two limits. */
  hasWordMark: boolean;
}

type WordPair = Pick<HalfLabel, 'name' | 'isHigh'> & { otherRow: RowReader };

/** Captures the name, the mark if it means high, and a suffix such as "word". */
const HALF_LABEL_PATTERN =
  /^(.{1,80}?)(?:[\s_,([-]+|(?=[高低]))(?:(high|hi|h|upper|ms[wb]|höherwertig|poids fort|parte alta|高)|low|lo|l|lower|ls[wb]|niederwertig|poids faible|parte ba(?:ss|j|ix)a|低)(?:[ -]order)?[\s_-]?(word|register|16.?(?:bits?|位)|[字位])?[)\]]?$/i;
/** The names whose high and low rows are two limits, as in "Alarm high". */
const LIMIT_PATTERN = /alarm|limit|thresh|warn|set.?point|trip|range|报警/i;
/** "High word of count". */
const LEADING_MARK_PATTERN = /^((?:high|low) word) of (.+)/i;
/** The bits of one word at the end of a label, as in "(bits 0-15)" and "31~16bit". Captures the high word's. */
const WORD_BITS_PATTERN =
  /[ ([]{1,2}(?=.{0,6}bit)(?:bits? ?)?(?:(16\D{1,2}31|31\D{1,2}16)|0\D{1,2}15|15\D{1,2}0)(?: ?bits?)?[)\]]?$/i;
/** The end of "CountHi", "CountLowWord" and "CountMsb". */
const CAMEL_CASE_MARK_PATTERN = /([a-z\d])((Hi|High|Lo|Low)(Word)?|[ML]s[bw])$/;
/** The end of MSW, LSW, MSB or LSB. */
const SIGNIFICANCE_MARK_PATTERN = /s[wb]\W?$/i;
/** A word, or one kana or Han character. */
const WORD_PATTERN = /[\u3040-\u9FFF]|[^\s_,()[\]（）\u3040-\u9FFF-]+/g;
/** The units of counters, which outgrow 16 bits. */
const COUNTER_UNIT_PATTERN = /(wh|varh|vah|(^|[\d ])(h|l|m[³3]))$/i;
/** A letter or a number tells phases or tariffs apart, but "16 bits" may follow a mark. */
const SERIES_MARK_PATTERN = /^[A-Z]\/[A-Z]\b|(?!16)(?<!1)\d/;
/** Two words in brackets, as in "(hoog woord)" and "(上位)". */
const BRACKETED_MARK_PATTERN = /[(（]([^\d\s]+ [^\d\s]+|[\u3040-\uD7AF]{2,5})[)）]$/;
/** What is left before the mark of "Energie (hoog woord)". */
const MARK_SEPARATOR_PATTERN = /[\s_,([（-]{1,3}$/;
/** The fields that describe a whole value rather than one of its words. */
const VALUE_FIELDS = FIELDS.filter((field) => !['address', 'label', 'labelDetail'].includes(field));

function parseHalfLabel(label: string): HalfLabel | null {
  // "High word of count" and "CountHi" become "count High word" and "Count Hi".
  const text = replaceFullWidthCharacters(label)
    .replace(WORD_BITS_PATTERN, (_, highBits) => (highBits ? ' high word' : ' low word'))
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

function getFullLabel({ view, index }: RowReader): string {
  return shortenCell(view.labels[index]);
}

/** The mark may be in the label cell, or in the detail that completes the label. */
function readHalfLabel(row: RowReader): HalfLabel | null {
  const half = parseHalfLabel(row.getCell('label'));
  return half ?? (row.getCell('labelDetail') ? parseHalfLabel(getFullLabel(row)) : null);
}

/** Finds the other half by a mark that parseHalfLabel knows, and asks unless the mark names a word. */
function findMarkedPair(row: RowReader, half: HalfLabel): WordPair | undefined {
  const oppositeRows = row
    .findAdjacentRows(1)
    .filter((other) => readHalfLabel(other)?.isHigh === !half.isHigh);
  const otherRow = oppositeRows.find((other) => readHalfLabel(other)?.name === half.name);
  const choiceName = half.hasWordMark ? 'namedWordPairing' : 'wordPairing';
  if (!otherRow && oppositeRows.length > 0 && row.choices[choiceName] === 'join') {
    row.addWarning('sign', 'It may be half of a 32-bit value whose other half has another name');
  }
  return otherRow && row.requireChoice(choiceName, row.getCell('label')) === 'join'
    ? { ...half, otherRow }
    : undefined;
}

function splitLabel(row: RowReader): string[] {
  return getFullLabel(row).match(WORD_PATTERN) ?? [];
}

/** Returns the rows at adjacent addresses whose label differs in at most one word, which is not the first. */
function findSimilarRows(row: RowReader): RowReader[] {
  const words = splitLabel(row);
  return row.findAdjacentRows(1).filter((other) => {
    const otherWords = splitLabel(other);
    const differenceCount = words.filter((word, index) => word !== otherWords[index]).length;
    return otherWords.length === words.length && otherWords[0] === words[0] && differenceCount <= 1;
  });
}

/** True for a counter, a label that ends in a bracketed mark, and a quantity whose label is repeated. */
function suggestsHalves(rows: RowReader[]): boolean {
  const labels = rows.map((row) => row.getCell('label'));
  const units = rows.map((row) => row.getCell('unit'));
  return (
    units.some((unit) => COUNTER_UNIT_PATTERN.test(unit)) ||
    labels.some((label) => BRACKETED_MARK_PATTERN.test(label)) ||
    (new Set(labels).size < labels.length && units.some(Boolean))
  );
}

/** In any language, asks about exactly two similar rows. An answer applies to all rows with the same marks. */
function findUnmarkedPair(row: RowReader): WordPair | undefined {
  const answers = row.choices.otherWordPairs;
  const mayBeHalf = answers ?? suggestsHalves([row, ...row.findAdjacentRows(1)]);
  const [otherRow, ...furtherRows] = mayBeHalf ? findSimilarRows(row) : [];
  if (!otherRow || furtherRows.length > 0 || findSimilarRows(otherRow).length > 1) {
    return undefined;
  }
  const pairRows = row.index < otherRow.index ? [row, otherRow] : [otherRow, row];
  const [firstWords, secondWords] = pairRows.map(splitLabel);
  const markIndex = firstWords.findIndex((word, index) => word !== secondWords[index]);
  const label = row.view.labels[pairRows[0].index];
  const marks = markIndex < 0 ? label : `${firstWords[markIndex]}/${secondWords[markIndex]}`;
  // A word after the mark, as in "hoog woord", tells halves from two limits or two details.
  const hasWordMark = markIndex < firstWords.length - 1;
  const isSeries =
    SERIES_MARK_PATTERN.test([marks, ...firstWords.slice(markIndex + 1)].join(' ')) ||
    (row.getCell('labelDetail') !== '' && !hasWordMark);
  const key = marks.toLowerCase();
  if (isSeries || !(suggestsHalves(pairRows) || (hasWordMark && answers?.has(key)))) {
    return undefined;
  }
  const order = row.requireChoiceForCell('otherWordPairs', label, { key });
  const name =
    markIndex < 0
      ? label
      : label
          .slice(0, label.lastIndexOf(firstWords[markIndex]))
          .replace(MARK_SEPARATOR_PATTERN, '');
  const isHigh = (order === 'high-first') === (row === pairRows[0]);
  return order === 'separate' ? undefined : { otherRow, name, isHigh };
}

/** Returns the row that holds the other half of row's 32-bit value, if there is one. */
export function findWordPair(row: RowReader): WordPair | undefined {
  const half = readHalfLabel(row);
  if (half) {
    return findMarkedPair(row, half);
  }
  return row.view.hasLongIntegers ? undefined : findUnmarkedPair(row);
}

/** True if otherRow has a cell, other than its address and label, that is neither empty nor a copy of row's. */
function hasOwnCell(otherRow: RowReader, row: RowReader): boolean {
  const remarks = row.getRemarks();
  return (
    VALUE_FIELDS.some((field) => !['', row.getCell(field)].includes(otherRow.getCell(field))) ||
    otherRow.getRemarks().some((remark) => !remarks.includes(remark))
  );
}

/** Returns row's label if row states a 32-bit type without an order, and the next row only names its other word. */
export function findTypedWordPair(row: RowReader): HalfLabel | undefined {
  const type = row.getAddressStep() === 1 ? row.getType() : null;
  if (getTypeRegisterCount(type) !== 2) {
    return undefined;
  }
  const otherRow = row.getOtherRow(row.index + 1);
  const [half, otherHalf] = [row, otherRow].map(readHalfLabel);
  const isPair =
    half?.hasWordMark && otherHalf?.name === half.name && otherHalf.isHigh !== half.isHigh;
  const statesOrder = type?.wordOrder || row.getCell('wordOrder') || row.getCell('byteOrder');
  return isPair && !statesOrder && !hasOwnCell(otherRow, row) ? half : undefined;
}
