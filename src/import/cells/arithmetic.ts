import {
  CONTEXT_LENGTH,
  DECIMAL_MARK_PATTERN,
  findNumberTokens,
  hasUnit,
  isInRange,
  isListedName,
  isStateKey,
  RANGE_END_PATTERN,
  type NumberToken,
} from './numberTokens';
import { parseValueLabelsCell } from './valueLabelsCell';

// Arithmetic is recognised by its numbers, which look the same in every language.

/** What import has applied to the row's raw value. */
interface AppliedArithmetic {
  scale: number;
  offset: number;
  isInteger: boolean;
}

/** Follows the last number of a text, as in "100 litres". */
const WORD_SUFFIX_PATTERN = /^ ?[^ -@]\D*$/;
/** The usual fractional scales, such as "0.01", "0.25" and "0,5". */
const SCALE_PATTERN = /^0[.,]0*(1|25?|5)$/;
const DECIMAL_DIVISORS = [10, 100, 1000];
/** The usual powers of ten and two, such as "100" and "256". */
const DIVISOR_PATTERN = /^(10+|16|32|64|128|256|512|1024|4096|16384)$/;
/** The usual divisors and offsets: 10, 40, 500, and the 273 between kelvin and °C. */
const ROUND_NUMBER_PATTERN = /^([1-9]0{1,4}|273([.,]?15?)?)$/;
/** Precedes the operand in "x 10", "2^15" and "raw - 40". */
const OPERATOR_PREFIX_PATTERN =
  /([*×÷]|(?<!m)\^|(\d\)|\b(x|raw|value)) ?[-+/]|(?<!\d )\bx) ?\(?-?$/i;
/** Precedes the operand in "factor 10" and "offset of -40". */
const OPERAND_NAME_PATTERN =
  /(\b((?<!power )fa[ck]tor|offset|minus|plus|add)|偏移量?)( of| by)?[ :=]{0,3}[-+]?$/i;
/** Precedes a number that is no operand, as in "default 10", "page 40" and "RS-485". */
const NON_OPERAND_PREFIX_PATTERN =
  /(\b(default|standard|max|min|menu|register|bits?|code|write|page|table|version|rev|id|ieee)\w*( value| is)?|\b(rs-?|p\.)|默认值?)[ .:=#]{0,3}$/i;
/** Precedes the 10 of "not divided by 10". */
const NEGATION_PREFIX_PATTERN = /(\b(not|nicht|non|pas)|n't)( [^\s\d,;.(]+){0,3} $/i;
/** Words such as "divide" show arithmetic even with an unusual operand, or with none. */
const OPERATION_WORD_PATTERN =
  /\b(divid|divis|m[ou]ltipl[iy]|subtra|soustra|sottra|abzieh|geteilt|teilen|decimal place|nachkomma|delen door|gedeeld|vermenigvuldig|dela[st]? med|podziel|pomno?[żó]|odejm|vyděl|vynásob|odečt|böl[üe]|çarp[ıa])|除以|乘以?|减去|位小数|で割|を掛|나[누눈눕눠]|곱[하한합해]|делит|умнож|вычест/gi;
/** A product with another quantity, as in "value * CT". */
const SYMBOL_OPERAND_PATTERN = /(\w ?\*|[×÷]|times) ?[A-Z]{2}/;
/** "Tenths" and "hundredths" are the only operands that vendors spell out. */
const FRACTION_WORD_PATTERN =
  /\b((ten|hundred?|thousand)th(s| of)|zehntel|hundertstel|(dix|cent)i[eè]mes|(d[eé]c|cent[eé]s)im(as|os|i)\b|tienden|honderdsten|tiondel|tiendedel|desetin|setin[ay]|dziesi[aą]tych|setnych|kymmenesos|onda bir)|десятых|сотых|[十百千](倍|分之一|分の一)/gi;
/** A number after a capitalized word names a model, as in "Vitocal 100"; one after "3 of" is a count. */
const NAME_PREFIX_PATTERN = /[A-ZА-Я]\S* ?$|\d \S+ $/;
/** Precedes the 10 of "Volts / 10", but not that of "5/10". */
const SLASH_PREFIX_PATTERN = /[^\d ] ?\/ ?$/;
/** Follows the operand in "10 * raw" and "1.2 calibration factor", but not in "0.8 power factor". */
const OPERATOR_SUFFIX_PATTERN = /^ ?[*×^倍]|^ (?!power)([a-z]+ )?factor/i;
/** An integer of the size of an offset or divisor, such as "55" and "4095". */
const SHORT_INTEGER_PATTERN = /^\d{2,4}$/;
/** Follows the 4095 of "4095 = 10 V". */
const EQUATION_SUFFIX_PATTERN = /^ ?(=|→|->) ?-?\d/;
/** Follows the 1000 of "0~1000 (0~100)". */
const SECOND_RANGE_PATTERN = /^ ?[(=→]/;

function hasSameMagnitude(first: number, second: number): boolean {
  return Math.abs(Math.abs(first) - Math.abs(second)) <= Math.abs(first) * 1e-9;
}

/** Removes one mention each of the applied operands, and the examples that they explain, such as "235 = 23.5". */
function removeAppliedNumbers(
  tokens: NumberToken[],
  { scale, offset }: AppliedArithmetic,
): NumberToken[] {
  if (scale === 1 && offset === 0) {
    return tokens;
  }
  const operands = [scale, 1 / scale, offset, offset / scale].map((operand) =>
    tokens.find(
      ({ value, prefix }) =>
        hasSameMagnitude(value, operand) && !NEGATION_PREFIX_PATTERN.test(prefix),
    ),
  );
  const isExample = (raw: NumberToken, scaled: NumberToken): boolean =>
    hasSameMagnitude(raw.value * scale + offset, scaled.value);
  return tokens.filter(
    (token) =>
      !operands.includes(token) &&
      !tokens.some((other) => isExample(token, other) || isExample(other, token)),
  );
}

/** "x 10", "/100", "raw - 40", "offset 40" and "0.1", but not the name "Offset 2". */
function isExplicitOperand(token: NumberToken): boolean {
  const { text, value, prefix, suffix } = token;
  if (value === 0 || value === 1 || NON_OPERAND_PREFIX_PATTERN.test(prefix)) {
    return false;
  }
  const isDivisor =
    DIVISOR_PATTERN.test(text) && SLASH_PREFIX_PATTERN.test(prefix) && !suffix.startsWith('/');
  return (
    isDivisor ||
    OPERATOR_PREFIX_PATTERN.test(prefix) ||
    (!isInRange(token) &&
      (SCALE_PATTERN.test(text) ||
        (value >= 10 && OPERAND_NAME_PATTERN.test(prefix)) ||
        OPERATOR_SUFFIX_PATTERN.test(suffix)))
  );
}

/** A number that is no quantity, range, state or name, as in "400 abziehen". In a long remark, it must also be round. */
function isImplicitOperand(token: NumberToken): boolean {
  const { text, value, prefix, suffix } = token;
  if (value === 0 || isInRange(token) || NON_OPERAND_PREFIX_PATTERN.test(prefix)) {
    return false;
  }
  const isShortRemark = prefix.length + suffix.length < CONTEXT_LENGTH;
  const isName = NAME_PREFIX_PATTERN.test(prefix) && suffix === '' && !DIVISOR_PATTERN.test(text);
  const mayBeOperand =
    ROUND_NUMBER_PATTERN.test(text) ||
    (isShortRemark && !isName && SHORT_INTEGER_PATTERN.test(text));
  return (
    OPERAND_NAME_PATTERN.test(prefix) ||
    (mayBeOperand && !hasUnit(token) && !isStateKey(token) && !isListedName(token))
  );
}

/** A raw number beside its scaled value: "235 means 23.5", "4095 = 10 V" and "0~1000 (0~100 %)". */
function hasConversionExample(tokens: NumberToken[]): boolean {
  const rangeEnds = tokens.filter(({ prefix }) => RANGE_END_PATTERN.test(prefix));
  const hasRawCounterpart = ({ text, value }: NumberToken): boolean =>
    value !== 0 &&
    DECIMAL_MARK_PATTERN.test(text) &&
    tokens.some((other) => other.value === Number(text.replace(DECIMAL_MARK_PATTERN, '')));
  const hasRawMultiple = (token: NumberToken): boolean =>
    hasUnit(token) &&
    tokens.some((other) => DECIMAL_DIVISORS.includes(other.value / token.value) && !hasUnit(other));
  return (
    tokens.some((token) => hasRawCounterpart(token) || hasRawMultiple(token)) ||
    tokens.some(
      ({ value, suffix }, index) =>
        value >= 100 && EQUATION_SUFFIX_PATTERN.test(suffix) && tokens[index + 1]?.value !== value,
    ) ||
    (rangeEnds.length === 2 &&
      rangeEnds[0].value !== rangeEnds[1].value &&
      (hasUnit(rangeEnds[0]) !== hasUnit(rangeEnds[1]) ||
        SECOND_RANGE_PATTERN.test(rangeEnds[0].suffix)))
  );
}

/** True if a label has an operand, as in "Voltage /10", that applied does not account for. */
export function hasUnappliedOperand(label: string, applied: AppliedArithmetic): boolean {
  return (
    (applied.scale === 1 && label.search(FRACTION_WORD_PATTERN) >= 0) ||
    removeAppliedNumbers(findNumberTokens(label), applied).some(isExplicitOperand)
  );
}

/** "razy 10", but neither the numbering "10. Alarms", the model "Vitocal 100" nor the quantity "100 litres". */
function isOperandInNote(token: NumberToken): boolean {
  const { value, prefix, suffix } = token;
  const isName = prefix === '' || NAME_PREFIX_PATTERN.test(prefix);
  const isQuantity = value > 10 && WORD_SUFFIX_PATTERN.test(suffix);
  return isExplicitOperand(token) || (isImplicitOperand(token) && !isName && !isQuantity);
}

/** True if a title, header or footnote may state a scale. Such text is full of other numbers, so only powers of ten count. */
export function mentionsScale(note: string): boolean {
  const tokens = findNumberTokens(note);
  const powers = tokens.filter(({ value }) =>
    DECIMAL_DIVISORS.includes(Math.max(value, 1 / value)),
  );
  return (
    powers.some((token) => isOperandInNote(token) || note.search(OPERATION_WORD_PATTERN) >= 0) ||
    note.search(FRACTION_WORD_PATTERN) >= 0 ||
    (tokens.some(({ text }) => DECIMAL_MARK_PATTERN.test(text)) && hasConversionExample(tokens))
  );
}

/** True if remark describes a conversion that applied does not account for. A number that label also has is a name. */
export function hasUnappliedArithmetic(
  remark: string,
  label: string,
  applied: AppliedArithmetic,
): boolean {
  const stateCount = Object.keys(parseValueLabelsCell(remark) ?? {}).length;
  const allTokens = findNumberTokens(remark);
  const tokens = removeAppliedNumbers(allTokens, applied);
  // A word such as "divide" describes an applied operation only beside that operation's number.
  const operationCount =
    tokens.length < allTokens.length
      ? Number(applied.scale !== 1) + Number(applied.offset !== 0)
      : 0;
  const isWholeNumber = applied.isInteger && applied.scale === 1;
  // The numbers in a list of states belong to those states, but two entries may be the ends of a scale.
  if (stateCount > 1) {
    return stateCount === 2 && hasConversionExample(tokens);
  }
  return (
    (remark.match(OPERATION_WORD_PATTERN) ?? []).length > operationCount ||
    (applied.scale === 1 && remark.search(FRACTION_WORD_PATTERN) >= 0) ||
    SYMBOL_OPERAND_PATTERN.test(remark) ||
    hasConversionExample(tokens) ||
    tokens.some(
      (token) =>
        isExplicitOperand(token) ||
        (isImplicitOperand(token) && !label.includes(token.text)) ||
        (isWholeNumber && DECIMAL_MARK_PATTERN.test(token.text) && isInRange(token)),
    )
  );
}
