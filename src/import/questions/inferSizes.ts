import { getTypeRegisterCount, isUnsizedInteger, type TypeCell } from '../cells/typeCell';
import type { ImportChoices, ScalarChoices, TypeDefinition } from '../choices';
import { getSampleIndices } from '../columns/sampleColumns';
import { LENGTHS_PER_REGISTER } from '../rows/readLength';
import { TableView } from '../sections/TableView';

/** Type names of IEC 61131-3, in which INT has 16 bits. */
const IEC_TYPE_PATTERN = /^(u?dint|l?real)$/i;
/** The keywords of "Size (bytes)" and "Register count". */
const LENGTH_UNIT_HEADER_PATTERN = /byte|reg|word/;

interface RowSample {
  typeText: string;
  type: TypeCell | null;
  length: number;
  addressStep: number;
}

/** Returns the unit under which the most lengths agree with their type or with the next address. */
function inferLengthUnit(headerKeyword: string, samples: RowSample[]): ScalarChoices['lengthUnit'] {
  if (LENGTH_UNIT_HEADER_PATTERN.test(headerKeyword)) {
    return headerKeyword.includes('byte') ? 'bytes' : 'registers';
  }
  const ratios = samples.map(
    ({ type, length, addressStep }) =>
      length / (type?.elementCount ?? 1) / (getTypeRegisterCount(type) ?? addressStep),
  );
  const units = ['registers', 'bytes', 'bits'] as const;
  const counts = units.map(
    (unit) => ratios.filter((ratio) => ratio === LENGTHS_PER_REGISTER[unit]).length,
  );
  return units[counts.indexOf(Math.max(...counts))];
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

/** Defines each of the file's names for INT and UINT as a 16-bit type. */
function defineShortIntegers(view: TableView): [string, TypeDefinition][] {
  return [...new Set(view.getValues('dataType'))].flatMap((cell) => {
    const dataType = view.parseType(cell)?.dataType;
    return dataType === 'int' || dataType === 'uint'
      ? [[cell.toLowerCase(), { dataType: `${dataType}16`, scale: 1 }]]
      : [];
  });
}

/** Returns the choices about lengths that follow from the distances between the addresses. */
export function inferSizes(view: TableView, isHex: boolean): ImportChoices {
  const samples = getSampleIndices(view.rows.length).map((index) => ({
    typeText: view.getCell(index, 'dataType'),
    type: view.parseType(view.getCell(index, 'dataType')),
    length: parseInt(view.getCell(index, 'length'), 10),
    addressStep: view.getAddressStep(index, isHex),
  }));
  return {
    lengthUnit: inferLengthUnit(view.getHeaderKeyword('length'), samples),
    textLengthUnit: inferTextLengthUnit(samples),
    typeDefinitions: new Map(samples.some(impliesShortInt) ? defineShortIntegers(view) : []),
  };
}
