import type { SortOrder } from '@/lib/settings/preferences';

import { foldText, transformTexts } from './foldText';

/** The values by which a video or a folder is sorted, other than its name. */
export interface Sortable {
  dateModified: string;
  sizeBytes: number;
  durationMs: number;
}

const NUMBER_GETTERS: Record<Exclude<SortOrder['field'], 'name'>, (item: Sortable) => number> = {
  date: (item) => Date.parse(item.dateModified) / 1000,
  size: (item) => item.sizeBytes,
  duration: (item) => item.durationMs,
};

/** Prefixes each number with its digit count, so that `2` sorts before `10` as text. */
function createNameKey(name: string): string {
  return foldText(name).replace(
    /0*(\d+)/g,
    (_, digits: string) => `0${String.fromCharCode(48 + digits.length)}${digits}`,
  );
}

/** Natural order that ignores case and accents. */
export function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  // Each key carries its item's index, so the engine sorts plain strings with no comparator call.
  const keys = transformTexts(items.map(getName), createNameKey).map((key, index) => `${key}\0${index}`);
  return keys.sort().map((key) => items[Number(key.slice(key.lastIndexOf('\0') + 1))]);
}

/** Ascending and stable. Each key packs a value and an index into one integer, so no comparator is called. */
function sortByNumber<Item>(items: Item[], getValue: (item: Item) => number): Item[] {
  const count = items.length;
  const maxValue = Math.floor(Number.MAX_SAFE_INTEGER / (count + 1));
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index += 1) {
    const value = Math.floor(getValue(items[index]));
    keys[index] = (value > maxValue ? maxValue : value > 0 ? value : 0) * count + index;
  }
  keys.sort();
  const sortedItems = new Array<Item>(count);
  for (let index = 0; index < count; index += 1) sortedItems[index] = items[keys[index] % count];
  return sortedItems;
}

/** `itemsByName` must be in `sortByName` order, which also breaks ties. */
export function applySortOrder<Item extends Sortable>(
  itemsByName: Item[],
  { field, direction }: SortOrder,
): Item[] {
  const sortedItems =
    field === 'name' ? itemsByName.slice() : sortByNumber(itemsByName, NUMBER_GETTERS[field]);
  return direction === 'ascending' ? sortedItems : sortedItems.reverse();
}
