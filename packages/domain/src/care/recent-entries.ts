/** Whether two names of a medicine or a food are equal, ignoring case and outer spaces. */
export function isSameLabel(firstLabel: string, secondLabel: string): boolean {
  return firstLabel.trim().toLowerCase() === secondLabel.trim().toLowerCase();
}

/** Returns the newest of `entries` (newest first) for each label. An imported label can be empty. */
export function selectLatestByLabel<Item>(
  entries: readonly Item[],
  getLabel: (entry: Item) => string,
): Item[] {
  return entries.filter((entry) => {
    const label = getLabel(entry);
    return label !== '' && entries.find((other) => isSameLabel(getLabel(other), label)) === entry;
  });
}
