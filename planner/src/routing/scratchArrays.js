const arraysByName = new Map();

/**
 * Returns a typed array that reuses the memory of the previous call with that `name`. Without a
 * `fillValue` it keeps its old contents. A search is synchronous, so no two searches share one.
 */
export function getScratchArray(name, ArrayType, length, fillValue) {
  const capacity = arraysByName.get(name)?.length ?? -1;
  if (capacity < length) arraysByName.set(name, new ArrayType(length));
  const array = arraysByName.get(name).subarray(0, length);
  return fillValue === undefined ? array : array.fill(fillValue);
}
