import { getRegisterCount } from '../../modbus/values/dataTypes';
import { detectDecimalSeparator, type DecimalSeparator } from '../cells/numberCell';
import { isUnsizedInteger, parseTypeCell, type TypeCell } from '../cells/typeCell';
import type { ImportChoices } from '../choices';
import { getSampleIndices } from './sampleIndices';
import type { TableView } from './TableView';

/** Type names of IEC 61131-3, in which INT has 16 bits. */
const IEC_TYPE_PATTERN = /^(u?dint|l?real)$/i;
const EXPONENT_HEADER_PATTERN = /^(decimal|exponent|sf$)/;

/** How a file writes what one row alone cannot show. */
export interface Conventions {
  decimalSeparator: DecimalSeparator;
  /** The length column's count for one register: 1, 2 (bytes) or 16 (bits). */
  lengthPerRegister: number;
  textLengthUnit: ImportChoices['textLengthUnit'];
  /** Some address ends in a bit other than .0, so 100.0 is bit 0 and not a formatted number. */
  hasBitAddresses: boolean;
  /** INT and UINT are known to have 16 bits. */
  hasShortInt: boolean;
  /** The scale column may hold exponents or decimal counts, so even a 1 needs scaleMode. */
  mayHaveExponents: boolean;
}

interface RowSample {
  typeText: string;
  type: TypeCell | null;
  length: number;
  addressStep: number;
}

/** Returns the candidate that occurs most often in ratios, or undefined if none does. */
function findCommonRatio(ratios: number[], candidates: number[]): number | undefined {
  const counts = candidates.map(
    (candidate) => ratios.filter((ratio) => ratio === candidate).length,
  );
  return candidates.find((_, index) => counts[index] > 0 && counts[index] === Math.max(...counts));
}

function inferLengthPerRegister(headerKeyword: string, samples: RowSample[]): number {
  if (/byte|reg|word/.test(headerKeyword)) {
    return headerKeyword.includes('byte') ? 2 : 1;
  }
  const ratios = samples.map(({ type, length, addressStep }) => {
    const dataType = type?.dataType ?? 'string';
    const isUnsized = dataType === 'string' || isUnsizedInteger(dataType);
    return length / (isUnsized ? addressStep : getRegisterCount({ dataType }));
  });
  return findCommonRatio(ratios, [1, 2, 16]) ?? 1;
}

/** Text that ends where the next row starts shows the unit; one that would overlap it rules out registers. */
function inferTextLengthUnit(samples: RowSample[]): ImportChoices['textLengthUnit'] {
  const ratios = samples.map(({ type, addressStep }) => Number(type?.textLength) / addressStep);
  if (ratios.includes(2) === ratios.includes(1)) {
    return undefined;
  }
  return ratios.includes(2) ? 'characters' : 'registers';
}

function impliesShortInt({ typeText, type, addressStep }: RowSample): boolean {
  const isIecName = IEC_TYPE_PATTERN.test(typeText);
  return isIecName || (addressStep === 1 && type !== null && isUnsizedInteger(type.dataType));
}

export function inferConventions(view: TableView, isHex: boolean): Conventions {
  const samples = getSampleIndices(view.table.rows.length).map((index) => ({
    typeText: view.getCell(index, 'dataType'),
    type: parseTypeCell(view.getCell(index, 'dataType')),
    length: parseInt(view.getCell(index, 'length'), 10),
    addressStep: view.getAddressStep(index, isHex),
  }));
  const scales = [...new Set(view.getValues('scale'))];
  const numericScales = scales.filter((cell) => /^-?[\d.,]+$/.test(cell));
  const otherNumbers = (['offset', 'minValue', 'maxValue'] as const).flatMap((field) => [
    ...new Set(view.getValues(field)),
  ]);
  const numbers = [...scales, ...otherNumbers];
  // Where the decimal mark is a comma, spreadsheets do not separate cells with commas.
  const usesPoint = view.table.delimiter === ',' && !numbers.some((cell) => cell.includes(','));
  return {
    decimalSeparator: detectDecimalSeparator(numbers, usesPoint ? '.' : null),
    lengthPerRegister: inferLengthPerRegister(view.getHeaderKeyword('length'), samples),
    textLengthUnit: inferTextLengthUnit(samples),
    hasBitAddresses: view.addresses.some((address) => address?.bit),
    hasShortInt: samples.some(impliesShortInt),
    mayHaveExponents:
      EXPONENT_HEADER_PATTERN.test(view.getHeaderKeyword('scale')) ||
      (numericScales.every((cell) => /^-?\d$/.test(cell)) &&
        numericScales.some((cell) => Number(cell) <= 0)),
  };
}
