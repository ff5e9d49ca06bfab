/** Returns name, or the first of "name (2)", "name (3)", ... that no item has. */
export function createUniqueName(name: string, items: readonly { name: string }[]): string {
  const usedNames = new Set(items.map((item) => item.name));
  const baseName = name.replace(/ \(\d{1,2}\)$/, '');
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName); suffix++) {
    uniqueName = `${baseName} (${suffix})`;
  }
  return uniqueName;
}
