import { groupByKey } from '../collections/groupByKey.js';

/** Returns one property of `records` as a typed array. */
export function createColumn(ArrayType, records, property) {
  const column = new ArrayType(records.length);
  for (let index = 0; index < records.length; index++) column[index] = records[index][property];
  return column;
}

/**
 * Inverts `groupIndices` (item → group, negative for none).
 * The items of group g are `items[starts[g]]` up to `items[starts[g + 1]]`, in ascending order.
 */
export function createGroupIndex(groupIndices, groupCount) {
  const { starts, values: items } = groupByKey(groupCount, (visit) => {
    groupIndices.forEach((group, item) => {
      if (group >= 0) visit(group, item);
    });
  });
  return { starts, items };
}

/** Returns a Map key for 32-bit `values`: their raw bytes, which is faster than joining digits. */
export function createIntegerKey(values) {
  const bytes = Buffer.allocUnsafe(values.length * 4);
  for (let index = 0; index < values.length; index++) bytes.writeInt32LE(values[index], index * 4);
  return bytes.toString('latin1');
}

export function appendToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
