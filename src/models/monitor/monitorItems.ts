import { splitIntoChunks } from '../lists/itemLists';
import type { MonitorLayout, Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { AddressNotation } from '../text/address';
import { getNameWithSlave, getRegisterName } from '../values/registerDisplay';
import type { RegisterSection } from './registerSections';
import { selectColumns, type SlaveTable } from './slaveTables';

/** A profile with more registers than this starts as a list. */
const MAX_DEFAULT_CARD_COUNT = 40;

/** One line of Monitor's list. An item with registers shows their values. */
export type MonitorItem = { key: string } & (
  | { type: 'heading'; title: string; count: number }
  | { type: 'cards' | 'row'; registers: RegisterDef[]; hasMixedSlaves: boolean }
  | { type: 'tableTitle'; tableIndex: number; slaveIds: number[] }
  | { type: 'tableHeader'; columnRegisters: RegisterDef[] }
  | { type: 'tableRow'; slaveId: number; registers: RegisterDef[] }
);

/** Returns the profile's own layout, unless it has none or an edit has left nothing to tabulate. */
export function selectLayout(
  { monitorLayout, registers }: Profile,
  hasTables: boolean,
): MonitorLayout {
  if (monitorLayout === null || (monitorLayout === 'table' && !hasTables)) {
    return registers.length > MAX_DEFAULT_CARD_COUNT ? 'list' : 'cards';
  }
  return monitorLayout;
}

export function createSectionItems(
  sections: RegisterSection[],
  type: 'cards' | 'row',
  registersPerItem: number,
): MonitorItem[] {
  return sections.flatMap(({ title, hasMixedSlaves, registers }): MonitorItem[] => {
    const items = splitIntoChunks(registers, registersPerItem).map((chunk) => ({
      key: `${type}:${chunk[0].id}`,
      type,
      registers: chunk,
      hasMixedSlaves,
    }));
    const key = `heading:${registers[0].id}`;
    return title ? [{ key, type: 'heading', title, count: registers.length }, ...items] : items;
  });
}

/** Columns beyond maxColumnCount continue in another block below, so nothing scrolls sideways. */
export function createTableItems(tables: SlaveTable[], maxColumnCount: number): MonitorItem[] {
  return tables.flatMap((table, tableIndex): MonitorItem[] => {
    const { slaveIds } = table;
    const blocks = splitIntoChunks(selectColumns(table, maxColumnCount), maxColumnCount);
    const blockItems = blocks.flatMap((columns): MonitorItem[] => {
      const rows = slaveIds.map((slaveId, rowIndex) => ({
        key: `tableRow:${columns[0][rowIndex].id}`,
        type: 'tableRow' as const,
        slaveId,
        registers: columns.map((column) => column[rowIndex]),
      }));
      const key = `tableHeader:${columns[0][0].id}`;
      return [{ key, type: 'tableHeader', columnRegisters: rows[0].registers }, ...rows];
    });
    const key = `tableTitle:${tableIndex}`;
    return [{ key, type: 'tableTitle', tableIndex, slaveIds }, ...blockItems];
  });
}

/** Returns the name of a register in a card or a row. */
export function getListedName(
  profile: Profile,
  register: RegisterDef,
  { hasMixedSlaves }: Pick<RegisterSection, 'hasMixedSlaves'>,
  notation: AddressNotation,
): string {
  return hasMixedSlaves
    ? getNameWithSlave(profile, register, notation)
    : getRegisterName(register, notation);
}
