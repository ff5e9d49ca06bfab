/** Returns "Boiler" for "Boiler (2)". */
export function removeNameSuffix(name: string): string {
  return name.replace(/ \(\d{1,2}\)$/, '');
}

/** Returns name, or the first of "name (2)", "name (3)", ... that no item has. */
export function createUniqueName(name: string, items: readonly { name: string }[]): string {
  const usedNames = new Set(items.map((item) => item.name));
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName); suffix++) {
    uniqueName = `${removeNameSuffix(name)} (${suffix})`;
  }
  return uniqueName;
}
