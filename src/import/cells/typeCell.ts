import { getRegisterCount, type DataType, type WordOrder } from '../../modbus/values/dataTypes';
import { hasUntranslatedWord, normalizeKeyword } from './cellText';
import { parseFullOrder } from './wordOrderCell';

/** These have 16 bits in PLCs and 32 in C, so the rest of the file must decide. */
export type UnsizedType = 'int' | 'uint' | 'bcd';

export interface TypeCell {
  dataType: DataType | UnsizedType;
  wordOrder?: WordOrder;
  /** The 8 of string[8]. */
  textLength?: number;
  /** The 8 of uint16[8]. */
  elementCount?: number;
  /** The 3 of "bool (bit 3)". */
  bit?: number;
}

function createIntegerNames(bitCount: number, prefixes: string[]): string[] {
  return prefixes.flatMap((prefix) => [
    `${prefix}${bitCount}`,
    `${prefix}${bitCount}t`,
    `${prefix}${bitCount}bit`,
    `${prefix}${bitCount}bitint`,
    `${bitCount}${prefix}`,
    `${bitCount}bit${prefix}`,
  ]);
}

function createUnsignedNames(bitCount: number): string[] {
  const prefixes = ['u', 'ui', 'uint', 'unsigned', 'unsignedint'];
  const bitPatternPrefixes = ['enum', 'bitfield', 'bitmap', 'bitmask', 'flags', 'acc'];
  return [`int${bitCount}u`, ...createIntegerNames(bitCount, [...prefixes, ...bitPatternPrefixes])];
}

function createSignedNames(bitCount: number): string[] {
  const prefixes = ['s', 'i', 'si', 'int', 'sint', 'signed', 'signedint'];
  return [`int${bitCount}s`, ...createIntegerNames(bitCount, prefixes)];
}

const SIGN_MAGNITUDE_PREFIXES = ['sm', 'signmag', 'signmagnitude', 'signedmagnitude'];

const TYPE_NAMES: [TypeCell['dataType'], string[]][] = [
  ['bool', ['bool', 'boolean', 'bit']],
  ['uint', ['uint', 'unsigned', 'unsignedint']],
  ['int', ['int', 'signed', 'signedint']],
  [
    'uint16',
    ['word', 'wort', 'mot', 'uword', 'ushort', 'unsignedshort', ...createUnsignedNames(16)],
  ],
  ['int16', ['short', 'sword', 'sunssf', 'signedshort', 'signedword', ...createSignedNames(16)]],
  ['uint32', ['dword', 'udword', 'udint', 'ulong', 'unsignedlong', ...createUnsignedNames(32)]],
  ['int32', ['dint', 'sdword', 'long', 'signedlong', ...createSignedNames(32)]],
  ['uint64', ['qword', 'uqword', 'lword', 'ulint', 'ulonglong', ...createUnsignedNames(64)]],
  ['int64', ['lint', 'sqword', 'llong', 'longlong', ...createSignedNames(64)]],
  [
    'float32',
    ['float', 'float32', '32bitfloat', 'f32', 'fp32', 'real', 'real32', 'flottant', 'single'],
  ],
  ['float64', ['double', 'float64', '64bitfloat', 'f64', 'fp64', 'lreal', 'real64']],
  ['uint48', createUnsignedNames(48)],
  ['int48', createSignedNames(48)],
  ['bcd', ['bcd']],
  ['bcd16', createIntegerNames(16, ['bcd'])],
  ['bcd32', ['lbcd', ...createIntegerNames(32, ['bcd'])]],
  ['signMagnitude16', ['int16sm', ...createIntegerNames(16, SIGN_MAGNITUDE_PREFIXES)]],
  ['signMagnitude32', ['int32sm', ...createIntegerNames(32, SIGN_MAGNITUDE_PREFIXES)]],
  ['mod10k32', ['mod10k32', 'mod10k', 'm10k', 'uint32m10k', 'mod10000', 'modulo10000']],
];

const TYPES_BY_NAME = new Map(
  TYPE_NAMES.flatMap(([dataType, names]) => names.map((name) => [name, dataType] as const)),
);

/** Keyed by register count. */
const SIZED_TYPES: Record<UnsizedType, Partial<Record<number, DataType>>> = {
  int: { 1: 'int16', 2: 'int32', 4: 'int64' },
  uint: { 1: 'uint16', 2: 'uint32', 4: 'uint64' },
  bcd: { 1: 'bcd16', 2: 'bcd32' },
};

/** The suffixes of ioBroker (floatsw) and ESPHome (U_DWORD_R). */
const ORDERS_BY_SUFFIX: Partial<Record<string, WordOrder>> = {
  be: 'AB_CD',
  le: 'DC_BA',
  sw: 'CD_AB',
  sb: 'BA_DC',
  r: 'CD_AB',
};

/** A type name and its order, as in "floatsw" and "uint32cdab". */
const SUFFIX_PATTERN = /^(.+?)(be|le|sw|sb|r|abcd|cdab|badc|dcba)$/;
/** The keywords of "ASCII" and "string[8]". */
const TEXT_PATTERN = /^(?:utf8|string|str|ascii|char|text)(\d*)$/;
/** The keyword of "bool (bit 3)". */
const REGISTER_BIT_PATTERN = /^bool(?:ean)?bit(\d\d?)$/;
/** The 8-bit types, such as "u8", "byte" and "usint". */
const BYTE_PATTERN = /^((u|s|i|u?int)8|s?byte$|u?sint$)/;
/** The count of an array, as in "uint16[8]" and "8 x uint16". */
const ELEMENT_COUNT_PATTERN = /\[(\d{1,4})\]|^([1-9]\d{0,3}) ?[x×*] ?(?=[a-z])/i;

/** Maps spellings to those of TYPE_NAMES: "Entier non signé 16 bits" is "uint16bit", and "IEEE 754 floating point" is "float". */
function normalizeTypeName(cell: string): string {
  return normalizeKeyword(cell)
    .replace(/integer|entier/, 'int')
    .replace(/^intnonsigne/, 'uint')
    .replace(/^intsigne(?!d)/, 'int')
    .replace(/(\d)bits(?!ign)/, '$1bit')
    .replace(/ieee(754)?|ingpoint/g, '');
}

export function isUnsizedInteger(dataType: TypeCell['dataType']): dataType is UnsizedType {
  return dataType === 'int' || dataType === 'uint' || dataType === 'bcd';
}

function parseValueType(text: string): TypeCell | null {
  const keyword = normalizeTypeName(text);
  const [, name = keyword, suffix] = TYPES_BY_NAME.has(keyword)
    ? []
    : (SUFFIX_PATTERN.exec(keyword) ?? []);
  const dataType = TYPES_BY_NAME.get(name);
  if (dataType === undefined || hasUntranslatedWord(text)) {
    return null;
  }
  return suffix
    ? { dataType, wordOrder: ORDERS_BY_SUFFIX[suffix] ?? parseFullOrder(suffix) }
    : { dataType };
}

/** Returns undefined for text, for an unsized integer and for an unknown type. */
export function getTypeRegisterCount(type: TypeCell | null): number | undefined {
  const dataType = type?.dataType ?? 'string';
  const isUnsized = dataType === 'string' || isUnsizedInteger(dataType);
  return isUnsized ? undefined : getRegisterCount({ dataType });
}

/** Returns the integer type of registerCount registers, if there is one. */
export function getSizedType(dataType: UnsizedType, registerCount: number): DataType | undefined {
  return SIZED_TYPES[dataType][registerCount];
}

/** Returns null unless every word of cell is known. */
export function parseTypeCell(cell: string): TypeCell | null {
  const keyword = normalizeTypeName(cell);
  const textMatch = TEXT_PATTERN.exec(keyword);
  if (textMatch) {
    return { dataType: 'string', textLength: Number(textMatch[1]) || undefined };
  }
  const [, bit] = REGISTER_BIT_PATTERN.exec(keyword) ?? [];
  if (bit) {
    return { dataType: 'bool', bit: Number(bit) };
  }
  const arrayMatch = ELEMENT_COUNT_PATTERN.exec(cell);
  const type = parseValueType(cell.replace(ELEMENT_COUNT_PATTERN, ''));
  if (!type || !arrayMatch) {
    return type;
  }
  // The number in INT[16] may be a width, and the one in bit[3] a position.
  return isUnsizedInteger(type.dataType) || type.dataType === 'bool'
    ? null
    : { ...type, elementCount: Number(arrayMatch[1] ?? arrayMatch[2]) };
}

/** Also true for 8-bit types, which parseTypeCell leaves to the user: a file rarely says which byte. */
export function isTypeName(cell: string): boolean {
  // Column detection tests every sampled cell, and most cells of a wide table are numbers.
  if (!/[^\d.,-]/.test(cell)) {
    return false;
  }
  return parseTypeCell(cell) !== null || BYTE_PATTERN.test(normalizeKeyword(cell));
}
