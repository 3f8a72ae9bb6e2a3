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
  const starts = new Uint32Array(groupCount + 1);
  for (const group of groupIndices) if (group >= 0) starts[group + 1] += 1;
  for (let group = 0; group < groupCount; group++) starts[group + 1] += starts[group];
  const items = new Uint32Array(starts[groupCount]);
  const nextSlots = starts.slice();
  groupIndices.forEach((group, item) => {
    if (group >= 0) items[nextSlots[group]++] = item;
  });
  return { starts, items };
}

export function appendToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
