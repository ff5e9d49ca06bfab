import { qualifyRepeatedLabels } from '../profiles/repeatedLabels';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { getRegisterName } from '../values/registerDisplay';
import { groupRegistersBySlave } from './pollPlan';

/** The same register of each slave of a table, in the order of slaveIds. */
export type TableColumn = RegisterDef[];

/** The slaves that have the same registers. */
export interface SlaveTable {
  slaveIds: number[];
  columns: TableColumn[];
}

function getColumnKey(register: RegisterDef): string {
  const { fc, address, bitOffset, unit } = register;
  return JSON.stringify([fc, address, bitOffset, unit, getRegisterName(register, 'zeroBased')]);
}

/** Registers that share a column key, such as two data types at one address, each get a column. */
function indexByColumn(registers: RegisterDef[]): Map<string, RegisterDef> {
  const keyCounts = new Map<string, number>();
  const registersByKey = new Map<string, RegisterDef>();
  for (const register of registers) {
    const key = getColumnKey(register);
    const keyCount = keyCounts.get(key) ?? 0;
    keyCounts.set(key, keyCount + 1);
    registersByKey.set(`${key}:${keyCount}`, register);
  }
  return registersByKey;
}

/** Returns no table unless two slaves have the same registers. Otherwise every slave is in one. */
export function createSlaveTables(profile: Profile): SlaveTable[] {
  const slaves = groupRegistersBySlave(profile, qualifyRepeatedLabels(profile));
  if (slaves.length < 2) {
    return [];
  }
  const tables = new Map<string, { slaveIds: number[]; columns: Map<string, TableColumn> }>();
  for (const { slaveId, registers } of slaves) {
    const registersByKey = indexByColumn(registers);
    const tableKey = [...registersByKey.keys()].sort().join();
    const { slaveIds = [], columns = new Map<string, TableColumn>() } = tables.get(tableKey) ?? {};
    for (const [key, register] of registersByKey) {
      columns.set(key, [...(columns.get(key) ?? []), register]);
    }
    tables.set(tableKey, { slaveIds: [...slaveIds, slaveId], columns });
  }
  if (tables.size === slaves.length) {
    return [];
  }
  return [...tables.values()].map(({ slaveIds, columns }) => ({
    slaveIds,
    columns: [...columns.values()],
  }));
}

/** A star on one slave is enough, so that one tap adds a column. */
export function isStarredColumn(column: TableColumn): boolean {
  return column.some(({ isStarred }) => isStarred);
}

/** Returns the starred columns or, without any, the first defaultCount that are read in each cycle. */
export function selectColumns({ columns }: SlaveTable, defaultCount: number): TableColumn[] {
  const starredColumns = columns.filter(isStarredColumn);
  if (starredColumns.length > 0) {
    return starredColumns;
  }
  const cyclicColumns = columns.filter(([{ readMode }]) => readMode === 'cycle');
  return (cyclicColumns.length > 0 ? cyclicColumns : columns).slice(0, defaultCount);
}
