/** Returns `items[index]`, or throws if there is no such item. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index=${index} is out of range for length=${items.length}`);
  }
  return item;
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getItem(items, items.length - 1);
}

/** Returns a copy of `items` in which `update` has replaced the item at `index`. */
export function updateItem<Item>(
  items: readonly Item[],
  index: number,
  update: (item: Item) => Item,
): Item[] {
  const copy = items.slice();
  copy[index] = update(getItem(items, index));
  return copy;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, GroupKey>(
  items: readonly Item[],
  getKey: (item: Item) => GroupKey,
): Map<GroupKey, Item[]> {
  const groups = new Map<GroupKey, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

/** Returns the index of the first item with the least value, or -1 if there is no item. */
export function findMinIndex<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  const values = items.map(getValue);
  return values.indexOf(Math.min(...values));
}

export function computeMedian(values: ArrayLike<number>): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? NaN;
}
