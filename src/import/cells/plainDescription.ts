import { findNumberTokens, isInRange } from './numberTokens';

/** The words that may belong to a conversion, in lower case and without accents. */
const CONVERSION_PATTERNS = [
  // Numbers and fractions, such as "ten" and "half".
  /\b(two|four|five|tens?|twice|zwei|vier|funf|tien|tio|deux|cinq(ue)?|dix|cinco|di?ez|dieci)\b/,
  /\b(cento?|cien|cem|mil|half|demis?|quarts?|medios|meios?|mitad|mezz[aio]|meta)\b/,
  /hund(r|ert)|honderd|thousand|tausend|tenfold|zehn|kymmen|sada[ln]|[rf]ty\b|zig\b|[cq]uar[ae]nt/,
  /\bhal[bv]|quart[eio]|viertel|cuarto|do(ub|b|ppe)l|doppi|\bdeci|\bcenti|mill?[ei]|decena|dizain/,
  /десят|\sсто(\s|$)|тысяч|половин|[十百千半]/,
  // Operations, such as "times" and "shift".
  /\b(times|mal|keer|fois|ve[cz]es|volte|plus|add|sumar|minus|abzuglich|moins|menos?|restar)\b/,
  /offset|bias|shift|negate|versch[io]|decal|togli|conver|umre|umgere|form[eu]l|norm(ali[sz]|ier)/,
  /смещен|пересч|倍|偏移|换算|放大|缩小/,
  // Names of a scale, such as "factor" and "step".
  /\b(ratio|gain|lsb|[cpv]t|rapporto|rapport de|pas de|pasos?|pass[io])\b/,
  /s[ck]al[aei]|echelle|fa[ckt]?t(or|eur)|[ck]oef|r[ei]solu|auflosung|precis|genauig|expon|weight/,
  /increment|\bstep|schritt|\bunit|einheit|\branges?\b|_sf/,
  /множител|коэф|масштаб|шаг|единиц|дискретн|系数|比例|变比|精度|分辨率|缩放|单位/,
  // Number formats, such as "raw" and "fixed point".
  /\b(raw|counts|adc|digits?|places?|comm?a|brut(es?|[aos])?|crud[ao]|grezz[ao])\b/,
  /de[cz]imal|ziffer|chiffre|cifr|fraction|komma|virg[ou]l|fixed.point|encod|[ck]odier|secondary/,
  /\broh(wert|daten)|запят|разряд|ацп|小数|原始/,
  // Units, which may differ from the unit cell, as "in litres" does from m³.
  /watt|vatio|volt(s|ios?)?\b|amp(s\b|er)|hertz|ohm|lit(er|r)|\bm?bars?\b|pascal|gramm?e?s\b/,
  /met(er|re|ro)s\b|degre|grad[io]?s?\b|kelvin|fahrenheit|p(er|our|or) ?cent|prozent|points/,
  /se[cgk][ou]nd[eios]|minut|ватт|вольт|ампер|герц|литр|паскал|градус|процент|секунд|минут|[毫瓦伏]/,
];
/** A letter of a language without known words: Nordic or extended Latin, Hebrew to Thai, kana, Hangul or Greek. */
const UNKNOWN_LETTER_PATTERN =
  /[åæø\u0100-\u024F\u0590-\u0E7F\u3040-\u30FF\uAC00-\uD7AF]|[α-ω]{2}/i;
const ACCENT_PATTERN = /[\u0300-\u036F]/g;
/** A number that is no operand: "channel 2" or "default: 250" at the end of a text, "firmware 2.1", "RS-485" and "2024-03-12". */
const NAMED_NUMBER_PATTERN =
  /\b((in|out)put|(ein|aus)gang|channel|[ck]anale?|cell|(ph|f)ase|zone|circuit|tariff?|chapter|page|p\.|default:?) \d+(?=\)?\.?$)|\b(firmware |version |rs-)[\d.]+|\b\d{4}-\d\d-\d\d/gi;
/** Captures the word that may name a unit in "Seconds since the start" and "Duration in seconds", but not in "in seconds per pulse". */
const UNIT_NAME_PATTERN = /(?:^|\b(?:[ie]n|as a) )([a-z]+)\b(?! (?:and|per|hour)|[-/])/g;
const NAME_PATTERNS_BY_UNIT = new Map([
  ['s', /^se[cgk][ou]nd[eio]?[sn]?$/],
  ['min', /^minut/],
  ['%', /^(p(er|our)cent|prozent)/],
  ['V', /^volts?$/],
  ['A', /^amp(s|eres?)$/],
  ['W', /^watts?$/],
]);

/** True if text has no number or word that may belong to a conversion. It may spell out unit, or end with a range from 0 in unit. */
export function isPlainDescription(text: string, unit: string): boolean {
  const unitPattern = NAME_PATTERNS_BY_UNIT.get(unit);
  const words = text
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(UNIT_NAME_PATTERN, (phrase, name: string) => (unitPattern?.test(name) ? '' : phrase));
  return (
    !UNKNOWN_LETTER_PATTERN.test(text) &&
    findNumberTokens(text.replace(NAMED_NUMBER_PATTERN, '')).every(
      (token) =>
        token.value === 0 || (unit !== '' && isInRange(token) && token.suffix.trim() === unit),
    ) &&
    !CONVERSION_PATTERNS.some((pattern) => pattern.test(words))
  );
}
