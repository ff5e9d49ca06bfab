import { groupByKey } from '../lists/itemLists';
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
  const groups = groupByKey(differences, ({ register }) => register.group);
  const startsOpen = groups.size === 1 || differences.length <= MAX_OPEN_DIFFERENCE_COUNT;
  const rows: ComparisonRow[] = [];
  for (const [name, members] of groups) {
    const key = `group:${name}`;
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

/** Returns the register IDs that the checkbox of a group of differences selects. */
export function listGroupSelection(differences: Difference[]): string[] {
  return differences
    .filter((item) => !item.needsExplicitSelection)
    .map(({ register }) => register.id);
}
