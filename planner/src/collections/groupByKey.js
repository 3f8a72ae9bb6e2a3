/**
 * Groups integer pairs by key with a counting sort. The values of a key are
 * `values[starts[key]]` up to `values[starts[key + 1]]`. `forEachPair(visit)` runs twice.
 */
export function groupByKey(keyCount, forEachPair) {
  const starts = new Uint32Array(keyCount + 1);
  forEachPair((key) => starts[key + 1]++);
  for (let key = 0; key < keyCount; key++) starts[key + 1] += starts[key];

  const values = new Uint32Array(starts[keyCount]);
  const nextIndices = starts.slice(0, keyCount);
  forEachPair((key, value) => (values[nextIndices[key]++] = value));
  return { starts, values };
}
