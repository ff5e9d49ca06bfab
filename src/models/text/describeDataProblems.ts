import { groupByKey } from '../lists/itemLists';
import type { DataProblem, SavedDataKey } from '../schema/savedData';
import { formatCount } from './countText';

const DATA_NOUNS: Record<SavedDataKey, string> = {
  profiles: 'profile',
  quickMessages: 'quick message',
  snapshots: 'snapshot',
  linkChanges: 'configured device',
  slaveValues: '“Act as device” list',
  writeHistories: 'write list',
  settings: 'setting',
};

/** Returns "a", "a and b" or "a, b and c". */
function joinPhrases(phrases: string[]): string {
  return [...phrases.slice(0, -2), phrases.slice(-2).join(' and ')].join(', ');
}

/** All problems must have the same key. */
function describeParts(problems: DataProblem[]): string {
  const noun = DATA_NOUNS[problems[0].key];
  if (problems.some(({ scope }) => scope === 'all')) {
    return `your ${noun}s`;
  }
  const itemProblems = problems.filter(({ scope }) => scope === 'item');
  if (itemProblems.length === 0) {
    return `the order of your ${noun}s`;
  }
  const [{ itemName }] = itemProblems;
  return itemProblems.length === 1 && itemName
    ? `the ${noun} “${itemName}”`
    : formatCount(itemProblems.length, noun);
}

/** Returns text such as "the profile “Boiler”" or "2 profiles and your settings". */
export function describeAffectedData(problems: DataProblem[]): string {
  const groups = groupByKey(problems, ({ key }) => key);
  return joinPhrases(Array.from(groups.values(), describeParts));
}

/** Returns text such as "your profiles and settings". */
export function describeAffectedKeys(problems: DataProblem[]): string {
  const nouns = new Set(problems.map(({ key }) => `${DATA_NOUNS[key]}s`));
  return `your ${joinPhrases([...nouns])}`;
}
