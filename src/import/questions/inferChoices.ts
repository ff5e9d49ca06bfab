import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { parseModiconReference } from '../../models/text/address';
import type { AddressCell } from '../cells/addressCell';
import { detectDecimalSeparator } from '../cells/numberCell';
import type { ImportChoices } from '../choices';
import { getColumnNumbers, isLastAddressColumn } from '../columns/columnRelations';
import { TableView } from '../sections/TableView';
import { inferSizes } from './inferSizes';

/** A scale below 1, such as "0.1", "x0,01" and "1E-3". */
const FRACTION_PATTERN = /^[-x×* ]*(0?[.,]\d*[1-9]|\d([.,]\d+)?e-)/i;
/** 1, and scales such as 1/10 that state their own direction. */
const NEUTRAL_SCALE_PATTERN = /^[x×* ]*1([.,]0+)?$|[/÷^]/i;
/** The keywords of "Address (0-based)" and "PDU address". */
const ZERO_BASED_HEADER_PATTERN = /(0|zero)based|base0|pdu/;
/** The keyword of "Register (1-based)". */
const ONE_BASED_HEADER_PATTERN = /(1|one)based|base1/;
/** "Hex", "hexadecimal" and "(H)". */
const HEX_MENTION_PATTERN = /\b(hex|he(x|ks)ade\w+|esadec\w+)\b|\((h|16)\)|16 ?[进進진]|шестн/i;
/** The keywords of "Divisor" and "Teiler". */
const DIVISOR_HEADER_PATTERN = /divis|divide|teiler/;
/** The keywords of "Multiplier" and "Moltiplicatore". */
const MULTIPLIER_HEADER_PATTERN = /m[ou]ltipl/;
/** The keywords of "Resolution" and "Auflösung". */
const RESOLUTION_HEADER_PATTERN = /resolution|auflosung/;
/** Four digits with a leading zero, such as "0064". */
const ZERO_PADDED_PATTERN = /^0\d{3}$/;
/** The Modicon reference of the first input register. */
const MIN_REGISTER_REFERENCE = 30_001;

/** True for a hex mark, for hex letters, and for four zero-padded digits without a table prefix. */
function suggestsHex({ digits, isMarkedHex, fc }: AddressCell): boolean {
  const isZeroPadded = fc === undefined && ZERO_PADDED_PATTERN.test(digits);
  return isMarkedHex || /\D/.test(digits) || isZeroPadded;
}

function isReferenceTo(reference: number, address: number): boolean {
  return parseModiconReference(String(reference))?.address === address;
}

/** Digits are decimal only if nothing in the addresses, their header or a title suggests hex. */
function inferRadix(view: TableView, addresses: AddressCell[]): ImportChoices['radix'] {
  const headerKeyword = view.getHeaderKeyword('address');
  if (/hex/.test(headerKeyword) !== /dec/.test(headerKeyword)) {
    return /hex/.test(headerKeyword) ? 'hex' : 'decimal';
  }
  const { titles, header } = view.table;
  const mentionsHex = HEX_MENTION_PATTERN.test(
    [...titles, header[view.columns.address ?? -1]].join(),
  );
  return mentionsHex || addresses.some(suggestsHex) ? undefined : 'decimal';
}

/** Of two address columns that differ by 1, or by a Modicon prefix and 1, the lower is 0-based. */
function compareAddressColumns({ table, columns }: TableView): ImportChoices['addressing'] {
  const addressColumn = table.samples[columns.address ?? -1];
  const addresses = addressColumn ? getColumnNumbers(addressColumn) : [];
  for (const column of table.samples) {
    const field = column.headerMatch?.field;
    if ((field !== 'address' && field !== 'offset') || column.index === columns.offset) {
      continue;
    }
    const pairs = getColumnNumbers(column)
      .map((other, rowIndex) => [addresses[rowIndex], other])
      .filter(([address, other]) => !Number.isNaN(address + other));
    if (pairs.length === 0 || isLastAddressColumn(column, addressColumn)) {
      continue;
    }
    if (pairs.every(([address, other]) => other === address + 1 || isReferenceTo(other, address))) {
      return 'zero-based';
    }
    if (pairs.every(([address, other]) => address === other + 1)) {
      return 'one-based';
    }
    if (pairs.every(([address, other]) => isReferenceTo(address, other))) {
      return 'modicon';
    }
  }
  return undefined;
}

/** 40001 alone is ambiguous: it is address 0 in some files and 40001 in others. */
function inferAddressing(view: TableView, addresses: AddressCell[]): ImportChoices['addressing'] {
  const headerKeyword = view.getHeaderKeyword('address');
  if (ZERO_BASED_HEADER_PATTERN.test(headerKeyword)) {
    return 'zero-based';
  }
  if (headerKeyword.includes('modicon')) {
    return 'modicon';
  }
  const numbers = addresses.map(({ digits, isMarkedHex }) => (isMarkedHex ? NaN : Number(digits)));
  const mayBeModicon = numbers.some((number) => number >= MIN_REGISTER_REFERENCE);
  if (ONE_BASED_HEADER_PATTERN.test(headerKeyword) && !mayBeModicon) {
    return 'one-based';
  }
  const isSixDigitReference = (number: number): boolean =>
    number > ADDRESS_COUNT && parseModiconReference(String(number)) !== null;
  if (numbers.filter(isSixDigitReference).length > numbers.length / 2) {
    return 'modicon';
  }
  return !mayBeModicon && addresses.some(({ digits }) => /^0+$/.test(digits))
    ? 'zero-based'
    : compareAddressColumns(view);
}

/** A fraction such as 0.1 is always a multiplier, but a "Scale" or "Multiplier" of 10 is as often a divisor. */
function inferScaleMode(view: TableView): ImportChoices['scaleMode'] {
  const headerKeyword = view.getHeaderKeyword('scale');
  if (DIVISOR_HEADER_PATTERN.test(headerKeyword)) {
    return 'divide';
  }
  if (RESOLUTION_HEADER_PATTERN.test(headerKeyword) || view.isSharedCsv) {
    return 'multiply';
  }
  const headerField = view.getSample('scale')?.headerMatch?.field;
  const isNamedScale = headerField === 'scale' || headerField === 'unit';
  const scales = view
    .getValues('scale')
    .filter((cell) => !NEUTRAL_SCALE_PATTERN.test(cell) && /\d/.test(cell));
  const fractionCount = scales.filter((cell) => FRACTION_PATTERN.test(cell)).length;
  const minFractionCount = MULTIPLIER_HEADER_PATTERN.test(headerKeyword) ? 0 : scales.length / 2;
  return (isNamedScale || view.table.header.length === 0) && fractionCount > minFractionCount
    ? 'multiply'
    : undefined;
}

function inferDecimalSeparator(view: TableView): ImportChoices['decimalSeparator'] {
  const numbers = (['scale', 'offset', 'minValue', 'maxValue'] as const).flatMap((field) => [
    ...new Set(view.getValues(field)),
  ]);
  // Where the decimal mark is a comma, spreadsheets do not separate cells with commas.
  const { delimiter } = view.table;
  const usesPoint =
    (delimiter === ',' || delimiter === null) && !numbers.some((cell) => cell.includes(','));
  return detectDecimalSeparator(numbers, usesPoint ? 'point' : undefined);
}

function inferLimitBasis(view: TableView): ImportChoices['limitBasis'] {
  const headerKeyword = view.getHeaderKeyword('maxValue') || view.getHeaderKeyword('range');
  return (['scaled', 'raw'] as const).find(
    (basis) => headerKeyword.includes(basis) && !headerKeyword.includes('unscaled'),
  );
}

/** Returns userChoices, completed with the choices that the file determines. */
export function inferChoices(view: TableView, userChoices: ImportChoices): ImportChoices {
  const addresses = view.rows.map(({ address }) => address).filter((address) => address !== null);
  const radix = userChoices.radix ?? inferRadix(view, addresses);
  const sizes = inferSizes(view, radix === 'hex');
  return {
    radix,
    addressing: inferAddressing(view, addresses),
    scaleMode: inferScaleMode(view),
    decimalSeparator: inferDecimalSeparator(view),
    limitBasis: inferLimitBasis(view),
    namedWordPairing: 'join',
    ...sizes,
    ...userChoices,
    typeDefinitions: new Map([
      ...(sizes.typeDefinitions ?? []),
      ...(userChoices.typeDefinitions ?? []),
    ]),
  };
}
