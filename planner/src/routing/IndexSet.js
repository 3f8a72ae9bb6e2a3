import { getScratchArray } from './scratchArrays.js';

const WORD_BITS = 32;

/** A bit set of integers below `capacity`, on the scratch arrays called `name`. */
export class IndexSet {
  constructor(name, capacity) {
    this.words = getScratchArray(`${name}.words`, Int32Array, Math.ceil(capacity / WORD_BITS), 0);
    this.members = getScratchArray(`${name}.members`, Int32Array, capacity);
  }

  add(index) {
    this.words[index >> 5] |= 1 << (index & 31);
  }

  /**
   * Empties the set and returns its members, valid until the next call. They are in ascending
   * order, so that a loop over them reads other arrays sequentially.
   */
  takeAll() {
    const { words, members } = this;
    let count = 0;
    for (let word = 0; word < words.length; word++) {
      for (let bits = words[word]; bits !== 0; bits &= bits - 1) {
        const lowestBit = WORD_BITS - 1 - Math.clz32(bits & -bits);
        members[count++] = word * WORD_BITS + lowestBit;
      }
    }
    words.fill(0);
    return members.subarray(0, count);
  }
}
