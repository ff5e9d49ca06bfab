import { groupByKey } from '../lists/itemLists';
import { createRegisterMatcher } from '../profiles/registerSearch';
import { qualifyRepeatedLabels } from '../profiles/repeatedLabels';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { AddressNotation } from '../text/address';
import { groupRegistersBySlave } from './pollPlan';

/** With fewer registers than this, a slave's group headings would outnumber its values. */
const MIN_GROUPED_REGISTER_COUNT = 12;

export interface RegisterSection {
  /** Empty if the section needs no heading. */
  title: string;
  /** The registers belong to different slaves, so each name needs its slave ID. */
  hasMixedSlaves: boolean;
  registers: RegisterDef[];
}

/** requested: another master reads it, at least in part. */
export type RegisterSubset = 'starred' | 'alarm' | 'failing' | 'requested';

export interface RegisterFilter {
  query: string;
  group: string | null;
  subset: RegisterSubset | null;
}

export const EMPTY_REGISTER_FILTER: RegisterFilter = { query: '', group: null, subset: null };

/** Returns the names of the groups in the order of their first registers. */
export function listGroups({ registers }: Profile): string[] {
  return [...new Set(registers.map(({ group }) => group))].filter((group) => group !== '');
}

function splitByGroup(registers: RegisterDef[]): Map<string, RegisterDef[]> {
  const hasRepeatedLabel =
    new Set(registers.map(({ label, id }) => label || id)).size < registers.length;
  const isGrouped = hasRepeatedLabel || registers.length >= MIN_GROUPED_REGISTER_COUNT;
  return groupByKey(registers, ({ group }) => (isGrouped ? group : ''));
}

/** Puts each register in one section: the starred ones first, and the others by slave and group. */
export function createRegisterSections(profile: Profile): RegisterSection[] {
  const slaves = groupRegistersBySlave(profile);
  const starredRegisters = qualifyRepeatedLabels(profile).filter(({ isStarred }) => isStarred);
  const sections = [
    { title: 'Starred', hasMixedSlaves: slaves.length > 1, registers: starredRegisters },
    ...slaves.flatMap((slave) =>
      [...splitByGroup(slave.registers)].map(([group, registers]) => ({
        title: [slaves.length > 1 && `Slave ${slave.slaveId}`, group].filter(Boolean).join(' · '),
        hasMixedSlaves: false,
        registers: registers.filter(({ isStarred }) => !isStarred),
      })),
    ),
  ].filter(({ registers }) => registers.length > 0);
  return sections.length > 1
    ? sections.map((section) => ({ ...section, title: section.title || 'Other registers' }))
    : sections;
}

/** subsetIds lists the members of the subsets that depend on readings: alarm, failing and requested. */
export function filterSections(
  sections: RegisterSection[],
  { query, group, subset }: RegisterFilter,
  subsetIds: ReadonlySet<string>,
  notation: AddressNotation,
): RegisterSection[] {
  const matchesQuery = createRegisterMatcher(query, notation);
  const isInSubset = ({ id, isStarred }: RegisterDef): boolean =>
    subset === 'starred' ? isStarred : subsetIds.has(id);
  const matchesFilter = (register: RegisterDef): boolean =>
    (group === null || register.group === group) &&
    (subset === null || isInSubset(register)) &&
    matchesQuery(register);
  return sections
    .map((section) => ({ ...section, registers: section.registers.filter(matchesFilter) }))
    .filter(({ registers }) => registers.length > 0);
}
