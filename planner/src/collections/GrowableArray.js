const INITIAL_CAPACITY = 1024;

/** An append-only typed array. */
export class GrowableArray {
  length = 0;
  #values;

  constructor(ArrayType) {
    this.#values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value) {
    if (this.length === this.#values.length) {
      const grown = new this.#values.constructor(this.length * 2);
      grown.set(this.#values);
      this.#values = grown;
    }
    this.#values[this.length++] = value;
  }

  /** Returns a view, not a copy. */
  toArray() {
    return this.#values.subarray(0, this.length);
  }
}
