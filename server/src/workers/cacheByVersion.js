/** Wraps `createValue(input)` so that it runs only when `input.version` changes. */
export function cacheByVersion(createValue) {
  let cached = null;
  return (input) => {
    if (cached?.version !== input.version) {
      cached = { version: input.version, value: createValue(input) };
    }
    return cached.value;
  };
}
