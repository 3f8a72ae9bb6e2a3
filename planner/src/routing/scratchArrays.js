const arraysByName = new Map();

/**
 * Returns a typed array filled with `value`, reusing the memory of the previous call with that
 * `name`. A search is synchronous, so no two searches of one thread hold the same array.
 */
export function getScratchArray(name, ArrayType, length, value) {
  if (!(arraysByName.get(name)?.length >= length)) arraysByName.set(name, new ArrayType(length));
  return arraysByName.get(name).subarray(0, length).fill(value);
}
