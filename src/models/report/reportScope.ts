import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { formatList } from '../text/countText';

/** Which registers a report covers. */
export interface ReportScope {
  kind: 'all' | 'starred' | 'groups';
  /** Applies only if kind is groups. */
  groups: string[];
}

export const FULL_SCOPE: ReportScope = { kind: 'all', groups: [] };

export function selectRegisters(
  { registers }: Profile,
  { kind, groups }: ReportScope,
): RegisterDef[] {
  switch (kind) {
    case 'all':
      return registers;
    case 'starred':
      return registers.filter(({ isStarred }) => isStarred);
    case 'groups':
      return registers.filter(({ group }) => groups.includes(group));
  }
}

/** Returns text such as "All 19", "6 selected of 1906" or "100 of 1906: Motor, Ramps". */
export function describeScope(profile: Profile, scope: ReportScope): string {
  const selectedCount = selectRegisters(profile, scope).length;
  const totalCount = profile.registers.length;
  switch (scope.kind) {
    case 'all':
      return `All ${totalCount}`;
    case 'starred':
      return `${selectedCount} selected of ${totalCount}`;
    case 'groups':
      return `${selectedCount} of ${totalCount}: ${formatList(scope.groups)}`;
  }
}
