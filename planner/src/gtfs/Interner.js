import { NONE } from './constants.js';

/** Numbers distinct strings in order of first use. */
export class Interner {
  values = [];
  #indices = new Map();

  /** Returns the index of `value`, adding it if it is new. The empty string is NONE. */
  getIndex(value) {
    if (value === '') return NONE;
    let index = this.#indices.get(value);
    if (index === undefined) {
      // A parsed field is a slice that retains its whole input chunk, so store a copy.
      const copy = structuredClone(value);
      index = this.values.push(copy) - 1;
      this.#indices.set(copy, index);
    }
    return index;
  }
}
