import { isUnsignedType } from '../../modbus/values/dataTypes';
import { quoteCell } from '../cells/cellText';
import type { RowFormat } from '../rows/readFormat';
import { RowReader } from '../rows/RowReader';

/** The fields that may start with the lowest value, the raw ones first. */
const MINIMUM_FIELDS = ['rawMinValue', 'rawRange', 'minValue', 'range', 'valueLabels'] as const;
/** The start of "-40" and "[-0.5, 5]". */
const NEGATIVE_PATTERN = /^\[?[-−][0.,]*[1-9]/;
/** A negative number in text, but not the dash of "10 -20" or "GEN-12". */
const NEGATIVE_MENTION_PATTERN = /(^|[([]|[^\d\s] )[-−][1-9]\d/;
/** The cells of a sign column that mean signed, such as "S" and "yes". */
const SIGNED_PATTERN = /^(s|signed|y|yes|j|ja|true|x|1)$/i;
/** Those that mean unsigned, such as "U", "no" and an empty one. */
const UNSIGNED_PATTERN = /^(u|unsigned|n|no|nein|false|0)?$/i;
/** The words with which a remark names an encoding, and the "type wordOrder" texts that they contradict. */
const ENCODING_CONFLICTS = [
  { mention: /^(bit ?\d+|(high|low) ?byte)$/i, formats: /^(bool|u?int16)/ },
  { mention: /\bbcd/i, formats: /^u?int/ },
  { mention: /\bsign(ed)?\b|[ck]omplement\b|有符号|补码/i, formats: /^uint/ },
  { mention: /\b(low word|lsw) first|\bswapped|\bcd.?ab\b/i, formats: /(32|48|64) AB_CD/ },
  { mention: /\b(high word|msw) first|\bab.?cd\b/i, formats: /(32|48|64) CD_AB/ },
];
/** These contradict only a type that the user chose, for the rows without one or for an unknown name. */
const DEFAULT_TYPE_CONFLICTS = [
  ...ENCODING_CONFLICTS,
  {
    mention:
      /\b(float(32|ing.point)?|ieee(754)?|ascii?|dword|([us]|u?int)32|32.?bits?)\b(?! [a-z])|浮点/i,
    formats: /int16/,
  },
  { mention: /\bfloat(32|ing.point)?\b(?! [a-z])|浮点/i, formats: /int32/ },
  { mention: /\binteger|整数|整型/i, formats: /^float/ },
];

/** A negative offset or scale gives an unsigned value a negative minimum. */
function hasNegativeScaling(row: RowReader): boolean {
  return (['offset', 'scale'] as const).some((field) => NEGATIVE_PATTERN.test(row.getCell(field)));
}

/** Returns text with a negative value, which an unsigned row can reach only with a sign or an offset that it lacks. */
function findNegativeMention(row: RowReader): string | undefined {
  const hasRawRange = row.getCell('rawRange') || row.getCell('rawMaxValue');
  return hasNegativeScaling(row) || hasRawRange
    ? undefined
    : [row.getCell('label'), ...row.getRemarks()].find((text) =>
        NEGATIVE_MENTION_PATTERN.test(text),
      );
}

/** Returns the cell that shows that the raw value can be negative. */
export function findSignedCell(row: RowReader): string | undefined {
  const minimum = MINIMUM_FIELDS.map((field) => row.getCell(field)).find(Boolean) ?? '';
  if (NEGATIVE_PATTERN.test(minimum) && !hasNegativeScaling(row)) {
    return minimum;
  }
  return SIGNED_PATTERN.test(row.getCell('sign')) ? row.getCell('sign') : undefined;
}

/** A row without a type may have it in a title above it, or in brackets after its label. */
function findConflictingText(row: RowReader, formatText: string): string | undefined {
  const { section } = row.source;
  const [, labelSuffix = ''] = row.getCell('label').split('(');
  const [conflicts, otherTexts] = row.getType()
    ? [ENCODING_CONFLICTS, []]
    : [DEFAULT_TYPE_CONFLICTS, [labelSuffix.replace(')', ''), section.group, section.parentTitle]];
  return [...row.getRemarks(), ...otherTexts].find((text) =>
    conflicts.some(({ mention, formats }) => formats.test(formatText) && mention.test(text)),
  );
}

/** Warns about a cell that contradicts the row's format, and a sign cell that is not understood. */
export function checkFormat(row: RowReader, { dataType, wordOrder, bitOffset }: RowFormat): void {
  const signCell = UNSIGNED_PATTERN.test(row.getCell('sign')) ? undefined : row.getCell('sign');
  const cell =
    (isUnsignedType(dataType) && (findSignedCell(row) ?? signCell ?? findNegativeMention(row))) ||
    findConflictingText(row, `${dataType} ${wordOrder}`);
  if (cell && bitOffset === undefined) {
    row.addWarning('sign', `It is read as ${dataType}, but the row says ${quoteCell(cell)}`);
  }
}
