import { parseBitCell, type BitRange } from './addressCell';
import { RANGE_MARK_SOURCE } from './rangeCell';
import { parseValueLabelsCell } from './valueLabelsCell';

/** "Reserve" alone may name a value, such as a battery's. */
const RESERVED_SOURCE =
  '(reserv(ed|iert|ado)|réservé|riservato|保留|预留|резерв(?![а-я])|spare|rsvd)';
/** "Reserved", "Spare 3" and "Reserved - do not write". */
export const RESERVED_NAME_PATTERN = new RegExp(
  `^[\\d ]*${RESERVED_SOURCE}[\\d [\\]]*($| [-–] )`,
  'i',
);
/** "Reserved output". A mention in brackets usually concerns only some models. */
export const RESERVED_MENTION_PATTERN = new RegExp(
  `^[^(（]*(?<![a-z])${RESERVED_SOURCE}(?![a-z])`,
  'i',
);
/** A whole name or remark such as "Not used", "Unknown" and "Spare". */
export const UNUSED_TEXT_PATTERN = new RegExp(
  `^(${RESERVED_SOURCE}|reserve|unknown|illegal registers?|(un|no[a-z]?[ _])(used?|assigned))$`,
  'i',
);

/** Each captures a scale in a form that parseScaleCell reads. */
const SCALE_PATTERNS = [
  // "(0.1V)" and "[1/10 °C]", but neither the range "(0.1-5)" nor the indices of "Byte[0,1]".
  /(?!\b\[0,1\])[([（](0[.,]0*1|1\/10+)[^\d()]{0,8}[)\]）]/,
  // "Unit: 0.1 V" and "1 LSB = 0.1 V", but not "default 0.1".
  /(?:\b(?:in|units?(?: of)?|scale|factor|1 ?lsb(?: corresponds? to)?)|^1 ?=|单位)[ :：=]{0,3}(0[.,]0*1|1\/10+)(?!\d)/i,
  // "Value / 10" and "divide by 100", but not "5 V / 10 V".
  /(?:^|[([]|(?:value|^raw|^register) ?|\b(?=div))((?:[/÷]|divided? by) ?10+)(?![\w^]|[.,]\d)/i,
  // "Temperature x10", but neither "0x10", "3 x 10" nor the terminal "X10".
  /(?:^|[([_]|[^\d\s] |[Vv]alue)([x×*] ?(?:10+|0[.,]0*1))(?![\w^]|[.,]\d)/,
];

/** The first two keys of a list of states that follows other text, as in "Bit 4: 0=Coarse, 1=Fine". */
const STATE_KEYS_PATTERN = /\b0 ?[:：=][^]{1,80}?\b1 ?[:：=]/;

/** The numbers of "Cells 1-16" and "T1 to T8". */
const NUMBERED_SERIES_PATTERN = new RegExp(`(\\d{1,3}) ?${RANGE_MARK_SOURCE} ?\\D?(\\d{1,3})`);
/** "Bit 3" and "bits 4-7". */
const BIT_PATTERN = /\bbits? ?\d\d?(?: ?[-–~] ?\d\d?)?\b/gi;
/** "High byte" and "lower 8 bits". Captures the mark if it means high. */
const BYTE_PATTERN = /\b(?:(high|hi|upper)|low|lo|lower) ?(?:byte|8.?bits?)\b/gi;
/** The end of an item of "L1, L2, L3" and "R/S/T". */
const LIST_SEPARATOR_PATTERN = /(?:\d|\b[A-Z]) ?[,/、，]/;

/** Returns the scale that a label or remark mentions. One in a list of states belongs to that state. */
export function findMentionedScale(text: string): string | undefined {
  if (!text.includes('1')) {
    return undefined;
  }
  const [leadingText] = text.split(STATE_KEYS_PATTERN, 1);
  const scale = SCALE_PATTERNS.map((pattern) => pattern.exec(leadingText)?.[1]).find(Boolean);
  return scale && parseValueLabelsCell(text) === null ? scale : undefined;
}

/** Returns the part of a register that a label such as "Bit 0: Run" or "Hour (high byte)" names, if it names exactly one. */
export function findMentionedBits(label: string): BitRange | null {
  const bitFields = [
    ...Array.from(label.matchAll(BIT_PATTERN), ([text]) => parseBitCell(text)),
    ...Array.from(label.matchAll(BYTE_PATTERN), ([, highMark]) => ({
      bitOffset: highMark ? 8 : 0,
      bitCount: 8,
    })),
  ];
  return bitFields.length === 1 ? bitFields[0] : null;
}

/** Returns how many values text enumerates: 16 for "Cells 1-16", 3 for "L1, L2, L3" or "R/S/T", and otherwise 1. */
export function countListedValues(text: string): number {
  const [, first, last] = NUMBERED_SERIES_PATTERN.exec(text) ?? [];
  return first ? Number(last) - Number(first) + 1 : text.split(LIST_SEPARATOR_PATTERN).length;
}
