import type { Comparison, Difference, SkippedRegister } from './comparison';

/** With more differences than this, the groups start closed. */
const MAX_OPEN_DIFFERENCE_COUNT = 20;

export type ComparisonRow = { key: string } & (
  | { kind: 'group'; name: string; differences: Difference[]; isOpen: boolean }
  | { kind: 'difference'; difference: Difference }
  | { kind: 'skippedHeading'; count: number }
  | ({ kind: 'skipped' } & SkippedRegister)
);

/** toggledKeys holds the keys of the headings that the user has opened or closed. */
export function createComparisonRows(
  { differences, skippedRegisters }: Comparison,
  toggledKeys: ReadonlySet<string>,
): ComparisonRow[] {
  const names = [...new Set(differences.map(({ register }) => register.group))];
  const startsOpen = names.length === 1 || differences.length <= MAX_OPEN_DIFFERENCE_COUNT;
  const rows: ComparisonRow[] = [];
  for (const name of names) {
    const key = `group:${name}`;
    const members = differences.filter(({ register }) => register.group === name);
    const isOpen = startsOpen !== toggledKeys.has(key);
    rows.push({ key, kind: 'group', name: name || 'No group', differences: members, isOpen });
    for (const difference of isOpen ? members : []) {
      rows.push({ key: `register:${difference.register.id}`, kind: 'difference', difference });
    }
  }
  if (skippedRegisters.length > 0) {
    rows.push({ key: 'skipped', kind: 'skippedHeading', count: skippedRegisters.length });
    for (const skipped of skippedRegisters) {
      rows.push({ key: `register:${skipped.register.id}`, kind: 'skipped', ...skipped });
    }
  }
  return rows;
}

/** Returns the IDs that ticking a group of these differences selects. */
export function listGroupSelection(differences: Difference[]): string[] {
  return differences.filter((item) => !item.isSelectedAlone).map(({ register }) => register.id);
}

/** Returns set without keys if it has all of them, and otherwise with them. */
export function toggleKeys<Key>(set: ReadonlySet<Key>, keys: Key[]): Set<Key> {
  const result = new Set(set);
  const hasAll = keys.every((key) => set.has(key));
  keys.forEach((key) => (hasAll ? result.delete(key) : result.add(key)));
  return result;
}
