import { normalizeKeyword } from '../cells/cellText';

/**
 * The header keywords of each field, best first. A header belongs to the first field that matches,
 * so "Slave address" is not an address and "Register type" is not a data type.
 */
const HEADER_PATTERNS = {
  slaveId: [
    /^(modbus)?(slave(id|addr(ess)?)?|(unit|device|station|server|node)(id|addr(ess)?))$/,
    /^(modbus)?(slave|gerate)(id|adresse)$/,
    /^(id|add?resse?|direccion|indirizzo|endereco)(de|del|do)?(slave|esclav[eo]|escravo)$/,
  ],
  writeFc: [/^write(fc|function(code)?)$/],
  fc: [
    /^(modbus|read)?(fc|func(tion)?(codes?)?|funktion(scode)?)(read|hex|dec)?$/,
    /^(modbus|data|memory|reg(ister)?)?(table|area|bank)$|^(reg(ister)?|object|modbus)type?$/,
  ],
  wordOrder: [/(word|register)(order|swap)|swapwords?|^swap$/],
  byteOrder: [/byte(order|swap)|swapbytes?|endian/],
  bitCount: [/^bit(count|length|width)$/],
  bit: [/^(start)?bit(offset|no|nr|number|pos(ition)?|index)?$/],
  length: [
    /^(reg(ister)?|word)count$|^(n|no|num|number)(of)?(reg(ister)?s?|words|bytes)$/,
    /^(data|reg(ister)?)?(len|length|size|count|quantity|qty|lange|anzahl|words|bytes)(in)?(reg(ister)?s?|words?|bytes?|int16)?$/,
  ],
  dataType: [
    /^(data|daten|value|var(iable)?)(type?|format)$|^(type|tipo)(de|di)?(donnees?|dat[oi]s?|dados?)$/,
    /^(type?|tipo|format|encoding)$/,
  ],
  sign: [/^(is)?sign(ed)?$/],
  access: [
    /access|^acces|^rw|^wr$|readwrite|writeread|^(is)?write?able$|^write$|readonly|^zugriff/,
  ],
  formula: [/^(formula|formel|expression|conversion|equation|transform|(bit)?mask)$/],
  scale: [
    /m[ou]ltipl|divis|divide|teiler/,
    /^(value|data)?(scal(e|ing|er|ar)|skalierungs?|echelle|escala|conversion)(fa[ck]tor|value)?$|^(fa[ck]tor|facteur|fattore|gain|coef(f|ficient)?|sf|exponent)$/,
    /^(resolution|auflosung|ratio|precision|decimals?(places|points?)?)$/,
  ],
  offset: [/^valueoffset$/, /^offset$/],
  unit: [
    /^(eng(ineering)?|data|value)?units?(ofmeasure(ment)?)?$|^(uom|einheit|unite|unidad|unita(dimisura)?)$/,
    /units?$/,
  ],
  valueLabels: [
    /^(valuelabels|enum(eration)?s?|coding|states|options)$/,
    /^(values|(value)?range)$/,
  ],
  minValue: [/^min(imum)?(value|scaled)?$/],
  maxValue: [/^max(imum)?(value|scaled)?$/],
  alarmLow: [/^alarmlowscaled$/],
  alarmHigh: [/^alarmhighscaled$/],
  label: [
    /^(label|(reg(ister)?|tag|point|parameter|signal|variable)?name|nom|nombre|nome|bezeichnung)$/,
    /^(title|tag|point|parameter|signal|variable|measurement|item)$|designation|(documented|measurement)name/,
    /descr|^desc$|beschreibung|^(meaning|content|definition)$/,
    /name/,
  ],
  address: [
    /^modbus.*(add?r|reg)/,
    /add?ress|addr|^adr|direccion|indirizzo|endereco/,
    /^(modbus|start|holding|input)?(reg(ister|istre|istro)?s?)(no|nr|num|number|nummer|id|offset|index)?(dec|hex|[01]based)?$|^(modicon|ref(erence)?)$/,
    /^(id)?(dec(imal)?|hex(adecimal)?)$|^start$/,
  ],
} satisfies Record<string, RegExp[]>;

export type Field = keyof typeof HEADER_PATTERNS;
export const FIELDS = Object.keys(HEADER_PATTERNS) as Field[];

/** The column index of each field. null is the user's choice of no column. */
export type Columns = Partial<Record<Field, number | null>>;

export interface HeaderMatch {
  field: Field;
  /** 0 is the best. */
  rank: number;
}

export function matchHeader(cell: string): HeaderMatch | null {
  // A remark in brackets, as in "Scale (x)", is tried both as part of the name and left out.
  for (const keyword of new Set([cell, cell.split(/[([]/)[0]].map(normalizeKeyword))) {
    for (const field of FIELDS) {
      const rank = HEADER_PATTERNS[field].findIndex((pattern) => pattern.test(keyword));
      if (rank >= 0) {
        return { field, rank };
      }
    }
  }
  return null;
}
