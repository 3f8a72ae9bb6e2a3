/** Returns the first index from `start` up to `end` for which `isBefore(index)` is false. */
export function findLowerBound(start, end, isBefore) {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
