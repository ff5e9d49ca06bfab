import type { WordOrder } from '../../modbus/values/dataTypes';
import { NO_PATTERN, YES_PATTERN } from './accessCell';
import { normalizeKeyword } from './cellText';

/** The keywords that fix both orders, such as "cdab" and "wordswap". */
const FULL_ORDER_PATTERNS: [RegExp, WordOrder][] = [
  [/^abcd/, 'AB_CD'],
  [/^(ghef)?cdab|^word(swap(ped)?)?$/, 'CD_AB'],
  [/^badc|^byte(swap(ped)?)?$/, 'BA_DC'],
  [/^(hgfe)?dcba|^wordbyte$/, 'DC_BA'],
];

/** The keywords of "Little endian" and "LSW first". */
const LOW_FIRST_PATTERN = /^(little|le$|ls[wb]|low)/;
/** The keywords of "Big endian" and "MSW first". */
const HIGH_FIRST_PATTERN = /^(big|be$|ms[wb]|high)/;

export function getWordOrder(order: {
  isLowWordFirst: boolean;
  isLowByteFirst: boolean;
}): WordOrder {
  if (order.isLowByteFirst) {
    return order.isLowWordFirst ? 'DC_BA' : 'BA_DC';
  }
  return order.isLowWordFirst ? 'CD_AB' : 'AB_CD';
}

/** Parses a keyword that fixes both the word and the byte order, such as "cdab". */
export function parseFullOrder(keyword: string): WordOrder | undefined {
  return FULL_ORDER_PATTERNS.find(([pattern]) => pattern.test(keyword))?.[1];
}

function parseIsLowFirst(keyword: string, headerKeyword: string): boolean | undefined {
  const isSwapFlag = headerKeyword.includes('swap');
  if (LOW_FIRST_PATTERN.test(keyword) || (isSwapFlag && YES_PATTERN.test(keyword))) {
    return true;
  }
  return HIGH_FIRST_PATTERN.test(keyword) || (isSwapFlag && NO_PATTERN.test(keyword))
    ? false
    : undefined;
}

interface OrderCell {
  cell: string;
  headerKeyword: string;
}

/** Returns undefined if the order is ambiguous, as "little endian" alone is: vendors use it for CD_AB and for DC_BA. */
export function parseOrderCells(word: OrderCell, byte: OrderCell): WordOrder | undefined {
  const [wordKeyword, byteKeyword] = [normalizeKeyword(word.cell), normalizeKeyword(byte.cell)];
  const fullOrder = parseFullOrder(wordKeyword) ?? parseFullOrder(byteKeyword);
  if (fullOrder) {
    return fullOrder;
  }
  const isLowWordFirst = parseIsLowFirst(wordKeyword, word.headerKeyword);
  const isLowByteFirst = byteKeyword ? parseIsLowFirst(byteKeyword, byte.headerKeyword) : false;
  if (isLowWordFirst !== undefined && isLowByteFirst !== undefined) {
    return getWordOrder({ isLowWordFirst, isLowByteFirst });
  }
  return !wordKeyword && byteKeyword && isLowByteFirst === false ? 'AB_CD' : undefined;
}
