import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { parseModiconReference } from '../../models/text/address';
import type { AddressCell } from '../cells/addressCell';
import { normalizeKeyword } from '../cells/cellText';
import { findMentionedTable } from '../cells/tableCell';
import type { ImportChoices } from '../choices';
import { getColumnNumbers } from './columnContent';
import { matchHeader } from './columnNames';
import { getSampleIndices } from './sampleIndices';
import type { TableView } from './TableView';

const FRACTION_PATTERN = /^[-x×* ]*(0?[.,]\d*[1-9]|\d([.,]\d+)?e-)/i;
/** 1, and scales such as 1/10 that state their own direction. */
const NEUTRAL_SCALE_PATTERN = /^[x×* ]*1([.,]0+)?$|[/÷^]/i;
const ZERO_BASED_HEADER_PATTERN = /(0|zero)based|base0|pdu/;
const ONE_BASED_HEADER_PATTERN = /(1|one)based|base1/;
const DIVISOR_HEADER_PATTERN = /divis|divide|teiler/;
const MULTIPLIER_HEADER_PATTERN = /m[ou]ltipl|resolution|auflosung/;
/** The Modicon reference of the first input register. */
const MIN_REGISTER_REFERENCE = 30_001;

/** True for hex letters, and for four zero-padded digits without a table prefix. */
function mayBeUnmarkedHex({ digits, isMarkedHex, fc }: AddressCell): boolean {
  const isZeroPadded = fc === undefined && /^0\d{3}$/.test(digits);
  return !isMarkedHex && (/\D/.test(digits) || isZeroPadded);
}

function isReferenceTo(reference: number, address: number): boolean {
  return parseModiconReference(String(reference))?.address === address;
}

function inferRadix(headerKeyword: string, addresses: AddressCell[]): ImportChoices['radix'] {
  if (/hex/.test(headerKeyword) !== /dec/.test(headerKeyword)) {
    return /hex/.test(headerKeyword) ? 'hex' : 'decimal';
  }
  return addresses.some(mayBeUnmarkedHex) ? undefined : 'decimal';
}

/** Of two address columns that differ by 1, or by a Modicon prefix and 1, the lower is 0-based. */
function compareAddressColumns({ table, columns }: TableView): ImportChoices['addressing'] {
  const rows = getSampleIndices(table.rows.length).map((index) => table.rows[index]);
  const getNumbers = (index: number): number[] =>
    getColumnNumbers({
      cells: rows.map(({ cells }) => cells[index] ?? ''),
      headerKeyword: normalizeKeyword(table.header[index] ?? ''),
    });
  const addresses = getNumbers(columns.address ?? -1);
  for (const [index, name] of table.header.entries()) {
    const field = matchHeader(name)?.field;
    if ((field !== 'address' && field !== 'offset') || index === columns.offset) {
      continue;
    }
    const pairs = getNumbers(index)
      .map((other, rowIndex) => [addresses[rowIndex], other])
      .filter(([address, other]) => !Number.isNaN(address + other));
    if (pairs.length === 0) {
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

/** A fraction such as 0.1 is always a multiplier, but a "Scale" of 10 is a divisor as often as a multiplier. */
function inferScaleMode(view: TableView): ImportChoices['scaleMode'] {
  const headerKeyword = view.getHeaderKeyword('scale');
  if (DIVISOR_HEADER_PATTERN.test(headerKeyword)) {
    return 'divide';
  }
  if (MULTIPLIER_HEADER_PATTERN.test(headerKeyword)) {
    return 'multiply';
  }
  const isNamedScale = matchHeader(view.getHeaderText('scale')) !== null;
  const scales = view
    .getValues('scale')
    .filter((cell) => !NEUTRAL_SCALE_PATTERN.test(cell) && /\d/.test(cell));
  const fractionCount = scales.filter((cell) => FRACTION_PATTERN.test(cell)).length;
  return (isNamedScale || headerKeyword === '') && fractionCount > scales.length / 2
    ? 'multiply'
    : undefined;
}

/** Returns the choices that the file determines. */
export function inferChoices(view: TableView): ImportChoices {
  const addresses = view.addresses.filter((address) => address !== null);
  const { fileName } = view.table;
  return {
    radix: inferRadix(view.getHeaderKeyword('address'), addresses),
    addressing: inferAddressing(view, addresses),
    fc: findMentionedTable(view.getHeaderText('address')) ?? findMentionedTable(fileName),
    scaleMode: inferScaleMode(view),
  };
}
