import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount, type WordOrder } from '../../modbus/values/dataTypes';
import { decodeValue } from '../../modbus/values/values';
import { isPlausibleValue } from '../values/plausibility';
import { formatScaledValue } from '../values/registerValue';
import {
  formatTableValue,
  hasChanged,
  listPairStarts,
  sliceConsecutiveRegisters,
  type ScannedRegister,
  type ScannedTable,
} from './registerScan';
import {
  findScaledFormat,
  findValueMatches,
  type MatchFormat,
  type SearchValue,
} from './valueSearch';

const PAIR_TYPES = ['float32', 'int32'] as const;
type PairType = (typeof PAIR_TYPES)[number];

/** One value of a scan. A profile made from it has the same format. */
export interface ScanRow {
  address: number;
  /** null for a bit or a plain word. */
  format: MatchFormat | null;
  registers: ScannedRegister[];
}

/** By address, the format that a row showed when it was selected. */
type RowSelection = ReadonlyMap<number, MatchFormat | null>;

interface ScanView {
  searchText: string;
  showsChangesOnly: boolean;
  selection: RowSelection;
}

export const EMPTY_SCAN_VIEW: ScanView = {
  searchText: '',
  showsChangesOnly: false,
  selection: new Map(),
};

export function getRowWords({ registers }: Pick<ScanRow, 'registers'>): number[] {
  return registers.map(({ value }) => value);
}

export function hasRowChanged({ registers }: ScanRow): boolean {
  return registers.some(hasChanged);
}

/** Returns null unless row has changed. */
export function getPreviousWords(row: ScanRow): number[] | null {
  return hasRowChanged(row)
    ? row.registers.map(({ value, previousValue }) => previousValue ?? value)
    : null;
}

export function formatRowValue(fc: ReadFunctionCode, { format }: ScanRow, words: number[]): string {
  return format ? formatScaledValue(format, words) : formatTableValue(fc, words[0]);
}

/** Returns null if words are evidence for neither type. */
function findPairType(words: number[], wordOrder: WordOrder): PairType | null {
  const isPlausible = (dataType: PairType): boolean =>
    isPlausibleValue(Number(decodeValue(words, dataType, wordOrder)), dataType);
  return PAIR_TYPES.find(isPlausible) ?? null;
}

/**
 * Returns the word order that gives the most plausible values, and their most common type. A float
 * counts twice, because a round one is also a plausible integer in the other order.
 */
function findCommonFormat(pairs: number[][]): { dataType: PairType; wordOrder: WordOrder } {
  const countPairs = (dataType: PairType, order: WordOrder): number =>
    pairs.filter((words) => findPairType(words, order) === dataType).length;
  const scoreOrder = (order: WordOrder): number =>
    2 * countPairs('float32', order) + countPairs('int32', order);
  const wordOrder = scoreOrder('CD_AB') > scoreOrder('AB_CD') ? 'CD_AB' : 'AB_CD';
  const hasMoreIntegers = countPairs('int32', wordOrder) > countPairs('float32', wordOrder);
  return { dataType: hasMoreIntegers ? 'int32' : 'float32', wordOrder };
}

/** A pair is a float where that is plausible, and else an integer. A zero has the type of most others. */
function listPairRows(table: ScannedTable): (ScanRow & { format: MatchFormat })[] {
  const pairs = listPairStarts(table)
    .map((isStart, index) =>
      isStart ? sliceConsecutiveRegisters(table.registers, index, 2) : null,
    )
    .filter((pair) => pair !== null);
  const commonFormat = findCommonFormat(pairs.map((registers) => getRowWords({ registers })));
  const { wordOrder } = commonFormat;
  return pairs.map((registers) => {
    const words = getRowWords({ registers });
    const dataType =
      decodeValue(words, 'float32', wordOrder) === 0
        ? commonFormat.dataType
        : (findPairType(words, wordOrder) ?? 'int32');
    return { address: registers[0].address, format: { dataType, wordOrder, scale: 1 }, registers };
  });
}

/** findValueMatches omits a pair whose value fits one register, so its listed format is tried too. */
function listMatchingPairRows(table: ScannedTable, searchValue: SearchValue): ScanRow[] {
  const matches = findValueMatches(table, searchValue);
  const formatsByAddress = new Map(
    matches.map(({ registers, format }) => [registers[0].address, format]),
  );
  return listPairRows(table).flatMap((row) => {
    const format =
      formatsByAddress.get(row.address) ??
      findScaledFormat(row.format, getRowWords(row), searchValue);
    return format ? { ...row, format } : [];
  });
}

function listDefaultRows(table: ScannedTable, searchValue?: SearchValue): ScanRow[] {
  if (table.requiresPairs) {
    return searchValue ? listMatchingPairRows(table, searchValue) : listPairRows(table);
  }
  if (searchValue) {
    return findValueMatches(table, searchValue).map(({ format, registers }) => ({
      address: registers[0].address,
      format,
      registers,
    }));
  }
  return table.registers.map((register) => ({
    address: register.address,
    format: null,
    registers: [register],
  }));
}

/** Returns every row, or those that match searchValue. A row keeps the format in which it was selected. */
export function listScanRows(
  table: ScannedTable,
  selection: RowSelection,
  searchValue?: SearchValue,
): ScanRow[] {
  return listDefaultRows(table, searchValue).map((row) => {
    const { address } = row;
    const format = selection.get(address);
    if (!format) {
      return row;
    }
    const index = table.registers.indexOf(row.registers[0]);
    const registers = sliceConsecutiveRegisters(table.registers, index, getRegisterCount(format));
    return registers ? { address, format, registers } : row;
  });
}

export function toggleRow(selection: RowSelection, { address, format }: ScanRow): RowSelection {
  const changedSelection = new Map(selection);
  if (!changedSelection.delete(address)) {
    changedSelection.set(address, format);
  }
  return changedSelection;
}

/** Returns the selection in order of address, including what a search has removed from rows. */
export function listSelectedRows(
  rows: ScanRow[],
  selection: RowSelection,
): Pick<ScanRow, 'address' | 'format'>[] {
  return [...selection]
    .map(([address, format]) => rows.find((row) => row.address === address) ?? { address, format })
    .sort((first, second) => first.address - second.address);
}
