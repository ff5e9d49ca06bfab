import { groupByKey } from '../models/lists/itemLists';
import type { Profile } from '../models/schema/profile';
import { createTextMatcher } from '../models/text/textSearch';
import type { LibraryMap } from './library/libraryIndex';
import { searchTemplates, type Template } from './templates';

/** Anything that describes the registers of a device. */
export type DeviceChoice =
  | { kind: 'profile'; profile: Profile }
  | { kind: 'template'; template: Template }
  | { kind: 'map'; map: LibraryMap };

export interface DeviceSection {
  title: string;
  choices: DeviceChoice[];
}

interface DeviceSources {
  profiles: Profile[];
  templates: Template[];
  maps: LibraryMap[];
}

/** Without spaces, "sdm630" finds "SDM 630". The path spells the maker without accents. */
function getSearchText({ name, models, path }: LibraryMap): string {
  const vendorDirectory = path.split('/').at(-2);
  return [name, vendorDirectory, ...models].join().replaceAll(' ', '');
}

/** Returns the matches of query: the profiles, the templates by category, then the maps by maker. */
export function searchDevices(
  { profiles, templates, maps }: DeviceSources,
  query: string,
): DeviceSection[] {
  const isMatch = createTextMatcher(query);
  const choices: DeviceChoice[] = [
    ...profiles
      .filter(({ name, registers }) => registers.length > 0 && isMatch(name))
      .map((profile) => ({ kind: 'profile', profile }) as const),
    ...searchTemplates(templates, query).map(
      (template) => ({ kind: 'template', template }) as const,
    ),
    ...maps
      .filter((map) => isMatch(getSearchText(map)))
      .map((map) => ({ kind: 'map', map }) as const),
  ];
  return Array.from(groupByKey(choices, getSectionTitle), ([title, sectionChoices]) => ({
    title,
    choices: sectionChoices,
  }));
}

function getSectionTitle(choice: DeviceChoice): string {
  switch (choice.kind) {
    case 'profile':
      return 'Your profiles';
    case 'template':
      return choice.template.category;
    case 'map':
      return `${choice.map.vendor} · mbmap library`;
  }
}
