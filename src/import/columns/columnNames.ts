import { normalizeKeyword } from '../cells/cellText';
import { parseTableTitle } from '../cells/tableCell';

/**
 * The header keywords of each field, best first. A header belongs to the first field that matches,
 * so "Slave address" is not an address and "Register type" is not a data type.
 */
const HEADER_PATTERNS = {
  alarmLow: [/^alarmlowscaled$/],
  alarmHigh: [/^alarmhighscaled$/],
  scaleFactorAddress: [/^scalefactoraddress$/],
  sentinelLabels: [/^unavailablecodes$/],
  decimalCount: [/^decimalsshown$/],
  displayFormat: [/^shownas$/],
  bitLabels: [/^bitlabels$/],
  readMode: [/^readmode$/],
  role: [/^registerrole$/],
  isStarred: [/^starred$/],
  slaveId: [
    /^(modbus)?(slave(id|addr(ess)?)?|(unit|device|station|server|node)(id|addr(ess)?))$/,
    /^(modbus)?(slave|gerate)(id|adresse)$/,
    /^(id|add?resse?|direccion|indirizzo|endereco)(de|del|do)?(slave|esclav[eo]|escravo)$/,
  ],
  writeFc: [/^write(fc|func(tion)?(code)?)$|^(fc|func(tion)?(code)?)write$/],
  fc: [
    /^(modbus|read)?(fc|func(tion)?(codes?)?|funktion(scode)?|(code)?fonction|funcion|funcao|(codice)?funzione)(read|hex|dec)?$/,
    /^(modbus|data|memory|reg(ister)?)?(table|area|bank)$|^(reg(ister)?|object|modbus)type?$/,
  ],
  wordOrder: [/(word|register)(order|swap)|swapwords?|^swap$/],
  byteOrder: [/byte(order|swap)|swapbytes?|endian/],
  bitCount: [/^bit(count|length|width)$/],
  bitMask: [/^(bit)?mask$/],
  bit: [/^(start)?bit(offset|no|nr|number|pos(ition)?|index)?$/],
  length: [
    /^(reg(ister)?|word)count$|^(n|no|nr|num|number)(of|de|di)?(reg(ist(er|r[eoi]))?s?|words|bytes)$/,
    /^(data|address|reg(ister)?)?(len|length|size|count|cnt|quantity|qty|lange|longueur|anzahl|words|bytes)(in)?(reg(ister)?s?|words?|bytes?|int16)?$/,
  ],
  dataType: [
    /^(data|daten|value|var(iable)?)(type?|format)$|^(type|tipo)(de|di)?(donnees?|dat[oi]s?|dados?)$/,
    /^(type?|tipo|format|encoding)$/,
  ],
  sign: [/^(is)?sign(ed)?$/],
  access: [
    /access|^acces|^rw|^wr$|readwrite|writeread|^(is)?write?able$|^write$|readonly|^zugriff/,
  ],
  formula: [/^(formula|formel|expression|conversion|equation|transform)$/],
  scale: [
    /m[ou]ltipl|divis|divide|teiler/,
    /^(value|data)?(scal(e|ing|er|ar)|skalierungs?|echelle|e?s[ck]ala|conversion)(fa[ck]tor|value)?$|^(fa[ck]tor|facteur|fatt?ore?|gain|coef(f|ficient)?|sf|exponent)$/,
    /^(r[ei]solu[tcz]ione?|auflosung|ratio|precision|decimals?(places|points?)?)$/,
  ],
  offset: [/^valueoffset$/, /^offset$/],
  unit: [
    /^(eng(ineering)?|data|value)?units?(ofmeasure(ment)?)?$|^(uom|einheit|unite|unidad|unita(dimisura)?)$/,
    /units?$/,
  ],
  valueLabels: [/^(valuelabels|enum(eration)?s?|coding|states|options|values)$/],
  rawRange: [/^raw(value|data)?range$|^rangeraw$/],
  rawMinValue: [/^(raw|unscaled)(min(imum)?|low?|zero)$|^min(imum)?raw$/],
  rawMaxValue: [/^(raw|unscaled)(max(imum)?|hi(gh)?|full)$|^max(imum)?raw$/],
  range: [
    /^(value|data|setting|scaled|eng(ineering)?|eu)?range$|^(bounds|limits|minmax|(werte)?bereich|plage|rango)$/,
  ],
  minValue: [
    /^(valeur|valore?)?min(i|im(um|o|al))?(value|wert|scaled|eu)?$|^lowerlimit$/,
    /^(scaled|eng(ineering)?|eu)(min(imum)?|low?|zero)$/,
  ],
  maxValue: [
    /^(valeur|valore?)?max(i|im(um|o|al))?(value|wert|scaled|eu)?$|^upperlimit$/,
    /^(scaled|eng(ineering)?|eu)(max(imum)?|hi(gh)?|full)$/,
  ],
  group: [/^(group|category|gruppe|groupe|grupo)$/],
  label: [
    /^(label|(reg(ister)?|tag|point|parameter|signal|variable|field)?name|naam|nom|nombre|nome|bezeichnung)$/,
    /^(title|tag|(data)?point|parameter|signal|variable|measurement|item)$|designation|(documented|measurement)name/,
    /descr|^desc$|beschreibung|^(meaning|content|definition)$/,
    /name/,
  ],
  labelDetail: [/^(phase|channel)$/],
  description: [
    /^(not[ae]s?|remarks?|comm?ent(aire|ario|o)?s?|kommentare?|info(rmation)?|(be|an)merkung(en)?|hinweise?|remarques?|observaciones)$/,
  ],
  lastAddress: [/^(end|last)(addr(ess)?|reg(ister)?)$|^(addr(ess)?|reg(ister)?)?end$/],
  address: [
    /^modbus.*(add?r|reg)/,
    /add?ress|addr|^adr|direccion|indirizzo|endereco/,
    /^(modbus|start|holding|input)?(reg(ister|istre|istro)?s?)(no|nr|num|number|nummer|id|offset|index)?(dec|hex|[01]based)?$|^(modicon|ref(erence)?|coil|discreteinput)$/,
    /^(id)?(dec(imal)?|hex(adecimal)?)$|^start$/,
  ],
} satisfies Record<string, RegExp[]>;

export type Field = keyof typeof HEADER_PATTERNS;
export const FIELDS = Object.keys(HEADER_PATTERNS) as Field[];

/** The names that the user sees, in the order in which Setup lists them. */
export const FIELD_NAMES: Record<Field, string> = {
  address: 'Address',
  label: 'Label',
  labelDetail: 'Label detail',
  fc: 'Table',
  dataType: 'Type',
  scale: 'Scale',
  unit: 'Unit',
  offset: 'Value offset',
  wordOrder: 'Word order',
  byteOrder: 'Byte order',
  length: 'Length',
  lastAddress: 'Last address',
  sign: 'Signed',
  bit: 'Bit',
  bitCount: 'Bit count',
  bitMask: 'Bit mask',
  valueLabels: 'Value labels',
  slaveId: 'Slave ID',
  access: 'Access',
  writeFc: 'Write function',
  minValue: 'Minimum',
  maxValue: 'Maximum',
  range: 'Range',
  rawMinValue: 'Raw minimum',
  rawMaxValue: 'Raw maximum',
  rawRange: 'Raw range',
  formula: 'Formula',
  group: 'Group',
  description: 'Description',
  alarmLow: 'Low alarm',
  alarmHigh: 'High alarm',
  scaleFactorAddress: 'Scale factor address',
  sentinelLabels: 'Unavailable codes',
  decimalCount: 'Decimals shown',
  displayFormat: 'Shown as',
  bitLabels: 'Bit labels',
  readMode: 'Read mode',
  role: 'Role',
  isStarred: 'Starred',
};

/** The column index of each field. null is the user's choice of no column. */
export type Columns = Partial<Record<Field, number | null>>;

export interface HeaderMatch {
  field: Field;
  /** 0 is the best. */
  rank: number;
}

const MAX_HEADER_LENGTH = 60;
/** Each language of a header that has two, as in "地址 Address". */
const HEADER_PART_PATTERN = /[\u0400-\u9FFF][\u0400-\u9FFF ]*|[^\u0400-\u9FFF\n/([（]+/g;
/** The middle of "Adresse - Address". */
const TRANSLATION_SEPARATOR_PATTERN = / [-–|] /;
/** "addressaddress", the keyword of a header whose two languages are both known. */
const REPEATED_KEYWORD_PATTERN = /^(.+)\1$/;

/** Returns an empty string if there is no row, or if field has no column. */
export function getFieldCell(
  row: { cells: string[] } | undefined,
  columns: Columns,
  field: Field,
): string {
  const index = columns[field];
  return typeof index === 'number' ? (row?.cells[index] ?? '') : '';
}

export function matchHeader(cell: string): HeaderMatch | null {
  const text = cell.slice(0, MAX_HEADER_LENGTH);
  const [name, ...remarks] = text.split(/[([]/);
  const parts = name.replace(TRANSLATION_SEPARATOR_PATTERN, '/').match(HEADER_PART_PATTERN) ?? [];
  // A short remark, as in "Default (min)", is no translation.
  const translations = remarks.filter((remark) => normalizeKeyword(remark).length > 3);
  // The remark of "Holding registers (read/write)" describes the table, not the column.
  const texts = parseTableTitle(name) ? [name] : [text, name, ...parts, ...translations];
  for (const part of new Set(texts)) {
    const keyword = normalizeKeyword(part).replace(REPEATED_KEYWORD_PATTERN, '$1');
    for (const field of FIELDS) {
      const rank = HEADER_PATTERNS[field].findIndex((pattern) => pattern.test(keyword));
      if (rank >= 0) {
        return { field, rank };
      }
    }
  }
  return null;
}
