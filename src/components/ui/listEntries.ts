export type ListEntry<Item> =
  | { type: 'header'; key: string; groupKey: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens items into header and row entries. Consecutive items with the same group key form one group. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getGroupKey: ((item: Item) => string) | undefined,
): ListEntry<Item>[] {
  const groupKeys = items.map((item) => getGroupKey?.(item) ?? '');

  return items.flatMap((item, index): ListEntry<Item>[] => {
    const groupKey = groupKeys[index] ?? '';
    const isFirst = groupKeys[index - 1] !== groupKey;
    const row: ListEntry<Item> = {
      type: 'row',
      key: getKey(item),
      item,
      isFirst,
      isLast: groupKeys[index + 1] !== groupKey,
    };
    return isFirst && getGroupKey ? [{ type: 'header', key: `header:${groupKey}`, groupKey }, row] : [row];
  });
}
