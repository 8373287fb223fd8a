export const HOURS_PER_DAY = 24;

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Adds the numeric fields, and takes every other field from `second`. */
export function addRows<Row extends object>(first: Row, second: Row): Row {
  const sum = { ...second } as Record<string, unknown>;
  for (const field in second) {
    const value = second[field];
    if (typeof value === 'number') sum[field] = value + Number(first[field]);
  }
  return sum as Row;
}

/** Adds up the rows that share a key. */
export function mergeRows<Row extends object>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = getKey(row);
    const earlierRow = rowsByKey.get(key);
    rowsByKey.set(key, earlierRow ? addRows(earlierRow, row) : row);
  }
  return [...rowsByKey.values()];
}

/** One value for each hour of the clock, 0 to 23. */
export function mapHours<Value>(getValue: (hour: number) => Value): Value[] {
  return Array.from({ length: HOURS_PER_DAY }, (_value, hour) => getValue(hour));
}

export function sumByHour(hourlyValues: readonly number[][]): number[] {
  return mapHours((hour) => sumBy(hourlyValues, (values) => values[hour] ?? 0));
}

/** Null when there is nothing to average over. */
export function getRatio(sum: number, total: number): number | null {
  return total === 0 ? null : sum / total;
}
